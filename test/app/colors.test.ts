import {DARK, LIGHT, TONES} from '../../src/styles/colors';

/** WCAG's relative luminance. */
const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const value =
      parseInt(hex.slice(1 + channel * 2, 3 + channel * 2), 16) / 255;
    return (
      sum +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const PAIRS = [
  ...['text', 'quiet', 'brand', 'green', 'amber', 'danger'].flatMap(ink =>
    ['page', 'card', 'tint'].map(ground => [ink, ground]),
  ),
  ...Object.values(TONES).map(({ink, ground}) => [ink, ground]),
  ['onBrand', 'brand'],
  ['onMasthead', 'masthead'],
  ['onMasthead', 'mastheadChip'],
  ['accentSoft', 'text'],
];

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('text keeps a contrast of 4.5 in %s', (_, colors) => {
  expect(
    PAIRS.filter(
      ([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5,
    ),
  ).toEqual([]);
});
