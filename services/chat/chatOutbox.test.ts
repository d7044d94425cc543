import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { NoConnectionError } from '../errors';
import { openStorage } from '../storage';
import { ChatOutbox } from './chatOutbox';

const photo = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  bytes: 5,
};
const never = () => new Promise(() => {});
const settle = () => jest.advanceTimersByTimeAsync(1000);

function aServer() {
  const messages = [];
  return {
    messages,
    bodies: () => messages.map(({ body }) => body),
    has: jest.fn(async ({ clientId }) => messages.some((message) => message.clientId === clientId)),
    add: jest.fn(async (message) => void messages.push(message)),
  };
}

async function anOutbox(server, parts = {}) {
  return new ChatOutbox({
    server,
    storage: await openStorage('elif', jest.fn()),
    files: {
      hold: () => new Promise((copied) => setTimeout(copied, 100)),
      heldUri: async (id) => `file:///held/${id}`,
      drop: jest.fn(),
    },
    media: { upload: async () => 'elif/photo' },
    newId: randomUUID,
    reportError: jest.fn(),
    ...parts,
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test('a retry does not repeat a write that is still on its way', async () => {
  const server = aServer();
  server.add.mockImplementation(never);
  const outbox = await anOutbox(server);
  await outbox.add('thread', 'Hello', null);
  await settle();

  await outbox.sendNow();

  expect(server.add).toHaveBeenCalledTimes(1);
});

test('a message that arrived just before the app was killed is not sent again', async () => {
  const server = aServer();
  server.add.mockImplementationOnce((message) => {
    server.messages.push(message);
    return never();
  });
  await (await anOutbox(server)).add('thread', 'Hello', null);
  await settle();

  const restarted = await anOutbox(server);
  await restarted.sendNow();

  expect(server.bodies()).toEqual(['Hello']);
  expect(restarted.state.getState().unsent).toEqual([]);
});

test('a message that met a weak signal goes again by itself', async () => {
  const server = aServer();
  server.has.mockRejectedValueOnce(new NoConnectionError());
  await (await anOutbox(server)).add('thread', 'Hello', null);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(server.bodies()).toEqual(['Hello']);
});

test('a text does not overtake the picture before it', async () => {
  const server = aServer();
  const outbox = await anOutbox(server);

  void outbox.add('thread', 'My homework', photo);
  void outbox.add('thread', 'Is it right?', null);
  await settle();

  expect(server.bodies()).toEqual(['My homework', 'Is it right?']);
});

test('a stalled upload does not hold up another thread', async () => {
  const server = aServer();
  const outbox = await anOutbox(server, { media: { upload: never } });

  void outbox.add('teacher', 'My homework', photo);
  void outbox.add('support', 'Pictures will not send', null);
  await settle();

  expect(server.bodies()).toEqual(['Pictures will not send']);
});

test('a retry does not upload the picture again', async () => {
  const server = aServer();
  server.add.mockRejectedValueOnce(new Error('refused'));
  const upload = jest.fn(async () => 'elif/photo');
  const outbox = await anOutbox(server, { media: { upload } });
  void outbox.add('thread', '', photo);
  await settle();

  await outbox.sendNow();

  expect(server.messages).toMatchObject([{ imageUrl: 'elif/photo' }]);
  expect(upload).toHaveBeenCalledTimes(1);
});

test('discarding a failed message lets the next one go', async () => {
  const server = aServer();
  const upload = () => Promise.reject(new Error('refused'));
  const outbox = await anOutbox(server, { media: { upload } });
  void outbox.add('thread', '', photo);
  void outbox.add('thread', 'Is it right?', null);
  await settle();

  await outbox.discard(outbox.state.getState().unsent[0].clientId);
  await settle();

  expect(server.bodies()).toEqual(['Is it right?']);
});

async function discardOffline(outbox, server) {
  server.has.mockRejectedValueOnce(new NoConnectionError());
  await outbox.discard(outbox.state.getState().unsent[0].clientId);
}

test('the uploaded picture of a message discarded offline is removed later', async () => {
  const server = aServer();
  server.add.mockRejectedValueOnce(new Error('refused'));
  const media = { upload: async () => 'elif/photo', discard: jest.fn() };
  const outbox = await anOutbox(server, { media });
  void outbox.add('thread', '', photo);
  await settle();
  await discardOffline(outbox, server);

  await (await anOutbox(server, { media })).sendNow();
  await settle();

  expect(media.discard).toHaveBeenCalledWith(['elif/photo']);
  expect(server.messages).toEqual([]);
});

test('a discarded message that had arrived after all keeps its picture', async () => {
  const server = aServer();
  server.add.mockImplementationOnce((message) => {
    server.messages.push(message);
    return never();
  });
  const media = { upload: async () => 'elif/photo', discard: jest.fn() };
  void (await anOutbox(server, { media })).add('thread', '', photo);
  await settle();
  const restarted = await anOutbox(server, { media });
  await discardOffline(restarted, server);

  await restarted.sendNow();
  await settle();

  expect(media.discard).not.toHaveBeenCalled();
});
