const en = {
  title: 'Notifications',
  promptTitle: 'Would you like notifications?',
  purpose: {
    learner: 'Sayfa can tell you when your teacher sends a message or an assignment is due.',
    teacher: 'Sayfa can tell you when a learner writes to you.',
    support: 'Sayfa can tell you when a learner asks for help.',
  },
  turnOn: 'Turn on',
  notNow: 'Not now',
  off: 'Notifications are off',
  howToEnable:
    "To enable them, open Sayfa in your phone's settings, tap Notifications and allow them. Messages and reminders still show in the app.",
  openSettings: 'Open settings',
  topics: {
    reminders: { label: 'Assignment reminders', hint: 'At 18:00, the day before one is due' },
    motivation: { label: 'Motivation messages', hint: 'Tuesdays and Thursdays at 09:00' },
    chat: { label: 'Chat messages', hint: 'When someone writes to you' },
  },
  dueTomorrow: 'Your assignment is due tomorrow',
};

const tr: typeof en = {
  title: 'Bildirimler',
  promptTitle: 'Bildirim almak ister misin?',
  purpose: {
    learner: 'Öğretmenin mesaj gönderince ya da ödevinin son günü yaklaşınca haber verelim.',
    teacher: 'Bir öğrencin sana yazınca haber verelim.',
    support: 'Bir öğrenci yardım isteyince haber verelim.',
  },
  turnOn: 'Bildirimleri aç',
  notNow: 'Şimdi değil',
  off: 'Bildirimler kapalı',
  howToEnable:
    "Açmak için telefonunun ayarlarında Sayfa'yı bul, Bildirimler'e dokun ve izin ver. Mesajlar ve hatırlatmalar uygulamada yine görünür.",
  openSettings: 'Ayarları aç',
  topics: {
    reminders: { label: 'Ödev hatırlatmaları', hint: "Son günden bir gün önce 18:00'de" },
    motivation: { label: 'Motivasyon mesajları', hint: "Salı ve perşembe 09:00'da" },
    chat: { label: 'Sohbet mesajları', hint: 'Biri sana yazdığında' },
  },
  dueTomorrow: 'Ödevinin son günü yarın',
};

export const notifications = { en, tr };
