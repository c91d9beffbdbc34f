import './native';
import { mediaPicker } from '../../src/device/photos/mediaPicker';

const { launchCameraAsync, launchImageLibraryAsync } = globalThis.expo.modules.ExponentImagePicker;

beforeEach(() => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
});

test('resolves with an empty list when the user cancels', async () => {
  expect(await mediaPicker.pickMedia({})).toEqual([]);
});

test('requests original files, also from iCloud', async () => {
  await mediaPicker.pickMedia({ allowsMultiple: true, includesVideos: true });
  expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
    mediaTypes: ['images', 'videos'],
    quality: 1,
    preferredAssetRepresentationMode: 'current',
    shouldDownloadFromNetwork: true,
  });
});

test('supplies a file name and a MIME type that the system omits', async () => {
  const asset = { uri: 'file:///cache/a.mov', type: 'video', fileName: null, duration: 1500.4 };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await mediaPicker.pickMedia({ includesVideos: true })).toMatchObject([
    { fileName: 'a.mov', mimeType: 'application/octet-stream', kind: 'video', durationMs: 1500 },
  ]);
});

test("reports a file's byteSize", async () => {
  const asset = { uri: 'file:///cache/a.jpg', type: 'image', fileSize: 2048 };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await mediaPicker.pickMedia({})).toMatchObject([{ byteSize: 2048 }]);
});

test("the camera stops a video at the server's limit", async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await mediaPicker.captureMedia()).toEqual([]);
  expect(launchCameraAsync.mock.calls[0][0]).toMatchObject({ videoMaxDuration: 600 });
});
