import { randomUUID } from 'node:crypto';
import { openTab, tapButton, tapRadio } from '../support/controls.js';
import { disconnectNetwork } from '../support/device.js';
import { tapMatchingButton } from '../support/screenActions.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';
import { waitForSignInCode } from '../support/server.js';

function getTextbox(page, name) {
  return page.getByRole('textbox', { name });
}

test('sign-in and enrolment', async ({ openDevice, translate }) => {
  const email = `claire.${randomUUID().slice(0, 4)}@example.com`;
  const page = await openDevice();
  const emailField = getTextbox(page, translate('account.signIn.email'));
  await expect(emailField).toBeVisible();
  await captureScreenVariants(page, 'sign-in');

  await emailField.fill(email);
  await tapMatchingButton(page, translate('account.signIn.sendCode'));
  const codeField = getTextbox(page, translate('account.signIn.code'));
  await codeField.fill('482');
  await captureScreenVariants(page, 'sign-in-code');

  await tapMatchingButton(page, translate('common.continue'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');

  await codeField.fill(await waitForSignInCode(email));
  await tapMatchingButton(page, translate('common.continue'));
  await getTextbox(page, translate('account.yourName')).fill('Claire');
  await captureScreen(page, 'enrol');
});

test('pairing', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ userNames: ['claire'], demoData: [] });
  const page = await openDevice({ account: claire });
  await openTab(page, translate('common.tabs.family'));
  await expect(
    page.getByRole('heading', { name: translate('family.invitation.title') }),
  ).toBeVisible();
  await captureScreen(page, 'family-unpaired');

  await tapMatchingButton(page, translate('account.pairing.title'));
  await getTextbox(page, translate('account.pairing.seniorName')).fill('Rose');
  await captureScreen(page, 'pairing-details');

  await tapMatchingButton(page, translate('account.pairing.createCode'));
  const code = (await page.getByTestId('pairing-code').innerText()).replace(/\s/, '');
  await captureScreen(page, 'pairing-code');

  const seniorPage = await openDevice({ urlPath: `/pair/${code}` });
  await expect(getTextbox(seniorPage, translate('account.pairingCode'))).toHaveValue(code);
  await captureScreen(seniorPage, 'pairing-code-entry');

  await tapMatchingButton(seniorPage, translate('common.continue'));
  await expect(page.getByText(translate('account.pairing.successMessage'))).toBeVisible();
  await captureScreen(page, 'pairing-success');

  await tapMatchingButton(page, translate('common.done'));
  await tapButton(page, translate('account.pairing.pairedTitle'));
  await captureScreen(page, 'pairing-device');

  await tapMatchingButton(page, translate('account.pairing.unpair'));
  await captureScreen(page, 'pairing-unpair');
});

test('family and profile', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['profiles'] });
  const page = await openDevice({ account: claire });
  await openTab(page, translate('common.tabs.family'));
  await expect(page.getByText('Rose', { exact: true })).toBeVisible();
  await captureScreenVariants(page, 'family');

  await disconnectNetwork(page);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'family-offline');

  await tapMatchingButton(page, translate('account.profile.title'));
  await captureScreen(page, 'profile');

  await tapMatchingButton(page, translate('account.profile.relationship'));
  await captureScreen(page, 'profile-relationship');

  await tapRadio(page, translate('family.relationships.niece'));
  await tapMatchingButton(page, translate('common.save'));
  await expect(page.getByText(translate('errors.network_error'))).toBeVisible();
  await captureScreen(page, 'profile-error');
});
