import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl, renderSeniorApp } from '../../support/renderApp';
import { createServicesWithPin, enterPins, PIN } from './support';

async function renderRejectedDevice() {
  const app = await renderSeniorApp({ route: 'Settings', services: await createServicesWithPin() });
  await act(async () => app.server.rejectSessions(app.senior, 'invalid_token'));
  return app;
}

async function submitCode(code) {
  await fillField('Pairing code', code);
  await pressControl('Continue');
}

test('without the PIN, a code of the same group pairs the device again', async () => {
  const { server, owner, senior } = await renderRejectedDevice();
  await pressControl('Forgot the PIN');

  await submitCode(server.addPairingCode(owner));
  await pressControl('Pair this device');

  await waitFor(() => expect(server.getSockets(senior)).toHaveLength(1));
});

test('without the PIN, a code of another group is refused', async () => {
  const { server } = await renderRejectedDevice();
  await pressControl('Forgot the PIN');

  await submitCode(server.addPairingCode(server.addUser()));

  expect(await screen.findByText(/This code is from another family/)).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/pair')).toEqual([]);
});

test('with the PIN, a code of another group is offered', async () => {
  const { server } = await renderRejectedDevice();
  await enterPins(PIN);
  await pressControl('Enter a pairing code');

  await submitCode(server.addPairingCode(server.addUser({ displayName: 'Paul' })));

  expect(await screen.findByText('Join Paul’s group?')).toBeOnTheScreen();
});

test('a pairing whose response was lost succeeds when sent again', async () => {
  const { server, owner, device } = await renderRejectedDevice();
  device.loseNextResponse('POST /auth/pair');
  await pressControl('Forgot the PIN');
  await submitCode(server.addPairingCode(owner));
  await pressControl('Pair this device');
  await screen.findByText(/can’t reach Veranda/);

  await pressControl('Continue');
  await pressControl('Pair this device');

  expect(await screen.findByText('This device is paired.')).toBeOnTheScreen();
});
