import { planImport } from './planImport';
import { readText } from './readText';

const ROW = '12;Yes, I ___ tea.;like;likes;liking;is;Evet, çayı severim.';
const ENGLISH = 'Page;Sentence;Answer;Distractor 1;Distractor 2;Distractor 3;Meaning';
const TURKISH = 'SAYFA;CÜMLE;DOĞRU CEVAP;ÇELDİRİCİ 1;ÇELDİRİCİ 2;ÇELDİRİCİ 3;ANLAMI;RESİM (varsa)';

const planFor = (text) => planImport(readText(text), []);

test.each([
  ['semicolons', ROW],
  ['tabs', ROW.replaceAll(';', '\t')],
  ['commas', '12,"Yes, I ___ tea.",like,likes,liking,is,"Evet, çayı severim."'],
  [
    'a space after each comma',
    '12, "Yes, I ___ tea.", like, likes, liking, is, "Evet, çayı severim."',
  ],
  ['a byte-order mark', `\uFEFF${ROW}`],
  ['empty rows and mixed line endings', `\r\n;;;\r${ROW}\n \r\n`],
  ['empty columns on both sides', `;;${ROW};;;`],
  ['a ruled line', `${ROW}\n-----`],
  ['a title', `Unit 1, part 2, food\n${ROW}`],
  ['an English header', `${ENGLISH}\n${ROW}`],
  ['a Turkish header in capitals', `${TURKISH}\n${ROW}`],
  ['a title above the header', `Coursebook;A1;Autumn\n\n${ENGLISH}\n${ROW}`],
  ['a header that comes again', `${ENGLISH}\n${ROW}\n${ENGLISH}`],
  ['a longer gap', ROW.replace('___', '________')],
  ['a page written as a decimal', ROW.replace('12', '12,0')],
  [
    'columns in another order',
    [ENGLISH, ROW].map((row) => row.split(';').reverse().join(';')).join('\n'),
  ],
])('a file with %s gives the same sentence', (_form, text) => {
  expect(planFor(text)).toMatchObject({
    badRows: [],
    ignoredColumns: [],
    added: [
      {
        page: 12,
        text: 'Yes, I ___ tea.',
        answer: 'like',
        distractors: ['likes', 'liking', 'is'],
        meaningTr: 'Evet, çayı severim.',
        imageUrl: null,
      },
    ],
  });
});

test('a sentence that opens with speech keeps its quotation marks and the rows below', () => {
  const { added } = planFor(`3;"Hi," she ___.;said;say;is;do;Selam dedi.\n${ROW}`);

  expect(added.map(({ text }) => text)).toEqual(['"Hi," she ___.', 'Yes, I ___ tea.']);
});

test('lines are counted as an editor shows them, with empty ones and breaks inside a cell', () => {
  const { rows } = readText('\n1;"two\nlines"\n\n2;next').sheets[0];

  expect(rows.map(({ line }) => line)).toEqual([2, 5]);
});

test('a column that is not imported is named', () => {
  expect(planFor(`Unit;${ENGLISH}\n1;${ROW}`)).toMatchObject({
    added: [{ page: 12 }],
    ignoredColumns: ['Unit'],
  });
});

test('a header that lacks a column is refused with its name', () => {
  expect(planFor(`${ENGLISH.replace(';Meaning', '')}\n${ROW}`)).toEqual({
    ok: false,
    problem: 'missingColumn',
    value: 'meaningTr',
  });
});

test('a header that names a column twice is refused rather than guessed at', () => {
  expect(planFor(`${ENGLISH};Cevap\n${ROW};love`)).toEqual({
    ok: false,
    problem: 'repeatedColumn',
    value: 'Cevap',
  });
});

test('a header with nothing under it is refused', () => {
  expect(planFor(ENGLISH).problem).toBe('noRows');
});

test('pasted text of over 2 MB is refused', () => {
  expect(readText('ş'.repeat(1024 * 1024 + 1)).problem).toBe('fileTooLarge');
});
