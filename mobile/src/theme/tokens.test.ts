import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './tokens';

function getLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

const textPairs = (['brand', 'success', 'danger', 'warning', 'vowel'] as const).flatMap(
  (hue): [ColorName, ColorName][] => [
    ['on-fill', hue],
    ['ink', `${hue}-tint`],
    ['muted', `${hue}-tint`],
    [`${hue}-text`, `${hue}-tint`],
    [`${hue}-text`, 'surface'],
    [`${hue}-text`, 'background'],
  ],
);

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('keeps a text contrast of 4.5 in the %s theme', (_name, colors) => {
  const failingPairs = textPairs.filter(([text, background]) => {
    const luminances = [getLuminance(colors[text]), getLuminance(colors[background])];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < 4.5;
  });
  expect(failingPairs).toEqual([]);
});
