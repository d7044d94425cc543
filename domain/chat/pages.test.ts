import { PAGE_SIZE, withNewest, withOlder } from './pages';

const NOTHING = { items: [], hasOlder: false };

function countingDown(from, length = PAGE_SIZE) {
  return Array.from({ length }, (_, index) => ({ id: `${from - index}`, rank: from - index }));
}

test('a first page that is not full has nothing older', () => {
  expect(withNewest(NOTHING, countingDown(5, 5)).hasOlder).toBe(false);
});

test('an older page that is not full is the last', () => {
  const first = withNewest(NOTHING, countingDown(35));

  expect(withOlder(first, countingDown(5, 5))).toEqual({
    items: countingDown(35, 35),
    hasOlder: false,
  });
});

test('what slides off the newest page stays between it and the older ones', () => {
  const known = withOlder(withNewest(NOTHING, countingDown(100)), countingDown(70));

  expect(withNewest(known, countingDown(103)).items).toEqual(countingDown(103, 63));
});

test('more than a page of arrivals starts the list again, leaving no gap', () => {
  const known = withNewest(NOTHING, countingDown(10, 10));

  expect(withNewest(known, countingDown(50))).toEqual({ items: countingDown(50), hasOlder: true });
});

test('a thread that moves to the top is listed once', () => {
  const known = withOlder(withNewest(NOTHING, countingDown(100)), countingDown(70));
  const moved = { id: '50', rank: 101 };

  const { items } = withNewest(known, [moved, ...countingDown(100, PAGE_SIZE - 1)]);

  expect(items.filter(({ id }) => id === '50')).toEqual([moved]);
  expect(items).toHaveLength(60);
});

test('an item deleted from the newest page leaves the list', () => {
  const known = withOlder(withNewest(NOTHING, countingDown(100)), countingDown(70));

  expect(withNewest(known, countingDown(99)).items).toEqual(countingDown(99, 59));
});
