import { sentenceWith } from '@/tests/fixtures/documents';

import { findSentences } from './findSentences';

const book = [
  sentenceWith({ page: 12, text: 'Turn on the ___.', answer: 'light', meaningTr: 'Işığı aç.' }),
  sentenceWith({ page: 2, text: 'I ___ 12 today.', answer: 'am', meaningTr: 'Bugün 12 oldum.' }),
];

test.each([
  ['nothing finds the whole book in order', '', [2, 12]],
  ['a number finds that page', '12', [12]],
  ['an answer finds its sentence', 'LIGHT', [12]],
  ['a meaning without Turkish letters finds it', 'isigi', [12]],
])('searching for %s', (_idea, typed, pages) => {
  expect(findSentences(book, typed).map(({ page }) => page)).toEqual(pages);
});
