import type { Refusal } from '@/domain/refusals';

const en = {
  noConnection: 'No connection. Check your signal and try again.',
  unexpected: 'Something went wrong. Please try again.',
  storageFull: 'Your phone is out of space, so this was not saved. Free some space and try again.',
  changedElsewhere:
    'Not saved: a file here was changed on another device. Go back to keep that change, or choose a file and save again.',
  tooLarge: 'That file is too large. The limit is {{megabytes}} MB.',
  wrongType: {
    image: 'That file is not a picture.',
    audio: 'That file is not audio that this phone can play.',
    video: 'That file is not a video that this phone can play.',
  },
  notCounted: 'Some of your work could not be counted. {{reason}}',
  crashed: 'Sayfa ran into a problem',
  crashedHint: 'Your saved work is still on this phone.',
  field: {
    seeMarked: 'Check the marked fields first.',
    required: 'This is needed.',
    invalid: 'This does not look right.',
    wholeNumber: 'Enter a whole number.',
    tooLong: 'Use at most {{limit}} characters.',
    tooHigh: 'The most allowed is {{limit}}.',
    tooLow: 'The least allowed is {{limit}}.',
  },
  refused: {
    invalid: 'The server could not accept this.',
    notAllowed: 'You are not allowed to do this.',
    notFound: 'It is no longer there.',
    noAccount: 'This account no longer exists.',
    notLearner: 'This is no longer a learner’s account.',
    notLinked: 'You are not in a class yet.',
    alreadyLinked: 'Another teacher has already linked this learner.',
    classFull: 'A class can have at most 500 learners.',
    classHasLearners: 'Your classes still have learners. Move or remove them first.',
    assignmentClosed: 'This assignment is closed.',
    questionsChanged: 'Your teacher changed the questions. Look through them again.',
    questionsFrozen: 'A learner has already answered, so the questions cannot change.',
    audioMissing: 'Every question needs its Turkish and English audio before you publish.',
    notLocked: 'Submit your answers first.',
    alreadyReminded: 'You have already sent this reminder today.',
  } satisfies Record<Refusal, string>,
};

const tr: typeof en = {
  noConnection: 'Bağlantı yok. İnternetini kontrol edip tekrar dene.',
  unexpected: 'Bir şeyler ters gitti. Lütfen tekrar dene.',
  storageFull: 'Telefonunda yer kalmadığı için kaydedilemedi. Yer açıp tekrar dene.',
  changedElsewhere:
    'Kaydedilmedi: buradaki bir dosya başka bir cihazda değişmiş. O değişiklik kalsın istiyorsan geri dön ya da bir dosya seçip yeniden kaydet.',
  tooLarge: 'Bu dosya çok büyük. Sınır {{megabytes}} MB.',
  wrongType: {
    image: 'Bu dosya bir resim değil.',
    audio: 'Bu dosya, telefonun çalabileceği bir ses dosyası değil.',
    video: 'Bu dosya, telefonun oynatabileceği bir video değil.',
  },
  notCounted: 'Yaptıklarının bir kısmı sayılamadı. {{reason}}',
  crashed: 'Sayfa bir sorunla karşılaştı',
  crashedHint: 'Kaydedilen çalışmaların bu telefonda duruyor.',
  field: {
    seeMarked: 'İşaretli alanları düzelt.',
    required: 'Bu alan gerekli.',
    invalid: 'Bu doğru görünmüyor.',
    wholeNumber: 'Bir tam sayı gir.',
    tooLong: 'En fazla {{limit}} karakter kullan.',
    tooHigh: 'En fazla {{limit}} olabilir.',
    tooLow: 'En az {{limit}} olmalı.',
  },
  refused: {
    invalid: 'Sunucu bunu kabul edemedi.',
    notAllowed: 'Bunu yapma iznin yok.',
    notFound: 'Bu içerik artık yok.',
    noAccount: 'Bu hesap artık yok.',
    notLearner: 'Bu hesap artık bir öğrenci hesabı değil.',
    notLinked: 'Henüz bir sınıfta değilsin.',
    alreadyLinked: 'Bu öğrenciyi başka bir öğretmen sınıfına almış.',
    classFull: 'Bir sınıfta en fazla 500 öğrenci olabilir.',
    classHasLearners: 'Sınıflarında hâlâ öğrenci var. Önce onları taşı ya da çıkar.',
    assignmentClosed: 'Bu ödev kapandı.',
    questionsChanged: 'Öğretmenin soruları değiştirdi. Sorulara yeniden göz at.',
    questionsFrozen: 'Bir öğrenci cevap verdiği için sorular artık değiştirilemez.',
    audioMissing: 'Yayımlamadan önce her sorunun Türkçe ve İngilizce sesi olmalı.',
    notLocked: 'Önce cevaplarını gönder.',
    alreadyReminded: 'Bu hatırlatmayı bugün zaten gönderdin.',
  },
};

export const errors = { en, tr };
