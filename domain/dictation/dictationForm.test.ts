import { dictationFormSchema } from './dictationForm';

function issuesWith(changes) {
  const form = {
    level: 'A1',
    transcript: 'I like tea.',
    otherWordings: [],
  };
  return dictationFormSchema.safeParse({ ...form, ...changes }).error?.issues ?? [];
}

test('a transcript with no words is refused', () => {
  expect(issuesWith({ transcript: '… ?!' })).toMatchObject([{ params: { problem: 'noWords' } }]);
});

test('a transcript may have 120 words', () => {
  expect(issuesWith({ transcript: 'tea '.repeat(120) })).toEqual([]);
});

test('a longer transcript is refused', () => {
  expect(issuesWith({ transcript: 'tea '.repeat(121) })).toMatchObject([
    { params: { problem: 'tooManyWords' } },
  ]);
});

test('a fault in another wording is reported on that wording', () => {
  expect(issuesWith({ otherWordings: [{ text: 'I love tea' }, { text: '!' }] })).toMatchObject([
    { path: ['otherWordings', 1, 'text'] },
  ]);
});
