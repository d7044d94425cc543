import {
  aClass,
  aLearner,
  aLesson,
  aStudyAssignment,
  aVideoAssignment,
  daysFromToday,
  save,
} from '../support';
import { expect, test } from '../support/browser';

test("a teacher's Home lists only the work that is open, soonest first", async ({ openApp }) => {
  const schoolClass = await aClass();
  const lesson = await aLesson(schoolClass, { title: 'Unit video' });
  await aVideoAssignment(lesson, { dueOn: daysFromToday(1) });
  await aStudyAssignment(schoolClass, { title: 'Unit quiz', dueOn: daysFromToday(2) });
  await aStudyAssignment(schoolClass, { title: 'Unit draft', status: 'draft' });
  await aStudyAssignment(schoolClass, { title: 'Unit long past', dueOn: daysFromToday(-9) });

  const page = await openApp(schoolClass.teacher);

  await expect(page.getByText(/^Unit /)).toHaveText(['Unit video', 'Unit quiz']);
});

test('a crash caused by a cached document ends once the document is mended', async ({
  openApp,
}) => {
  const inClass = await aClass({ timeZone: 'Europe/Nowhere' });
  const page = await openApp(await aLearner({ inClass, displayName: 'Elif' }));
  await expect(page.getByText('Sayfa ran into a problem')).toBeVisible();

  await save('classes', { ...inClass, timeZone: 'Europe/London' });
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Elif' })).toBeVisible();
});
