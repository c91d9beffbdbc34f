import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';
import { openLink, renderApp } from '../../support/renderApp';

const SIGN_IN_CODE = '123456';
const PAIRING_CODE = 'ACDE3456';
const INVALID_CODE = { status: 422, code: 'invalid_code' };

/** Renders the signed-out app. Every code opens the account with userFields, by default a new one. */
async function renderSignIn({ userFields = { displayName: null, role: null }, settings } = {}) {
  const server = createFakeServer();
  const user = server.addUser(userFields);
  server.addRoute('POST /auth/code');
  server.acceptSignIn(user);
  return { user, ...(await renderApp({ server, settings, user: null })) };
}

async function requestCode(email = 'claire@example.com') {
  await fillField('E-mail address', email);
  await pressControl('Send me a code');
}

async function submitCode(code, label = '6-digit code') {
  await fillField(label, code);
  await pressControl('Continue');
}

function renderWithPairingCode(options) {
  return renderSignIn({ userFields: { role: 'senior' }, ...options });
}

function restartApp({ server, device, unmount }) {
  unmount();
  return renderApp({ server, device });
}

test('a known e-mail and the correct code open Home', async () => {
  const { server } = await renderSignIn({ userFields: { role: 'family' } });

  await requestCode(' Claire@Example.com ');
  await submitCode('123-456');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(server.getRequests('POST /auth/verify')).toMatchObject([
    { body: { email: 'claire@example.com', code: SIGN_IN_CODE } },
  ]);
});

test('a new e-mail opens Enrol', async () => {
  await renderSignIn();

  await requestCode();
  await submitCode(SIGN_IN_CODE);

  expect(await screen.findByRole('heading', { name: 'Welcome' })).toBeOnTheScreen();
});

test('an address without @ is refused before any request', async () => {
  const { server } = await renderSignIn();

  await requestCode('claire');

  expect(screen.getByRole('alert')).toHaveTextContent(/like name@example.com/);
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

test('an unreachable server is reported and the e-mail is kept', async () => {
  const { server } = await renderSignIn();
  server.setReachable(false);

  await requestCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Veranda/);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('claire@example.com');
});

test.each([
  ['000000', 'Wrong code'],
  ['123', 'Enter all 6 characters of the code.'],
])('the code %s shows "%s"', async (code, expectedMessage) => {
  const { server } = await renderSignIn();
  server.failNext('POST /auth/verify', INVALID_CODE);
  await requestCode();

  await submitCode(code);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a locked sign-in says when to try again', async () => {
  const { server } = await renderSignIn();
  await requestCode();
  server.failNext('POST /auth/verify', { status: 429, code: 'sign_in_locked' });

  await submitCode(SIGN_IN_CODE);

  expect(await screen.findByRole('alert')).toHaveTextContent(/try again in 15 minutes/);
});

test('Send a new code requests another code', async () => {
  const { server } = await renderSignIn();
  await requestCode();

  await pressControl('Send a new code');

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code')).toHaveLength(2);
});

test('Send a new code clears the boxes', async () => {
  const { server } = await renderSignIn();
  server.failNext('POST /auth/verify', INVALID_CODE);
  await requestCode();
  await submitCode('000000');

  await pressControl('Send a new code');

  await screen.findByText('A new code is on its way.');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('the e-mail can be corrected from the code step', async () => {
  await renderSignIn();
  await requestCode('clare@example.com');

  await pressControl('Use another e-mail');

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('clare@example.com');
});

test('the language switch also sets the language of the e-mail', async () => {
  const { server } = await renderSignIn();

  await pressControl('Français');
  await fillField('Adresse e-mail', 'claire@example.com');
  await pressControl('Recevoir un code');

  expect(server.getRequests('POST /auth/code')).toMatchObject([{ body: { language: 'fr' } }]);
});

test('a pairing code in lower case with a dash signs the device in', async () => {
  const { server, services } = await renderWithPairingCode();
  await pressControl('I have a pairing code');

  await submitCode('acde-3456', 'Pairing code');

  expect(server.getRequests('POST /auth/pair')).toMatchObject([{ body: { code: PAIRING_CODE } }]);
  expect(await services.secureStorage.getItem('sessionToken')).toEqual(expect.any(String));
});

test('a pairing link fills in the code', async () => {
  await renderWithPairingCode();

  await openLink(`veranda://pair/${PAIRING_CODE}`);

  expect(await screen.findByLabelText('Pairing code')).toHaveDisplayValue(PAIRING_CODE);
});

test('a pairing whose response was lost succeeds when sent again after a restart', async () => {
  const app = await renderWithPairingCode();
  app.device.loseNextResponse('POST /auth/pair');
  await pressControl('I have a pairing code');
  await submitCode(PAIRING_CODE, 'Pairing code');
  await screen.findByText(/can’t reach Veranda/);
  await restartApp(app);
  await pressControl('I have a pairing code');

  await submitCode(PAIRING_CODE, 'Pairing code');

  expect(await screen.findByText('Set up this device')).toBeOnTheScreen();
  const [firstRequest, secondRequest] = app.server.getRequests('POST /auth/pair');
  expect(firstRequest.body.deviceKey).toEqual(expect.any(String));
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a sign-in whose response was lost is sent again with the same deviceKey', async () => {
  const { server, device } = await renderSignIn();
  device.loseNextResponse('POST /auth/verify');
  await requestCode();
  await submitCode(SIGN_IN_CODE);
  await screen.findByText(/can’t reach Veranda/);

  await pressControl('Continue');

  const [firstRequest, secondRequest] = server.getRequests('POST /auth/verify');
  expect(firstRequest.body.deviceKey).toEqual(expect.any(String));
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a restart returns to the code step with its address', async () => {
  const app = await renderSignIn();
  await requestCode();
  await advanceTime();

  await restartApp(app);

  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
  expect(screen.getByText('claire@example.com')).toBeOnTheScreen();
});

test('a restart after the code has expired offers the address again', async () => {
  const app = await renderSignIn();
  await requestCode();
  await advanceTime(11 * 60_000);

  await restartApp(app);

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('claire@example.com');
});

test('the stored address is cleared after sign-in', async () => {
  await renderSignIn();
  await requestCode();
  await submitCode(SIGN_IN_CODE);
  await screen.findByRole('heading', { name: 'Welcome' });

  await pressControl('Use another e-mail');

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('');
});

describe('on a device that kept the language of its previous user', () => {
  const settings = { language: 'fr' };

  test('signing in keeps the language of the account', async () => {
    const { user } = await renderSignIn({ settings, userFields: { language: 'en' } });
    await pressControl('English');
    await requestCode();

    await submitCode(SIGN_IN_CODE);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(user.language).toBe('en');
  });

  test('pairing applies the language that the owner chose', async () => {
    await renderWithPairingCode({ settings });
    await pressControl('English');
    await pressControl('I have a pairing code');

    await submitCode(PAIRING_CODE, 'Pairing code');

    expect(await screen.findByText('Set up this device')).toBeOnTheScreen();
  });
});
