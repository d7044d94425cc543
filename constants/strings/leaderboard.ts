const en = {
  title: 'Leaderboard',
  open: 'Open the leaderboard',
  rank: 'Your rank',
  rankOffline: 'Shown when you are back online',
  ranking: 'Ranking',
  rankThisWeek: 'Your rank this week',
  place_ordinal_one: '{{count}}st of {{total}}',
  place_ordinal_two: '{{count}}nd of {{total}}',
  place_ordinal_few: '{{count}}rd of {{total}}',
  place_ordinal_other: '{{count}}th of {{total}}',
  noRank: 'No rank yet',
  noRankHint: 'Earn coins this week',
  spokenRank: 'Rank {{rank}}',
  you: 'You',
  week: {
    name: 'This week',
    rule: 'Coins earned from Monday to Sunday.',
    empty: 'No coins yet this week',
    emptyHint: 'The first right answer takes the lead.',
  },
  allTime: {
    name: 'All time',
    rule: 'Every coin earned so far.',
    empty: 'No learners yet',
    emptyHint: 'They appear here once they are linked to the class.',
  },
};

const tr: typeof en = {
  title: 'Sıralama',
  open: 'Sıralamayı aç',
  rank: 'Sıran',
  rankOffline: 'İnternet gelince görünür',
  ranking: 'Sıralama',
  rankThisWeek: 'Bu haftaki sıran',
  place_ordinal_one: '{{count}} / {{total}}',
  place_ordinal_two: '{{count}} / {{total}}',
  place_ordinal_few: '{{count}} / {{total}}',
  place_ordinal_other: '{{count}} / {{total}}',
  noRank: 'Henüz sıran yok',
  noRankHint: 'Bu hafta jeton kazan',
  spokenRank: '{{rank}}. sıra',
  you: 'Sen',
  week: {
    name: 'Bu hafta',
    rule: 'Pazartesiden pazara kadar kazanılan jetonlar.',
    empty: 'Bu hafta henüz jeton kazanan yok',
    emptyHint: 'İlk doğru cevabı veren öne geçer.',
  },
  allTime: {
    name: 'Tüm zamanlar',
    rule: 'Bugüne kadar kazanılan bütün jetonlar.',
    empty: 'Henüz öğrenci yok',
    emptyHint: 'Öğrenciler sınıfa eklenince burada görünür.',
  },
};

export const leaderboard = { en, tr };
