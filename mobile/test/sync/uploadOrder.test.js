import { uploadRetried } from '../../src/store/uploadsSlice';
import { uploadPickedFiles } from '../../src/sync/media/uploadWrites';
import { buildPickedFiles } from '../standIns';
import {
  advanceTime,
  createHousehold,
  launchRuntime,
  setUpDataTests,
} from '../support/dataRuntime';

setUpDataTests();

const UPLOAD_ROUTE = 'POST /albums/:id/media';

async function launchPhone() {
  const { server, owner, phone } = createHousehold();
  const album = server.addAlbum(owner);
  async function pickFiles(app, fileCount) {
    await uploadPickedFiles(app, album.id, buildPickedFiles(fileCount));
    await advanceTime();
  }
  const listPositions = () =>
    server
      .getRequests(UPLOAD_ROUTE)
      .map(({ body: { batchId, batchIndex } }) => ({ batchId, batchIndex }));
  return { server, phone, pickFiles, listPositions, app: await launchRuntime(phone) };
}

function buildPositions(batchId, batchIndexes) {
  return batchIndexes.map((batchIndex) => ({ batchId, batchIndex: String(batchIndex) }));
}

test('files picked together are sent as one batch, indexed in the order picked', async () => {
  const { app, pickFiles, listPositions } = await launchPhone();

  await pickFiles(app, 4);

  expect(listPositions()).toEqual(buildPositions(listPositions()[0].batchId, [0, 1, 2, 3]));
});

test('a retried file keeps its position', async () => {
  const { app, server, pickFiles, listPositions } = await launchPhone();
  server.failNext(UPLOAD_ROUTE, { status: 413, code: 'storage_quota_exceeded' });
  await pickFiles(app, 2);

  app.store.dispatch(uploadRetried(app.getUploads()[0].id));
  await advanceTime();

  expect(listPositions()).toEqual(buildPositions(listPositions()[0].batchId, [0, 1, 0]));
});

test('files picked while one is unsent continue its batch, also after a restart', async () => {
  const { app, phone, pickFiles, listPositions } = await launchPhone();
  phone.holdNextResponse(UPLOAD_ROUTE);
  await pickFiles(app, 2);
  phone.holdNextResponse(UPLOAD_ROUTE);

  await pickFiles(await app.restart(), 1);

  expect(listPositions()).toEqual(buildPositions(listPositions()[0].batchId, [0, 1, 0, 2]));
});

test('files picked after the others were sent start a new batch', async () => {
  const { app, pickFiles, listPositions } = await launchPhone();
  await pickFiles(app, 1);

  await pickFiles(app, 1);

  const [firstPosition, secondPosition] = listPositions();
  expect(secondPosition.batchId).not.toBe(firstPosition.batchId);
});
