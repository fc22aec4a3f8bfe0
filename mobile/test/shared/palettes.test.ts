import { PALETTES } from '@/shared/design/palettes';

/** Each text colour, with every background that the app puts it on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['page', 'panel', 'raised', 'tint', 'successTint', 'warningTint'],
  muted: ['page', 'panel', 'raised', 'tint', 'successTint', 'warningTint'],
  accent: ['page', 'panel', 'raised', 'tint'],
  onAccent: ['accent'],
  danger: ['page', 'dangerTint'],
  success: ['page', 'successTint'],
  warning: ['warningTint'],
};

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const palettes = Object.entries(PALETTES).flatMap(([theme, schemes]) =>
  Object.entries(schemes).map(([scheme, palette]) => [theme, scheme, palette]),
);

test.each(palettes)('text in %s %s has a contrast of at least 4.5', (_theme, _scheme, palette) => {
  const colorPairs = [
    ...Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
      backgrounds.map((background) => [palette[text], palette[background]]),
    ),
    ...palette.tiles.map((tile) => [palette.onTile, tile]),
  ];

  expect(colorPairs.filter((colorPair) => calculateContrast(colorPair) < 4.5)).toEqual([]);
});
