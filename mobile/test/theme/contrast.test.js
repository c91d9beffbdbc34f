import { palettes } from '../../src/theme';

const SURFACES = ['screenBackground', 'screenGradientStart', 'cardBackground'];
const TONES = ['accent', 'success', 'warning', 'danger'];

const TEXT_PAIRS = [
  ...['primaryText', 'secondaryText', 'accentText'].flatMap((text) =>
    [...SURFACES, 'accentBackground'].map((surface) => [text, surface]),
  ),
  ...TONES.flatMap((tone) =>
    ['screenBackground', 'cardBackground', `${tone}Background`].map((surface) => [
      `${tone}Text`,
      surface,
    ]),
  ),
  ['noticeCardLabel', 'noticeCardBackground'],
  ['primaryText', 'noticeCardBackground'],
  ['chartHighlightText', 'cardBackground'],
  ['inverseText', 'inverseBackground'],
  ['nightText', 'nightBackground'],
  ['newMarkText', 'newMarkBackground'],
  ['actionText', 'actionGradient'],
  ['actionText', 'answerBackground'],
  ['actionText', 'declineBackground'],
];

/** WCAG 2 relative luminance of a #RRGGBB color. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_name, palette) => {
  test('gives every text pair a contrast of at least 7:1', () => {
    const failingPairs = TEXT_PAIRS.filter(([text, surface]) =>
      [palette[surface]].flat().some((color) => computeContrastRatio(palette[text], color) < 7),
    );

    expect(failingPairs).toEqual([]);
  });

  test('defines the same tokens as the light palette', () => {
    expect(Object.keys(palette)).toEqual(Object.keys(palettes.light));
  });
});
