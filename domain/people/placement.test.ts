import { placement } from './placement';

const today = '2027-03-10';

test('a learner who moves remembers the class that they left', () => {
  const moved = placement({ classId: 'a', pastClassIds: [] }, { classId: 'b', today });

  expect(moved).toMatchObject({ classId: 'b', pastClassIds: ['a'], joinedOn: today });
});

test('a class that the learner returns to is no longer a past one', () => {
  const moved = placement({ classId: 'b', pastClassIds: ['a'] }, { classId: 'a', today });

  expect(moved.pastClassIds).toEqual(['b']);
});

test('a learner sent back to wait has no joining day', () => {
  expect(placement({ classId: 'a', pastClassIds: [] }, null).joinedOn).toBeNull();
});
