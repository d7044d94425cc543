// `npm run make-media` needs ffmpeg, flite, espeak-ng, rsvg-convert and the Roboto font.
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { drawArtwork } from './artwork';
import { composeMusic } from './music';
import { MEDIA_FOLDER, SCRATCH_FOLDER, secondsOf } from './output';
import { drawPictures } from './pictures';
import { recordClips } from './speech';
import { filmLessons } from './videos';

function writeDurations(): void {
  const durations = readdirSync(MEDIA_FOLDER)
    .filter((file) => /\.(m4a|mp4)$/.test(file))
    .map((file) => [file, Math.round(secondsOf(join(MEDIA_FOLDER, file)))]);
  const json = JSON.stringify(Object.fromEntries(durations), null, 2);
  writeFileSync(join(MEDIA_FOLDER, 'durations.json'), `${json}\n`);
}

mkdirSync(SCRATCH_FOLDER, { recursive: true });
drawArtwork();
drawPictures();
recordClips();
filmLessons();
composeMusic();
writeDurations();
rmSync(SCRATCH_FOLDER, { recursive: true });
