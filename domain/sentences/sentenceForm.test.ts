import { sentenceFormSchema } from './sentenceForm';

function parseWith(changes) {
  return sentenceFormSchema.safeParse({
    page: 12,
    text: 'I ___ tea.',
    answer: 'like',
    distractors: ['likes', 'liking', 'is'],
    meaningTr: 'Çayı severim.',
    imageUrl: null,
    ...changes,
  });
}

test('a gap typed with more underscores becomes three', () => {
  expect(parseWith({ text: 'I ______ tea.' }).data.text).toBe('I ___ tea.');
});

test.each([
  ['I like tea.', 'noGap'],
  ['I __ tea.', 'noGap'],
  ['I ___ green ___.', 'manyGaps'],
])('"%s" is refused as %s', (text, problem) => {
  expect(parseWith({ text }).error.issues).toMatchObject([{ path: ['text'], params: { problem } }]);
});

test('an option that repeats the answer in another case is refused where it stands', () => {
  expect(parseWith({ distractors: ['likes', ' LİKE ', 'is'] }).error.issues).toMatchObject([
    { path: ['distractors', 1], params: { problem: 'repeatedOption' } },
  ]);
});

test('two distractors may not be the same', () => {
  expect(parseWith({ distractors: ['is', 'likes', 'Is'] }).success).toBe(false);
});

test('options that differ only in an apostrophe are different', () => {
  expect(parseWith({ answer: 'its', distractors: ["it's", 'it', 'is'] }).success).toBe(true);
});

test('empty options are not also called repeated', () => {
  const { issues } = parseWith({ distractors: ['', '', 'is'] }).error;

  expect(issues.map((issue) => issue.code)).toEqual(['too_small', 'too_small']);
});
