import { scheduleSchema, usualSchedule } from './schedule';

test('the Friday switch starts on only for a Friday', () => {
  const thursdayAndFriday = ['2026-03-12', '2026-03-13'];

  expect(thursdayAndFriday.map((day) => usualSchedule(day).isFriday)).toEqual([false, true]);
});

test('an assignment cannot be due before it is given', () => {
  const { error } = scheduleSchema.safeParse({
    ...usualSchedule('2026-03-12'),
    dueOn: '2026-03-11',
  });

  expect(error.issues).toMatchObject([{ path: ['dueOn'] }]);
});
