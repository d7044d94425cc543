import { aLearner, aSupportAgent, aTeacher, aWaitingLearner, read } from '@/tests/support';

function dismiss(caller, learner) {
  return caller.call('dismissLearners', { learnerIds: [learner.id] });
}

test('a teacher dismisses a waiting stranger', async () => {
  const stranger = await aWaitingLearner();

  await dismiss(await aTeacher(), stranger);

  expect(await read('users', stranger.id)).toMatchObject({ dismissed: true });
});

test('a learner who has a class cannot be dismissed', async () => {
  await expect(dismiss(await aTeacher(), await aLearner())).rejects.toMatchObject({
    refusal: 'alreadyLinked',
  });
});

test('support cannot dismiss anyone', async () => {
  await expect(dismiss(await aSupportAgent(), await aWaitingLearner())).rejects.toMatchObject({
    refusal: 'notAllowed',
  });
});
