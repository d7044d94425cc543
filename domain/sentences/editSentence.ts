import type { Sentence } from '../documents/wordGame';
import type { SentenceForm } from './sentenceForm';

export function newSentence(ids: Pick<Sentence, 'id' | 'classId'>, form: SentenceForm): Sentence {
  return { ...form, ...ids, pastAnswers: [], deleted: false };
}

/** The old answer stays on record, because a learner may have picked it offline before the edit. */
export function editSentence(sentence: Sentence, form: SentenceForm): Sentence {
  const answersSoFar = new Set([...sentence.pastAnswers, sentence.answer]);
  answersSoFar.delete(form.answer);
  return { ...sentence, ...form, pastAnswers: [...answersSoFar] };
}
