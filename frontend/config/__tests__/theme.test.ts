// Every pairing that the screens use meets WCAG AA, in both themes.
import { COLOURS, TONES } from '../theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const GROUNDS = ['page', 'card', ...TONES.map((tone) => `${tone}-tint`)];
const PAIRS = [
  ...['ink', 'muted', ...TONES].flatMap((text) => GROUNDS.map((ground) => [text, ground, 4.5])),
  ['on-primary', 'primary', 4.5],
  ['on-primary', 'red', 4.5],
  ['on-hero', 'hero', 4.5],
  ['on-hero-muted', 'hero', 4.5],
  ['edge', 'card', 3],
  ['edge', 'page', 3],
];

test.each(Object.entries(COLOURS))('the %s theme has enough contrast', (_name, palette) => {
  const tooFaint = PAIRS.filter(([front, back, least]) => {
    const [one, other] = [luminance(palette[front]) + 0.05, luminance(palette[back]) + 0.05];
    return Math.max(one / other, other / one) < least;
  });
  expect(tooFaint).toEqual([]);
});
