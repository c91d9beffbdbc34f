import { screen } from '@testing-library/react-native';
import { enterPins } from '../screens/settings/support';
import { pressControl } from '../support/controls';
import { launchReleasedDevice, readStorage } from './releasedDevice';

const launchTablet = (route) => launchReleasedDevice('tablet', { route });

test('Home shows the cache and the unsent card offline', async () => {
  await launchTablet();

  ['Lunch with Tom', 'Bingo at the library', 'Chaîne 12', 'In the top drawer'].forEach((text) =>
    expect(screen.getByText(text)).toBeOnTheScreen(),
  );
});

test('the rotation keeps its position', async () => {
  await launchTablet();

  const tiles = screen.getAllByRole('button', { name: /, From / });

  expect(tiles.map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual([
    'The lake house',
    'Un été au lac',
    'From Inès',
  ]);
});

test('an acknowledged reminder is not shown again', async () => {
  await launchTablet();

  expect(screen.queryByRole('button', { name: 'Okay' })).toBeNull();
});

test('an acknowledged reminder stays closed after an edit of the reminder', async () => {
  const { server, reconnect, listServerRows } = await launchTablet();
  const lunch = listServerRows('events').find(({ title }) => title === 'Lunch with Tom');
  server.collections.events.storeRow(lunch.groupId, { ...lunch, reminderMin: 120 });

  await reconnect();

  expect(screen.queryByRole('button', { name: 'Okay' })).toBeNull();
});

test('a downloaded story plays offline', async () => {
  const { services } = await launchTablet();

  await pressControl(/^The lake house/);

  expect(await screen.findByText('The dock')).toBeOnTheScreen();
  expect(services.audioPlayer.playedUris).toEqual([expect.stringMatching(/^file:.*\.m4a$/)]);
});

test('the PIN unlocks Settings, which has the stored values', async () => {
  await launchTablet('Settings');

  await enterPins('2580');

  expect(screen.getByText('140%')).toBeOnTheScreen();
  expect(screen.getByText('Montréal')).toBeOnTheScreen();
});

test('the unsent writes are stored after reconnecting', async () => {
  const { server, reconnect, listServerRows } = await launchTablet();

  await reconnect();

  expect(server.getRequests('PUT /play-logs/:id')).toMatchObject([
    { body: { secondsWatched: 48, trigger: 'featured' } },
  ]);
  expect(server.getRequests('PUT /story-reactions/:id')).toHaveLength(1);
  expect(server.getRequests('PUT /read-receipts/:id')).toHaveLength(1);
  expect(listServerRows('schedules').at(-1)).toMatchObject({ timeOfDay: '16:30', days: [0, 6] });
  expect(listServerRows('noticeCards').at(-1)).toMatchObject({ label: 'Remote control' });
});

test('the device reports its stored settings as a known device', async () => {
  const { server, reconnect } = await launchTablet();

  await reconnect();

  expect(server.getRequests('PUT /group/senior-device/report').at(-1).body).toMatchObject({
    isNewDevice: false,
    settings: { fontScale: 140, autoReturnSec: 120, quietHours: { start: '22:00', end: '07:00' } },
  });
});

test('the downloads are kept, and not fetched again', async () => {
  const { server, services, reconnect } = await launchTablet();
  const downloads = [...readStorage('tablet').files].filter(([path]) => path.includes('/media/'));

  await reconnect();

  expect([...services.files.contents]).toEqual(expect.arrayContaining(downloads));
  const requestedPaths = server.getRequests('GET /media/:id/:fileName').map(({ path }) => path);
  expect(requestedPaths.filter((path) => path.includes('/display.'))).toEqual([]);
});

test('online speech recognition is disabled by default', async () => {
  await launchTablet('SpokenAnswers');

  expect(await screen.findByRole('switch', { name: 'Allow online recognition' })).not.toBeChecked();
});
