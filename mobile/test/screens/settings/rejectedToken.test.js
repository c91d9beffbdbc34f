import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { createServicesWithPin, enterPins, PIN, servePairing } from './support';

const PREVIEW_ROUTE = 'POST /auth/pair/preview';

async function renderRejectedDevice() {
  const app = await renderApp({
    member: 'senior',
    route: 'Settings',
    services: await createServicesWithPin(),
  });
  await act(async () => app.server.rejectSessions(app.senior, 'invalid_token'));
  return app;
}

async function submitCode(code) {
  await fillField('Pairing code', code);
  await pressControl('Continue');
}

test('without the PIN, a code of the same group pairs the device again', async () => {
  const { server, senior } = await renderRejectedDevice();
  await pressControl('Forgot the PIN');

  await submitCode(servePairing(server, senior));
  await pressControl('Pair this device');

  await waitFor(() => expect(server.getSockets(senior)).toHaveLength(1));
});

test('without the PIN, a code of another group is refused', async () => {
  const { server, group } = await renderRejectedDevice();
  server.failNext(PREVIEW_ROUTE, { status: 422, code: 'code_of_other_group' });
  await pressControl('Forgot the PIN');

  await submitCode('ACDE3456');

  expect(await screen.findByText(/This code is from another family/)).toBeOnTheScreen();
  expect(server.getRequests(PREVIEW_ROUTE)[0].body.expectedGroupId).toBe(group.id);
  expect(server.getRequests('POST /auth/pair')).toEqual([]);
});

test('with the PIN, a code of another group is offered', async () => {
  const { server, senior } = await renderRejectedDevice();
  await enterPins(PIN);
  await pressControl('Enter a pairing code');

  await submitCode(servePairing(server, senior, 'Paul'));

  expect(await screen.findByText('Join Paul’s group?')).toBeOnTheScreen();
  expect(server.getRequests(PREVIEW_ROUTE)[0].body.expectedGroupId).toBeUndefined();
});

test('a pairing whose response was lost succeeds when sent again', async () => {
  const { server, senior, device } = await renderRejectedDevice();
  device.loseNextResponse('POST /auth/pair');
  await pressControl('Forgot the PIN');
  await submitCode(servePairing(server, senior));
  await pressControl('Pair this device');
  await screen.findByText(/can’t reach Veranda/);

  await pressControl('Continue');
  await pressControl('Pair this device');

  expect(await screen.findByText('This device is paired.')).toBeOnTheScreen();
  const requests = [PREVIEW_ROUTE, 'POST /auth/pair'].flatMap(server.getRequests);
  expect([...new Set(requests.map(({ body }) => body.deviceKey))]).toEqual([expect.any(String)]);
});
