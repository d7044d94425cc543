const en = {
  title: 'Music',
  off: 'Music off',
  playing: 'Playing',
  volume: 'Music volume',
  none: 'No tracks yet',
  noneHint: 'Music that your teacher adds will be here.',
  library: {
    subtitle: 'Plays in the word game',
    emptyHint: 'Add a track, and the school’s learners can play it during the word game.',
    add: 'Add a track',
    edit: 'Edit: {{title}}',
  },
  editor: {
    newTitle: 'New track',
    editTitle: 'Edit track',
    audio: 'Audio',
    audioHint: 'Up to {{megabytes}} MB. Use only music that you have the right to share.',
    name: 'Title',
    gone: 'This track was deleted',
    backToList: 'Back to the list',
    deletion: {
      title: 'Delete this track?',
      body: 'It leaves every learner’s music list. This cannot be undone.',
    },
  },
};

const tr: typeof en = {
  title: 'Müzik',
  off: 'Müzik kapalı',
  playing: 'Çalıyor',
  volume: 'Müziğin ses düzeyi',
  none: 'Henüz parça yok',
  noneHint: 'Öğretmeninin eklediği müzikler burada olacak.',
  library: {
    subtitle: 'Kelime oyununda çalar',
    emptyHint: 'Bir parça ekle, okulun öğrencileri kelime oyununda dinlesin.',
    add: 'Parça ekle',
    edit: 'Düzenle: {{title}}',
  },
  editor: {
    newTitle: 'Yeni parça',
    editTitle: 'Parçayı düzenle',
    audio: 'Ses',
    audioHint: 'En fazla {{megabytes}} MB. Yalnızca paylaşma hakkın olan müzikleri kullan.',
    name: 'Parçanın adı',
    gone: 'Bu parça silinmiş',
    backToList: 'Listeye dön',
    deletion: {
      title: 'Bu parça silinsin mi?',
      body: 'Bütün öğrencilerin müzik listesinden kalkar. Bu işlem geri alınamaz.',
    },
  },
};

export const music = { en, tr };
