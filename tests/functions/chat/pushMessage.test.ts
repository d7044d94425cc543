import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { newSupportThread, newTeacherThread } from '@/domain/chat/newThreads';
import { newLearner } from '@/domain/people/newLearner';
import { pushMessage } from '@/functions/src/chat/pushMessage';
import { freshId } from '@/tests/support';

// Another project in the same emulator, where no trigger races these tests for the push.
const db = getFirestore(initializeApp({ projectId: 'demo-without-triggers' }, 'withoutTriggers'));

async function aUser(fields = {}) {
  const id = freshId();
  const introduction = {
    id,
    email: '',
    displayName: 'Elif',
    level: 'A1',
    language: 'en',
    createdAt: 0,
  };
  const user = { ...newLearner(introduction), pushToken: freshId(), pushChannel: 'fcm', ...fields };
  await db.doc(`users/${id}`).set(user);
  return user;
}

async function aMessageIn(thread, fields) {
  const message = { id: freshId(), threadId: thread.id, body: 'Hello', ...fields };
  await db.doc(`threads/${thread.id}`).set(thread);
  await db.doc(`threads/${thread.id}/messages/${message.id}`).set(message);
  return message;
}

function aTeachersMessageTo(learner, fields = {}) {
  const teacher = { id: freshId(), displayName: 'Ayşe' };
  return aMessageIn(newTeacherThread(learner, teacher), { senderId: teacher.id, ...fields });
}

async function pushesFor(message) {
  const sendPush = jest.fn();
  await pushMessage(db, message, sendPush);
  return sendPush.mock.calls.flat();
}

async function tokenOf(user) {
  return (await db.doc(`users/${user.id}`).get()).get('pushToken');
}

test("a teacher's message is pushed to the learner, and opens their thread", async () => {
  const learner = await aUser();
  const message = await aTeachersMessageTo(learner);

  expect(await pushesFor(message)).toEqual([
    {
      token: learner.pushToken,
      channel: 'fcm',
      title: 'Ayşe',
      body: 'Hello',
      target: { kind: 'chat', id: message.threadId },
    },
  ]);
});

test("a learner's message is pushed to their teacher", async () => {
  const learner = await aUser({ displayName: 'Elif' });
  const teacher = await aUser({ role: 'teacher', displayName: 'Ayşe' });
  const message = await aMessageIn(newTeacherThread(learner, teacher), { senderId: learner.id });

  expect(await pushesFor(message)).toMatchObject([{ token: teacher.pushToken, title: 'Elif' }]);
});

test('a message to support is pushed to every agent', async () => {
  const learner = await aUser();
  await aUser({ role: 'support', pushToken: 'first' });
  await aUser({ role: 'support', pushToken: 'second' });
  const message = await aMessageIn(newSupportThread(learner), { senderId: learner.id });

  const pushes = await pushesFor(message);

  expect(pushes.map(({ token }) => token).sort()).toEqual(['first', 'second']);
});

test('a message is not pushed a second time', async () => {
  const message = await aTeachersMessageTo(await aUser());
  await pushesFor(message);

  expect(await pushesFor(message)).toEqual([]);
});

test("a photo is announced in the reader's language", async () => {
  const learner = await aUser({ language: 'tr' });
  const message = await aTeachersMessageTo(learner, { body: '', imageUrl: 'ayse/photo' });

  expect(await pushesFor(message)).toMatchObject([{ body: 'Bir fotoğraf gönderdi' }]);
});

test('someone who turned chat notifications off gets none', async () => {
  const learner = await aUser({ notify: { chat: false, reminders: true, motivation: true } });

  expect(await pushesFor(await aTeachersMessageTo(learner))).toEqual([]);
});

test('a system message is not pushed', async () => {
  const message = await aTeachersMessageTo(await aUser(), { senderId: null });

  expect(await pushesFor(message)).toEqual([]);
});

test('a dead token is dropped', async () => {
  const learner = await aUser();

  await pushMessage(db, await aTeachersMessageTo(learner), async () => 'deadToken');

  expect(await tokenOf(learner)).toBeNull();
});

test('a token registered while the dead one was tried is kept', async () => {
  const learner = await aUser();

  await pushMessage(db, await aTeachersMessageTo(learner), async () => {
    await db.doc(`users/${learner.id}`).update({ pushToken: 'new' });
    return 'deadToken';
  });

  expect(await tokenOf(learner)).toBe('new');
});
