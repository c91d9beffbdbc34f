import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { act } from '@testing-library/react-native';
import { jwtDecode } from 'jwt-decode';
import { crypto } from '../../src/device/crypto';
import { advanceTime } from '../support/dataRuntime';
import { createFakeServer } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';

// The stored PIN hash is real, so the real adapter checks it.
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

const RELEASE_DIRECTORY = join(__dirname, 'release-1.1.0');
const LAUNCH_TIME = new Date('2027-03-01T16:40:00Z');

/** Returns a device's storage as three Maps. A media file has one character for each byte. */
export function readStorage(deviceName) {
  const directory = join(RELEASE_DIRECTORY, deviceName);
  const documentDirectory = join(directory, 'documents');
  const readValues = (fileName) =>
    new Map(Object.entries(JSON.parse(readFileSync(join(directory, fileName)))));
  const files = readdirSync(documentDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => [
      relative(documentDirectory, join(parentPath, name)).replaceAll(sep, '/'),
      readFileSync(join(parentPath, name), name.endsWith('.json') ? 'utf8' : 'latin1'),
    ]);
  return {
    secureValues: readValues('secureStorage.json'),
    keyValues: readValues('keyValueStorage.json'),
    files: new Map(files),
  };
}

/** Stores the device's cached rows in server, and registers the device's token. */
function seedServer(server, { secureValues, files }) {
  const queries = [...files]
    .filter(([path]) => /queryCache|details/.test(path))
    .flatMap(([, text]) => JSON.parse(text).clientState.queries);
  const listQueryData = (name) =>
    queries.filter(({ queryKey }) => queryKey[0] === name).map(({ state }) => state.data);
  const listPagedItems = (name) =>
    listQueryData(name).flatMap(({ pages }) => pages.flatMap(({ items }) => items));

  const { members, ...group } = listQueryData('group').find((data) => data.members);
  server.groups.set(group.id, group);
  members.forEach((member) => server.addUser({ ...member, groupId: group.id }));
  const token = secureValues.get('sessionToken');
  const user = server.users.get(jwtDecode(token).sub);
  server.acceptToken(token, user);

  const details = listQueryData('detail');
  [
    ...listPagedItems('albumMedia'),
    ...details
      .flatMap((story) => [story, ...story.slides])
      .flatMap(({ mediaItem, recording }) => [mediaItem, recording]),
  ]
    .filter(Boolean)
    .forEach((item) => server.addMediaItem(user, item));
  for (const name of ['albums', 'events', 'noticeCards', 'schedules']) {
    listQueryData(name)
      .flat()
      .forEach((row) => server.collections[name].storeRow(group.id, row));
  }
  for (const summary of listQueryData('stories').flat()) {
    const detail = details.find(({ id }) => id === summary.id) ?? {
      ...summary,
      narration: '',
      slides: [],
    };
    server.collections.stories.storeRow(group.id, {
      ...detail,
      authorId: detail.authorId ?? user.id,
    });
  }
  listPagedItems('messages')
    .reverse()
    .forEach((message) =>
      server.addMessage(group.id, { ...message, sender: { version: 1, ...message.sender } }),
    );
  listPagedItems('notifications')
    .reverse()
    .forEach((notification) => server.sendNotification(user, notification));
}

/** Launches the App offline on what release 1.1.0 stored on deviceName: 'phone' or 'tablet'. */
export async function launchReleasedDevice(deviceName, options) {
  jest.setSystemTime(LAUNCH_TIME);
  const storage = readStorage(deviceName);
  const server = createFakeServer();
  seedServer(server, storage);
  const device = server.createDevice({ services: { crypto } });
  const { secureStorage, keyValueStorage, files } = device.services;
  secureStorage.values = storage.secureValues;
  keyValueStorage.values = storage.keyValues;
  storage.files.forEach((content, path) => files.contents.set(path, content));
  device.setOnline(false);

  const app = await renderApp({ server, device, ...options });
  await advanceTime();
  return {
    ...app,
    listServerRows: (name) => server.collections[name].listRows(),
    async reconnect() {
      await act(async () => device.setOnline(true));
      await advanceTime(5000);
    },
  };
}
