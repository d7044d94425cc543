import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { LESSONS, type SampleLesson, withoutEmphasis } from '../course/content/lessons';
import { MEDIA_FILE } from '../course/mediaFiles';
import { aacOutput, ffmpeg, saveWebp, SCRATCH_FOLDER, secondsOf } from './output';
import { speak } from './speech';
import { emoji, renderPng } from './svg';

const WIDTH = 960;
const HEIGHT = 540;

type Slide = { emoji: string; heading: string; caption: string; narration: string; times: number };

function slidesOf({ title, cover, rule, examples }: SampleLesson): Slide[] {
  return [
    {
      emoji: cover.emoji,
      heading: `*${title}*`,
      caption: 'Listen and repeat · Dinleyin ve tekrar edin',
      narration: `${title}. ${rule.english} Listen and repeat.`,
      times: 1,
    },
    ...examples.map(([name, english, turkish]) => ({
      emoji: name,
      heading: english,
      caption: turkish,
      narration: withoutEmphasis(english),
      times: 2,
    })),
    {
      emoji: 'party-popper',
      heading: '*Well done!*',
      caption: 'Now look at the notes · Şimdi notlara bakın',
      narration: 'Well done! Now look at the notes.',
      times: 1,
    },
  ];
}

function drawOn(colour: string, shapes: string): Buffer {
  return renderPng(
    WIDTH,
    HEIGHT,
    `<rect width="100%" height="100%" fill="${colour}"/>
    <g fill="#fff" opacity=".14"><circle cx="70" cy="40" r="190"/><circle cx="920" cy="430" r="230"/></g>
    ${shapes}`,
  );
}

function drawSlide(slide: Slide, colour: string): Buffer {
  const heading = slide.heading.replace(/\*(.+?)\*/g, '<tspan fill="#2453BD">$1</tspan>');
  return drawOn(
    colour,
    `${emoji(slide.emoji, WIDTH / 2, 170, 260)}
    <rect x="40" y="330" width="880" height="174" rx="32" fill="#FFFCF5"/>
    <g font-family="Roboto, sans-serif" text-anchor="middle" xml:space="preserve">
      <text x="50%" y="408" font-size="54" font-weight="700" fill="#1E1C19">${heading}</text>
      <text x="50%" y="468" font-size="38" fill="#5E5A52">${slide.caption}</text>
    </g>`,
  );
}

/** Writes a slide's picture and sound, and returns them as two ffmpeg inputs. */
function prepareSlide(slide: Slide, index: number, colour: string): string[] {
  const picture = join(SCRATCH_FOLDER, `slide-${index}.png`);
  const sound = join(SCRATCH_FOLDER, `slide-${index}.wav`);
  writeFileSync(picture, drawSlide(slide, colour));
  const takes = Array<string[]>(slide.times).fill(['-i', speak(slide.narration, 'en')]);
  const pauses = takes.map((_take, take) => `[${take}]apad=pad_dur=1[take${take}];`).join('');
  const labels = takes.map((_take, take) => `[take${take}]`).join('');
  ffmpeg([
    ...takes.flat(),
    '-filter_complex',
    `${pauses}${labels}concat=n=${slide.times}:v=0:a=1`,
    sound,
  ]);
  const still = ['-loop', '1', '-framerate', '5', '-t', String(secondsOf(sound))];
  return [...still, '-i', picture, '-i', sound];
}

export function filmLessons(): void {
  for (const lesson of LESSONS) {
    const { id, cover } = lesson;
    const slides = slidesOf(lesson);
    ffmpeg([
      ...slides.flatMap((slide, index) => prepareSlide(slide, index, cover.colour)),
      ...['-filter_complex', `concat=n=${slides.length}:v=1:a=1`, '-r', '5', '-ar', '22050'],
      ...[
        '-c:v',
        'libx264',
        '-preset',
        'veryfast',
        '-crf',
        '26',
        '-g',
        '25',
        '-pix_fmt',
        'yuv420p',
      ],
      ...aacOutput(MEDIA_FILE.video(id), '40k'),
    ]);
    const thumbnail = drawOn(cover.colour, emoji(cover.emoji, WIDTH / 2, HEIGHT / 2, 300));
    saveWebp(MEDIA_FILE.thumbnail(id), thumbnail);
  }
}
