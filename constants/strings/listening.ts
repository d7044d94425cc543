const en = {
  title: 'Listening',
  available_one: '{{count}} clip with questions',
  available_other: '{{count}} clips with questions',
  unanswered_one: '{{count}} question to go',
  unanswered_other: '{{count}} questions to go',
  score: '{{correct}} of {{total}} correct',
  editor: {
    questions_one: '{{count}} question',
    questions_other: '{{count}} questions',
    title: 'Title',
    prompt: 'Question',
    option: 'Option {{letter}}',
    optional: 'Optional',
    answer: 'Correct answer',
    addQuestion: 'Add a question',
    removeQuestion: { title: 'Remove this question?', body: 'Its options go with it.' },
    problems: {
      tooFewOptions: 'Give at least two options.',
      repeatedOption: 'This is the same as another option.',
      noAnswer: 'Choose one of the options that you filled in.',
    },
  },
};

const tr: typeof en = {
  title: 'Dinleme',
  available_one: 'Dinlenecek {{count}} kayıt',
  available_other: 'Dinlenecek {{count}} kayıt',
  unanswered_one: '{{count}} soru kaldı',
  unanswered_other: '{{count}} soru kaldı',
  score: '{{total}} soruda {{correct}} doğru',
  editor: {
    questions_one: '{{count}} soru',
    questions_other: '{{count}} soru',
    title: 'Başlık',
    prompt: 'Soru',
    option: '{{letter}} seçeneği',
    optional: 'İsteğe bağlı',
    answer: 'Doğru cevap',
    addQuestion: 'Soru ekle',
    removeQuestion: { title: 'Bu soru kaldırılsın mı?', body: 'Seçenekleri de kaldırılır.' },
    problems: {
      tooFewOptions: 'En az iki seçenek yaz.',
      repeatedOption: 'Bu, başka bir seçenekle aynı.',
      noAnswer: 'Doldurduğun seçeneklerden birini seç.',
    },
  },
};

export const listening = { en, tr };
