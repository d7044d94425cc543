import { aLearner } from '../support';
import { blockBackend, expect, test } from '../support/browser';

test('the first sign-in asks for a name and a level', async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'Deniz' }).click();
  await page.getByLabel('Your name').fill('Deniz Aksoy');
  await page.getByRole('radio', { name: 'A2' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('you joined as Deniz Aksoy')).toBeVisible();
});

test('a sign-in that cannot reach Firebase asks the person to try again', async ({ openApp }) => {
  const page = await openApp(null);
  await blockBackend(page);

  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'Elif Yılmaz' }).click();

  await expect(page.getByText(/Couldn't sign you in.*try again/)).toBeVisible();
});

test('a signed-in learner reaches Home while the backend is unreachable', async ({ openApp }) => {
  const page = await openApp(await aLearner({ displayName: 'Elif' }));
  await expect(page.getByRole('heading', { name: 'Elif' })).toBeVisible();

  await blockBackend(page);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Elif' })).toBeVisible();
});

test('the offline banner comes and goes with the connection', async ({ openApp }) => {
  const page = await openApp(await aLearner({ displayName: 'Elif' }));
  await expect(page.getByRole('heading', { name: 'Elif' })).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText(/^Offline/)).toBeHidden();
});
