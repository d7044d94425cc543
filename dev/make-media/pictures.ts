import { type Backdrop, PICTURE } from '../course/content/scenes';
import { SENTENCES } from '../course/content/sentences';
import { MEDIA_FILE } from '../course/mediaFiles';
import { saveWebp } from './output';
import { emoji, renderPng } from './svg';

const HORIZON = 240;

const HILLS = 'M0 240v-40q90-60 220 0t230-10 190 0v50z';
const SKYLINE =
  'M0 240V130h50v40h40v-60h55v80h70v-50h60v40h90v-60h55v70h70v-45h50v25h45v-55h55v125z';
const WAVES = `M0 240v-40${'q20-14 40 0t40 0'.repeat(8)}v40z`;
const PANELLING = 'M0 240v-56h640v56z';

type Setting = {
  sky: string;
  ground: string;
  distance: [outline: string, colour: string];
  corners: [left: string, right: string];
};

const SETTINGS: Record<Backdrop, Setting> = {
  home: {
    sky: '#CFE7FA',
    ground: '#CE9F6E',
    distance: [PANELLING, '#BFDCF4'],
    corners: ['window', 'framed-picture'],
  },
  classroom: {
    sky: '#D3EDDF',
    ground: '#C99A68',
    distance: [PANELLING, '#C0E2D0'],
    corners: ['world-map', 'spiral-calendar'],
  },
  park: {
    sky: '#C4E5FB',
    ground: '#8CCB78',
    distance: [HILLS, '#B4E0AC'],
    corners: ['cloud', 'cloud'],
  },
  street: {
    sky: '#FCEBD3',
    ground: '#A5ABB8',
    distance: [SKYLINE, '#F4DBBB'],
    corners: ['sun', 'cloud'],
  },
  sea: {
    sky: '#DDF2FD',
    ground: '#A5DDF2',
    distance: [WAVES, '#BDE7F7'],
    corners: ['sun', 'cloud'],
  },
  night: {
    sky: '#7483C4',
    ground: '#C3B8E2',
    distance: [SKYLINE, '#8E9AD3'],
    corners: ['crescent-moon', 'sparkles'],
  },
  snow: {
    sky: '#A9CBEC',
    ground: '#F5F9FE',
    distance: [HILLS, '#CFE2F6'],
    corners: ['snowflake', 'cloud-with-snow'],
  },
  rain: {
    sky: '#B5C4D8',
    ground: '#84AE8A',
    distance: [HILLS, '#A4BCBC'],
    corners: ['cloud-with-rain', 'cloud-with-rain'],
  },
};

function drawSetting({ sky, ground, distance, corners }: Setting): string {
  const [outline, colour] = distance;
  const [left, right] = corners;
  return `<rect width="100%" height="100%" fill="${sky}"/>
    <path d="${outline}" fill="${colour}"/>
    <rect y="${HORIZON}" width="100%" height="100%" fill="${ground}"/>
    <g opacity=".8">${emoji(left, 44, 90, 64)}${emoji(right, 596, 84, 56)}</g>`;
}

export function drawPictures(): void {
  for (const { id, picture } of SENTENCES) {
    const figures = picture.figures.map(({ name, x, y, size }) => emoji(name, x, y, size));
    const shapes = drawSetting(SETTINGS[picture.backdrop]) + figures.join('');
    saveWebp(MEDIA_FILE.picture(id), renderPng(PICTURE.width, PICTURE.height, shapes));
  }
}
