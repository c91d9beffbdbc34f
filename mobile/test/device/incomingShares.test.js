import './native';
import { Linking } from 'react-native';
import { incomingShares } from '../../src/device/photos/incomingShares';

const { share } = globalThis.expo.modules.ExpoSharing;

test('resolves with null when nothing was shared', async () => {
  share.payloads = [];
  expect(await incomingShares.readShare()).toBeNull();
});

test('reads the files and the text that the iOS extension stored', async () => {
  share.payloads = [
    { shareType: 'image', value: 'file:///group/1/Le%CC%81a%201.HEIC', mimeType: 'image/heic' },
    { shareType: 'video', value: 'file:///group/2/IMG_2.MOV', mimeType: 'video/quicktime' },
    { shareType: 'text', value: 'Look at this', mimeType: 'text/plain' },
  ];
  expect(await incomingShares.readShare()).toMatchObject({
    text: 'Look at this',
    files: [
      { kind: 'photo', fileName: 'Le\u0301a 1.HEIC', mimeType: 'image/heic' },
      { kind: 'video', uri: 'file:///group/2/IMG_2.MOV' },
    ],
  });
});

test("uses the library's copy of an Android content URI", async () => {
  const resolution = { contentUri: 'file:/cache/1/a.jpg', contentSize: 12, originalName: 'a.jpg' };
  share.payloads = [
    { shareType: 'image', value: 'content://media/7', mimeType: 'image/jpeg', resolution },
  ];
  expect((await incomingShares.readShare()).files).toMatchObject([
    { uri: 'file:/cache/1/a.jpg', fileName: 'a.jpg', byteSize: 12 },
  ]);
});

test('takes a link as text, without requesting it', async () => {
  share.payloads = [{ shareType: 'url', value: 'https://example.com/a', mimeType: 'text/html' }];
  expect(await incomingShares.readShare()).toEqual({ text: 'https://example.com/a', files: [] });
});

test('the key changes only when another share replaces the stored one', () => {
  share.payloads = [{ shareType: 'image', value: 'content://media/7', mimeType: 'image/jpeg' }];
  const firstKey = incomingShares.getShareKey();
  expect(incomingShares.getShareKey()).toBe(firstKey);

  share.payloads = [{ shareType: 'image', value: 'content://media/8', mimeType: 'image/jpeg' }];

  expect(incomingShares.getShareKey()).not.toBe(firstKey);
});

test.each([
  ['veranda://expo-sharing', 1],
  ['veranda://pair/ABCD2345', 0],
])('the URL %s calls a listener %i times', (url, expectedCallCount) => {
  const listener = jest.fn();
  incomingShares.subscribe(listener);
  Linking.addEventListener.mock.lastCall[1]({ url });
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
