import { fillTextbox, openTab, tapButton } from '../support/controls.js';
import { disconnectNetwork, reconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import { loseNextResponse, tapMatchingButton } from '../support/screenActions.js';
import { choosePin, enterPin, PIN } from '../support/settings.js';

test('a pairing whose response is lost succeeds on retry, and only then is all set', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: [] });
  const phone = await openDevice({ account: claire });
  await openTab(phone, translate('common.tabs.family'));
  await tapButton(phone, translate('account.pairing.pairedTitle'));
  await tapMatchingButton(phone, translate('account.pairing.replace'));
  await tapButton(phone, translate('account.pairing.createCode'));
  const code = await phone.getByTestId('pairing-code').innerText();
  const tablet = await openDevice();
  await tapButton(tablet, translate('account.signIn.havePairingCode'));
  await fillTextbox(tablet, translate('account.pairingCode'), code);
  await loseNextResponse(tablet, '**/auth/pair');

  await tapButton(tablet, translate('common.continue'));
  await expect(tablet.getByText(translate('errors.network_error'))).toBeVisible();
  await expect(phone.getByText(translate('account.pairing.waitingMessage'))).toBeVisible();
  await tapButton(tablet, translate('common.continue'));

  await expect(tablet.getByText(translate('settings.setup.title'))).toBeVisible();
  await expect(phone.getByText(translate('account.pairing.successMessage'))).toBeVisible();
});

test('a pinned phone signs out offline after the PIN, and the session ends on reconnection', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { marc } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: marc, settings: { pinned: true } });
  await openTab(page, translate('common.tabs.family'));
  await tapButton(page, translate('settings.title'));
  await choosePin(page, translate);
  await tapButton(page, translate('common.back'));
  await tapMatchingButton(page, translate('account.profile.title'));
  await disconnectNetwork(page);
  await tapButton(page, translate('account.signOut.action'));
  await enterPin(page, PIN);
  await tapButton(page.getByRole('dialog'), translate('account.signOut.action'));
  await expect(page.getByText(translate('account.signIn.emailHint'))).toBeVisible();
  await page.reload();

  await reconnectNetwork(page);

  const fetchStatus = async () => (await marc.api.get('/me', { validateStatus: null })).status;
  await expect.poll(fetchStatus).toBe(401);
});
