import { addDays, mondayOf } from '@/domain/classTime';

import { aClass, daysFromToday } from '../support';
import { expect, test } from '../support/browser';

test('acceptance 10: a message for a Wednesday shows a validation error', async ({ openApp }) => {
  const nextWednesday = addDays(mondayOf(daysFromToday(7)), 2);
  const page = await openApp((await aClass()).teacher);
  await page.getByRole('tab', { name: 'Teach' }).click();
  await page.getByRole('button', { name: /^Motivation/ }).click();
  await page.getByRole('button', { name: 'New message' }).click();

  await page.getByRole('button', { name: /^Day:/ }).click();
  await page.getByLabel('Day', { exact: true }).fill(nextWednesday);
  await page.getByRole('button', { name: 'Schedule' }).click();

  await expect(page.getByText('Choose a Tuesday or a Thursday.')).toBeVisible();
});
