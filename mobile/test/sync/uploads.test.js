import { createAlbum } from '../../src/sync/media/albumWrites';
import { MAX_CONCURRENT_UPLOADS } from '../../src/sync/media/uploadSender';
import { uploadPickedFiles } from '../../src/sync/media/uploadWrites';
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

async function launchPhone() {
  const household = createHousehold();
  const album = household.server.addAlbum(household.owner);
  const app = await launchRuntime(household.phone);
  async function uploadFiles(files, albumId = album.id) {
    const result = await uploadPickedFiles(app, albumId, files);
    await advanceTime();
    return result;
  }
  return { ...household, app, uploadFiles, files: household.phone.services.files };
}

test('at most MAX_CONCURRENT_UPLOADS files are in transit', async () => {
  const { server, phone, uploadFiles } = await launchPhone();
  const releases = Array.from({ length: 8 }, () => phone.holdNextResponse(UPLOAD_ROUTE));
  await uploadFiles(buildPickedFiles(8));
  expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(MAX_CONCURRENT_UPLOADS);

  releases.forEach((releaseResponse) => releaseResponse());
  await advanceTime();

  expect(server.mediaItems.size).toBe(8);
});

test('a bad file fails alone with its code and is not retried', async () => {
  const { app, server, uploadFiles } = await launchPhone();
  server.failNext(UPLOAD_ROUTE, { status: 422, code: 'media_corrupt' });
  await uploadFiles(buildPickedFiles(3));
  await advanceTime(HOUR_MS);

  expect(app.getUploads()).toMatchObject([{ uploadState: 'failed', failureCode: 'media_corrupt' }]);
  expect(server.mediaItems.size).toBe(2);
  expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(3);
});

test('an upload whose response is lost is retried after a delay and makes one item', async () => {
  const { app, server, phone, uploadFiles } = await launchPhone();
  phone.loseNextResponse(UPLOAD_ROUTE);
  await uploadFiles(buildPickedFiles(1));
  expect(app.getUploads()).toMatchObject([{ uploadState: 'queued', attemptCount: 1 }]);

  await advanceTime(1000);

  expect(app.getUploads()).toEqual([]);
  expect(server.mediaItems.size).toBe(1);
});

test("an upload waits for its album's PUT", async () => {
  const { app, server, uploadFiles } = await launchPhone();
  server.failNext('PUT /albums/:id', { status: 503, code: 'service_unavailable' });
  const album = await createAlbum(app, { title: 'Winter', source: 'group' });
  await uploadFiles(buildPickedFiles(1), album.id);
  expect(server.getRequests(UPLOAD_ROUTE)).toEqual([]);

  await advanceTime(1000);

  expect([...server.mediaItems.values()]).toMatchObject([{ albumId: album.id }]);
});

test('a queued file survives a restart and the removal of its source', async () => {
  const { app, server, phone, files, uploadFiles } = await launchPhone();
  const [pickedFile] = buildPickedFiles(1);
  phone.setOnline(false);
  await uploadFiles([pickedFile]);
  files.missingSourceUris.add(pickedFile.uri);
  await app.restart();
  await advanceTime(HOUR_MS);
  phone.setOnline(true);
  await advanceTime();

  expect(server.mediaItems.size).toBe(1);
});

test('an upload whose copy was deleted fails with file_missing', async () => {
  const { app, phone, files, uploadFiles } = await launchPhone();
  phone.setOnline(false);
  const { uploads } = await uploadFiles(buildPickedFiles(1));
  files.contents.delete(uploads[0].path);
  phone.setOnline(true);
  await advanceTime();

  expect(app.getUploads()).toMatchObject([{ uploadState: 'failed', failureCode: 'file_missing' }]);
});

test('an unreadable source is reported and the other files go on', async () => {
  const { server, files, uploadFiles } = await launchPhone();
  const pickedFiles = buildPickedFiles(3);
  files.missingSourceUris.add(pickedFiles[1].uri);
  const { failures } = await uploadFiles(pickedFiles);

  expect(failures).toEqual([{ file: pickedFiles[1], code: 'file_missing' }]);
  expect(server.mediaItems.size).toBe(2);
});

test('a copy to full storage is reported as device_storage_full', async () => {
  const { files, uploadFiles } = await launchPhone();
  files.capacityBytes = 0;

  expect(await uploadFiles(buildPickedFiles(1))).toMatchObject({
    uploads: [],
    failures: [{ code: 'device_storage_full' }],
  });
});

test('an upload carries the original file name, which can hold its date', async () => {
  const { server, uploadFiles } = await launchPhone();
  const fileName = 'IMG-20240203-WA0001.jpg';

  await uploadFiles([{ ...buildPickedFiles(1)[0], fileName }]);

  expect(server.getRequests(UPLOAD_ROUTE)).toMatchObject([{ body: { fileName } }]);
});
