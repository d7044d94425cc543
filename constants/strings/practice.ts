const en = {
  wordGame: 'Word game',
  upToPage: 'Up to page {{page}}',
  review: 'Review wrong words',
};

const tr: typeof en = {
  wordGame: 'Kelime oyunu',
  upToPage: '{{page}}. sayfaya kadar',
  review: 'Yanlışları tekrar et',
};

export const practice = { en, tr };
