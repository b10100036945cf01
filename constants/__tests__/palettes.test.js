import { PALETTES } from '../palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (pair) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));

test.each(Object.entries(PALETTES))('every text in the %s theme reaches 4.5:1', (_name, { grounds, tones }) => {
  const { background, header, card, fill, text, muted, onPrimary, hero, onHero } = grounds;
  const inks = [text, muted, ...Object.values(tones).map(({ ink }) => ink)];
  const pairs = [
    [onHero, hero],
    ...inks.flatMap((ink) => [background, header, card, fill].map((ground) => [ink, ground])),
    ...Object.values(tones).flatMap(({ ink, soft }) => [
      [ink, soft],
      [text, soft],
      [muted, soft],
      [onPrimary, ink],
    ]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
