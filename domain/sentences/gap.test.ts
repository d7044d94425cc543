import { fillGap, splitAtGap } from './gap';

test('a sentence splits around its gap', () => {
  expect(splitAtGap('I ___ tea.')).toEqual({ before: 'I ', after: ' tea.' });
});

test('a draft without a gap is kept whole', () => {
  expect(splitAtGap('I like')).toEqual({ before: 'I like', after: '' });
});

test('the word fills the gap exactly as written', () => {
  expect(fillGap('It costs ___.', '$$')).toBe('It costs $$.');
});
