import { fieldsOfQuestion, listeningFormSchema } from './listeningForm';

function parseQuestion(fields) {
  const question = { id: 'q1', prompt: 'What does she order?', answerLetter: 'A', ...fields };
  return listeningFormSchema.safeParse({
    title: 'At the café',
    level: 'A1',
    questions: [question],
  });
}

test('an empty box is dropped without moving the answer', () => {
  const { data } = parseQuestion({ options: ['Tea', ' ', 'Milk', ''], answerLetter: 'C' });

  expect(data.questions).toMatchObject([{ options: ['Tea', 'Milk'], answer: 'Milk' }]);
});

test('a question needs two options', () => {
  const { error } = parseQuestion({ options: ['Tea', '', '', ''] });

  expect(error.issues).toMatchObject([{ params: { problem: 'tooFewOptions' } }]);
});

test('a repeated option is refused where it repeats', () => {
  const { error } = parseQuestion({ options: ['Tea', 'Milk', 'Tea ', ''] });

  expect(error.issues).toMatchObject([{ path: ['questions', 0, 'options', 2] }]);
});

test('an empty box cannot be the answer', () => {
  const { error } = parseQuestion({ options: ['Tea', 'Milk', '', ''], answerLetter: 'D' });

  expect(error.issues).toMatchObject([{ params: { problem: 'noAnswer' } }]);
});

test('a question that is opened and saved again stays the same', () => {
  const question = { id: 'q7', prompt: 'Who calls?', options: ['Tom', 'Anna'], answer: 'Anna' };

  expect(parseQuestion(fieldsOfQuestion(question)).data.questions).toEqual([question]);
});
