export { palettes } from './palettes';
export { estimateTextWidth, fontAssets, fontFamilies, resolveTextStyle } from './typography';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { input: 14, button: 18, card: 24, sheet: 28, round: 999 };

export const sizes = {
  touchTarget: 56,
  button: 64,
  answerButton: 128,
  iconTile: 48,
  cardBorder: 1,
  readableWidth: 680,
};

export const FADE_DURATION_MS = 220;
