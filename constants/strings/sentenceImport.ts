import type { ImportRefusal, RowProblem } from '@/domain/sentences/import/types';

const en = {
  title: 'Import sentences',
  chooseFile: 'Choose a CSV or .xlsx file',
  paste: 'Or paste rows',
  check: 'Check rows',
  format: {
    title: 'One sentence in each row',
    columns:
      'Page, sentence with ___, answer, three wrong options, Turkish meaning and, if you like, a picture link. Separate them with semicolons, commas or tabs.',
    again: 'A row with the same page and sentence updates the one that the class already has.',
  },
  preview: 'Check before you import',
  totals: {
    added: '{{rows}} new',
    updated: '{{rows}} to update',
    unchanged: '{{rows}} unchanged',
    badRows: '{{rows}} with a problem',
  },
  changes: { added: 'New', updated: 'Update' },
  badRowsHint: 'Rows with a problem are left out. Fix them now, or import them again later.',
  ignoredColumns: 'These columns are not used: {{columns}}',
  upToDate: 'The class already has all of these',
  row: 'Row {{line}}',
  rowInSheet: '{{sheet}}, row {{line}}',
  save_one: 'Import {{count}} sentence',
  save_other: 'Import {{count}} sentences',
  startOver: 'Change the rows',
  saving: 'Saving: {{saved}} of {{total}}',
  stop: {
    title: 'Stop the import?',
    body: 'What is saved so far stays. Import the same rows again to add the rest.',
    action: 'Stop',
  },
  stopped: 'Stopped after {{saved}} of {{total}}',
  stoppedHint: 'Try again to save the rest. Nothing is added twice.',
  done: 'Sentences imported',
  refused: 'This cannot be imported',
  refusals: {
    fileTooLarge: 'It is too large. The limit is {{megabytes}} MB, so split it into parts.',
    notUtf8:
      'The file is not saved as UTF-8, so Turkish letters would be garbled. Save it as “CSV UTF-8” or .xlsx, and choose it again.',
    oldOrLockedWorkbook:
      'It is an old .xls file, or has a password. Save it as .xlsx with no password.',
    damagedWorkbook: 'The file does not open as a workbook. Save it again as .xlsx or CSV.',
    noRows: 'It has no rows with sentences.',
    tooManyRows: 'One import can have at most {{limit}} rows.',
    missingColumn: 'The header has no “{{column}}” column.',
    repeatedColumn: 'The header has one “{{value}}” column too many.',
    tooManySentences: 'The class would have {{value}} sentences. The limit is {{limit}}.',
  } satisfies Record<ImportRefusal['problem'], string>,
  problems: {
    emptyCell: 'This cell is empty.',
    tooLong: '“{{value}}” is longer than {{limit}} characters.',
    badPage: '“{{value}}” is not a page number from 1 to {{lastPage}}.',
    noGap: '“{{value}}” has no gap. Mark the missing word with ___.',
    manyGaps: '“{{value}}” has more than one gap.',
    repeatedOption: '“{{value}}” is among the four options twice.',
    pictureNotHttps: '“{{value}}” is not a link that starts with https://.',
    linkAsMeaning: 'This is a link, so a cell before it is missing.',
    convertedCell:
      'The spreadsheet turned this into a date, time or number. Format the cell as text and retype it.',
    tooFewCells: '“{{value}}” is all in one cell. Use the same separator in every row.',
    tooManyCells:
      'There are too many cells, from “{{value}}” on. Put quotation marks around text that holds the separator.',
    repeatedRow: '{{other}} has the same page and sentence.',
  } satisfies Record<RowProblem, string>,
};

const tr: typeof en = {
  title: 'Cümleleri içe aktar',
  chooseFile: 'CSV ya da .xlsx dosyası seç',
  paste: 'Ya da satırları yapıştır',
  check: 'Satırları kontrol et',
  format: {
    title: 'Her satıra bir cümle',
    columns:
      'Sayfa, ___ içeren cümle, cevap, üç yanlış seçenek, Türkçe anlam ve istersen bir resim bağlantısı. Aralarına noktalı virgül, virgül ya da sekme koy.',
    again: 'Sayfası ve cümlesi aynı olan satır, sınıftaki cümleyi günceller.',
  },
  preview: 'Aktarmadan önce göz at',
  totals: {
    added: '{{rows}} yeni',
    updated: '{{rows}} güncellenecek',
    unchanged: '{{rows}} aynı',
    badRows: '{{rows}} sorunlu',
  },
  changes: { added: 'Yeni', updated: 'Güncelleme' },
  badRowsHint:
    'Sorunlu satırlar aktarılmaz. Şimdi düzeltebilir ya da sonra yeniden aktarabilirsin.',
  ignoredColumns: 'Şu sütunlar kullanılmıyor: {{columns}}',
  upToDate: 'Bunların hepsi sınıfta zaten var',
  row: 'Satır {{line}}',
  rowInSheet: '{{sheet}}, satır {{line}}',
  save_one: '{{count}} cümleyi aktar',
  save_other: '{{count}} cümleyi aktar',
  startOver: 'Satırları değiştir',
  saving: 'Kaydediliyor: {{saved}} / {{total}}',
  stop: {
    title: 'Aktarım durdurulsun mu?',
    body: 'Kaydedilenler kalır. Gerisini eklemek için aynı satırları yeniden aktar.',
    action: 'Durdur',
  },
  stopped: 'Aktarım durdu: {{saved}} / {{total}}',
  stoppedHint: 'Kalanlar için tekrar dene. Hiçbir cümle iki kez eklenmez.',
  done: 'Cümleler aktarıldı',
  refused: 'Bu içerik aktarılamıyor',
  refusals: {
    fileTooLarge: 'Çok büyük. Sınır {{megabytes}} MB; parçalara bölerek aktar.',
    notUtf8:
      'Dosya UTF-8 olarak kaydedilmemiş, Türkçe harfler bozulur. “CSV UTF-8” ya da .xlsx olarak kaydedip yeniden seç.',
    oldOrLockedWorkbook:
      'Bu eski bir .xls dosyası ya da parolalı. Parolasız bir .xlsx olarak kaydet.',
    damagedWorkbook:
      'Dosya çalışma kitabı olarak açılmıyor. Yeniden .xlsx ya da CSV olarak kaydet.',
    noRows: 'İçinde cümle olan bir satır yok.',
    tooManyRows: 'Bir seferde en fazla {{limit}} satır aktarılabilir.',
    missingColumn: 'Başlık satırında “{{column}}” sütunu yok.',
    repeatedColumn: 'Başlık satırında fazladan bir “{{value}}” sütunu var.',
    tooManySentences: 'Sınıfta {{value}} cümle olurdu. Sınır {{limit}}.',
  },
  problems: {
    emptyCell: 'Bu hücre boş.',
    tooLong: '“{{value}}” {{limit}} karakterden uzun.',
    badPage: '“{{value}}”, 1 ile {{lastPage}} arasında bir sayfa numarası değil.',
    noGap: '“{{value}}” cümlesinde boşluk yok. Eksik kelimeyi ___ ile işaretle.',
    manyGaps: '“{{value}}” cümlesinde birden fazla boşluk var.',
    repeatedOption: '“{{value}}” dört seçenek arasında iki kez geçiyor.',
    pictureNotHttps: '“{{value}}”, https:// ile başlayan bir bağlantı değil.',
    linkAsMeaning: 'Burada bir bağlantı var; önceki hücrelerden biri eksik.',
    convertedCell:
      'Tablo programı bunu tarihe, saate ya da sayıya çevirmiş. Hücreyi metin yapıp yeniden yaz.',
    tooFewCells: '“{{value}}” tek bir hücrede duruyor. Her satırda aynı ayırıcıyı kullan.',
    tooManyCells: '“{{value}}” ve sonrası fazla. İçinde ayırıcı geçen metni tırnak içine al.',
    repeatedRow: 'Aynı sayfa ve cümle şurada da var: {{other}}.',
  },
};

export const sentenceImport = { en, tr };
