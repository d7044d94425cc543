import { DARK_THEME, LIGHT_THEME } from './theme';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);
const tinted = (colour, surface) => surface.map((under, at) => colour[at] * 0.12 + under * 0.88);

function luminance(colour) {
  const [red, green, blue] = colour.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('the %s theme', (_, theme) => {
  test.each(['text', 'muted', 'accent', 'right', 'wrong', 'reward'])(
    '%s reaches 4.5:1 on every surface, plain or tinted',
    (tone) => {
      const colour = channels(theme[tone]);
      const surfaces = [...theme.page, ...theme.card, theme.surface].map(channels);

      const ratios = surfaces
        .flatMap((surface) => [surface, tinted(colour, surface)])
        .map((surface) => contrast(colour, surface));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
