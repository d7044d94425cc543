import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { aClass, aLearner, aNewUser, aWaitingLearner, read } from '../support';
import { fill, press, renderApp } from '../support/phone';

function findHomeOf(name: string) {
  return screen.findByRole('heading', { name: new RegExp(name) });
}

test('the first sign-in asks for a name and a level', async () => {
  const newcomer = await aNewUser();
  await renderApp({ signsInAs: newcomer });

  await press('Continue with Google');
  await fill('Your name', 'Işıl Çetin');
  fireEvent.press(screen.getByRole('radio', { name: 'B1' }));
  await press('Continue');

  expect(await screen.findByText('Waiting for your teacher')).toBeOnTheScreen();
  expect(await read('users', newcomer.id)).toMatchObject({
    displayName: 'Işıl Çetin',
    level: 'B1',
  });
});

test('waiting gives way to Home as soon as a teacher links the learner', async () => {
  const { id: classId, teacher } = await aClass();
  const learner = await aWaitingLearner({ displayName: 'Elif' });
  await renderApp({ as: learner });
  await screen.findByText('Waiting for your teacher');

  await teacher.call('placeLearners', { learnerIds: [learner.id], classId });

  await waitFor(() => expect(screen.queryByText('Waiting for your teacher')).not.toBeOnTheScreen());
  expect(await findHomeOf('Elif')).toBeOnTheScreen();
});

test('a refused sign-in asks the person to try again', async () => {
  const app = await renderApp();
  app.signIn.mockRejectedValueOnce(new Error('access_denied'));

  await press('Continue with Google');

  expect(await screen.findByText(/Couldn't sign you in.*try again/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
});

test('a signed-in learner who starts the app offline reaches Home', async () => {
  const app = await renderApp({ as: await aLearner({ displayName: 'Elif' }) });
  await findHomeOf('Elif');

  await app.goOffline();
  await app.restart();

  expect(await findHomeOf('Elif')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});
