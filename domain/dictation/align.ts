import { percentOf } from '../percent';

export type Mark = 'right' | 'wrong' | 'missing' | 'extra';

const PAIR = 1;
const MISSING = 2;
const EXTRA = 3;

/** The percentage of the longer word that is a beginning or an ending of both. */
function likeness(a: string, b: string): number {
  if (a[0] !== b[0] && a[a.length - 1] !== b[b.length - 1]) return 0;

  const shorter = Math.min(a.length, b.length);
  let start = 0;
  while (start < shorter && a[start] === b[start]) start++;
  let end = 0;
  while (start + end < shorter && a[a.length - 1 - end] === b[b.length - 1 - end]) end++;
  return percentOf(start + end, Math.max(a.length, b.length));
}

/** Cell `row * width + column` is the edit distance between that many expected and typed words. */
function distanceTable(expected: string[], typed: string[]): Int32Array {
  const width = typed.length + 1;
  const table = new Int32Array((expected.length + 1) * width);
  for (let column = 0; column < width; column++) table[column] = column;

  let cell = width;
  for (let row = 1; row <= expected.length; row++) {
    const word = expected[row - 1];
    let diagonal = row - 1;
    let distance = row;
    table[cell++] = distance;
    for (let column = 1; column < width; column++) {
      const above = table[cell - width] ?? 0;
      // Phones run this without a JIT, where a call to Math.min costs more than the whole cell.
      if (above < distance) distance = above;
      if (diagonal < distance) distance = diagonal;
      distance = word === typed[column - 1] ? diagonal : distance + 1;
      table[cell++] = distance;
      diagonal = above;
    }
  }
  return table;
}

/**
 * Walks back from the end along every shortest alignment, and gives each cell on one the step that
 * leads to the most alike pairs. Other cells keep 0, so their words are never weighed.
 */
function bestSteps(expected: string[], typed: string[]): Uint8Array {
  const width = typed.length + 1;
  const distances = distanceTable(expected, typed);
  const steps = new Uint8Array(distances.length);
  const scores = new Int32Array(distances.length).fill(-1);
  scores[scores.length - 1] = 0;

  let cell = scores.length - 1;
  for (let row = expected.length; row >= 0; row--) {
    const word = expected[row - 1];
    for (let column = typed.length; column >= 0; column--, cell--) {
      const score = scores[cell] ?? -1;
      if (score < 0) continue;

      const oneLess = (distances[cell] ?? 0) - 1;
      const above = cell - width;
      if (row > 0 && score > (scores[above] ?? -1) && distances[above] === oneLess) {
        scores[above] = score;
        steps[above] = MISSING;
      }
      if (column === 0) continue;

      const left = cell - 1;
      if (score > (scores[left] ?? -1) && distances[left] === oneLess) {
        scores[left] = score;
        steps[left] = EXTRA;
      }

      const diagonal = above - 1;
      const typedWord = typed[column - 1];
      if (word && typedWord && (distances[diagonal] === oneLess || word === typedWord)) {
        scores[diagonal] = score + (word === typedWord ? 100 : likeness(word, typedWord));
        steps[diagonal] = PAIR;
      }
    }
  }
  return steps;
}

/** One shortest alignment. Among equally short ones, the one that pairs similar words wins. */
export function align(expected: string[], typed: string[]): Mark[] {
  const steps = bestSteps(expected, typed);
  const marks: Mark[] = [];
  let row = 0;
  let column = 0;
  while (row < expected.length || column < typed.length) {
    const step = steps[row * (typed.length + 1) + column];
    if (step === PAIR) marks.push(expected[row] === typed[column] ? 'right' : 'wrong');
    else marks.push(step === MISSING ? 'missing' : 'extra');
    if (step !== EXTRA) row++;
    if (step !== MISSING) column++;
  }
  return marks;
}
