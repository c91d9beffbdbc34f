import { getButton, tapButton } from '../support/controls.js';
import { speakAnswer } from '../support/player.js';
import { rejectRequest, tapMatchingButton } from '../support/screenActions.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';
import { waitForSignInCode } from '../support/server.js';
import {
  completeSetup,
  enterPin,
  getSettingsCorner,
  holdSettingsCorner,
} from '../support/settings.js';

function scrollToText(page, text) {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

test('setup checklist and PIN', async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  const page = await openDevice({
    account: rose,
    settings: { isSetupComplete: false },
    standIns: { permissions: { requestResults: { camera: 'denied' } } },
  });
  await tapMatchingButton(page, translate('settings.permissions.microphone.title'));
  await captureScreenVariants(page, 'setup');
  await tapMatchingButton(page, translate('settings.permissions.camera.title'));
  await captureScreen(page, 'setup-permission-denied');

  await completeSetup(page, translate);
  await holdSettingsCorner(page, translate);
  await enterPin(page, '13');
  await captureScreenVariants(page, 'pin');
  await enterPin(page, '97');
  await captureScreen(page, 'pin-wrong');
  for (const count of [4, 3, 2, 1]) {
    await expect(page.getByText(translate('settings.pin.wrong', { count }))).toBeVisible();
    await enterPin(page, '1397');
  }
  await captureScreen(page, 'pin-locked');

  await tapMatchingButton(page, translate('settings.pinReset.title'));
  await captureScreen(page, 'pin-reset');
  await tapMatchingButton(page, translate('settings.pinReset.sendCode'));
  await page.getByRole('textbox').fill(await waitForSignInCode(claire.email));
  await captureScreen(page, 'pin-reset-code');
  await tapMatchingButton(page, translate('common.continue'));
  await expect(page.getByText(translate('settings.pin.chooseHint'))).toBeVisible();
  await captureScreen(page, 'pin-choose');
});

test('spoken answers', async ({ createHousehold, openDevice, translate }) => {
  const { rose } = await createHousehold({ demoData: [] });
  const page = await openDevice({
    account: rose,
    settings: { isSetupComplete: false },
    standIns: { recognition: { isOnDevice: false } },
  });
  await page.getByText(translate('prompts.setup.title'), { exact: true }).tap();
  await captureScreenVariants(page, 'spoken-answers-no-model');
  await page.getByRole('switch').tap();
  await captureScreen(page, 'spoken-answers-consent');
  await tapMatchingButton(page, translate('prompts.setup.online.confirm'));
  await captureScreen(page, 'spoken-answers-untried');

  const startTrial = (key) => getButton(page, translate(key)).tap();
  await startTrial('prompts.setup.try');
  await speakAnswer(page, translate('common.yes'));
  await captureScreenVariants(page, 'spoken-answers-heard');
  await startTrial('prompts.setup.tryAgain');
  await captureScreen(page, 'spoken-answers-listening');
});

test('settings on the senior’s device', async ({ createHousehold, openDevice, translate }) => {
  const { rose } = await createHousehold({ demoData: ['profiles'] });
  const page = await openDevice({
    account: rose,
    settings: { pinned: true },
    standIns: { pinning: { mechanism: 'guidedAccess' } },
  });
  await holdSettingsCorner(page, translate);
  await captureScreenVariants(page, 'settings');
  for (const section of ['organizer', 'device']) {
    await scrollToText(page, translate(`settings.sections.${section}`));
    await captureScreen(page, `settings-${section}`);
  }

  for (const tab of ['stories', 'calendar', 'family']) {
    await tapButton(page, translate(`common.tabs.${tab}`));
    await captureScreen(page, `organizer-${tab}`);
    await tapButton(page, translate('common.back'));
  }

  await tapMatchingButton(page, translate('settings.pinnedMode.title'));
  await captureScreen(page, 'pinned-mode-ios');
  await page.evaluate(() =>
    globalThis.verandaStandIns.pinning.setState({ mechanism: 'screenPinning', isPinned: true }),
  );
  await captureScreen(page, 'pinned-mode-android');

  await page.getByRole('button', { name: translate('common.back'), exact: true }).tap();
  await tapMatchingButton(page, translate('settings.homeApp.title'));
  await captureScreen(page, 'home-app-off');
  await page.evaluate(() => globalThis.verandaStandIns.homeApp.setState({ isHomeApp: true }));
  await captureScreen(page, 'home-app-on');

  await tapButton(page, translate('common.back'));
  await tapMatchingButton(page, translate('care.autoAnswer.title'));
  await page.getByRole('switch', { name: 'Claire' }).tap();
  await captureScreen(page, 'auto-answer-confirmation');
  await tapMatchingButton(page, translate('care.autoAnswer.confirm'));
  await captureScreen(page, 'auto-answer-members');
});

test('pairing a device whose token is rejected', async ({
  createHousehold,
  language,
  openDevice,
  translate,
}) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  const { data } = await claire.api.post('/group/pairing-codes', { displayName: 'Rose', language });
  const page = await openDevice({ account: rose });
  await expect(getSettingsCorner(page, translate)).toBeVisible();
  await page.route('**/me', (route) => rejectRequest(route, 401, 'invalid_token'));
  await page.reload();
  await holdSettingsCorner(page, translate);
  await captureScreen(page, 'settings-disconnected');

  await tapMatchingButton(page, translate('settings.pairing.title'));
  await page.getByRole('textbox').fill(data.code);
  await captureScreen(page, 'settings-pairing');
  await tapMatchingButton(page, translate('common.continue'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'settings-pairing-confirmation');
});
