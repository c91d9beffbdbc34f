import { useDataRuntime } from '../../../src/context/SessionContext';
import { useAlbumMedia } from '../../../src/hooks/albums/useAlbumMedia';
import { useAlbums } from '../../../src/hooks/albums/useAlbums';
import { useAlbumUploads, useUploadProgress } from '../../../src/hooks/albums/useAlbumUploads';
import { useStoryActions } from '../../../src/hooks/stories/useStoryActions';
import { progressReported } from '../../../src/store/uploadProgressSlice';
import { buildPickedFiles } from '../../standIns';
import {
  createHousehold,
  performAction,
  renderDataHook,
  setUpDataTests,
} from '../../support/dataRuntime';

setUpDataTests();

const UPLOAD_ROUTE = 'POST /albums/:id/media';

function useAlbum(albumId) {
  const albumUploads = useAlbumUploads(albumId);
  const firstProgress = useUploadProgress(albumUploads.uploads[0]?.id);
  return {
    ...useAlbums(),
    ...useAlbumMedia(albumId),
    ...useStoryActions(),
    ...albumUploads,
    firstProgress,
    store: useDataRuntime().store,
  };
}

async function renderAlbum(itemCount) {
  const household = createHousehold();
  const album = household.server.addAlbum(household.owner, { itemCount });
  return {
    ...household,
    album,
    ...(await renderDataHook(household.phone, useAlbum, { initialProps: album.id })),
  };
}

test('useAlbums omits the albums of gallery stories', async () => {
  const { server, owner, phone } = createHousehold();
  server.addAlbum(owner, { title: 'Summer' });
  server.addAlbum(owner, { source: 'local' });
  const { result } = await renderDataHook(phone, useAlbums);

  expect(result.current.albums).toMatchObject([{ title: 'Summer' }]);
});

test('useAlbums lists a new group album first', async () => {
  const { server, owner, phone } = createHousehold();
  server.addAlbum(owner, { title: 'Summer' });
  const { result } = await renderDataHook(phone, useAlbums);
  await performAction(() => result.current.createAlbum('Winter'));

  expect(result.current.albums).toMatchObject([{ title: 'Winter' }, { title: 'Summer' }]);
});

test('useAlbumMedia loads further pages on request', async () => {
  const { result } = await renderAlbum(250);
  expect(result.current.hasNextPage).toBe(true);

  await performAction(result.current.loadNextPage);

  expect(result.current.items).toHaveLength(250);
});

test("a queued item follows the server's items, and is listed once after its upload", async () => {
  const { phone, result } = await renderAlbum(1);
  await performAction(() => phone.setOnline(false));
  await performAction(() => result.current.uploadFiles(buildPickedFiles(1)));
  expect(result.current.items).toMatchObject([{ uploadState: 'done' }, { uploadState: 'queued' }]);

  await performAction(() => phone.setOnline(true));

  expect(result.current.items).toMatchObject([{ uploadState: 'done' }, { uploadState: 'done' }]);
});

test('an unsent item is listed before the items that were picked after it', async () => {
  const { server, result } = await renderAlbum(0);
  server.failNext(UPLOAD_ROUTE, { status: 413, code: 'storage_quota_exceeded' });

  const { uploads } = await performAction(() => result.current.uploadFiles(buildPickedFiles(3)));

  expect(result.current.items.map(({ id }) => id)).toEqual(uploads.map(({ id }) => id));
});

describe('an album that is deleted with waiting uploads', () => {
  async function renderWaitingUploads() {
    const view = await renderAlbum(0);
    await performAction(() => view.phone.setOnline(false));
    await performAction(() => view.result.current.uploadFiles(buildPickedFiles(2)));
    return view;
  }

  test('receives the uploads when the server refuses the deletion', async () => {
    const { server, phone, album, result } = await renderWaitingUploads();
    server.failNext('DELETE /albums/:id', { status: 422, code: 'media_in_use' });
    await performAction(() => result.current.deleteAlbum(album.id));

    await performAction(() => phone.setOnline(true));

    expect(server.mediaItems.size).toBe(2);
  });

  test('discards the uploads once the server has deleted it', async () => {
    const { server, phone, album, result } = await renderWaitingUploads();
    await performAction(() => result.current.deleteAlbum(album.id));
    const handleUpload = jest.spyOn(phone.services.files.transferHandler, 'handleUpload');

    await performAction(() => phone.setOnline(true));

    expect(server.collections.albums.listRows()).toEqual([]);
    expect(result.current.uploads).toEqual([]);
    expect(handleUpload).not.toHaveBeenCalled();
  });

  test('is refused at once when an unsent story uses it', async () => {
    const { album, result } = await renderWaitingUploads();
    const slides = result.current.items.map((mediaItem) => ({ mediaItem }));
    await performAction(() =>
      result.current.saveStory({ albumId: album.id, title: 'Picnic', mode: 'photo', slides }),
    );

    await expect(result.current.deleteAlbum(album.id)).rejects.toMatchObject({
      code: 'media_in_use',
      details: { storyTitle: 'Picnic' },
    });
  });
});

test('useUploadProgress reports the fraction sent while the upload runs', async () => {
  const { phone, result } = await renderAlbum(0);
  const releaseUpload = phone.holdNextResponse(UPLOAD_ROUTE);
  await performAction(() => result.current.uploadFiles(buildPickedFiles(1)));
  expect(result.current.firstProgress).toBe(0.5);

  await performAction(releaseUpload);

  expect(result.current.firstProgress).toBeNull();
});

describe("an upload's progress", () => {
  async function renderQueuedUploads() {
    const { phone, result } = await renderAlbum(0);
    await performAction(() => phone.setOnline(false));
    await performAction(() => result.current.uploadFiles(buildPickedFiles(2)));
    const { store, uploads } = result.current;
    const action = progressReported({ uploadId: uploads[1].id, fraction: 0.3 });
    return { phone, result, reportProgress: () => performAction(() => store.dispatch(action)) };
  }

  test('writes no file', async () => {
    const { phone, reportProgress } = await renderQueuedUploads();
    const writeText = jest.spyOn(phone.services.files, 'writeText');

    await reportProgress();

    expect(writeText).not.toHaveBeenCalled();
  });

  test('re-renders neither the list nor another row', async () => {
    const { result, reportProgress } = await renderQueuedUploads();
    const previousResult = result.current;

    await reportProgress();

    expect(result.current).toBe(previousResult);
  });
});

test('retryUpload sends a failed upload again', async () => {
  const { server, result } = await renderAlbum(0);
  server.failNext(UPLOAD_ROUTE, { status: 413, code: 'storage_quota_exceeded' });
  await performAction(() => result.current.uploadFiles(buildPickedFiles(1)));
  expect(result.current.uploads).toMatchObject([{ failureCode: 'storage_quota_exceeded' }]);

  await performAction(() => result.current.retryUpload(result.current.uploads[0].id));

  expect(result.current.uploads).toMatchObject([{ uploadState: 'done' }]);
});

test('a photo that was just uploaded can be removed', async () => {
  const { server, result } = await renderAlbum(0);
  await performAction(() => result.current.uploadFiles(buildPickedFiles(1)));
  await performAction(() => result.current.removeMediaItem(result.current.items[0].id));

  expect(result.current.items).toEqual([]);
  expect(server.mediaItems.size).toBe(0);
});

test("removing a photo in another member's story reports media_in_use with its title", async () => {
  const { server, owner, tablet } = createHousehold();
  const story = server.addStory(owner, { title: 'Wedding' });
  server.failNext('DELETE /media/:id', {
    status: 422,
    code: 'media_in_use',
    storyTitle: 'Wedding',
  });
  const { result } = await renderDataHook(tablet, useAlbum, { initialProps: story.albumId });
  await performAction(() => result.current.removeMediaItem(story.cover.id));

  expect(result.current.items[0].syncError).toEqual({
    code: 'media_in_use',
    details: { storyTitle: 'Wedding' },
  });
});
