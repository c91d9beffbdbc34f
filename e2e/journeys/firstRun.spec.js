import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createAccount } from '../support/account.js';
import { getButton, tapButton } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';
import { waitForSignInCode } from '../support/server.js';
import { completeSetup } from '../support/settings.js';

const MAX_TAP_COUNT = 25;

function startCountingTaps(page) {
  return page.evaluate(() => {
    globalThis.touchCount = 0;
    addEventListener('pointerdown', () => (globalThis.touchCount += 1), { capture: true });
  });
}

/** Counts every touch, the PIN's digits included, and one tap for each system permission dialog. */
function readTapCount(page) {
  return page.evaluate(
    () => globalThis.touchCount + globalThis.verandaStandIns.permissions.requestedNames.length,
  );
}

/** Fails unless the field already has the focus, so that no tap goes uncounted. */
async function typeIntoFocusedField(page, name, text) {
  await expect(page.getByRole('textbox', { name })).toBeFocused();
  await page.keyboard.type(text);
}

/** Returns the number of taps in the system's picker, which the page does not see. */
async function choosePortrait(page) {
  const imageOptions = { width: 600, height: 600, channels: 3, background: '#c08457' };
  const buffer = await sharp({ create: imageOptions }).jpeg().toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Add a photo');
  await (await fileChooser).setFiles({ name: 'portrait.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, 'Change photo')).toBeEnabled();
  return 1;
}

async function enrolOwner(phone, email) {
  await phone.getByRole('textbox', { name: 'E-mail address' }).tap();
  await typeIntoFocusedField(phone, 'E-mail address', email);
  await tapButton(phone, 'Send me a code');
  await typeIntoFocusedField(phone, '6-digit code', await waitForSignInCode(email));
  await tapButton(phone, 'Continue');
  await typeIntoFocusedField(phone, 'Your name', 'Claire');
  await tapButton(phone, 'Continue');
}

async function pairDevice(phone, tablet) {
  await typeIntoFocusedField(phone, 'Their name', 'Rose');
  await tapButton(phone, 'Get a pairing code');
  const code = await phone.getByTestId('pairing-code').innerText();
  await tapButton(tablet, 'I have a pairing code');
  await typeIntoFocusedField(tablet, 'Pairing code', code.replace(/\s/, ''));
  await tapButton(tablet, 'Continue');
}

test('the first photo is on the senior’s device within 25 taps of an empty account', async ({
  openDevice,
  translate,
}) => {
  test.slow();
  const email = `claire.${randomUUID()}@example.com`;
  const [phone, tablet] = [await openDevice(), await openDevice()];
  await Promise.all([phone, tablet].map(startCountingTaps));

  await enrolOwner(phone, email);
  await tapButton(phone, 'Set up their device');
  const pickerTapCount = await choosePortrait(phone);
  await phone.getByRole('radio', { name: 'Daughter', exact: true }).tap();
  await pairDevice(phone, tablet);
  await completeSetup(tablet, translate);
  await tapButton(phone, 'Larger');
  await phone.getByRole('checkbox', { name: 'Photo 1', exact: true }).tap();
  await tapButton(phone, 'Send 1 photo');

  await expect(tablet.getByText('Claire sent you a photo')).toBeVisible();
  const tapCount = pickerTapCount + (await readTapCount(phone)) + (await readTapCount(tablet));
  test.info().annotations.push({ type: 'tapCount', description: String(tapCount) });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  const { api } = await createAccount(email);
  expect((await api.get('/me')).data).toMatchObject({
    relationship: 'daughter',
    photo: { id: expect.any(String) },
  });
  const fetchSettings = async () => (await api.get('/group/senior-device')).data.settings;
  await expect.poll(fetchSettings).toMatchObject({
    isPending: false,
    values: { fontScale: 130, quietHours: { start: expect.any(String) } },
  });
});
