import { whileServerAnswers } from './connection';
import { NoConnectionError } from './errors';

jest.mock('react-native', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));

jest.useFakeTimers();

const never = () => new Promise(() => {});
const after = (seconds, value) =>
  new Promise((resolve) => setTimeout(resolve, seconds * 1000, value));

async function outcomeAfter(seconds, download) {
  let outcome = 'still waiting';
  download.catch((error) => error).then((result) => (outcome = result));
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return outcome;
}

test('a download on a stalled signal fails within 30 seconds', async () => {
  expect(await outcomeAfter(30, whileServerAnswers(never(), never))).toBeInstanceOf(
    NoConnectionError,
  );
});

test('a download of ten minutes ends well while the server answers', async () => {
  const download = whileServerAnswers(after(600, 'coursebook'), () => after(15));

  expect(await outcomeAfter(600, download)).toBe('coursebook');
});

test('one lost ping does not end a download', async () => {
  const ping = jest.fn().mockRejectedValueOnce(new Error('lost'));

  expect(await outcomeAfter(60, whileServerAnswers(after(60, 'coursebook'), ping))).toBe(
    'coursebook',
  );
});

test('a quick download costs no ping', async () => {
  const ping = jest.fn();

  await outcomeAfter(60, whileServerAnswers(after(5), ping));

  expect(ping).not.toHaveBeenCalled();
});
