import { editSentence } from './editSentence';

test('a changed answer joins the past answers', () => {
  const edited = editSentence({ answer: 'like', pastAnswers: ['want'] }, { answer: 'love' });

  expect(edited).toEqual({ answer: 'love', pastAnswers: ['want', 'like'] });
});

test('an edit that keeps the answer adds no past answer', () => {
  expect(editSentence({ answer: 'like', pastAnswers: [] }, { answer: 'like' }).pastAnswers).toEqual(
    [],
  );
});

test('an answer that is brought back is no longer a past one', () => {
  const edited = editSentence({ answer: 'love', pastAnswers: ['like'] }, { answer: 'like' });

  expect(edited.pastAnswers).toEqual(['love']);
});
