import { aClass, aDictationItem, aLearner, readWhere } from '../support';
import { expect, test } from '../support/browser';
import { easyToFind, rowOf } from '../support/clips';

async function openDictation(page, tab: 'Practice' | 'Teach') {
  await page.getByRole('tab', { name: tab }).click();
  await page.getByRole('button', { name: /^Dictation/ }).click();
}

async function openClip(openApp, transcript = 'I like green tea') {
  const learner = await aLearner({ level: 'C1' });
  const clip = await aDictationItem(learner.teacher, { ...easyToFind(), level: 'C1', transcript });
  const page = await openApp(learner);
  await openDictation(page, 'Practice');
  await page.getByRole('button', { name: rowOf(clip) }).click();
  return { page, learner, clip };
}

async function check(page, typed: string) {
  await page.getByLabel('Type what you hear').fill(typed);
  await page.getByRole('button', { name: 'Check' }).click();
}

function isKept(page, path: string) {
  return page.evaluate(
    async (key) => Boolean(await caches.match(key)),
    `/media/${encodeURIComponent(path)}`,
  );
}

test('acceptance 8: "i like tea" for "I like green tea" scores 75%', async ({ openApp }) => {
  const { page } = await openClip(openApp, 'I like green tea');

  await check(page, 'i like tea');

  await expect(page.getByText('75%', { exact: true })).toBeVisible();
  await expect(page.getByText('1 mistake in 4 words')).toBeVisible();
  await expect(page.getByLabel('green: missing')).toBeVisible();
});

test('a clip plays once and can be replayed three times', async ({ openApp }) => {
  const { page } = await openClip(openApp);
  const play = page.getByRole('button', { name: /^Play: Clip/ });

  for (const left of ['3 replays left', '2 replays left', '1 replay left', 'No replays left']) {
    await play.click();
    await expect(page.getByText(left)).toBeVisible();
  }

  await expect(play).toBeDisabled();
});

test('a clip pays its coins once a day', async ({ openApp }) => {
  const { page, learner } = await openClip(openApp, 'I like green tea');
  await check(page, 'I like tea');

  await page.getByRole('button', { name: 'Try again' }).click();
  await check(page, 'I like green tea');

  await expect(page.getByText("You already have today's +5")).toBeVisible();
  await expect.poll(() => readWhere('practiceResults', 'userId', learner.id)).toHaveLength(2);
  expect(await learner.coins()).toBe(5);
});

test('a clip that was never played still plays offline', async ({ openApp }) => {
  const { page, clip } = await openClip(openApp);
  await expect.poll(() => isKept(page, clip.audioUrl)).toBe(true);
  await page.context().setOffline(true);

  await page.getByRole('button', { name: /^Play: Clip/ }).click();

  await expect(page.getByText('3 replays left')).toBeVisible();
});

test('coins earned offline are pending until the signal returns', async ({ openApp }) => {
  const { page, learner } = await openClip(openApp, 'I like green tea');
  const pending = page.getByText('pending', { exact: true });
  await page.context().setOffline(true);

  await check(page, 'I like green tea');
  await expect(pending).toBeVisible();
  await page.context().setOffline(false);

  await expect(pending).toBeHidden();
  expect(await learner.coins()).toBe(5);
});

test('a clip that a teacher records can be played once it is saved', async ({ openApp }) => {
  const page = await openApp((await aClass()).teacher);
  await openDictation(page, 'Teach');
  await page.getByRole('button', { name: 'New clip' }).click();

  await page.getByRole('button', { name: 'Record: Audio' }).click();
  await page.getByLabel('Transcript').fill('Good morning');
  await page.getByRole('button', { name: /^Stop · 0:(?!0[01])/ }).click();
  await expect(page.getByRole('button', { name: 'Play: Listen back' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Good morning' }).click();
  await page.getByRole('button', { name: /^Play: Clip/ }).click();
  await expect(page.getByRole('button', { name: /^Pause: Clip/ })).toBeVisible();
});

test("a teacher opens a learner's diff", async ({ openApp }) => {
  const learner = await aLearner({ displayName: 'Mert Kaya' });
  const clip = await aDictationItem(learner.teacher, { transcript: 'I like green tea' });
  await learner.sync([{ kind: 'dictation', itemId: clip.id, typed: 'I like tea' }]);
  const page = await openApp(learner.teacher);

  await openDictation(page, 'Teach');
  await page.getByRole('button', { name: 'I like green tea' }).click();
  await page.getByRole('button', { name: /Mert Kaya.*75%/ }).click();

  await expect(page.getByLabel('green: missing')).toBeVisible();
});
