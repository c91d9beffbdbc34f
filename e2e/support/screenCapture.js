import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../scripts/paths.mjs';
import { setViewport } from './device.js';
import { findLayoutViolations } from './layoutAudit.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const VARIANT_VIEWPORT_NAMES = ['phone', 'small', 'landscape', 'tablet'];
const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Runs in the page. Resolves when images have loaded and the layout has stopped changing. */
async function waitForStableLayout() {
  const SAMPLE_INTERVAL_MS = 150;
  // A skeleton or spinner never stops changing.
  const MAX_SAMPLE_COUNT = 12;
  const readLayout = () =>
    [...document.body.querySelectorAll('*')]
      .map(({ offsetTop, offsetWidth, offsetHeight, complete, style }) => [
        offsetTop,
        offsetWidth,
        offsetHeight,
        complete,
        style.opacity,
        style.transform,
      ])
      .join();

  for (let sampleCount = 0; sampleCount < MAX_SAMPLE_COUNT; sampleCount += 1) {
    const previousLayout = readLayout();
    await new Promise((resolve) =>
      setTimeout(() => requestAnimationFrame(resolve), SAMPLE_INTERVAL_MS),
    );
    if (readLayout() === previousLayout) {
      return;
    }
  }
}

async function findAxeViolations(page) {
  // The theme's own test checks contrast at 7:1; axe cannot measure it on gradients.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(['color-contrast'])
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    );
}

async function captureVariant(page, fileName) {
  await page.evaluate(waitForStableLayout);
  const outputPath = path.join(OUTPUT_DIRECTORY, test.info().project.name, `${fileName}.png`);
  await page.screenshot({ path: outputPath, animations: 'disabled' });
  expect.soft(await page.evaluate(findLayoutViolations), `layout of ${fileName}`).toEqual([]);
}

/** Saves screenshots/<project>/<name>.png and audits the layout and accessibility. */
export async function captureScreen(page, name) {
  await captureVariant(page, name);
  expect.soft(await findAxeViolations(page), `axe findings of ${name}`).toEqual([]);
}

/** Like captureScreen, and then at each of VARIANT_VIEWPORT_NAMES in both themes. */
export async function captureScreenVariants(page, name) {
  await captureScreen(page, name);
  for (const viewportName of VARIANT_VIEWPORT_NAMES) {
    await setViewport(page, viewportName);
    for (const colorScheme of viewportName === 'phone' ? ['dark'] : ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await captureVariant(page, `${name}--${viewportName}-${colorScheme}`);
    }
  }
  await setViewport(page, 'phone');
}
