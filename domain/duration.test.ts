import { formatDuration } from './duration';

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [400, '6:40'],
  [3725, '1:02:05'],
])('%d seconds read as %s', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});
