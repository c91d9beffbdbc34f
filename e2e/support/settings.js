import { expect } from '@playwright/test';
import { getButton } from './controls.js';

export const PIN = '2580';

/** Returns the hidden corner, which exists only on Home. */
export function getSettingsCorner(page, translate) {
  return getButton(page, translate('settings.title'));
}

export async function holdSettingsCorner(page, translate) {
  const corner = getSettingsCorner(page, translate);
  await corner.hover();
  await page.mouse.down();
  await expect(corner).toBeHidden();
  await page.mouse.up();
}

export async function enterPin(page, pin) {
  for (const digit of pin) {
    await getButton(page, digit).tap();
  }
}

export async function choosePin(page, translate) {
  await getButton(page, translate('settings.pin.chooseTitle')).tap();
  await enterPin(page, PIN);
  await expect(page.getByText(translate('settings.pin.confirmHint'))).toBeVisible();
  await enterPin(page, PIN);
}

/** Takes a newly paired or enrolled senior's device from the checklist to Home. */
export async function completeSetup(page, translate) {
  await choosePin(page, translate);
  await getButton(page, translate('settings.setup.finish')).tap();
  await expect(getSettingsCorner(page, translate)).toBeVisible();
}
