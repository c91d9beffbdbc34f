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
  clock: { size: 60, weight: 'bold', lineHeightRatio: 1.1, maxScale: 1.2 },
  largeClock: { size: 88, weight: 'bold', lineHeightRatio: 1.1, maxScale: 1.1 },
};

const TABLET_SIZE_RATIO = 1.25;
const MIN_FITTED_FONT_SIZE = 18;

// Approximate Lexend advance widths, in em.
const NARROW_GLYPHS = "fijlrtI.,:;!'’\u00A0";
const WIDE_GLYPHS = 'mwMW@';
const GLYPH_WIDTHS = { narrow: 0.36, regular: 0.62, wide: 0.92 };

function estimateGlyphWidth(glyph) {
  if (NARROW_GLYPHS.includes(glyph)) return GLYPH_WIDTHS.narrow;
  return WIDE_GLYPHS.includes(glyph) ? GLYPH_WIDTHS.wide : GLYPH_WIDTHS.regular;
}

function estimateWordWidth(word) {
  return [...word].reduce((width, glyph) => width + estimateGlyphWidth(glyph), 0);
}

/** Returns the largest font size at which every word of text fits in availableWidth. */
function computeFittedFontSize(text, availableWidth) {
  const words = text.split(/[ \n-]/);
  // An e-mail address breaks rather than shrink the sentence around it.
  const plainWords = words.filter((word) => !word.includes('@'));
  const fittedWords = plainWords.length > 0 ? plainWords : words;
  const widestWordWidth = Math.max(...fittedWords.map(estimateWordWidth));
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
