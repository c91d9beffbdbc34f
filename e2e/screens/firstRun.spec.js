import { fillTextbox, getButton, tapButton } from '../support/controls.js';
import { tapMatchingButton } from '../support/screenActions.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';

test('first run', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [], userNames: ['claire'], plan: 'none' });
  const phone = await openDevice({ account: claire });
  await expect(getButton(phone, translate('account.firstRun.start'))).toBeVisible();
  await captureScreenVariants(phone, 'first-run-home');

  await tapButton(phone, translate('account.firstRun.start'));
  await captureScreenVariants(phone, 'first-run-relative');
  await tapButton(phone, translate('common.continue'));
  await fillTextbox(phone, translate('account.pairing.seniorName'), 'Rose');
  await captureScreen(phone, 'first-run-senior');
  await tapButton(phone, translate('account.pairing.createCode'));
  const code = await phone.getByTestId('pairing-code').innerText();
  await captureScreen(phone, 'first-run-code');

  const tablet = await openDevice();
  await tapButton(tablet, translate('account.signIn.havePairingCode'));
  await fillTextbox(tablet, translate('account.pairingCode'), code);
  await tapButton(tablet, translate('common.continue'));
  await expect(getButton(phone, translate('account.firstRun.sizes.130'))).toBeVisible();
  await captureScreenVariants(phone, 'first-run-settings');
  await tablet.getByText(translate('activity.visibility')).scrollIntoViewIfNeeded();
  await captureScreen(tablet, 'setup-visibility');
});

test('an invited relative’s introduction', async ({ createHousehold, openDevice, translate }) => {
  const { marc } = await createHousehold({ demoData: [] });
  const { data: user } = await marc.api.get('/me');
  await marc.api.put('/me', { ...user, relationship: null, country: 'CA', timeZone: 'UTC' });
  const phone = await openDevice({ account: marc });
  const title = translate('account.introduction.title', { name: 'Rose' });
  await expect(phone.getByText(title)).toBeVisible();
  await captureScreenVariants(phone, 'introduction-home');

  await tapMatchingButton(phone, title);
  await captureScreen(phone, 'introduction');
});
