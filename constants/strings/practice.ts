const en = {
  wordGame: 'Word game',
  upToPage: 'Your book, up to page {{page}}',
  review: 'Review wrong words',
};

const tr: typeof en = {
  wordGame: 'Kelime oyunu',
  upToPage: 'Kitabından, {{page}}. sayfaya kadar',
  review: 'Yanlışları tekrar et',
};

export const practice = { en, tr };
