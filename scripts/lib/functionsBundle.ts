import type { BuildOptions } from 'esbuild';
import { join } from 'node:path';

/** One file with `domain/` inside, because only the functions' own folder is deployed. */
export function functionsBundle(folder: string): BuildOptions {
  return {
    entryPoints: ['functions/src/index.ts'],
    outfile: join(folder, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
  };
}
