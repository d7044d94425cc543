import { splitWords, withoutOuterMarks } from './splitWords';

const textsOf = (text) => splitWords(text).map((word) => word.text);

test('punctuation stays with the word that it is written against', () => {
  expect(textsOf('She said, “Go!” — twice.')).toEqual(['She', 'said,', '“Go!” —', 'twice.']);
});

test('a hyphen makes two words with no space between them', () => {
  expect(splitWords('twenty-one')).toMatchObject([
    { text: 'twenty-', spaceAfter: false },
    { text: 'one' },
  ]);
});

test('a dash between digits stays inside its word', () => {
  expect(textsOf('pages 10-12')).toEqual(['pages', '10-12']);
});

test('a full stop with no space after it does not make an abbreviation', () => {
  expect(textsOf("So do I.I'm sure")).toEqual(['So', 'do', 'I.', "I'm", 'sure']);
});

test('marks alone are no words', () => {
  expect(splitWords(' … ?! ʼ ')).toEqual([]);
});

test('a word loses its outer marks and keeps its apostrophe', () => {
  expect(withoutOuterMarks('“Don’t!”')).toBe('Don’t');
});
