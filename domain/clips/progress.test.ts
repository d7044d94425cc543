import { coinsForAttempt, progressOfClips } from './progress';

const TODAY = '2027-01-08';

function progressAfter(...attempts) {
  const results = attempts.map((attempt, at) => ({
    id: `r${at}`,
    itemId: 'tea',
    day: TODAY,
    at,
    ...attempt,
  }));
  return progressOfClips([{ id: 'tea', createdAt: 1 }], results, TODAY)[0];
}

test('clips are numbered from the oldest, and each leads to the next', () => {
  const items = [
    { id: 'new', createdAt: 2 },
    { id: 'old', createdAt: 1 },
  ];

  expect(progressOfClips(items, [], TODAY)).toMatchObject([
    { id: 'old', number: 1, nextId: 'new' },
    { id: 'new', number: 2, nextId: null },
  ]);
});

test('a worse attempt does not lower the best score', () => {
  expect(progressAfter({ accuracyPct: 80 }, { accuracyPct: 20 }).bestPct).toBe(80);
});

test('a result that is both waiting and confirmed counts once', () => {
  const result = { id: 'same', accuracyPct: 80 };

  expect(progressAfter(result, result).attempts).toHaveLength(1);
});

test('a second pass on one day earns nothing', () => {
  expect(coinsForAttempt(progressAfter({ accuracyPct: 60 }), 100)).toBe(0);
});

test("a failed attempt leaves today's coins to be earned", () => {
  expect(coinsForAttempt(progressAfter({ accuracyPct: 59 }), 60)).toBe(5);
});

test("yesterday's pass leaves today's coins to be earned", () => {
  expect(coinsForAttempt(progressAfter({ accuracyPct: 100, day: '2027-01-07' }), 60)).toBe(5);
});
