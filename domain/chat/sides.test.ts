import { newSupportThread, newTeacherThread } from './newThreads';
import { authorFor, sideOf } from './sides';

const learner = { id: 'elif', role: 'learner' };
const teacher = { id: 'ayse', role: 'teacher' };

test.each([
  ['its learner', 'learner', learner],
  ['its teacher', 'staff', teacher],
  ['a former teacher', null, { ...teacher, role: 'learner' }],
  ['another teacher', null, { id: 'can', role: 'teacher' }],
  ['support', null, { id: 'selin', role: 'support' }],
])('in a teacher thread, the side of %s is %s', (_, side, user) => {
  expect(sideOf(user, newTeacherThread(learner, teacher))).toBe(side);
});

test.each([
  ['any support agent', 'staff', { id: 'selin', role: 'support' }],
  ['a teacher', null, teacher],
])('in a support thread, the side of %s is %s', (_, side, user) => {
  expect(sideOf(user, newSupportThread(learner))).toBe(side);
});

test.each([
  ['selin', 'selin', 'you'],
  ['selin', 'deniz', 'colleague'],
  ['selin', 'elif', 'otherSide'],
  ['selin', null, 'otherSide'],
  ['elif', 'selin', 'otherSide'],
])("to %s, a message from %s in elif's thread is by: %s", (userId, senderId, author) => {
  expect(authorFor(userId, { senderId }, newSupportThread(learner))).toBe(author);
});
