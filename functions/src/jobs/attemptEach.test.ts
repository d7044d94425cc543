import { attemptEach } from './attemptEach';

const aFullClass = Array.from({ length: 500 }, (_, index) => index);

test('a full class is worked through 20 at a time', async () => {
  let running = 0;
  let most = 0;

  await attemptEach(aFullClass, async () => {
    most = Math.max(most, ++running);
    await Promise.resolve();
    running -= 1;
  });

  expect(most).toBe(20);
});

test('a failure fails the run only after every other item was tried', async () => {
  const attempt = jest.fn().mockRejectedValueOnce(new Error('first'));

  await expect(attemptEach(aFullClass, attempt)).rejects.toThrow('first');

  expect(attempt).toHaveBeenCalledTimes(500);
});
