import express from 'express';
import getPort from 'get-port';

import { LOOPBACK } from '@/dev/backend';

import { start, temporaryFolder } from './lifecycle';
import { serve } from './serve';

/** Serves a production export of the development entry, and gives its address. */
export async function servePreview(): Promise<string> {
  const folder = temporaryFolder();
  const args = ['export', '--platform=web', '--no-minify', `--output-dir=${folder}`];
  const exported = start('expo', args, { cwd: 'dev', stdio: ['ignore', 'ignore', 'inherit'] });
  if ((await exported.exitCode) !== 0) throw new Error('The browser preview did not build.');

  const port = await getPort();
  await serve(express().use(express.static(folder)), LOOPBACK, port);
  return `http://${LOOPBACK}:${port}`;
}
