import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../scripts/paths.mjs';
import { setViewport, VIEWPORTS } from './device.js';
import { findClippedRows, findLayoutViolations } from './layoutAudit.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SERIOUS_IMPACTS = ['serious', 'critical'];
// An earlier step's snackbar would cover a screen, depending on the machine's speed.
const HIDDEN_SNACKBAR_STYLE = '#root [role=status] { visibility: hidden }';
// Each entry changes either the viewport or the theme, so that it costs one render.
const VARIANTS = [
  ['phone', 'dark'],
  ['small', 'dark'],
  ['small', 'light'],
  ['landscape', 'light'],
  ['landscape', 'dark'],
  ['tablet', 'dark'],
  ['tablet', 'light'],
];
// The theme does not affect the layout, so the project with large text captures only one.
const LARGE_TEXT_VARIANTS = VARIANTS.filter(([, colorScheme]) => colorScheme === 'light');
const SENIOR_VIEWPORT_NAMES = ['phone', 'tablet', 'tabletPortrait'];

/** Runs in the page. Returns why the screen is not ready for a capture, or null. */
async function findPendingWork({ isAnimated = false, isLoading = false } = {}) {
  const SAMPLE_INTERVAL_MS = 120;
  const SKELETON_SELECTOR = '[role=progressbar]:not([aria-valuemax], [aria-valuenow])';
  const readLayout = () =>
    [...document.body.querySelectorAll('*')]
      .map(({ offsetTop, offsetWidth, offsetHeight, scrollTop, complete, style }) => [
        [offsetTop, offsetWidth, offsetHeight, scrollTop],
        [complete, style.opacity, style.transform],
      ])
      .join();
  const isOnScreen = (element) => {
    const { top, bottom, left, right } = element.getBoundingClientRect();
    return bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
  };
  const isExposed = (element) => isOnScreen(element) && !element.closest('[aria-hidden=true]');

  const previousLayout = readLayout();
  await new Promise((resolve) =>
    requestAnimationFrame(() =>
      setTimeout(() => requestAnimationFrame(resolve), SAMPLE_INTERVAL_MS),
    ),
  );
  if (!isAnimated && readLayout() !== previousLayout) return 'the layout is changing';
  if ([...document.images].some((image) => !image.complete && isOnScreen(image))) {
    return 'an image is loading';
  }
  const hasSkeleton = [...document.querySelectorAll(SKELETON_SELECTOR)].some(isExposed);
  return hasSkeleton === isLoading ? null : `hasSkeleton is ${hasSkeleton}`;
}

/** Returns one description for each serious or critical finding of axe. */
export async function findAxeViolations(page) {
  // AxeBuilder evaluates axeSource twice in each analysis, which takes longer than the rules do.
  const axeSource = (await page.evaluate(() => 'axe' in globalThis)) ? 'undefined' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    // The theme's own test checks contrast at 7:1; axe cannot measure it on gradients.
    .disableRules(['color-contrast'])
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    );
}

export function waitForStableScreen(page, options) {
  return expect.poll(() => page.evaluate(findPendingWork, options), { intervals: [0] }).toBeNull();
}

async function captureLayout(page, fileName, options) {
  await waitForStableScreen(page, options);
  const outputPath = path.join(OUTPUT_DIRECTORY, test.info().project.name, `${fileName}.png`);
  const style = options?.hasSnackbar ? undefined : HIDDEN_SNACKBAR_STYLE;
  await page.screenshot({ path: outputPath, animations: 'disabled', style });
  expect.soft(await page.evaluate(findLayoutViolations), `layout of ${fileName}`).toEqual([]);
}

/**
 * Saves screenshots/<project>/<name>.png and audits the layout and accessibility. It first waits
 * until no skeleton is on screen or, with options.isLoading, until one is. The picture shows the
 * snackbar only with options.hasSnackbar. options.isAnimated is for a layout that never settles.
 */
export async function captureScreen(page, name, options) {
  await captureLayout(page, name, options);
  expect.soft(await findAxeViolations(page), `axe findings of ${name}`).toEqual([]);
}

/** Like captureScreen, once an element's whole text is text. */
export async function captureAfterText(page, text, name) {
  await expect(page.getByText(text, { exact: true }).last()).toBeVisible();
  await captureScreen(page, name);
}

/** Like captureScreen, and then at the other viewports and in the dark theme. */
export async function captureScreenVariants(page, name) {
  const variants = test.info().project.use.fontScale > 100 ? LARGE_TEXT_VARIANTS : VARIANTS;
  await captureScreen(page, name);
  for (const [viewportName, colorScheme] of variants) {
    await setViewport(page, viewportName);
    await page.emulateMedia({ colorScheme });
    await captureLayout(page, `${name}--${viewportName}-${colorScheme}`);
  }
  await setViewport(page, 'phone');
  await waitForStableScreen(page);
}

/**
 * Like captureScreen, for a screen of the senior's: on a phone and on a tablet in both orientations. It also
 * fails on a clipped row. A test with SENIOR_TAG repeats the tablet's captures at 150% text.
 */
export async function captureSeniorScreen(page, name, options) {
  const { seniorViewportNames = SENIOR_VIEWPORT_NAMES } = test.info().project.use;
  const { width } = page.viewportSize();
  const initialViewportName = Object.keys(VIEWPORTS).find((key) => VIEWPORTS[key].width === width);
  for (const viewportName of seniorViewportNames) {
    const fileName = viewportName === 'phone' ? name : `${name}--${viewportName}`;
    await setViewport(page, viewportName);
    await captureLayout(page, fileName, options);
    expect.soft(await page.evaluate(findClippedRows), `rows of ${fileName}`).toEqual([]);
  }
  expect.soft(await findAxeViolations(page), `axe findings of ${name}`).toEqual([]);
  await setViewport(page, initialViewportName);
  await waitForStableScreen(page, options);
}
