import {darkPalette, lightPalette} from './colours';

const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const level = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const contrast = (a, b) => {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
};

const INKS = [
  'text',
  'muted',
  'link',
  'partnerText',
  'success',
  'danger',
  'warning',
];
const PAIRS = [
  ...INKS.flatMap(ink => ['card', 'well', 'tint'].map(ground => [ink, ground])),
  ...['action', 'partnerFill', 'dangerFill', 'header'].map(ground => [
    'onFill',
    ground,
  ]),
  ['warning', 'warningGround'],
];

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('text in the %s palette keeps a contrast of 4.5', (_, palette) => {
  expect(
    PAIRS.filter(
      ([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5,
    ),
  ).toEqual([]);
});
