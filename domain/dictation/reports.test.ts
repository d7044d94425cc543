import { classReport, RECENT_ATTEMPTS, wordsMissedLately } from './reports';

const item = { transcript: 'I like green tea', otherWordings: [] };
const perfect = { typed: 'I like green tea', accuracyPct: 100 };
const withoutGreen = { typed: 'I like tea', accuracyPct: 75 };

test('a retry does not hide what the class missed at first', () => {
  const results = [
    { userId: 'elif', at: 2, ...perfect },
    { userId: 'elif', at: 1, ...withoutGreen },
  ];

  expect(classReport(item, [{ id: 'elif' }], results)).toMatchObject({
    averagePct: 75,
    missedWords: [{ word: 'green', misses: 1, occurrences: 1 }],
  });
});

test('the weakest learner comes first, and one who has not tried comes last', () => {
  const results = [
    { userId: 'elif', at: 1, ...perfect },
    { userId: 'mert', at: 2, ...withoutGreen },
  ];

  const { learners } = classReport(item, [{ id: 'can' }, { id: 'elif' }, { id: 'mert' }], results);

  expect(learners.map(({ id }) => id)).toEqual(['mert', 'elif', 'can']);
});

test('someone who has left the class is not counted', () => {
  const results = [{ userId: 'gone', at: 1, ...withoutGreen }];

  expect(classReport(item, [{ id: 'elif' }], results)).toMatchObject({
    triedCount: 0,
    missedWords: [],
  });
});

test("a word that was missed only long ago leaves the learner's list", () => {
  const recent = Array(RECENT_ATTEMPTS).fill({ at: 2, ...perfect });

  expect(wordsMissedLately([{ item, attempts: [...recent, { at: 1, ...withoutGreen }] }])).toEqual(
    [],
  );
});
