import { sentenceWith } from '@/tests/fixtures/documents';

import { offlineSentences } from './offlineSentences';

function aBookOf100Pages(imageUrl) {
  return Array.from({ length: 100 }, (_, index) =>
    sentenceWith({ id: `s${index}`, page: index + 1, imageUrl }),
  );
}

test('pictures are fetched ahead for the latest 60 sentences', () => {
  const book = aBookOf100Pages('teacher/picture');

  expect(offlineSentences(book)).toEqual(book.slice(40).reverse());
});

test('a book without pictures is all there offline', () => {
  expect(offlineSentences(aBookOf100Pages(null))).toHaveLength(100);
});
