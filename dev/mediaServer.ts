import cors from 'cors';
import express, { type Express } from 'express';
import { appendFile, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { MediaTrouble } from './FakeMediaStore';

export function uploadAt(uploadsFolder: string, path: string[]): string {
  // Starting from the root leaves `..` nowhere to climb.
  return join(uploadsFolder, join('/', ...path));
}

/**
 * The server behind `FakeMediaStore`. Every client sees the same files, but under an address of
 * its own, so that trouble asked for by one leaves the others alone.
 */
export function mediaServer(uploadsFolder: string): Express {
  const troubles = new Map<string, MediaTrouble>();
  const mimeTypes = new Map<string, string>();
  const server = express().use(cors());

  server.post('/:client/trouble', express.json({ type: '*/*' }), ({ params, body }, response) => {
    troubles.set(params.client, body);
    response.sendStatus(204);
  });

  server.use('/:client/files', async ({ params }, response, next) => {
    const { fail = false, delayMs = 0 } = troubles.get(params.client) ?? {};
    await sleep(delayMs);
    if (fail) response.sendStatus(503);
    else next();
  });

  server.use('/:client/files/sample', express.static(join(__dirname, 'media')));
  server.use(
    '/:client/files',
    express.static(uploadsFolder, {
      setHeaders: (response, file) => response.type(mimeTypes.get(file) ?? 'bin'),
    }),
  );

  server
    .route('/:client/files/*path')
    .put(async (request, response) => {
      const file = uploadAt(uploadsFolder, request.params.path);
      const unfinished = `${file}.part`;
      const write = request.query.first === 'true' ? writeFile : appendFile;
      await mkdir(dirname(file), { recursive: true });
      await write(unfinished, Buffer.concat(await request.toArray()));
      mimeTypes.set(file, request.get('Content-Type') ?? 'bin');
      if (request.query.last === 'true') await rename(unfinished, file);
      response.sendStatus(204);
    })
    .delete(async ({ params }, response) => {
      await rm(uploadAt(uploadsFolder, params.path), { force: true });
      response.sendStatus(204);
    });

  return server;
}
