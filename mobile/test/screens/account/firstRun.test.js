import { act, screen } from '@testing-library/react-native';
import { fillField, getCurrentRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';
import { serveSeniorDevice } from '../../support/seniorDevice';

const SETTINGS_ROUTE = 'PATCH /group/senior-device/settings';
const UNREACHABLE = { status: 503, code: 'service_unavailable' };

async function startFirstRun() {
  const server = createFakeServer();
  const owner = server.addUser();
  server.addRoute('POST /group/pairing-codes', () => ({
    code: 'ACDE3456',
    expiresAt: new Date(Date.now() + 60 * 60_000).toISOString(),
  }));
  await renderScreen({ server, user: owner, route: 'Home' });
  await pressControl('Set up their device');
  return { server, owner };
}

async function reachLastStep() {
  const { server, owner } = await startFirstRun();
  const group = server.groups.get(owner.groupId);
  await pressControl('Continue');
  await fillField('Their name', 'Rose');
  await pressControl('Get a pairing code');
  await screen.findByTestId('pairing-code');
  await act(async () => {
    server.addRoute(SETTINGS_ROUTE, () => serveSeniorDevice(server, group, {}));
    server.addSenior(group, { displayName: 'Rose' });
  });
  await screen.findByText('Rose’s device is paired.');
  return server;
}

test('choosing a relationship saves it and asks for the senior', async () => {
  const { owner } = await startFirstRun();

  await pressControl('Daughter', 'radio');

  expect(await screen.findByLabelText('Their name')).toBeOnTheScreen();
  expect(owner.relationship).toBe('daughter');
});

test('a relationship that fails to save keeps the step open', async () => {
  const { server } = await startFirstRun();
  server.failNext('PUT /me', UNREACHABLE);

  await pressControl('Daughter', 'radio');
  await advanceTime();

  expect(screen.getByText('About you')).toBeOnTheScreen();
});

test('choosing a text size saves it with the quiet hours, and opens Send', async () => {
  const server = await reachLastStep();

  await pressControl('Larger');
  await advanceTime();

  expect(server.getRequests(SETTINGS_ROUTE)).toMatchObject([
    { body: { fontScale: 130, quietHours: { start: '22:00', end: '07:00' } } },
  ]);
  expect(getCurrentRoute().name).toBe('Send');
});

test('settings that fail to save keep the step open', async () => {
  const server = await reachLastStep();
  server.failNext(SETTINGS_ROUTE, UNREACHABLE);

  await pressControl('Larger');
  await advanceTime();

  expect(getCurrentRoute().name).toBe('FirstRun');
});

test('skipping the last step changes no setting, and opens Send', async () => {
  const server = await reachLastStep();

  await pressControl('Skip');

  expect(server.getRequests(SETTINGS_ROUTE)).toEqual([]);
  expect(getCurrentRoute().name).toBe('Send');
});
