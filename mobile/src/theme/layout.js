import { spacing } from './index';

const MAX_TEXT_SCALE = 2;
const MIN_TABLET_EDGE = 600;
const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 700;
const MIN_TALL_HEIGHT = 500;
// Below this width ÷ textScale, two labelled controls no longer fit side by side.
const MIN_ROW_WIDTH = 280;

function getSizeClass(width) {
  if (width < MIN_REGULAR_WIDTH) return 'compact';
  return width < MIN_WIDE_WIDTH ? 'regular' : 'wide';
}

function computeWidthLayout(width, { textScale, isShort }) {
  const sizeClass = getSizeClass(width);
  return {
    width,
    sizeClass,
    isSmall: isShort || sizeClass === 'compact',
    shouldStack: width / textScale < MIN_ROW_WIDTH,
  };
}

export function computeLayout({ width, height, fontScale, systemFontScale }) {
  const textScale = Math.min(MAX_TEXT_SCALE, (fontScale / 100) * Math.max(1, systemFontScale));
  const isTablet = Math.min(width, height) >= MIN_TABLET_EDGE;
  const isShort = width > height && height < MIN_TALL_HEIGHT;
  return {
    ...computeWidthLayout(width, { textScale, isShort }),
    height,
    isTablet,
    isLandscape: width > height,
    isShort,
    textScale,
    screenPadding: isTablet ? spacing.xxl : spacing.lg,
  };
}

export function computePaneLayout(windowLayout, width) {
  return { ...windowLayout, ...computeWidthLayout(width, windowLayout) };
}
