import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer, SIGN_IN_CODE } from '../../support/fakeServer';
import { fillField, openLink, pressControl, renderApp } from '../../support/renderApp';

async function requestCode(email = 'claire@example.com') {
  await fillField('E-mail address', email);
  await pressControl('Send me a code');
}

async function submitCode(code, label = '6-digit code') {
  await fillField(label, code);
  await pressControl('Continue');
}

async function renderWithPairingCode() {
  const server = createFakeServer();
  const code = server.addPairingCode(server.addUser());
  return { code, ...(await renderApp({ server })) };
}

function restartApp({ server, device, unmount }) {
  unmount();
  return renderApp({ server, device });
}

test('a known e-mail and the correct code open Home', async () => {
  const { server } = await renderApp();
  server.addUser({ email: 'claire@example.com' });

  await requestCode(' Claire@Example.com ');
  await submitCode('123-456');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a new e-mail opens Enrol', async () => {
  await renderApp();

  await requestCode();
  await submitCode(SIGN_IN_CODE);

  expect(await screen.findByRole('heading', { name: 'Welcome' })).toBeOnTheScreen();
});

test('an address without @ is refused before any request', async () => {
  const { server } = await renderApp();

  await requestCode('claire');

  expect(screen.getByRole('alert')).toHaveTextContent(/like name@example.com/);
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

test('an unreachable server is reported and the e-mail is kept', async () => {
  const { server } = await renderApp();
  server.setReachable(false);

  await requestCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Veranda/);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('claire@example.com');
});

test.each([
  ['000000', 'Wrong code'],
  ['123', 'Enter all 6 characters of the code.'],
])('the code %s shows "%s"', async (code, expectedMessage) => {
  await renderApp();
  await requestCode();

  await submitCode(code);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a locked sign-in says when to try again', async () => {
  const { server } = await renderApp();
  await requestCode();
  server.failNext('POST /auth/verify', { status: 429, code: 'sign_in_locked' });

  await submitCode(SIGN_IN_CODE);

  expect(await screen.findByRole('alert')).toHaveTextContent(/try again in 15 minutes/);
});

test('Send a new code requests another code', async () => {
  const { server } = await renderApp();
  await requestCode();

  await pressControl('Send a new code');

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code')).toHaveLength(2);
});

test('Send a new code clears the boxes', async () => {
  await renderApp();
  await requestCode();
  await submitCode('000000');

  await pressControl('Send a new code');

  await screen.findByText('A new code is on its way.');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('the e-mail can be corrected from the code step', async () => {
  await renderApp();
  await requestCode('clare@example.com');

  await pressControl('Use another e-mail');

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('clare@example.com');
});

test('the language switch also sets the language of the e-mail', async () => {
  const { server } = await renderApp();

  await pressControl('Français');
  await fillField('Adresse e-mail', 'claire@example.com');
  await pressControl('Recevoir un code');

  expect(server.getRequests('POST /auth/code')).toMatchObject([{ body: { language: 'fr' } }]);
});

test('a pairing code in lower case with a dash signs the device in', async () => {
  const { code, services } = await renderWithPairingCode();
  await pressControl('I have a pairing code');

  await submitCode(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase(), 'Pairing code');

  expect(await services.secureStorage.getItem('sessionToken')).toEqual(expect.any(String));
});

test('a pairing link fills in the code', async () => {
  const { code } = await renderWithPairingCode();

  await openLink(`veranda://pair/${code}`);

  expect(await screen.findByLabelText('Pairing code')).toHaveDisplayValue(code);
});

test('a pairing whose response was lost succeeds when sent again after a restart', async () => {
  const app = await renderWithPairingCode();
  app.device.loseNextResponse('POST /auth/pair');
  await pressControl('I have a pairing code');
  await submitCode(app.code, 'Pairing code');
  await screen.findByText(/can’t reach Veranda/);
  await restartApp(app);
  await pressControl('I have a pairing code');

  await submitCode(app.code, 'Pairing code');

  expect(await screen.findByText('Set up this device')).toBeOnTheScreen();
});

test('a sign-in whose response was lost is sent again with the same deviceKey', async () => {
  const { server, device } = await renderApp();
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
  const app = await renderApp();
  await requestCode();
  await advanceTime();

  await restartApp(app);

  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
  expect(screen.getByText('claire@example.com')).toBeOnTheScreen();
});

test('a restart after the code has expired offers the address again', async () => {
  const app = await renderApp();
  await requestCode();
  await advanceTime(11 * 60_000);

  await restartApp(app);

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('claire@example.com');
});

test('the address is forgotten once it has signed in', async () => {
  await renderApp();
  await requestCode();
  await submitCode(SIGN_IN_CODE);
  await screen.findByRole('heading', { name: 'Welcome' });

  await pressControl('Use another e-mail');

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('');
});

describe('on a device that kept the language of its previous user', () => {
  const settings = { language: 'fr' };

  test('signing in keeps the language of the account', async () => {
    const { server } = await renderApp({ settings });
    const user = server.addUser({ email: 'claire@example.com', language: 'en' });
    await pressControl('English');
    await requestCode();

    await submitCode(SIGN_IN_CODE);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(user.language).toBe('en');
  });

  test('pairing applies the language that the owner chose', async () => {
    const { server } = await renderApp({ settings });
    await pressControl('English');
    await pressControl('I have a pairing code');

    await submitCode(server.addPairingCode(server.addUser(), { language: 'en' }), 'Pairing code');

    expect(await screen.findByText('Set up this device')).toBeOnTheScreen();
  });
});
