import { act, screen } from '@testing-library/react-native';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { createFakeServer, HttpError } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';

test('the senior’s card shows the time in the senior’s zone', async () => {
  jest.setSystemTime(new Date('2027-01-12T15:24:00Z'));

  await renderScreen({ route: 'Family', family: { group: { timeZone: 'America/New_York' } } });

  expect(await screen.findByText('10:24 a.m. in New York')).toBeOnTheScreen();
});

test('an owner with no senior is invited to pair a device', async () => {
  const server = createFakeServer();
  await renderScreen({ server, user: server.addUser(), route: 'Family' });

  await pressControl('Pair a device');

  expect(getCurrentRoute().name).toBe('Pairing');
});

test('another member is told that the owner pairs the device', async () => {
  const server = createFakeServer();
  const { groupId } = server.addUser({ displayName: 'Claire' });
  const user = server.addUser({ displayName: 'Marc', groupId });

  await renderScreen({ server, user, route: 'Family' });

  expect(await screen.findByText(/^Claire can pair/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pair a device' })).toBeNull();
});

test('the profile row opens Profile', async () => {
  await renderScreen({ route: 'Family' });

  await pressControl('Your profile, Claire');

  expect(getCurrentRoute().name).toBe('Profile');
});

test('an offline phone shows a banner', async () => {
  const { device } = await renderScreen({ route: 'Family' });

  await act(async () => device.setOnline(false));

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

test('no plan is offered when the group did not load', async () => {
  const server = createFakeServer();
  const { owner } = server.addFamily();
  server.addRoute('GET /group', () => {
    throw new HttpError(404, 'not_found');
  });

  await renderScreen({ server, user: owner, route: 'Family' });

  await screen.findByText('This didn’t load');
  expect(screen.queryByText('With Share + Messaging')).toBeNull();
});
