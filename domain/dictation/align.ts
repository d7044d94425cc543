export type Mark = 'right' | 'wrong' | 'missing' | 'extra';

const PAIR = 1;
const MISSING = 2;
const EXTRA = 3;

/** From 0 to 1: how much of the longer word is a beginning or an ending that both share. */
function likeness(a: string, b: string): number {
  const shorter = a.length < b.length ? a.length : b.length;
  let start = 0;
  while (start < shorter && a[start] === b[start]) start++;
  let end = 0;
  while (start + end < shorter && a[a.length - 1 - end] === b[b.length - 1 - end]) end++;
  return (start + end) / (a.length + b.length - shorter);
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
  const scores = new Float64Array(distances.length).fill(-1);
  scores[scores.length - 1] = 0;

  function offer(cell: number, step: number, score: number): void {
    if (score <= (scores[cell] ?? 0)) return;
    scores[cell] = score;
    steps[cell] = step;
  }

  for (let cell = scores.length - 1; cell > 0; cell--) {
    const score = scores[cell] ?? 0;
    if (score < 0) continue;

    const column = cell % width;
    const row = (cell - column) / width;
    const oneLess = (distances[cell] ?? 0) - 1;
    if (row > 0 && distances[cell - width] === oneLess) offer(cell - width, MISSING, score);
    if (column > 0 && distances[cell - 1] === oneLess) offer(cell - 1, EXTRA, score);
    if (row === 0 || column === 0) continue;

    const diagonal = cell - width - 1;
    const word = expected[row - 1] ?? '';
    const typedWord = typed[column - 1] ?? '';
    if (word === typedWord) {
      offer(diagonal, PAIR, score + 1);
    } else if (distances[diagonal] === oneLess) {
      offer(diagonal, PAIR, score + likeness(word, typedWord));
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
