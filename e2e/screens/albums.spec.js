import {
  createAlbum,
  createAlbumActions,
  createStory,
  readPhoto,
  readTruncatedPhoto,
  uploadPhoto,
} from '../support/albums.js';
import { disconnectNetwork, reconnectNetwork, setViewport } from '../support/device.js';
import { rejectRequest, suspendRequests } from '../support/screenActions.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';

const LONGEST_TITLE =
  'The summer when all the cousins came to the lake and it rained every single day';
const ALBUM_MEDIA_URL = '**/albums/*/media';
const UNPLAYABLE_VIDEO = {
  kind: 'video',
  durationMs: 42_000,
  displayUrl: null,
  thumbnailUrl: null,
  placeholderColor: null,
};

/** Appends a ready, a converting and a failed video to the album's items. */
async function appendVideos(route) {
  const response = await route.fetch();
  const { items } = await response.json();
  const videos = [
    { kind: 'video', durationMs: 75_000, posterUrl: items[0].displayUrl },
    { ...UNPLAYABLE_VIDEO, uploadState: 'uploading' },
    { ...UNPLAYABLE_VIDEO, uploadState: 'failed', failureCode: 'conversion_failed' },
  ].map((fields, index) => ({ ...items[0], id: `video-${index}`, ...fields }));
  await route.fulfill({ response, json: { items: [...items, ...videos], nextCursor: null } });
}

test('Albums', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['profiles', 'stories', 'albums'] });
  const [album, , storyAlbum] = (await claire.api.get('/albums')).data.items;
  const page = await openDevice({ account: claire });
  const albums = createAlbumActions(page, translate);
  await page.route(`**/albums/${album.id}/media?*`, appendVideos);

  await albums.openAlbumList();
  await captureScreenVariants(page, 'album-list');
  await albums.openAlbum(album.title);
  await captureScreenVariants(page, 'album');
  await expect(
    albums.getControl('button', 'stories.itemNames.photo', { number: 1 }),
  ).toBeInViewport({ ratio: 1 });
  await albums.pressButton('albums.album.menu');
  await captureScreen(page, 'album-menu');
  await albums.pressButton('common.close');
  await page.getByRole('button', { name: translate('albums.statuses.converting') }).click();
  await captureScreen(page, 'album-item-converting');
  await albums.pressButton('common.next');
  await captureScreen(page, 'album-item-failed');
  await albums.pressButton('common.close');
  await albums.pressButton('common.back');

  await albums.openAlbum(storyAlbum.title);
  await albums.pressButton('stories.itemNames.photo', { number: 1 });
  await captureScreenVariants(page, 'album-item');
});

test('Removing a photo that stories use', async ({ createHousehold, openDevice, translate }) => {
  const { claire, marc } = await createHousehold({ demoData: [] });
  const albumId = await createAlbum(claire, 'Summer');
  const mediaItemId = await uploadPhoto(marc, albumId, 'family');
  await createStory(claire, { albumId, title: 'Picnic', slides: [{ mediaItemId }] });
  await createStory(marc, { albumId, title: 'All summer long', mode: 'album' });
  async function openRemoval(account) {
    const page = await openDevice({ account });
    const albums = createAlbumActions(page, translate);
    await albums.openAlbumList();
    await albums.openAlbum('Summer');
    await albums.pressButton('stories.itemNames.photo', { number: 1 });
    await albums.pressButton('common.remove');
    await expect(page.getByRole('dialog').getByText('Picnic')).toBeVisible();
    return { page, albums };
  }

  await captureScreen((await openRemoval(marc)).page, 'album-item-chosen');
  const { page, albums } = await openRemoval(claire);
  await captureScreenVariants(page, 'album-item-removal');

  await albums.pressButton('common.cancel');
  await page.route('**/stories?mediaItemId=*', (route) => route.abort());
  await albums.pressButton('common.remove');
  await expect(page.getByText(translate('albums.viewer.unchecked'))).toBeVisible();
  await captureScreen(page, 'album-item-removal-offline');

  await page.route(`**/media/${mediaItemId}`, (route) =>
    rejectRequest(route, 403, 'author_or_owner_required'),
  );
  await albums.pressButton('albums.viewer.removeConfirm');
  await expect(albums.getControl('button', 'albums.viewer.keep')).toBeVisible();
  await captureScreen(page, 'album-item-not-removed');
  await albums.pressButton('common.close');
  await captureScreen(page, 'album-not-removed');
});

test('Upload to an album that was deleted', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const albumId = await createAlbum(claire, 'Summer');
  const page = await openDevice({ account: claire });
  const albums = createAlbumActions(page, translate);
  await albums.openAlbumList();
  await albums.openAlbum('Summer');
  await disconnectNetwork(page);
  await albums.uploadFiles([readPhoto('family'), readPhoto('friends')]);
  await expect(page.getByLabel(translate('albums.upload.states.offline'))).toHaveCount(2);

  await claire.api.delete(`/albums/${albumId}`);
  await reconnectNetwork(page);

  await expect(
    page.getByText(translate('albums.upload.orphanedCount', { count: 2 })),
  ).toBeVisible();
  await captureScreen(page, 'upload-orphaned');
});

test('the album list and an album show a photo in landscape without scrolling', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: ['albums'] });
  const [{ title }] = (await claire.api.get('/albums')).data.items;
  const page = await openDevice({ account: claire, viewportName: 'landscape' });
  const albums = createAlbumActions(page, translate);

  await albums.openAlbumList();
  await expect(page.getByRole('button', { name: title }).locator('img').last()).toBeInViewport({
    ratio: 0.9,
  });
  await albums.openAlbum(title);
  await expect(
    albums.getControl('button', 'stories.itemNames.photo', { number: 1 }),
  ).toBeInViewport({ ratio: 0.9 });
});

test('Album while loading and after an error', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: [] });
  const albumId = await createAlbum(claire, LONGEST_TITLE);
  // An album that is known to be empty shows no skeleton.
  await uploadPhoto(claire, albumId, 'family');
  const page = await openDevice({ account: claire });
  const albums = createAlbumActions(page, translate);
  const failRequests = await suspendRequests(page, `${ALBUM_MEDIA_URL}?*`);

  await albums.openAlbumList();
  await albums.openAlbum(LONGEST_TITLE);
  await captureScreen(page, 'album-loading', { isLoading: true });
  await failRequests();
  await expect(page.getByText(translate('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'album-error');
});

test('Refused uploads', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire });
  const albums = createAlbumActions(page, translate);
  const rawFile = {
    name: 'DSCF0001.RAF',
    mimeType: 'image/x-fuji-raf',
    buffer: Buffer.from('FUJIFILMCCD-RAW'),
  };
  // A GIF header that declares 65,535 by 65,535 pixels. Chromium would decode a smaller one for its tile.
  const oversizedFile = {
    name: 'poster.gif',
    mimeType: 'image/gif',
    buffer: Buffer.from('474946383961ffffffff0000002c00000000ffffffff000200', 'hex'),
  };

  await albums.openAlbumList();
  await albums.pressButton('stories.list.newLabels.albums');
  await albums.getControl('textbox', 'albums.form.label').fill('2024');
  await albums.pressButton('albums.form.create');
  await albums.uploadFiles([rawFile, oversizedFile]);
  await expect(page.getByText(translate('errors.unsupported_media'))).toBeVisible();
  await page.getByText(translate('errors.too_many_pixels')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'upload-refused');
});

test('Upload', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire });
  const albums = createAlbumActions(page, translate);

  await albums.openAlbumList();
  await captureScreen(page, 'album-list-empty');
  await albums.pressButton('stories.list.newLabels.albums');
  await albums
    .getControl('textbox', 'albums.form.label')
    .fill(translate('albums.form.placeholder'));
  await captureScreen(page, 'album-new');
  await albums.pressButton('albums.form.create');
  await captureScreen(page, 'album-empty');
  await albums.uploadFiles([]);
  await captureScreen(page, 'upload-empty');

  const photos = ['family', 'friends', 'skyline'].map(readPhoto);
  await albums.uploadFiles([...photos, readTruncatedPhoto('skyline')], 'albums.upload.pick');
  await expect(
    page.getByText(translate('albums.upload.summary', { sentCount: 3, totalCount: 4 })),
  ).toBeVisible();
  await page.getByRole('button', { name: translate('errors.media_corrupt') }).click();
  await captureScreen(page, 'upload-photo');
  await albums.pressButton('common.close');
  await suspendRequests(page, ALBUM_MEDIA_URL);
  await albums.uploadFiles([...photos, ...photos], 'albums.upload.pickMore');
  await expect(
    page.getByText(translate('albums.upload.summary', { sentCount: 3, totalCount: 10 })),
  ).toBeVisible();
  await captureScreenVariants(page, 'upload');
  await disconnectNetwork(page);
  await expect(page.getByText(translate('albums.upload.offline'))).toBeVisible();
  await captureScreen(page, 'upload-offline');
  await albums.pressButton('albums.upload.openAlbum');
  await captureScreen(page, 'album-offline');
});

test('Upload link and review', async ({ createHousehold, fontScale, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['albums'] });
  const [album] = (await claire.api.get('/albums')).data.items;
  const page = await openDevice({ account: claire });
  const albums = createAlbumActions(page, translate);
  await albums.openAlbumList();
  await albums.openAlbum(album.title);

  if (fontScale > 100) await albums.pressButton('albums.album.menu');
  await albums.pressButton('albums.link.title');
  await captureScreenVariants(page, 'upload-link');
  await setViewport(page, 'landscape');
  await expect(albums.getControl('img', 'albums.link.qrCode')).toBeInViewport({ ratio: 1 });
  await setViewport(page, 'phone');
  await albums.pressButton('albums.review.pendingCount', { count: 2 });
  await captureScreenVariants(page, 'guest-review');
  await albums.pressButton('albums.review.rejectAll');
  await captureScreen(page, 'guest-review-reject');
  await albums.pressButton('albums.review.rejectConfirm');
  await expect(page.getByText(translate('albums.review.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'guest-review-empty');
  await albums.pressButton('common.done');
  await albums.pressButton('albums.link.revoke');
  await albums.pressButton('albums.link.revokeConfirm');
  await expect(albums.getControl('button', 'albums.link.create')).toBeVisible();
  await captureScreen(page, 'upload-link-introduction', { hasSnackbar: true });
});
