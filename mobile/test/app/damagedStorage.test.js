import { act, screen } from '@testing-library/react-native';
import { NOTICE_CARDS } from '../../src/api/calendar/noticeCards';
import { saveRow } from '../../src/sync/outbox/outboxWrites';
import { createHousehold } from '../screens/home/homeHousehold';
import { advanceTime, launchRuntime } from '../support/dataRuntime';
import { buildEventRow } from '../support/events';
import { advanceSeconds } from '../support/playback';
import { renderApp } from '../support/renderApp';

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

/** Returns a senior's device that was shut down offline, with a cached story and event and one unsent card. */
async function createOfflineDevice() {
  const events = [buildEventRow({ title: 'Dentist', start: '2027-01-12T16:00:00' })];
  const { server, senior } = createHousehold({ storyCount: 1, events });
  const device = server.createDevice({ user: senior, settings: { fontScale: 110 } });
  const { unmount } = await renderApp({ server, device });
  await advanceSeconds(2);
  unmount();
  device.setOnline(false);
  await advanceTime();
  const runtime = await launchRuntime(device);
  await saveRow(runtime, NOTICE_CARDS, { label: 'Keys', value: 'Unsent card', order: 0 });
  await runtime.stop();

  const { files, keyValueStorage } = device.services;
  function corruptStoredValue(name, transformValue) {
    const values = keyValueStorage.values.has(name) ? keyValueStorage.values : files.contents;
    const key = [name, `account/${name}.json`, `account/${name}-${senior.id}.json`].find(
      (candidate) => values.has(candidate),
    );
    values.set(key, transformValue(values.get(key)));
  }

  async function reconnect() {
    await act(async () => device.setOnline(true));
    await advanceSeconds(10);
  }

  return { server, device, corruptStoredValue, reconnect };
}

const truncateText = (text) => text.slice(0, text.length / 2);
const replaceValues = (text) =>
  JSON.stringify(Object.fromEntries(Object.keys(JSON.parse(text)).map((key) => [key, '7'])));

function createQueryDataTransform(name, transformValue) {
  return (text) => {
    const snapshot = JSON.parse(text);
    const { state } = snapshot.clientState.queries.find(({ queryKey }) => queryKey[0] === name);
    state.data = transformValue(state.data);
    return JSON.stringify(snapshot);
  };
}

describe.each([
  ['truncated', truncateText],
  ['of the wrong shape', replaceValues],
])('a state file that is %s', (_description, transformValue) => {
  test.each(['session', 'settings', 'outbox', 'uploads', 'userState'])(
    '%s: Home renders its cached rows and the unsent card offline',
    async (name) => {
      const { server, device, corruptStoredValue } = await createOfflineDevice();
      corruptStoredValue(name, transformValue);

      await renderApp({ server, device });
      await advanceSeconds(1);

      for (const text of ['Dentist', 'Story 0', 'Unsent card']) {
        expect(screen.getByText(text)).toBeOnTheScreen();
      }
    },
  );
});

test('a corrupt file is rewritten at launch, so later corruption of its copy loses nothing', async () => {
  const { server, device, corruptStoredValue } = await createOfflineDevice();
  corruptStoredValue('outbox', truncateText);
  await (await launchRuntime(device)).stop();
  corruptStoredValue('outboxCopy', truncateText);

  await renderApp({ server, device });

  expect(await screen.findByText('Unsent card')).toBeOnTheScreen();
});

describe.each([
  ['truncated', truncateText],
  ['with a number for a list', createQueryDataTransform('stories', () => 7)],
  ['with a null row', createQueryDataTransform('noticeCards', () => [null])],
  [
    'with an event without a start',
    createQueryDataTransform('events', ([row]) => [{ ...row, start: 7 }]),
  ],
  [
    'with a group without members',
    createQueryDataTransform('group', (group) => ({ ...group, members: 7 })),
  ],
])('a cache file %s', (_description, transformValue) => {
  test('shows the clock offline, then all of Home, and sends the unsent card', async () => {
    const { server, device, corruptStoredValue, reconnect } = await createOfflineDevice();
    corruptStoredValue('queryCache', transformValue);

    await renderApp({ server, device });
    await advanceSeconds(1);
    expect(screen.getByRole('timer')).toBeOnTheScreen();

    await reconnect();
    expect(screen.getByText('Dentist')).toBeOnTheScreen();
    expect(server.collections.noticeCards.listRows()).toMatchObject([{ value: 'Unsent card' }]);
  });
});

test('a stored rotation of the wrong shape is reset', async () => {
  const { server, device, corruptStoredValue } = await createOfflineDevice();
  corruptStoredValue('userState', (text) =>
    JSON.stringify({ ...JSON.parse(text), values: '{"featuredRotation":{"slots":7}}' }),
  );

  await renderApp({ server, device });

  expect(await screen.findByText('Story 0')).toBeOnTheScreen();
});
