import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { type Language, LANGUAGES } from '@/domain/documents/people';

import { ASSIGNMENTS, questionId } from '../course/content/assignments';
import { DICTATIONS } from '../course/content/dictation';
import { LISTENINGS } from '../course/content/listening';
import { MOTIVATIONS } from '../course/content/motivation';
import { MEDIA_FILE } from '../course/mediaFiles';
import { aacOutput, ffmpeg, SCRATCH_FOLDER } from './output';

/** Returns the path of a WAV file, which the next call overwrites. */
export function speak(text: string, language: Language): string {
  const path = join(SCRATCH_FOLDER, 'speech.wav');
  if (language === 'tr') {
    execFileSync('espeak-ng', ['-v', 'tr+f3', '-s', '135', '-w', path, text]);
  } else {
    execFileSync('flite', ['-voice', 'slt', '--setf', 'duration_stretch=1.2', '-t', text, path]);
  }
  return path;
}

function recordClip(file: string, text: string, language: Language = 'en'): void {
  const quietEnds = 'adelay=250,apad=pad_dur=0.3';
  ffmpeg([
    '-i',
    speak(text, language),
    '-af',
    quietEnds,
    '-ar',
    '22050',
    ...aacOutput(file, '40k'),
  ]);
}

export function recordClips(): void {
  for (const { id, transcript } of DICTATIONS) recordClip(MEDIA_FILE.clip(id), transcript);
  for (const { id, script } of [...LISTENINGS, ...MOTIVATIONS]) {
    recordClip(MEDIA_FILE.clip(id), script);
  }
  for (const assignment of ASSIGNMENTS) {
    assignment.questions.forEach(({ spoken }, index) => {
      for (const language of LANGUAGES) {
        const file = MEDIA_FILE.answer(questionId(assignment, index), language);
        recordClip(file, spoken[language], language);
      }
    });
  }
}
