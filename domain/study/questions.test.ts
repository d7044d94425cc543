import { promptOf, questionsOf } from './questions';

const shown = { id: 'q1', prompt: 'She ___ a doctor.', kind: 'choice', options: ['is', 'are'] };

test('a prompt holds neither the answer nor its audio', () => {
  expect(promptOf({ ...shown, answer: 'is', audioEnUrl: 'teacher/en' })).toEqual(shown);
});

test('a question changed to typed loses its options', () => {
  const [question] = questionsOf({ id: 'a1', questions: [{ ...shown, kind: 'typed' }] });

  expect(question.options).toEqual([]);
});
