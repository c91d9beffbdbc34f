import { resolveTextStyle } from '../../src/theme';
import { computeLayout, computePaneLayout } from '../../src/theme/layout';

function buildLayout(overrides) {
  return computeLayout({
    width: 390,
    height: 844,
    fontScale: 100,
    systemFontScale: 1,
    ...overrides,
  });
}

test('the app scale and the system scale multiply', () => {
  expect(buildLayout({ fontScale: 150, systemFontScale: 1.2 }).textScale).toBeCloseTo(1.8);
});

test('the combined scale is capped at 200%', () => {
  expect(buildLayout({ fontScale: 200, systemFontScale: 3 }).textScale).toBe(2);
});

test('a small system font does not reduce the text below 100%', () => {
  expect(buildLayout({ systemFontScale: 0.8 }).textScale).toBe(1);
});

test.each([
  [{ width: 320 }, false],
  [{ fontScale: 200 }, true],
  [{ width: 1180, fontScale: 200 }, false],
])('shouldStack for %j is %s', (overrides, expected) => {
  expect(buildLayout(overrides).shouldStack).toBe(expected);
});

test('a phone in landscape is not a tablet', () => {
  expect(buildLayout({ width: 844, height: 390 })).toMatchObject({
    isTablet: false,
    isLandscape: true,
  });
});

test.each([
  [{ textScale: 1 }, 20],
  [{ textScale: 2 }, 40],
  [{ textScale: 1, isTablet: true }, 25],
])('body text for %j has fontSize %d', (options, expectedSize) => {
  expect(resolveTextStyle({ variant: 'body', ...options }).fontSize).toBe(expectedSize);
});

test('text is reduced only when its longest word would not fit a line', () => {
  const getFontSize = (text) =>
    resolveTextStyle({ variant: 'body', textScale: 2, text, availableWidth: 220 }).fontSize;

  expect(getFontSize('Thé avec Claire et Marc')).toBe(40);
  expect(getFontSize('Un enregistrement')).toBeLessThan(30);
});

// The widths are those of Lexend Bold's own metrics, in em.
test.each([
  ['déménagement', 7.92],
  ['Wilhelminamargarethe', 11.75],
])('%s fits the available width in bold', (text, widthEm) => {
  const { fontSize } = resolveTextStyle({
    variant: 'title',
    textScale: 2,
    text,
    availableWidth: 290,
  });

  expect(fontSize * widthEm).toBeLessThanOrEqual(290);
});

test('an e-mail address does not shrink the sentence around it', () => {
  const text = 'You are signed in as claire.tremblay@example.com';

  expect(
    resolveTextStyle({ variant: 'body', textScale: 2, text, availableWidth: 290 }).fontSize,
  ).toBe(40);
});

test('a pane stacks its controls by its own width', () => {
  const windowLayout = buildLayout({ width: 844, height: 390, fontScale: 150 });

  expect(computePaneLayout(windowLayout, 340)).toMatchObject({ shouldStack: true, isShort: true });
});

test.each([
  [390, 844, false],
  [320, 568, true],
  [844, 390, true],
])('a window of %i × %i has isSmall %s', (width, height, expectedIsSmall) => {
  expect(buildLayout({ width, height }).isSmall).toBe(expectedIsSmall);
});
