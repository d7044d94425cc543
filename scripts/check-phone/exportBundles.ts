import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Bundle } from './bundleRules';
import { PROJECT_ROOT, runExpo } from './expo';

const PLATFORMS = ['android', 'ios'] as const;

type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

export function exportBundles(folder: string): Bundle[] {
  runExpo(PROJECT_ROOT, ['export', '--source-maps', '--output-dir', folder]);
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(path.join(folder, 'metadata.json'), 'utf8'),
  );

  return PLATFORMS.map((platform) => {
    const file = path.join(folder, metadata.fileMetadata[platform].bundle);
    const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
    return { platform, bytecode: readFileSync(file), modules: sourceMap.sources };
  });
}
