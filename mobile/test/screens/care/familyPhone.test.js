import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import { createLocalizationStandIn } from '../../standIns';
import { pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';
import { serveSeniorDevice } from '../../support/seniorDevice';

const SETTINGS_ROUTE = 'PATCH /group/senior-device/settings';

async function renderWithReport({ route, status, values, services, isOwner = true }) {
  const server = createFakeServer();
  const { owner, group } = server.addFamily();
  serveSeniorDevice(server, group, { status, values });
  server.addRoute(SETTINGS_ROUTE, ({ body }) =>
    serveSeniorDevice(server, group, {
      values: {
        ...body,
        quietHours: (body.quietHours && { ...values?.quietHours, ...body.quietHours }) || null,
      },
      isPending: true,
    }),
  );
  const user = isOwner ? owner : server.addUser({ groupId: group.id });
  return { group, ...(await renderScreen({ server, user, route, services })) };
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

test('the details of an unpaired device offer to pair it again', async () => {
  await renderScreen({ route: 'DeviceStatus', family: { senior: { isPaired: false } } });

  expect(await screen.findByRole('button', { name: 'Pair a device' })).toBeOnTheScreen();
  expect(screen.queryByText('No news yet')).toBeNull();
});

test.each([
  [{ spokenAnswers: 'not_working' }, /^Not working\. The buttons still do/],
  [{ isHomeApp: true }, 'Veranda opens by itself.'],
  [{ isHomeApp: false }, 'Someone has to open Veranda.'],
])('the details describe %j', async (status, expectedText) => {
  await renderWithReport({ route: 'DeviceStatus', status });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a member who is not the owner is offered the remote settings', async () => {
  await renderWithReport({ route: 'DeviceStatus', isOwner: false });

  expect(await screen.findByText('Remote settings')).toBeOnTheScreen();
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

test('the failure of a remote change is cleared when the connection returns', async () => {
  const { device } = await renderWithReport({ route: 'RemoteSettings' });
  await screen.findByText('The device is up to date');
  await act(async () => device.setOnline(false));
  await pressControl('Simple mode', 'switch');
  await screen.findByText('That change was not sent');

  await act(async () => device.setOnline(true));

  await waitFor(() => expect(screen.queryByText('That change was not sent')).toBeNull());
});

describe('quiet hours', () => {
  const values = { quietHours: { start: '22:00', end: '07:00' } };
  const listBodies = (server) => server.getRequests(SETTINGS_ROUTE).map(({ body }) => body);

  async function pickTime(label, timeOfDay) {
    await advanceTime(600);
    await pressControl(new RegExp(`^${label}`));
    fireEvent.changeText(screen.getByTestId('time-picker'), timeOfDay);
    await advanceTime();
  }

  test('only the changed time is sent, so another member’s change to the other stays', async () => {
    const { server } = await renderWithReport({ route: 'RemoteSettings', values });

    await pickTime('Until', '08:00');

    expect(listBodies(server)).toEqual([{ quietHours: { end: '08:00' } }]);
  });

  test('a phone in another zone says whose time they are in', async () => {
    const localization = createLocalizationStandIn({ timeZone: 'Europe/London' });

    await renderWithReport({ route: 'RemoteSettings', values, services: { localization } });

    expect(await screen.findByText('Times are Margaret’s, in Toronto')).toBeOnTheScreen();
  });

  test('equal times show an error and are not sent', async () => {
    const { server } = await renderWithReport({ route: 'RemoteSettings', values });

    await pickTime('From', '07:00');

    expect(screen.getByText(/^Choose two different times/)).toBeOnTheScreen();
    expect(listBodies(server)).toEqual([]);
  });

  test('an unsent equal time is sent once the other one differs', async () => {
    const { server } = await renderWithReport({ route: 'RemoteSettings', values });
    await pickTime('From', '07:00');

    await pickTime('Until', '09:00');

    expect(listBodies(server)).toEqual([{ quietHours: { start: '07:00', end: '09:00' } }]);
  });
});
