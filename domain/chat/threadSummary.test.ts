import { previewOf, threadSummary } from './threadSummary';

const thread = { learnerId: 'elif' };

test("each side's unread count holds what the other side sent", () => {
  const unread = [{ senderId: 'elif' }, { senderId: 'elif' }, { senderId: 'ayse' }];

  expect(threadSummary(thread, undefined, unread)).toMatchObject({
    learnerUnread: 1,
    staffUnread: 2,
  });
});

test('a system message is unread for the learner only', () => {
  expect(threadSummary(thread, undefined, [{ senderId: null }])).toMatchObject({
    learnerUnread: 1,
    staffUnread: 0,
  });
});

test('a summary names who wrote last', () => {
  const { lastMessage } = threadSummary(thread, { senderId: 'ayse', body: 'Hello' }, []);

  expect(lastMessage.senderId).toBe('ayse');
});

test('a preview is one line', () => {
  expect(previewOf({ body: ' Hello\n\nteacher ' })).toEqual({
    kind: 'text',
    preview: 'Hello teacher',
  });
});

test('a long preview is never cut inside an emoji', () => {
  expect(previewOf({ body: `a${'🙂'.repeat(200)}` }).preview).toBe(`a${'🙂'.repeat(119)}`);
});

test("a reminder's preview is the title of what is due", () => {
  const message = { body: 'Remember', reminder: { title: 'Unit 1' } };

  expect(previewOf(message)).toEqual({ kind: 'reminder', preview: 'Unit 1' });
});
