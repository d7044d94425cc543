import type { Sentence } from '../documents/wordGame';

export function timesAsked(sentence: Sentence, asked: Sentence[]): number {
  return asked.filter(({ id }) => id === sentence.id).length;
}

function indexOfNext(waiting: Sentence[], previous: Sentence | undefined): number {
  const allowed = waiting.filter(({ id }) => id !== previous?.id);
  // One that holds over half of the places left must go now, or it would end up beside itself.
  const crowded = allowed.find((sentence) => timesAsked(sentence, waiting) * 2 > waiting.length);
  const next = crowded ?? allowed[0];
  return next ? waiting.indexOf(next) : 0;
}

/** The same order, changed only so that no sentence comes twice running where that can be helped. */
export function keepApart(sentences: Sentence[]): Sentence[] {
  const waiting = [...sentences];
  const arranged: Sentence[] = [];
  while (waiting.length > 0) {
    arranged.push(...waiting.splice(indexOfNext(waiting, arranged.at(-1)), 1));
  }
  return arranged;
}
