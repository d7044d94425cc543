const en = {
  words_one: '{{count}} word',
  words_other: '{{count}} words',
  transcript: 'Transcript',
  transcriptHint: 'Exactly what is said, in up to {{limit}} words.',
  noWords: 'Write at least one word.',
  tooManyWords: 'Use at most {{limit}} words.',
  wordings: {
    title: 'Other accepted wordings',
    hint: "“2” for “two” or “I'm” for “I am” is a mistake unless you add the whole text that way too.",
    suggestion: 'Accept this too?',
    accept: 'Accept: {{text}}',
    label: 'Wording {{number}}',
    add: 'Add a wording',
  },
  report: {
    tried_zero: 'Nobody has tried it',
    tried_one: '{{count}} has tried it',
    tried_other: '{{count}} have tried it',
    average: 'First tries average {{value}}%',
    learners: 'First tries',
    words: 'Most missed words',
    retries_zero: 'Tried once',
    retries_one: '{{count}} retry · best {{best}}%',
    retries_other: '{{count}} retries · best {{best}}%',
    noLearners: 'Nobody in this class is at level {{level}}',
    noLearnersHint: 'Choose another class in the Teach tab, or set levels under Learners.',
    noWordsHint: 'Words that learners miss on their first try are collected here.',
  },
};

const tr: typeof en = {
  words_one: '{{count}} kelime',
  words_other: '{{count}} kelime',
  transcript: 'Metin',
  transcriptHint: 'Kayıtta söyleneni aynen yaz. En fazla {{limit}} kelime.',
  noWords: 'En az bir kelime yaz.',
  tooManyWords: 'En fazla {{limit}} kelime kullan.',
  wordings: {
    title: 'Kabul edilen diğer yazımlar',
    hint: "Metnin tamamını o haliyle de eklemezsen “two” yerine “2”, “I am” yerine “I'm” hata sayılır.",
    suggestion: 'Bu da kabul edilsin mi?',
    accept: 'Kabul et: {{text}}',
    label: '{{number}}. yazım',
    add: 'Yazım ekle',
  },
  report: {
    tried_zero: 'Henüz deneyen yok',
    tried_one: '{{count}} öğrenci denedi',
    tried_other: '{{count}} öğrenci denedi',
    average: 'İlk deneme ortalaması %{{value}}',
    learners: 'İlk denemeler',
    words: 'En çok kaçırılanlar',
    retries_zero: 'Bir kez denedi',
    retries_one: '{{count}} tekrar · en iyi %{{best}}',
    retries_other: '{{count}} tekrar · en iyi %{{best}}',
    noLearners: 'Bu sınıfta {{level}} seviyesinde öğrenci yok',
    noLearnersHint:
      'Yönet sekmesinde başka bir sınıf seç ya da Öğrenciler bölümünden seviyeleri ayarla.',
    noWordsHint: 'Öğrencilerin ilk denemede kaçırdığı kelimeler burada toplanır.',
  },
};

export const dictationEditor = { en, tr };
