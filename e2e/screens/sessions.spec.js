import { randomUUID } from 'node:crypto';
import { createAccount } from '../support/account.js';
import { fillTextbox, openTab, tapButton } from '../support/controls.js';
import { rejectRequest, tapMatchingButton } from '../support/screenActions.js';
import {
  captureAfterText,
  captureScreen,
  captureScreenVariants,
} from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';
import {
  choosePin,
  completeSetup,
  enterPin,
  holdSettingsCorner,
  PIN,
} from '../support/settings.js';

const LOCATION = { timeZone: 'America/Toronto', country: 'CA' };

const generateEmail = (name) => `${name}.${randomUUID().slice(0, 4)}@example.com`;

async function createSeniorAccount(language) {
  const account = await createAccount(generateEmail('rose'));
  await account.api.put('/me', { displayName: 'Rose', role: 'senior', language, ...LOCATION });
  return account;
}

async function createPairingCode(owner, language) {
  const body = { displayName: 'Rose', language };
  return (await owner.api.post('/group/pairing-codes', body)).data.code;
}

test('a removed member', async ({ createHousehold, openDevice, translate }) => {
  const { claire, marc } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: marc });
  await openTab(page, translate('common.tabs.family'));

  await claire.api.delete(`/group/members/${marc.id}`);

  await expect(page.getByText(translate('account.signOutReasons.removed'))).toBeVisible();
  await captureScreenVariants(page, 'sign-in-removed');
});

test('signing out of a pinned phone', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire, settings: { pinned: true } });
  await openTab(page, translate('common.tabs.family'));
  await tapButton(page, translate('settings.title'));
  await choosePin(page, translate);
  await tapButton(page, translate('common.back'));
  await tapMatchingButton(page, translate('account.profile.title'));
  await page.getByText(translate('privacy.deletion.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-sign-out');

  await tapMatchingButton(page, translate('account.signOutOthers.action'));
  await captureScreenVariants(page, 'pin-check');

  await enterPin(page, PIN);
  await captureAfterText(page, translate('account.signOutOthers.title'), 'sign-out-others');
});

test('a device that has not reported', async ({
  createHousehold,
  language,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ userNames: ['claire'], demoData: [] });
  const senior = await createSeniorAccount(language);
  const page = await openDevice({ account: claire });
  await openTab(page, translate('common.tabs.family'));
  await tapMatchingButton(page, translate('account.pairing.title'));
  await fillTextbox(page, translate('account.pairing.seniorName'), 'Rose');
  await tapMatchingButton(page, translate('account.pairing.createCode'));
  const code = await page.getByTestId('pairing-code').innerText();

  await senior.api.post('/group/join', { code, ...LOCATION });
  await expect(page.getByText(translate('account.pairing.waitingMessage'))).toBeVisible();
  await captureScreenVariants(page, 'pairing-waiting');

  await tapButton(page, translate('common.back'));
  await tapButton(page, translate('account.pairing.pairedTitle'));
  await captureScreen(page, 'pairing-device-waiting');

  await tapMatchingButton(page, translate('account.pairing.unpair'));
  await captureScreen(page, 'pairing-unpair-with-email');
});

test('an invite to a senior', async ({ createHousehold, language, openDevice, translate }) => {
  const { claire } = await createHousehold({ userNames: ['claire'], demoData: [] });
  const senior = await createSeniorAccount(language);
  const { data: invite } = await claire.api.post('/group/invites', { email: senior.email });
  const explanation = translate('plans.receivedInvite.seniorAccount', { name: 'Claire' });

  const ownerPage = await openDevice({ account: claire });
  await openTab(ownerPage, translate('common.tabs.family'));
  await tapButton(ownerPage, translate('plans.title'));
  await ownerPage.getByText(translate('plans.sentInvites.senior')).scrollIntoViewIfNeeded();
  await captureScreen(ownerPage, 'invite-sent-to-senior');

  const page = await openDevice({ account: senior, urlPath: `/invite/${invite.id}` });
  await captureAfterText(page, explanation, 'invite-received-by-senior');

  await tapButton(page, translate('common.done'));
  await holdSettingsCorner(page, translate);
  await captureAfterText(page, explanation, 'settings-invite');
});

test('an invite cancelled during enrolment', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const account = await createAccount(generateEmail('lea'));
  const { data: invite } = await claire.api.post('/group/invites', { email: account.email });
  const page = await openDevice({ account });
  await page.getByText(translate('plans.enrolment.seniorNote')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'enrol-invite-end');

  await claire.api.delete(`/group/invites/${invite.id}`);

  await page.getByText(translate('plans.enrolment.withdrawn')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'enrol-invite-cancelled');
});

test('another family’s code without the PIN', async ({
  createHousehold,
  language,
  openDevice,
  translate,
}) => {
  const { rose } = await createHousehold({ demoData: [] });
  const { claire: otherOwner } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: rose, settings: { isSetupComplete: false } });
  await completeSetup(page, translate);
  // Home opens before redux-persist has stored the setting.
  const readStoredSettings = () =>
    page.evaluate(() => globalThis.verandaStandIns.keyValueStorage.getItem('settings'));
  await expect.poll(readStoredSettings).toContain('"isSetupComplete":"true"');
  await page.route('**/me', (route) => rejectRequest(route, 401, 'invalid_token'));
  await page.reload();
  await holdSettingsCorner(page, translate);
  await tapButton(page, translate('settings.pinReset.title'));

  await page.getByRole('textbox').fill(await createPairingCode(otherOwner, language));
  await tapButton(page, translate('common.continue'));

  await captureAfterText(page, translate('errors.code_of_other_group'), 'pairing-other-family');
});
