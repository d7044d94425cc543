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

test('a learner of another level is not listed as yet to try', () => {
  const inClass = [
    { id: 'elif', level: 'A1' },
    { id: 'mert', level: 'B1' },
  ];

  expect(classReport({ ...item, level: 'A1' }, inClass, []).learners).toMatchObject([
    { id: 'elif' },
  ]);
});

test('a try stays in the report after the learner has moved up a level', () => {
  const results = [{ userId: 'mert', at: 1, ...perfect }];

  const report = classReport({ ...item, level: 'A1' }, [{ id: 'mert', level: 'A2' }], results);

  expect(report.triedCount).toBe(1);
});

test("a word that was missed only long ago leaves the learner's list", () => {
  const recent = Array(RECENT_ATTEMPTS).fill({ at: 2, ...perfect });

  expect(wordsMissedLately([{ item, attempts: [...recent, { at: 1, ...withoutGreen }] }])).toEqual(
    [],
  );
});
