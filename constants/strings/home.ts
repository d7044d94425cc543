const en = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  waiting_one: '{{count}} learner is waiting',
  waiting_other: '{{count}} learners are waiting',
  waitingHint: 'Link them to a class',
  unread: 'Unread messages',
  noUnread: 'You have read every message',
  allChats: 'See all chats',
  myClass: 'My class',
  rankingHint: 'Who has earned the most coins',
  due: {
    title: 'What is due',
    study: 'Study assignment',
    video: 'Video',
    submitted: '{{count}} submitted',
    nothing: 'Nothing is due',
    nothingHint: 'Give the class its next assignment.',
  },
  videoHelp: {
    intro: 'Helping with videos',
    introHint: 'Lessons are open only to their class. These answer what learners ask most.',
    answers: [
      {
        heading: 'A video does not load',
        body: 'Videos need a connection. Check the signal and tap “Couldn’t load, retry”. If only one lesson fails, its teacher needs to replace the video.',
      },
      {
        heading: 'A lesson is not marked watched',
        body: 'A lesson counts once 90% of it has been played. Parts that were skipped do not count, so go back and play those.',
      },
      {
        heading: 'The 20 coins did not arrive',
        body: 'Each lesson pays once. Coins stay pending until the phone is online with Sayfa open.',
      },
      {
        heading: 'A lesson is missing',
        body: 'Learners see the lessons of their own class. Anyone who sees “Waiting for your teacher” has not been linked to a class yet.',
      },
    ],
  },
};

const tr: typeof en = {
  greetings: { morning: 'Günaydın', afternoon: 'İyi günler', evening: 'İyi akşamlar' },
  waiting_one: '{{count}} öğrenci bekliyor',
  waiting_other: '{{count}} öğrenci bekliyor',
  waitingHint: 'Sınıfa eklemek için dokun',
  unread: 'Okunmamış mesajlar',
  noUnread: 'Bütün mesajları okudun',
  allChats: 'Tüm sohbetleri gör',
  myClass: 'Sınıfım',
  rankingHint: 'En çok jeton kazananlar',
  due: {
    title: 'Güncel ödevler',
    study: 'Çalışma ödevi',
    video: 'Video',
    submitted: '{{count}} kişi teslim etti',
    nothing: 'Güncel ödev yok',
    nothingHint: 'Sınıfa sıradaki ödevini ver.',
  },
  videoHelp: {
    intro: 'Video sorunlarına yardım',
    introHint: 'Dersleri yalnızca kendi sınıfı görür. En çok sorulanların cevapları burada.',
    answers: [
      {
        heading: 'Video açılmıyor',
        body: 'Videolar için internet gerekir. Bağlantını kontrol edip “Yüklenemedi, tekrar dene” yazısına dokun. Yalnızca bir ders açılmıyorsa öğretmenin o videoyu değiştirmesi gerekir.',
      },
      {
        heading: 'Ders izlendi olarak görünmüyor',
        body: 'Bir ders, %90’ı oynatılınca izlenmiş sayılır. Atlanan bölümler sayılmaz; geri dönüp onları da izle.',
      },
      {
        heading: '20 jeton gelmedi',
        body: 'Her ders bir kez jeton kazandırır. Jetonlar, Sayfa açıkken telefon internete bağlanana kadar beklemede kalır.',
      },
      {
        heading: 'Bir ders görünmüyor',
        body: 'Öğrenciler kendi sınıflarının derslerini görür. “Öğretmenin bekleniyor” yazısını gören kişi henüz bir sınıfa eklenmemiştir.',
      },
    ],
  },
};

export const home = { en, tr };
