import { newSentence } from '../editSentence';
import { planImport } from './planImport';
import { readText } from './readText';

const TEA = '12;I ___ tea.;like;likes;liking;is;Çayı severim.';

const planFor = (text, sentences = []) => planImport(readText(text), sentences);

function imported(text, changes) {
  return planFor(text).added.map((form, index) => ({
    ...newSentence({ id: `sentence-${index}`, classId: 'class' }, form),
    ...changes,
  }));
}

function manyRows(count) {
  return Array.from({ length: count }, (_, index) => TEA.replace('tea', `tea ${index}`)).join('\n');
}

test('importing the same rows again changes nothing', () => {
  const sentences = imported(TEA);

  expect(planFor(TEA, sentences)).toMatchObject({ added: [], updated: [], unchanged: sentences });
});

test('a new answer updates the sentence and keeps the old answer on record', () => {
  expect(planFor(TEA.replace('like;', 'love;'), imported(TEA))).toMatchObject({
    added: [],
    updated: [{ id: 'sentence-0', answer: 'love', pastAnswers: ['like'] }],
  });
});

test('correcting a capital updates the sentence', () => {
  expect(planFor(TEA, imported(TEA.toLowerCase())).updated).toMatchObject([{ text: 'I ___ tea.' }]);
});

test('the same sentence on another page is a new one', () => {
  expect(planFor(TEA.replace('12', '13'), imported(TEA)).added).toHaveLength(1);
});

test('a sentence that was deleted is added anew', () => {
  expect(planFor(TEA, imported(TEA, { deleted: true })).added).toHaveLength(1);
});

test('of two sentences with one page and text, a row meets the one with its answer', () => {
  const sentences = [...imported(TEA, { id: 'other', answer: 'drink' }), ...imported(TEA)];

  expect(planFor(TEA, sentences).unchanged).toMatchObject([{ id: 'sentence-0' }]);
});

test('an empty picture cell keeps the picture', () => {
  const sentences = imported(TEA, { imageUrl: 'teacher/tea', meaningTr: 'Eski anlam' });

  expect(planFor(TEA, sentences).updated).toMatchObject([{ imageUrl: 'teacher/tea' }]);
});

test('a picture link replaces the picture', () => {
  const { updated } = planFor(
    `${TEA};https://example.com/tea.png`,
    imported(TEA, { imageUrl: 'teacher/tea' }),
  );

  expect(updated).toMatchObject([{ imageUrl: 'https://example.com/tea.png' }]);
});

test.each([
  ['badPage', 'page', 'twelve', 'twelve;A ___.;a;b;c;d;Anlam'],
  ['badPage', 'page', '0', '0;A ___.;a;b;c;d;Anlam'],
  ['badPage', 'page', '1.000', '1.000;A ___.;a;b;c;d;Anlam'],
  ['noGap', 'text', 'No gap.', '1;No gap.;answer;question;page;d;Anlam'],
  ['manyGaps', 'text', '___ ___', '1;___ ___;a;b;c;d;Anlam'],
  ['repeatedOption', 'distractor2', 'A', '1;A ___.;a;b;A;d;Anlam'],
  ['emptyCell', 'meaningTr', '', '1;A ___.;a;b;c;d'],
  [
    'pictureNotHttps',
    'imageUrl',
    'http://example.com',
    '1;A ___.;a;b;c;d;Anlam;http://example.com',
  ],
  ['linkAsMeaning', 'meaningTr', 'https://a.example', '1;A ___.;a;b;c;Anlam;https://a.example'],
  ['tooManyCells', null, 'more', '1;A ___.;a;b;c;d;Anlam;;more'],
  ['tooFewCells', null, '1,A ___.,a,b,c,d,Anlam', '1,A ___.,a,b,c,d,Anlam'],
])('%s in column %s is named with its line and "%s"', (problem, column, value, row) => {
  expect(planFor(`${TEA}\n\n${row}`).badRows).toEqual([
    { sheet: null, line: 3, problem, column, value },
  ]);
});

test('a cell that is too long is named with its limit', () => {
  const { badRows } = planFor(TEA.replace('like', 'a'.repeat(121)));

  expect(badRows).toMatchObject([{ problem: 'tooLong', column: 'answer', limit: 120 }]);
});

test('an unfinished first row is not mistaken for a title', () => {
  expect(planFor(`11;I like tea.\n${TEA}`).badRows).toMatchObject([{ line: 1, problem: 'noGap' }]);
});

test('a row that repeats an earlier one points to it and is not added', () => {
  expect(planFor(`${TEA}\n${TEA.replace('like;', 'love;')}`)).toMatchObject({
    added: [{ answer: 'like' }],
    badRows: [{ line: 2, problem: 'repeatedRow', repeats: { line: 1 } }],
  });
});

test('5,000 rows can be imported', () => {
  expect(planFor(manyRows(5000)).added).toHaveLength(5000);
});

test('5,001 rows are refused', () => {
  expect(planFor(manyRows(5001)).problem).toBe('tooManyRows');
});

test('an import that would take the class past 5,000 sentences is refused', () => {
  expect(planFor(TEA, imported(manyRows(5000)))).toEqual({
    ok: false,
    problem: 'tooManySentences',
    value: '5001',
  });
});
