import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as mediaTileModule from '../../../src/screens/shared/MediaTile';
import { buildPickedFiles } from '../../standIns/photos';
import { fillField, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { createAlbumFamily } from './albumFamily';

const UPLOAD_ROUTE = 'POST /albums/:id/media';
const MEDIA_CORRUPT = { status: 422, code: 'media_corrupt' };

async function renderUpload({ pickedFiles = buildPickedFiles(1), ...options } = {}) {
  const app = await createAlbumFamily().renderRoute('Upload', options);
  app.services.mediaPicker.pickedFiles = pickedFiles;
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('a damaged file', () => {
  beforeEach(async () => {
    const { server } = await renderUpload({ pickedFiles: buildPickedFiles(3) });
    server.failNext(UPLOAD_ROUTE, MEDIA_CORRUPT);
    await pressControl('Choose photos');
    await screen.findByText('This file is damaged and can’t be opened.');
  });

  test('does not stop the other files', async () => {
    expect(await screen.findByText('2 of 3 sent')).toBeOnTheScreen();
  });

  test('shows its file name', () => {
    expect(screen.getByText('photo-1.jpg')).toBeOnTheScreen();
  });

  test('has no Retry', () => {
    expect(screen.queryByText('Retry')).toBeNull();
  });
});

test('the picker does not open until an album is chosen', async () => {
  const { services } = await renderUpload({ params: {} });

  await pressControl('Choose photos');

  expect(screen.getByText('Choose or create an album first.')).toBeOnTheScreen();
  expect(services.mediaPicker.requests).toEqual([]);
});

test('photos go to an album created on the same screen', async () => {
  const { server } = await renderUpload();
  await pressControl('Album, Summer');
  await pressControl('New album');
  await fillField('Album name', 'Winter');
  await pressControl('Create album');
  await screen.findByLabelText('Album, Winter');

  await pressControl('Choose photos');

  await screen.findByText('1 of 1 sent');
  const [{ albumId }] = server.mediaItems.values();
  expect(server.collections.albums.getRow(albumId).title).toBe('Winter');
});

test('Add photos in an album opens the picker at once, and only once', async () => {
  const { services } = await createAlbumFamily().renderRoute('Album');
  services.mediaPicker.pickedFiles = buildPickedFiles(2);

  await pressControl('Add photos');

  expect(await screen.findByText('2 of 2 sent')).toBeOnTheScreen();
  expect(services.mediaPicker.requests).toHaveLength(1);
});

test('without an album, the picker opens as soon as one is chosen', async () => {
  await renderUpload({ params: { opensPicker: true } });

  await pressControl(/^Album(?!, New album)/);
  await pressControl('Summer', 'radio');

  expect(await screen.findByText('1 of 1 sent')).toBeOnTheScreen();
});

test('progress updates its own cell and re-renders no picture', async () => {
  const { services } = await renderUpload({ pickedFiles: buildPickedFiles(3) });
  const transfers = [];
  services.files.transferHandler.handleUpload = (request) =>
    new Promise(() => transfers.push(request));
  const renderTile = jest.spyOn(mediaTileModule, 'default');
  await pressControl('Choose photos');
  await waitFor(() => expect(screen.getAllByLabelText(/Sending, 0%$/)).toHaveLength(3));
  const initialRenderCount = renderTile.mock.calls.length;

  await act(async () => transfers[1].onProgress(0.4));

  expect(screen.getByLabelText('Photo 2, Sending, 40%')).toBeOnTheScreen();
  expect(initialRenderCount).toBeGreaterThan(0);
  expect(renderTile).toHaveBeenCalledTimes(initialRenderCount);
});

test('a photo picked offline waits, and is sent on reconnection', async () => {
  const { device } = await renderUpload();
  await screen.findByLabelText('Album, Summer');
  await act(async () => device.setOnline(false));
  await pressControl('Choose photos');
  await screen.findByLabelText('Photo 1, Waiting for a connection');

  await act(async () => device.setOnline(true));

  expect(await screen.findByText('1 of 1 sent')).toBeOnTheScreen();
});

test('a photo is sent again by itself after the media disk was unavailable', async () => {
  const { server } = await renderUpload();
  server.failNext(UPLOAD_ROUTE, { status: 503, code: 'media_unavailable' });
  await pressControl('Choose photos');
  await screen.findByLabelText('Photo 1, Trying again soon');

  await advanceTime(1000);

  expect(await screen.findByText('1 of 1 sent')).toBeOnTheScreen();
});

test.each([
  ['storage_quota_exceeded', 413, 'Retry'],
  ['not_found', 404, 'Send here'],
])('an upload refused with %s can be sent again', async (code, status, buttonName) => {
  const { server } = await renderUpload();
  server.failNext(UPLOAD_ROUTE, { status, code });
  await pressControl('Choose photos');

  await pressControl(buttonName);

  expect(await screen.findByText('1 of 1 sent')).toBeOnTheScreen();
});

test('files refused for one reason share a notice, whose Retry sends them all', async () => {
  const { server } = await renderUpload({ pickedFiles: buildPickedFiles(5) });
  for (let index = 0; index < 5; index += 1) {
    server.failNext(UPLOAD_ROUTE, { status: 413, code: 'storage_quota_exceeded' });
  }
  await pressControl('Choose photos');
  await screen.findByText('photo-1.jpg, photo-2.jpg, photo-3.jpg and 2 more');

  await pressControl('Retry');

  expect(await screen.findByText('5 of 5 sent')).toBeOnTheScreen();
});

test('a discarded upload leaves the grid', async () => {
  const { server } = await renderUpload({ pickedFiles: buildPickedFiles(2) });
  server.failNext(UPLOAD_ROUTE, MEDIA_CORRUPT);
  await pressControl('Choose photos');

  await pressControl(/^Photo 1, This file is damaged/);
  await pressControl('Don’t send Photo 1');

  expect(await screen.findByText('1 of 1 sent')).toBeOnTheScreen();
});

test('a file that cannot be copied is listed with its reason', async () => {
  const { services } = await renderUpload({ pickedFiles: buildPickedFiles(2) });
  jest.spyOn(services.files, 'importFile').mockRejectedValueOnce(new Error('ENOENT'));

  await pressControl('Choose photos');

  await screen.findByText('1 of 2 sent');
  expect(screen.getByText('This file is no longer on this device.')).toBeOnTheScreen();
});

test('a file that cannot be copied shows its picture and file name', async () => {
  const pickedFiles = buildPickedFiles(1);
  const { services } = await renderUpload({ pickedFiles });
  jest.spyOn(services.files, 'importFile').mockRejectedValueOnce(new Error('ENOENT'));

  await pressControl('Choose photos');

  expect(await screen.findByText('photo-1.jpg')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(pickedFiles[0].uri);
});

test('a photo refused for its pixel count is not decoded for its tile', async () => {
  const { server } = await renderUpload();
  server.failNext(UPLOAD_ROUTE, { status: 422, code: 'too_many_pixels' });

  await pressControl('Choose photos');

  await screen.findByText('photo-1.jpg');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('a failed video shows its first frame', async () => {
  const { server } = await renderUpload({ pickedFiles: buildPickedFiles(1, { kind: 'video' }) });
  server.failNext(UPLOAD_ROUTE, { status: 422, code: 'media_too_long' });

  await pressControl('Choose photos');

  const { player } = (await screen.findByTestId('video-view', { includeHiddenElements: true }))
    .props;
  expect(player).toMatchObject({ playing: false, source: expect.stringMatching(/\.mp4$/) });
});

test('the uploads of a deleted album show their file names', async () => {
  const { server } = await renderUpload();
  server.failNext(UPLOAD_ROUTE, { status: 404, code: 'not_found' });
  await pressControl('Choose photos');
  await pressControl('Album, Summer');
  await pressControl('New album');
  await fillField('Album name', 'Winter');

  await pressControl('Create album');

  await screen.findByLabelText('Album, Winter');
  expect(screen.getByText('photo-1.jpg')).toBeOnTheScreen();
});

test('a selection that the picker rejects as a whole is explained', async () => {
  const { services } = await renderUpload();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(services.mediaPicker, 'pickMedia').mockRejectedValue(new Error('Export failed'));

  await pressControl('Choose photos');

  expect(await screen.findByText(/Your selection couldn’t be opened/)).toBeOnTheScreen();
});
