import { draftAfterPlay, replaysLeft } from './draft';

test.each([
  [0, 3],
  [1, 3],
  [2, 2],
  [4, 0],
  [5, 0],
])('%i plays leave %i replays', (plays, left) => {
  expect(replaysLeft(plays)).toBe(left);
});

test('a replaced recording starts a new count and keeps the text', () => {
  const draft = { typed: 'I like', plays: 4, audioUrl: 'teacher/old' };

  expect(draftAfterPlay(draft, 'teacher/new')).toEqual({
    typed: 'I like',
    plays: 1,
    audioUrl: 'teacher/new',
  });
});
