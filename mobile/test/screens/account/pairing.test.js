import { act, screen } from '@testing-library/react-native';
import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';
import { fillField, pressControl, renderApp, renderFamilyApp } from '../../support/renderApp';

async function findDisplayedCode() {
  return (await screen.findByTestId('pairing-code')).props.children.replace(/\s/, '');
}

async function renderWithNewCode() {
  const server = createFakeServer();
  const app = await renderApp({ server, user: server.addUser(), route: 'Pairing' });
  await fillField('Their name', 'Rose');
  await pressControl('Français', 'radio');
  await pressControl('Get a pairing code');
  return { ...app, code: await findDisplayedCode() };
}

function redeemCode(server, code) {
  const body = { code, timeZone: 'Europe/Paris' };
  return act(() => server.handleRequest({ method: 'POST', path: '/auth/pair', body }));
}

async function pairAndReport(server, code) {
  const { groupId } = (await redeemCode(server, code)).data.user;
  await act(async () => server.recordDeviceReport(server.groups.get(groupId), { settings: {} }));
}

test('the code is created for the senior’s name and language', async () => {
  const { server } = await renderWithNewCode();

  expect(server.getRequests('POST /group/pairing-codes')).toMatchObject([
    { body: { displayName: 'Rose', language: 'fr' } },
  ]);
});

test('Share sends the pairing link', async () => {
  const { services, code } = await renderWithNewCode();

  await pressControl('Share the link');

  expect(services.sharing.sharedTexts).toEqual([expect.stringContaining(`veranda://pair/${code}`)]);
});

test('the screen waits for a device that has used the code and not reported', async () => {
  const { server, code } = await renderWithNewCode();

  await redeemCode(server, code);

  expect(await screen.findByText('Waiting for Rose’s device')).toBeOnTheScreen();
  expect(screen.queryByText('Rose is all set')).toBeNull();
});

test('a device that never reports can get a new code', async () => {
  const { server, code } = await renderWithNewCode();
  await redeemCode(server, code);

  await pressControl('Get a new code');

  expect(await findDisplayedCode()).not.toBe(code);
});

test('the paired device’s screen says that it has not reported', async () => {
  await renderFamilyApp({ route: 'Pairing', family: { senior: { isAwaitingDevice: true } } });

  expect(await screen.findByText(/hasn’t connected yet/)).toBeOnTheScreen();
});

test('the screen reports success when the device has reported', async () => {
  const { server, code } = await renderWithNewCode();

  await pairAndReport(server, code);

  expect(await screen.findByText('Rose is all set')).toBeOnTheScreen();
});

test('an expired code can be replaced with a new one', async () => {
  const { code: expiredCode } = await renderWithNewCode();

  await advanceTime(31 * 60_000);
  await pressControl('Get a new code');

  expect(await findDisplayedCode()).not.toBe(expiredCode);
});

test('a replacement reports success only after the new device pairs', async () => {
  const { server } = await renderFamilyApp({ route: 'Pairing' });
  await pressControl(/^Replace the device/);
  await pressControl('Get a pairing code');

  await pairAndReport(server, await findDisplayedCode());

  expect(await screen.findByText('Margaret is all set')).toBeOnTheScreen();
});

test.each([
  ['Unpair', false],
  ['Cancel', true],
])('answering "%s" to the unpair question leaves isPaired %s', async (answer, expected) => {
  const { senior } = await renderFamilyApp({ route: 'Pairing' });

  await pressControl('Unpair');
  await pressControl(answer);

  expect(senior.isPaired).toBe(expected);
});

test('the unpair question says that a senior with an address can sign in again', async () => {
  await renderFamilyApp({ route: 'Pairing', family: { senior: { email: 'rose@example.com' } } });

  await pressControl('Unpair');

  expect(screen.getByText(/can get them back by signing in by e-mail/)).toBeOnTheScreen();
});
