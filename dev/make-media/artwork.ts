import { writeFileSync } from 'node:fs';

import { emoji, renderPng } from './svg';

const ILLUSTRATION_SIZE = 192;
const NEAR_BLACK = '#111318';

const ILLUSTRATIONS = {
  'word-game': 'video-game',
  review: 'brain',
  listening: 'ear',
  dictation: 'writing-hand',
  trophy: 'trophy',
  book: 'open-book',
  waiting: 'hourglass-not-done',
  celebrate: 'party-popper',
  friend: 'person-raising-hand',
  video: 'clapper-board',
  music: 'guitar',
  assignment: 'memo',
  learners: 'backpack',
  motivation: 'megaphone',
  chat: 'speech-balloon',
  school: 'school',
};

const COIN = `<svg viewBox="0 0 32 32">
  <circle cx="16" cy="16" r="15.5" fill="#E3A21A"/>
  <circle cx="16" cy="16" r="12.5" fill="#FFD04D"/>
  <path d="M16 9l2.1 4.6 5 .6-3.7 3.4 1 5L16 20.1l-4.4 2.5 1-5-3.7-3.4 5-.6z"
    fill="#B9770E" stroke="#B9770E" stroke-linejoin="round"/>
</svg>`;

/** A page with a turned corner, whose three lines of text join up into an S. */
function mark(canvas: number, share: number, paint: string): string {
  const size = canvas * share;
  const margin = (canvas - size) / 2;
  return `<svg x="${margin}" y="${margin}" width="${size}" height="${size}" viewBox="0 0 100 100">
    <linearGradient id="gold" gradientUnits="userSpaceOnUse" x1="20" y1="0" x2="80" y2="100">
      <stop stop-color="#FBE29B"/><stop offset=".5" stop-color="#F0C25A"/>
      <stop offset="1" stop-color="#D49A2A"/>
    </linearGradient>
    <mask id="page">
      <path d="M22 0h37v19a11 11 0 0 0 11 11h19v59a11 11 0 0 1-11 11H22a11 11 0 0 1-11-11V11A11 11 0 0 1 22 0z" fill="#fff"/>
      <path d="M64 1l24 24H70a6 6 0 0 1-6-6z" fill="#fff"/>
      <path d="M66 44H40a9.5 9.5 0 0 0 0 19h20a9.5 9.5 0 0 1 0 19H33"
        fill="none" stroke="#000" stroke-width="8" stroke-linecap="round"/>
    </mask>
    <rect width="100" height="100" fill="${paint}" mask="url(#page)"/>
  </svg>`;
}

function saveSquare(name: string, size: number, shapes: string): void {
  writeFileSync(`assets/${name}.png`, renderPng(size, size, shapes));
}

export function drawArtwork(): void {
  const centre = ILLUSTRATION_SIZE / 2;
  for (const [name, emojiName] of Object.entries(ILLUSTRATIONS)) {
    const shapes = emoji(emojiName, centre, centre, ILLUSTRATION_SIZE);
    saveSquare(`illustrations/${name}`, ILLUSTRATION_SIZE, shapes);
  }
  saveSquare('illustrations/coin', ILLUSTRATION_SIZE, COIN);

  const ground = `<rect width="1024" height="1024" fill="${NEAR_BLACK}"/>`;
  saveSquare('icon', 1024, ground + mark(1024, 0.6, 'url(#gold)'));
  // Android may crop an adaptive icon to a circle of 61% of its width.
  saveSquare('adaptive-icon', 1024, mark(1024, 0.42, 'url(#gold)'));
  saveSquare('monochrome-icon', 1024, mark(1024, 0.42, '#fff'));
  saveSquare('splash-icon', 1024, mark(1024, 0.7, 'url(#gold)'));
  saveSquare('notification-icon', 96, mark(96, 0.84, '#fff'));
}
