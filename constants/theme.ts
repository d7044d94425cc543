export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'right' | 'wrong' | 'reward';

export type Theme = Record<Tone, string> & {
  page: readonly [string, string];
  card: readonly [string, string];
  /** A flat card colour, for controls and bars. */
  surface: string;
  line: string;
  cardShadow: string;
};

export const DARK_THEME: Theme = {
  page: ['#1F232B', '#111318'],
  card: ['#2D323C', '#23272F'],
  surface: '#23272F',
  line: '#3A404C',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  text: '#F3F4F6',
  muted: '#ADB3BE',
  accent: '#7DB0FF',
  onAccent: '#0B1830',
  right: '#62D394',
  wrong: '#FF8F8A',
  reward: '#F0C25A',
};

export const LIGHT_THEME: Theme = {
  page: ['#FBF7EE', '#F3EDE0'],
  card: ['#FFFFFF', '#FFFCF5'],
  surface: '#FFFCF5',
  line: '#DDD4C2',
  cardShadow: '0 2px 6px rgba(94, 74, 30, 0.12)',
  text: '#1E1C19',
  muted: '#5E5A52',
  accent: '#2453BD',
  onAccent: '#FFFFFF',
  right: '#17693D',
  wrong: '#AC2E29',
  reward: '#7D560A',
};

/** Over pictures and video, and behind sheets, in either theme. */
export const OVERLAY = {
  scrim: 'rgba(0, 0, 0, 0.6)',
  label: 'rgba(11, 14, 20, 0.85)',
  text: '#FFFFFF',
  video: '#000000',
} as const;

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 24, round: 999 } as const;

export const SIZE = { tap: 44, button: 52, option: 54, header: 60, column: 640 } as const;

export const TYPE = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const;

export const LARGEST_TEXT_SCALE = 1.6;
export const DISABLED_OPACITY = 0.45;

/** A theme colour at 12%. */
export function tint(colour: string): string {
  return `${colour}1F`;
}
