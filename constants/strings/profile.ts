const en = {
  roles: { teacher: 'Teacher', support: 'Support' },
  level: 'Level {{level}}',
  changeName: 'Change your name',
  nameHint: 'Your teacher and classmates see this name.',
  staffNameHint: 'Use the name that learners know you by.',
  account: 'Account',
  privacy: 'Privacy notice',
  signOut: {
    label: 'Sign out',
    question: 'Sign out of Sayfa?',
    hint: 'You need a connection to sign in again.',
    unsent:
      'Some of your work has not been sent yet. It stays on this phone, ready for the next time you sign in here.',
    action: 'Yes, sign out',
  },
  deletion: {
    label: 'Delete account',
    question: 'Delete your account?',
    warning: {
      learner: 'Your progress, coins, answers and messages will be deleted. This cannot be undone.',
      teacher:
        'Your classes, everything you added and your chats will be deleted. This cannot be undone. Your classes must have no learners left in them.',
      support: 'Your account and your messages will be deleted. This cannot be undone.',
    },
    action: 'Delete for good',
    running: {
      title: 'Deleting your account',
      hint: 'This can take a moment.',
      button: 'Deleting',
    },
    stopped: {
      title: 'Deleting did not finish',
      hint: 'Your account is closed, but some of its data may be left. Check your connection and try again.',
      button: 'Try again',
    },
  },
};

const tr: typeof en = {
  roles: { teacher: 'Öğretmen', support: 'Destek' },
  level: 'Seviye {{level}}',
  changeName: 'Adını değiştir',
  nameHint: 'Öğretmenin ve sınıf arkadaşların bu adı görür.',
  staffNameHint: 'Öğrencilerin seni tanıdığı adı yaz.',
  account: 'Hesap',
  privacy: 'Gizlilik bildirimi',
  signOut: {
    label: 'Çıkış yap',
    question: 'Çıkış yapılsın mı?',
    hint: 'Yeniden giriş yapmak için internet gerekir.',
    unsent:
      'Yaptıklarının bir kısmı henüz gönderilmedi. Sen yeniden giriş yapana kadar bu telefonda saklanacak.',
    action: 'Evet, çıkış yap',
  },
  deletion: {
    label: 'Hesabı sil',
    question: 'Hesabın silinsin mi?',
    warning: {
      learner: 'İlerlemen, jetonların, cevapların ve mesajların silinecek. Bu işlem geri alınamaz.',
      teacher:
        'Sınıfların, eklediğin her şey ve sohbetlerin silinecek. Bu işlem geri alınamaz. Sınıflarında hiç öğrenci kalmamış olmalı.',
      support: 'Hesabın ve mesajların silinecek. Bu işlem geri alınamaz.',
    },
    action: 'Kalıcı olarak sil',
    running: {
      title: 'Hesabın siliniyor',
      hint: 'Bu biraz sürebilir.',
      button: 'Siliniyor',
    },
    stopped: {
      title: 'Silme işlemi tamamlanamadı',
      hint: 'Hesabın kapatıldı ama bazı verilerin kalmış olabilir. Bağlantını kontrol edip tekrar dene.',
      button: 'Tekrar dene',
    },
  },
};

export const profile = { en, tr };
