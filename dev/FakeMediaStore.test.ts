import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { memoryFiles } from '@/tests/support/phone/device';
import { SAMPLE } from '@/tests/support/samples';

import { LOOPBACK } from './backend';
import { FakeMediaStore } from './FakeMediaStore';
import { mediaServer } from './mediaServer';

const uploads = mkdtempSync(join(tmpdir(), 'sayfa-'));
const server = mediaServer(uploads).listen(0, LOOPBACK);
const listening = once(server, 'listening');
const recording = { uri: 'file:///a.m4a', name: 'a.m4a', mimeType: 'audio/mp4', bytes: 600_000 };

beforeAll(() => listening);
afterAll(() => {
  server.close().closeAllConnections();
  rmSync(uploads, { recursive: true });
});

function aStore(client: string) {
  const files = memoryFiles();
  files.contents.set(recording.uri, new Uint8Array(recording.bytes));
  const backend = { host: LOOPBACK, ports: { media: server.address().port } };
  return new FakeMediaStore(backend, files, client);
}

test('what one person uploads, another can fetch', async () => {
  await aStore('teacher').upload(recording, 'ayse/hello');

  const response = await fetch(await aStore('learner').getUrl('ayse/hello'));

  expect(await response.blob()).toMatchObject({ size: 600_000, type: 'audio/mp4' });
});

test('an aborted upload leaves no file', async () => {
  const store = aStore('teacher');
  const upload = new AbortController();
  const options = { signal: upload.signal, onProgress: () => upload.abort() };

  await expect(store.upload(recording, 'ayse/aborted', options)).rejects.toThrow('aborted');

  await expect(store.getUrl('ayse/aborted')).rejects.toThrow('404');
});

test('trouble reaches only the client that asked for it', async () => {
  const unlucky = aStore('unlucky');

  await unlucky.setTrouble({ fail: true });

  await expect(unlucky.getUrl(SAMPLE.video)).rejects.toThrow('503');
  await expect(aStore('lucky').getUrl(SAMPLE.video)).resolves.toContain(SAMPLE.video);
});
