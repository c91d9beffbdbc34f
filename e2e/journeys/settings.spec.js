import { expect, test } from '../support/fixtures.js';
import {
  completeSetup,
  enterPin,
  getSettingsCorner,
  holdSettingsCorner,
  PIN,
} from '../support/settings.js';

function getIsPinned(page) {
  return page.evaluate(async () => (await globalThis.verandaStandIns.pinning.getState()).isPinned);
}

test('acceptance 5: an untouched player returns to Home after 30 s', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { rose } = await createHousehold({ demoData: ['stories'] });
  const page = await openDevice({
    account: rose,
    clockTime: new Date(),
    settings: { autoReturnSec: 30 },
    standIns: { speech: { finishesImmediately: true }, audioPlayer: { finishesImmediately: true } },
  });
  const nextButton = page.getByRole('button', { name: /^Next/ });
  await page
    .getByRole('button', { name: /From (Claire|Marc)/ })
    .first()
    .tap();
  await expect(nextButton).toBeVisible();

  await page.clock.fastForward('00:15');
  await nextButton.tap();
  await page.clock.fastForward('00:20');
  await expect(nextButton).toBeVisible();
  await page.clock.fastForward('00:10');

  await expect(getSettingsCorner(page, translate)).toBeVisible();
});

test('acceptance 6: five wrong PINs keep the app pinned and lock entry for 5 min', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { rose } = await createHousehold({ demoData: [] });
  const page = await openDevice({
    account: rose,
    clockTime: new Date(),
    settings: { isSetupComplete: false, pinned: true },
  });
  const lockoutNotice = page.getByText('Too many wrong tries');
  await completeSetup(page, translate);

  await holdSettingsCorner(page, translate);
  for (const count of [4, 3, 2, 1]) {
    await enterPin(page, '1397');
    await expect(page.getByText(translate('settings.pin.wrong', { count }))).toBeVisible();
  }
  await enterPin(page, '1397');
  await expect(lockoutNotice).toBeVisible();

  await page.reload();
  await page.clock.fastForward('04:00');
  await holdSettingsCorner(page, translate);
  await expect(lockoutNotice).toBeVisible();
  expect(await getIsPinned(page)).toBe(true);

  await page.clock.fastForward('01:00');
  await enterPin(page, PIN);
  await page.getByRole('button', { name: 'Pinned mode' }).tap();
  await page.getByRole('switch', { name: 'Keep Veranda open' }).tap();
  await expect.poll(() => getIsPinned(page)).toBe(false);
});
