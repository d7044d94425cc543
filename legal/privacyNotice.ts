import type { Language } from '@/domain/documents/people';

export type NoticeSection = { heading: string; body: string };

const en: NoticeSection[] = [
  {
    heading: 'Who looks after your data',
    body: 'Your school runs Sayfa and is responsible for the data in it. The data is used to run your course. Sayfa shows no adverts and does not track you across other apps.',
  },
  {
    heading: 'What is stored',
    body: 'Your account: the name, e-mail address and profile picture link that Google gives at sign-in, the name you choose, your level, class, book page, language, notification settings and when you were last active.\n\nYour studies: which parts of each video you watched and when, saved lessons, answers and drafts, what you typed in dictations, scores, wrong words and coins.\n\nYour messages, the photos you send and when a message was read. For teachers, also the lessons, exercises and recordings they add.',
  },
  {
    heading: 'Who sees it',
    body: 'Your teacher sees your account, your studies and the chat between you. While you wait for a class, every teacher at the school can see your account, including your name, e-mail address and level.\n\nClassmates see only your name and coin totals on the leaderboard. The support team sees your name and what you send to support. The people who manage Sayfa for your school can reach all stored data.',
  },
  {
    heading: 'Services that Sayfa uses',
    body: 'Google Firebase signs you in and stores the data and files. Its servers may be outside Türkiye.\n\nIf you allow notifications, Sayfa stores a notification address for your phone, and Google or Apple delivers them. A chat notification holds the sender’s name and the start of the message.\n\nWhen the app fails, a report may go to Sentry. It holds the error and technical details such as your phone’s model and the app’s version. Names, messages and file links are left out.',
  },
  {
    heading: 'On your phone',
    body: 'Lesson notes, exercises, pictures, audio, messages and unsent work are kept on your phone so that you can study without a connection. If you sign out, unsent work waits there for your next sign-in.\n\nThe microphone is used only while a teacher records. Sayfa sees only the photos and files you choose. It does not use your camera, location or contacts.',
  },
  {
    heading: 'Deleting your data',
    body: 'Your data is kept until you delete your account in Profile. That removes your account, studies, coins and chats straight away, and the files you uploaded shortly afterwards. It cannot be undone. A teacher must first move the learners out of their classes.',
  },
  {
    heading: 'Your choices',
    body: 'You can change your name and turn notifications off in Profile. To ask what is stored about you, to have it corrected or to object to its use, write to support in Chat or contact your school. If you are under 18, read this notice with a parent or guardian.',
  },
];

const tr: NoticeSection[] = [
  {
    heading: 'Verilerinden kim sorumlu?',
    body: 'Sayfa’yı okulun yönetir; buradaki verilerden de okulun sorumludur. Verilerin, kursunu yürütmek için kullanılır. Sayfa reklam göstermez, seni başka uygulamalarda takip etmez.',
  },
  {
    heading: 'Neler saklanır?',
    body: 'Hesabın: girişte Google’ın ilettiği ad, e-posta adresi ve profil fotoğrafı bağlantısı; seçtiğin ad, seviyen, sınıfın, kitapta geldiğin sayfa, dil ve bildirim ayarların, en son ne zaman etkin olduğun.\n\nÇalışmaların: videoların hangi bölümlerini ne zaman izlediğin, kaydettiğin dersler, cevapların ve taslakların, diktede yazdıkların, puanların, yanlış yaptığın kelimeler ve jetonların.\n\nMesajların, gönderdiğin fotoğraflar ve mesajların okunma zamanı. Öğretmenlerin eklediği dersler, alıştırmalar ve ses kayıtları da saklanır.',
  },
  {
    heading: 'Kimler görebilir?',
    body: 'Öğretmenin hesabını, çalışmalarını ve aranızdaki sohbeti görür. Bir sınıfa eklenmeyi beklerken adın, e-posta adresin ve seviyen dâhil hesap bilgilerini okuldaki bütün öğretmenler görebilir.\n\nSınıf arkadaşların yalnızca sıralamadaki adını ve jeton toplamlarını görür. Destek ekibi adını ve desteğe gönderdiklerini görür. Sayfa’yı okulun adına yöneten kişiler saklanan bütün verilere erişebilir.',
  },
  {
    heading: 'Sayfa’nın kullandığı hizmetler',
    body: 'Giriş yapmanı Google Firebase sağlar; veriler ve dosyalar da orada saklanır. Sunucuları Türkiye dışında olabilir.\n\nBildirimlere izin verirsen telefonunun bildirim adresi saklanır; bildirimleri Google ya da Apple iletir. Sohbet bildirimlerinde gönderenin adı ve mesajın başı yer alır.\n\nUygulamada bir hata olursa Sentry’ye rapor gönderilebilir. Raporda hatanın kendisi ile telefonunun modeli ve uygulamanın sürümü gibi teknik bilgiler bulunur. Adlar, mesajlar ve dosya bağlantıları rapora eklenmez.',
  },
  {
    heading: 'Telefonunda',
    body: 'İnternet yokken de çalışabilmen için ders notları, alıştırmalar, resimler, sesler, mesajlar ve gönderilmemiş çalışmaların telefonunda tutulur. Çıkış yaparsan gönderilmemiş çalışmaların bir sonraki girişine kadar bekler.\n\nMikrofon yalnızca öğretmen ses kaydederken kullanılır. Sayfa yalnızca seçtiğin fotoğraf ve dosyaları görür; kameranı, konumunu ya da rehberini kullanmaz.',
  },
  {
    heading: 'Verilerini silmek',
    body: 'Verilerin, Profil’den hesabını silene kadar saklanır. Sildiğinde hesabın, çalışmaların, jetonların ve sohbetlerin hemen, yüklediğin dosyalar ise kısa süre sonra silinir. Bu işlem geri alınamaz. Öğretmenlerin önce öğrencilerini sınıflarından çıkarması gerekir.',
  },
  {
    heading: 'Hakların ve tercihlerin',
    body: 'Profil’den adını değiştirebilir, bildirimleri kapatabilirsin. Hakkında nelerin saklandığını öğrenmek, bunları düzelttirmek ya da kullanılmasına itiraz etmek için Sohbet’ten desteğe yaz veya okuluna başvur. 18 yaşından küçüksen bu metni velinle birlikte oku.',
  },
];

export const privacyNotice: Record<Language, NoticeSection[]> = { en, tr };
