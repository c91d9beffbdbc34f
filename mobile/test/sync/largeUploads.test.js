import uploadLimits from '../../src/api/uploadLimits.json';
import { MIN_LARGE_FILE_BYTE_COUNT } from '../../src/sync/media/uploadSender';
import { requireByteSizeWithinLimit, uploadPickedFiles } from '../../src/sync/media/uploadWrites';
import { buildPickedFiles } from '../standIns';
import {
  advanceTime,
  createHousehold,
  HOUR_MS,
  launchRuntime,
  setUpDataTests,
} from '../support/dataRuntime';

setUpDataTests();

const UPLOAD_ROUTE = 'POST /albums/:id/media';
const ITEM_ROUTE = 'GET /media/:id';
const VIDEO = { kind: 'video', mimeType: 'video/mp4' };

async function launchPhone() {
  const household = createHousehold();
  const album = household.server.addAlbum(household.owner);
  const app = await launchRuntime(household.phone);
  const { files } = household.phone.services;

  /** Uploads a file whose copy has byteSize. pickedValues override what the picker reports. */
  async function uploadFile(byteSize, pickedValues) {
    const pickedFile = { ...buildPickedFiles(1)[0], ...pickedValues };
    files.contents.set(pickedFile.uri, 'x'.repeat(byteSize));
    const result = await uploadPickedFiles(app, album.id, [pickedFile]);
    await advanceTime();
    return result;
  }
  return { ...household, app, uploadFile };
}

describe('size limits', () => {
  test('a file that the picker reports as too large is not copied', async () => {
    const { app, uploadFile } = await launchPhone();

    const { failures } = await uploadFile(1, { ...VIDEO, byteSize: uploadLimits.video + 1 });

    expect(failures).toMatchObject([{ code: 'file_too_large' }]);
    expect(app.localMedia.listFiles()).toEqual([]);
  });

  test('a copy that is too large fails without a request', async () => {
    const { app, server, uploadFile } = await launchPhone();

    await uploadFile(uploadLimits.photo + 1);

    expect(app.getUploads()).toMatchObject([
      { uploadState: 'failed', failureCode: 'file_too_large' },
    ]);
    expect(server.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  test.each([
    ['a photo at its limit', { kind: 'photo', mimeType: 'image/jpeg' }, uploadLimits.photo],
    ['a video at its limit', VIDEO, uploadLimits.video],
    [
      'a large file of unknown type',
      { kind: 'photo', mimeType: 'application/octet-stream' },
      uploadLimits.video,
    ],
  ])('%s is accepted', (_, file, byteSize) => {
    expect(() => requireByteSizeWithinLimit(file, byteSize)).not.toThrow();
  });
});

describe('sending a large file again', () => {
  test('its first attempt makes no lookup', async () => {
    const { server, uploadFile } = await launchPhone();

    await uploadFile(MIN_LARGE_FILE_BYTE_COUNT);

    expect(server.mediaItems.size).toBe(1);
    expect(server.getRequests(ITEM_ROUTE)).toEqual([]);
  });

  test('it is not sent again after a lost response', async () => {
    const { app, server, phone, uploadFile } = await launchPhone();
    phone.loseNextResponse(UPLOAD_ROUTE);
    await uploadFile(MIN_LARGE_FILE_BYTE_COUNT);

    await advanceTime(1000);

    expect(app.getUploads()).toEqual([]);
    expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });

  test('it is not sent again after a restart during its transfer', async () => {
    const { app, server, phone, uploadFile } = await launchPhone();
    phone.holdNextResponse(UPLOAD_ROUTE);
    await uploadFile(MIN_LARGE_FILE_BYTE_COUNT);

    const restartedApp = await app.restart();
    await advanceTime();

    expect(restartedApp.getUploads()).toEqual([]);
    expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });

  test('it is sent again when the server lacks its id', async () => {
    const { server, uploadFile } = await launchPhone();
    server.failNext(UPLOAD_ROUTE, { status: 503, code: 'service_unavailable' });
    await uploadFile(MIN_LARGE_FILE_BYTE_COUNT);

    await advanceTime(1000);

    expect(server.mediaItems.size).toBe(1);
  });

  test('a failed lookup is repeated, and not the upload', async () => {
    const { app, server, phone, uploadFile } = await launchPhone();
    phone.loseNextResponse(UPLOAD_ROUTE);
    server.failNext(ITEM_ROUTE, { status: 503, code: 'service_unavailable' });
    await uploadFile(MIN_LARGE_FILE_BYTE_COUNT);

    await advanceTime(HOUR_MS);

    expect(app.getUploads()).toEqual([]);
    expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });
});
