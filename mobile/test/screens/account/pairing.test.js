import { act, screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';

const CODE_LIFETIME_MS = 30 * 60_000;

async function findDisplayedCode() {
  return (await screen.findByTestId('pairing-code')).props.children.replace(/\s/, '');
}

function servePairingCodes(server) {
  const codes = ['ACDE3456', 'FGHJ4567'];
  server.addRoute('POST /group/pairing-codes', () => ({
    code: codes.shift(),
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MS).toISOString(),
  }));
}

async function renderWithNewCode() {
  const server = createFakeServer();
  const owner = server.addUser();
  servePairingCodes(server);
  const app = await renderScreen({ server, user: owner, route: 'Pairing' });
  await fillField('Their name', 'Rose');
  await pressControl('Français', 'radio');
  await pressControl('Get a pairing code');
  const pairSenior = (fields) =>
    act(async () =>
      server.addSenior(server.groups.get(owner.groupId), { displayName: 'Rose', ...fields }),
    );
  return { ...app, pairSenior, code: await findDisplayedCode() };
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
  const { pairSenior } = await renderWithNewCode();

  await pairSenior({ isAwaitingDevice: true });

  expect(await screen.findByText('Waiting for Rose’s device')).toBeOnTheScreen();
  expect(screen.queryByText('Rose is all set')).toBeNull();
});

test('a device that never reports can get a new code', async () => {
  const { pairSenior, code } = await renderWithNewCode();
  await pairSenior({ isAwaitingDevice: true });

  await pressControl('Get a new code');

  expect(await findDisplayedCode()).not.toBe(code);
});

test('the paired device’s screen says that it has not reported', async () => {
  await renderScreen({ route: 'Pairing', family: { senior: { isAwaitingDevice: true } } });

  expect(await screen.findByText(/hasn’t connected yet/)).toBeOnTheScreen();
});

test('the screen reports success when the device has reported', async () => {
  const { pairSenior } = await renderWithNewCode();

  await pairSenior({ isAwaitingDevice: false });

  expect(await screen.findByText('Rose is all set')).toBeOnTheScreen();
});

test('an expired code can be replaced with a new one', async () => {
  const { code: expiredCode } = await renderWithNewCode();

  await advanceTime(CODE_LIFETIME_MS + 60_000);
  await pressControl('Get a new code');

  expect(await findDisplayedCode()).not.toBe(expiredCode);
});

test('a replacement reports success only after the new device pairs', async () => {
  const { server, senior } = await renderScreen({ route: 'Pairing' });
  servePairingCodes(server);
  await pressControl(/^Replace the device/);
  await pressControl('Get a pairing code');
  await findDisplayedCode();

  await act(async () => server.updateUser(senior, { pairedAt: server.getTimestamp() }));

  expect(await screen.findByText('Margaret is all set')).toBeOnTheScreen();
});

test.each([
  ['Unpair', 1],
  ['Cancel', 0],
])('answering "%s" to the unpair question sends %i requests', async (answer, expectedCount) => {
  const { server } = await renderScreen({ route: 'Pairing' });
  server.addRoute('DELETE /group/senior-device');

  await pressControl('Unpair');
  await pressControl(answer);

  expect(server.getRequests('DELETE /group/senior-device')).toHaveLength(expectedCount);
});

test('a senior who transferred ownership, and has no pairedAt, shows no date', async () => {
  await renderScreen({ route: 'Pairing', family: { senior: { pairedAt: null } } });

  expect(await screen.findByRole('button', { name: 'Unpair' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Paired on/)).toBeNull();
});

test('the unpair question says that a senior with an address can sign in again', async () => {
  await renderScreen({ route: 'Pairing', family: { senior: { email: 'rose@example.com' } } });

  await pressControl('Unpair');

  expect(screen.getByText(/can get them back by signing in by e-mail/)).toBeOnTheScreen();
});
