const en = {
  sections: { learners: 'Learners', content: 'Content', motivation: 'Motivation' },
  rows: {
    Learners: 'Learners',
    Classes: 'Classes',
    LessonLibrary: 'Lessons',
    AssignmentLibrary: 'Study assignments',
    Sentences: 'Sentences',
    DictationLibrary: 'Dictation',
    ListeningLibrary: 'Listening',
    MusicLibrary: 'Music',
    MotivationSchedule: 'Motivation',
  },
  classes: {
    switch: 'Switch class: {{name}}',
    choose: 'Choose a class',
    current: 'Shown now',
    new: 'New class',
  },
};

const tr: typeof en = {
  sections: { learners: 'Öğrenciler', content: 'İçerik', motivation: 'Motivasyon' },
  rows: {
    Learners: 'Öğrenciler',
    Classes: 'Sınıflar',
    LessonLibrary: 'Dersler',
    AssignmentLibrary: 'Çalışma ödevleri',
    Sentences: 'Cümleler',
    DictationLibrary: 'Dikte',
    ListeningLibrary: 'Dinleme',
    MusicLibrary: 'Müzik',
    MotivationSchedule: 'Motivasyon',
  },
  classes: {
    switch: 'Sınıf değiştir: {{name}}',
    choose: 'Sınıf seç',
    current: 'Şu an açık',
    new: 'Yeni sınıf',
  },
};

export const teach = { en, tr };
