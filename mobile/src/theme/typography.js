import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';

export const fontAssets = {
  Lexend_400Regular,
  Lexend_500Medium,
  Lexend_600SemiBold,
  Lexend_700Bold,
};

export const fontFamilies = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
};

const textVariants = {
  label: { size: 16, weight: 'regular', lineHeightRatio: 1.25, maxScale: 2 },
  secondary: { size: 18, weight: 'regular', lineHeightRatio: 1.3, maxScale: 2 },
  body: { size: 20, weight: 'regular', lineHeightRatio: 1.3, maxScale: 2 },
  subheading: { size: 22, weight: 'semibold', lineHeightRatio: 1.25, maxScale: 1.85 },
  heading: { size: 24, weight: 'semibold', lineHeightRatio: 1.25, maxScale: 1.75 },
  caption: { size: 27, weight: 'medium', lineHeightRatio: 1.3, maxScale: 1.6 },
  subtitle: { size: 28, weight: 'bold', lineHeightRatio: 1.22, maxScale: 1.5 },
  title: { size: 32, weight: 'bold', lineHeightRatio: 1.22, maxScale: 1.4 },
  prompt: { size: 40, weight: 'bold', lineHeightRatio: 1.2, maxScale: 1.25 },
  display: { size: 52, weight: 'bold', lineHeightRatio: 1.2, maxScale: 1.2 },
  largeDisplay: { size: 80, weight: 'bold', lineHeightRatio: 1.2, maxScale: 1.1 },
  clock: { size: 60, weight: 'bold', lineHeightRatio: 1.1, maxScale: 1.2 },
  largeClock: { size: 88, weight: 'bold', lineHeightRatio: 1.1, maxScale: 1.1 },
  fullScreenClock: { size: 136, weight: 'bold', lineHeightRatio: 1.1, maxScale: 1 },
};

const TABLET_SIZE_RATIO = 1.25;
const MIN_FITTED_FONT_SIZE = 18;

// The advance widths of Lexend Bold, the widest weight, in em and rounded up.
const DEFAULT_GLYPH_WIDTH = 0.67;
const GLYPH_WIDTHS = new Map(
  [
    [0.32, "ijl.,:;!'’ \u00A0"],
    [0.4, 'ft'],
    [0.49, 'rs-'],
    [0.56, 'czI1'],
    [0.62, 'evxyFL'],
    [0.64, 'hknouS'],
    [0.71, 'ABCRVXYZ'],
    [0.83, 'wDGHKNOQU'],
    [1, 'mMWœ@'],
  ].flatMap(([width, glyphs]) => [...glyphs].map((glyph) => [glyph, width])),
);

/** Returns the width of text on one line, or slightly more. */
export function estimateTextWidth(text, fontSize = 1) {
  const glyphs = [...text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')];
  const widths = glyphs.map((glyph) => GLYPH_WIDTHS.get(glyph) ?? DEFAULT_GLYPH_WIDTH);
  return widths.reduce((sum, width) => sum + width, 0) * fontSize;
}

/** Returns the largest font size at which every word of text fits in availableWidth. */
function computeFittedFontSize(text, availableWidth) {
  const words = text.split(/[ \n-]/);
  // An e-mail address breaks rather than shrink the sentence around it.
  const plainWords = words.filter((word) => !word.includes('@'));
  const fittedWords = plainWords.length > 0 ? plainWords : words;
  const widestWordWidth = Math.max(...fittedWords.map((word) => estimateTextWidth(word)));
  return Math.max(MIN_FITTED_FONT_SIZE, availableWidth / widestWordWidth);
}

/**
 * Returns fontFamily, fontSize and lineHeight for a variant. When text is given, fontSize is
 * reduced until its longest word fits in availableWidth, so that lines break only between words.
 */
export function resolveTextStyle({
  variant,
  weight,
  textScale,
  maxScale,
  isTablet,
  text,
  availableWidth,
}) {
  const definition = textVariants[variant];
  const scale = Math.min(textScale, maxScale ?? definition.maxScale);
  const scaledSize = definition.size * scale * (isTablet ? TABLET_SIZE_RATIO : 1);
  const fittedSize = text ? computeFittedFontSize(text, availableWidth) : Infinity;
  const fontSize = Math.floor(Math.min(scaledSize, fittedSize));
  return {
    fontFamily: fontFamilies[weight ?? definition.weight],
    fontSize,
    lineHeight: Math.round(fontSize * definition.lineHeightRatio),
  };
}
