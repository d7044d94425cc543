import { aClass, aLesson, aStudyAssignment, aVideoAssignment, daysFromToday } from '../support';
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
