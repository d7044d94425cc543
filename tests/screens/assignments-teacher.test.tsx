import { screen, waitFor } from '@testing-library/react-native';

import { aClass, aStudyAssignment, daysFromToday, read, readWhere } from '../support';
import { fill, press, renderApp } from '../support/phone';

async function openLibraryAs(teacher) {
  const app = await renderApp({ as: teacher });
  await press('Teach', 'tab');
  await press(/^Study assignments/);
  return app;
}

describe('a teacher', () => {
  test('writes, records and publishes an assignment', async () => {
    const { id: classId, teacher } = await aClass();
    await openLibraryAs(teacher);

    await press('New assignment');
    await fill('Title', 'Unit 2');
    await press('Add a question');
    await fill('Question text', 'We ___ friends.');
    await fill('Option A', 'is');
    await fill('Option C', 'are');
    await press('C', 'radio');
    await press('Record: Turkish audio');
    await press(/^Stop/);
    await screen.findByText('Listen back');
    await press('Record: English audio');
    await press(/^Stop/);
    await waitFor(() => expect(screen.getAllByText('Listen back')).toHaveLength(2));
    await press('Done');
    await press('Publish');
    await press('Publish now');

    expect(await screen.findByText('Published')).toBeOnTheScreen();
    expect(await readWhere('questions', 'classId', classId)).toMatchObject([
      { prompt: 'We ___ friends.', options: ['is', 'are'], answer: 'are' },
    ]);
  });

  test('cannot close a question in the middle of its recording', async () => {
    await openLibraryAs((await aClass()).teacher);
    await press('New assignment');
    await press('Add a question');
    await press('Record: Turkish audio');
    await screen.findByText(/^Stop ·/);

    await press('Done');

    expect(screen.getByText(/^Stop ·/)).toBeOnTheScreen();
  });

  test('is shown which audio a question lacks for publishing', async () => {
    const schoolClass = await aClass();
    await aStudyAssignment(schoolClass, { status: 'draft', questions: [{ audioEnUrl: null }] });
    await openLibraryAs(schoolClass.teacher);
    await press(/^Unit 1 review/);

    await press('Publish');
    await press(/Tap to finish this question/);

    expect(await screen.findByText('A published question needs this audio.')).toBeOnTheScreen();
  });

  test('cannot publish a draft whose due date has passed', async () => {
    const schoolClass = await aClass();
    await aStudyAssignment(schoolClass, { status: 'draft', dueOn: daysFromToday(-1) });
    await openLibraryAs(schoolClass.teacher);
    await press(/^Unit 1 review/);

    await press('Publish');

    expect(await screen.findByText(/^That day has passed/)).toBeOnTheScreen();
  });

  test('moves a question up with its answer', async () => {
    const schoolClass = await aClass();
    const { id, questions } = await aStudyAssignment(schoolClass, {
      status: 'draft',
      questions: [{}, { kind: 'typed', answer: 'tea' }],
    });
    await openLibraryAs(schoolClass.teacher);
    await press(/^Unit 1 review/);

    await press('Move question 2 up');
    await press('Save draft');

    await screen.findByText('Saved');
    const { prompts } = await read('studyAssignments', id);
    expect(await read('questions', prompts[0].id)).toEqual(questions[1]);
  });

  test('gets an empty question in the place of a removed one', async () => {
    const schoolClass = await aClass();
    await aStudyAssignment(schoolClass, { status: 'draft' });
    await openLibraryAs(schoolClass.teacher);
    await press(/^Unit 1 review/);

    await press('Remove question 1');
    await press('Remove');
    await waitFor(() => expect(screen.queryByText(/a doctor/)).not.toBeOnTheScreen());
    await press('Add a question');

    expect(await screen.findByLabelText('Question text')).toHaveDisplayValue('');
    expect(screen.queryAllByText('Listen back')).toHaveLength(0);
  });

  test('closes an assignment whose questions are frozen', async () => {
    const schoolClass = await aClass();
    const { id } = await aStudyAssignment(schoolClass, { frozen: true });
    await openLibraryAs(schoolClass.teacher);
    await press(/^Unit 1 review/);

    await press('Edit');
    await press('Closed', 'radio');
    await press('Save');

    await screen.findByText('Saved');
    expect(await read('studyAssignments', id)).toMatchObject({ status: 'closed' });
  });

  test('deletes an assignment together with its audio', async () => {
    const schoolClass = await aClass();
    const audioEnUrl = `${schoolClass.teacherId}/answer`;
    await aStudyAssignment(schoolClass, { questions: [{ audioEnUrl }] });
    const app = await openLibraryAs(schoolClass.teacher);
    const remove = jest.spyOn(app.mediaStore, 'remove');
    await press(/^Unit 1 review/);

    await press('Delete assignment');
    await press('Delete');

    await waitFor(() => expect(remove).toHaveBeenCalledWith(audioEnUrl));
  });
});
