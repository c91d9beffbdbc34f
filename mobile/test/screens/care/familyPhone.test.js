import { act, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import { pressControl } from '../../support/controls';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';
import { serveSeniorDevice } from '../../support/seniorDevice';

const SETTINGS_ROUTE = 'PATCH /group/senior-device/settings';

async function renderWithReport({ route, status, isOwner = true }) {
  const server = createFakeServer();
  const { owner, group } = server.addFamily();
  serveSeniorDevice(server, group, { status });
  server.addRoute(SETTINGS_ROUTE, ({ body }) =>
    serveSeniorDevice(server, group, { values: body, isPending: true }),
  );
  const user = isOwner ? owner : server.addUser({ groupId: group.id });
  return { group, ...(await renderScreen({ server, user, route })) };
}

test('the senior’s card follows the device’s reports', async () => {
  const { server, group } = await renderWithReport({ route: 'Family' });
  expect(await screen.findByText('Online · Battery 82%')).toBeOnTheScreen();
  const status = { isOnline: false, lastSeenAt: subHours(new Date(), 3.5).toISOString() };

  await act(async () => serveSeniorDevice(server, group, { status }));

  expect(await screen.findByText('Last seen 3 hours ago')).toBeOnTheScreen();
});

test('the card opens the details, which name a missing permission', async () => {
  await renderWithReport({ route: 'Family', status: { missingPermissions: ['camera'] } });

  await pressControl(/^Margaret’s device/);

  expect(await screen.findByText('To allow on the device: Camera')).toBeOnTheScreen();
});

test('the details say what to do before the first report', async () => {
  await renderScreen({ route: 'DeviceStatus' });

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});

test('only the owner is offered the remote settings', async () => {
  await renderWithReport({ route: 'DeviceStatus', isOwner: false });

  expect(await screen.findByText('Plugged in')).toBeOnTheScreen();
  expect(screen.queryByText('Remote settings')).toBeNull();
});

test('a remote change shows as waiting, then as applied', async () => {
  const { server, group } = await renderWithReport({ route: 'RemoteSettings' });

  await pressControl('Simple mode', 'switch');
  expect(await screen.findByText('Waiting for the device…')).toBeOnTheScreen();
  await act(async () =>
    serveSeniorDevice(server, group, {
      values: { simpleMode: true },
      appliedAt: server.getTimestamp(),
    }),
  );

  expect(await screen.findByText('Applied just now')).toBeOnTheScreen();
});

test('presses during a slow request accumulate and send only the changed field', async () => {
  const { server, device } = await renderWithReport({ route: 'RemoteSettings' });
  const releaseResponse = device.holdNextResponse(SETTINGS_ROUTE);

  await pressControl('Increase: Text size');
  await screen.findByText('110%');
  await pressControl('Increase: Text size');
  releaseResponse();

  await waitFor(() =>
    expect(server.getRequests(SETTINGS_ROUTE).map(({ body }) => body)).toEqual([
      { fontScale: 110 },
      { fontScale: 120 },
    ]),
  );
});

test('a remote change that fails says so', async () => {
  const { server } = await renderWithReport({ route: 'RemoteSettings' });
  server.failNext(SETTINGS_ROUTE, { status: 503, code: 'service_unavailable' });

  await pressControl('Simple mode', 'switch');

  expect(await screen.findByText('That change was not sent')).toBeOnTheScreen();
});

test('a remote change that fails is reverted', async () => {
  const { server } = await renderWithReport({ route: 'RemoteSettings' });
  server.failNext(SETTINGS_ROUTE, { status: 503, code: 'service_unavailable' });

  await pressControl('Simple mode', 'switch');

  await screen.findByText('That change was not sent');
  expect(
    await screen.findByRole('switch', { name: 'Simple mode', checked: false }),
  ).toBeOnTheScreen();
});
