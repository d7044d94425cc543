import { aLearner, freshId, read, save } from '../support';
import { expect, test } from '../support/browser';

test("the learner's own row stays in sight once it is scrolled past", async ({ openApp }) => {
  const leader = await aLearner({ coins: 100 });
  const row = await read('leaderboard', leader.id);
  await Promise.all(
    Array.from({ length: 20 }, (_, coins) => save('leaderboard', { ...row, id: freshId(), coins })),
  );
  const page = await openApp(leader);
  await page.getByRole('button', { name: 'No rank yet' }).click();
  await page.getByRole('radio', { name: 'All time' }).click();

  await page.getByLabel('Rank 2,').hover();
  await page.mouse.wheel(0, 5000);

  await expect(page.getByLabel('Rank 21,')).toBeInViewport();
  await expect(page.getByLabel('Rank 1, You').last()).toBeInViewport();
});
