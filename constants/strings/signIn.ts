const en = {
  tagline: 'Your English course, page by page.',
  lessons: "Watch your teacher's lessons",
  game: 'Play with the words in your book',
  dictation: 'Listen, write and earn coins',
  button: 'Continue with Google',
  failed: "Couldn't sign you in. Check your connection and try again.",
  welcome: 'Welcome to Sayfa',
  welcomeHint: 'Your teacher will look for this name to add you to the class.',
  name: 'Your name',
  level: 'Your level',
  levels: {
    A1: 'I am just starting',
    A2: 'I know the basics',
    B1: 'I can hold a conversation',
    B2: 'I speak comfortably',
    C1: 'I am nearly fluent',
  },
  otherAccount: 'Use another account',
  waiting: 'Waiting for your teacher',
  waitingHint:
    'Tell your teacher that you joined as {{name}}. Your lessons appear here as soon as you are in a class.',
  noClass: 'Start with a class',
  noClassHint: 'Lessons, assignments and learners all belong to a class.',
  createClass: 'Create a class',
};

const tr: typeof en = {
  tagline: 'İngilizce kursun, sayfa sayfa.',
  lessons: 'Öğretmeninin derslerini izle',
  game: 'Kitabındaki kelimelerle oyna',
  dictation: 'Dinle, yaz, jeton kazan',
  button: 'Google ile devam et',
  failed: 'Giriş yapılamadı. Bağlantını kontrol edip tekrar dene.',
  welcome: "Sayfa'ya hoş geldin",
  welcomeHint: 'Öğretmenin seni sınıfa eklerken bu adı arayacak.',
  name: 'Adın ve soyadın',
  level: 'Seviyen',
  levels: {
    A1: 'Yeni başlıyorum',
    A2: 'Temel bilgim var',
    B1: 'Sohbet edebiliyorum',
    B2: 'Rahatça konuşuyorum',
    C1: 'Neredeyse akıcı konuşuyorum',
  },
  otherAccount: 'Başka bir hesap kullan',
  waiting: 'Öğretmenin bekleniyor',
  waitingHint:
    'Öğretmenine {{name}} adıyla katıldığını söyle. Sınıfa eklendiğin anda derslerin burada görünecek.',
  noClass: 'Bir sınıfla başla',
  noClassHint: 'Dersler, ödevler ve öğrenciler bir sınıfa bağlıdır.',
  createClass: 'Sınıf oluştur',
};

export const signIn = { en, tr };
