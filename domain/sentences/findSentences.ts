import type { Sentence } from '../documents/wordGame';
import { searchFor } from '../names';

function inBookOrder(first: Sentence, second: Sentence): number {
  return first.page - second.page || (first.text < second.text ? -1 : 1);
}

/** In the book's order. A number finds that page; words find sentences, answers and meanings. */
export function findSentences(sentences: Sentence[], typed: string): Sentence[] {
  const onPage = sentences.filter(({ page }) => page === Number(typed));
  if (onPage.length > 0) return onPage.sort(inBookOrder);

  const matches = searchFor(typed);
  return sentences
    .filter(({ text, answer, meaningTr }) => matches(text, answer, meaningTr))
    .sort(inBookOrder);
}
