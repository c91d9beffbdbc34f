import {
  chooseFiles,
  createAlbum,
  createAlbumActions,
  readPhoto,
  readTruncatedPhoto,
} from '../support/albums.js';
import { expect, test } from '../support/fixtures.js';
import { keepNewestStory, openFeaturedStory, updateStory } from '../support/player.js';

const PICKED_WIDTHS = [40, 41, 42, 43, 44];

/** Returns one PNG for each of PICKED_WIDTHS, so that a width identifies a photo on the server. */
async function createNumberedPhotos(page) {
  const photos = [];
  for (const width of PICKED_WIDTHS) {
    const buffer = await page.screenshot({ clip: { x: 0, y: 0, width, height: 40 }, scale: 'css' });
    photos.push({ name: `${width}.png`, mimeType: 'image/png', buffer });
  }
  return photos;
}

/** Presses pickButton and holds the first upload to uploadUrl until all the others have arrived. */
async function uploadOutOfOrder(pickButton, uploadUrl, photos) {
  const page = pickButton.page();
  const heldRoutes = [];
  await page.route(uploadUrl, (route) =>
    heldRoutes.length === 0 ? heldRoutes.push(route) : route.continue(),
  );
  await chooseFiles(pickButton, photos);
  await expect(page.getByText('4 of 5 sent')).toBeVisible();
  await heldRoutes[0].continue();
  await expect(page.getByText('5 of 5 sent')).toBeVisible();
}

test('photos from a member and from a guest are listed in the order picked', async ({
  createHousehold,
  openDevice,
  page: guestPage,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: [] });
  const albumId = await createAlbum(claire, 'Summer');
  const photos = await createNumberedPhotos(guestPage);
  const albums = createAlbumActions(await openDevice({ account: claire }), translate);
  await albums.openAlbumList();
  await albums.openAlbum('Summer');
  await guestPage.goto((await claire.api.post(`/albums/${albumId}/upload-links`)).data.url);

  const memberButton = albums.getControl('button', 'albums.addPhotos');
  await uploadOutOfOrder(memberButton, '**/albums/*/media', photos);
  const guestButton = guestPage.getByRole('button', { name: 'Choose photos' });
  await uploadOutOfOrder(guestButton, '**/guest/photos?*', photos);

  const albumItems = (await claire.api.get(`/albums/${albumId}/media`)).data.items;
  const guestPhotos = (await claire.api.get('/guest-photos')).data.items;
  expect(albumItems.map(({ width }) => width)).toEqual(PICKED_WIDTHS);
  expect(guestPhotos.map(({ mediaItem }) => mediaItem.width)).toEqual(PICKED_WIDTHS);
});

test('a truncated photo fails alone, and the rest of its batch reaches a new album', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire, marc } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire });
  const albums = createAlbumActions(page, translate);
  await albums.openAlbumList();
  await albums.pressButton('stories.list.newLabels.albums');
  await albums.getControl('textbox', 'albums.form.label').fill('Holidays');
  await albums.pressButton('albums.form.create');

  await albums.uploadFiles([
    readPhoto('family'),
    readTruncatedPhoto('skyline'),
    readPhoto('friends'),
  ]);

  await expect(page.getByText('2 of 3 sent')).toBeVisible();
  await expect(page.getByText(translate('errors.media_corrupt'))).toBeVisible();
  expect((await marc.api.get('/albums')).data.items).toMatchObject([
    { title: 'Holidays', itemCount: 2 },
  ]);
});

test('a guest’s photo reaches the senior’s whole-album story only after acceptance', async ({
  createHousehold,
  openDevice,
  page: guestPage,
  translate,
}) => {
  const { claire, rose } = await createHousehold({ demoData: ['stories'] });
  const story = await keepNewestStory(claire);
  await updateStory(claire, story, { mode: 'album' });
  const familyPage = await openDevice({ account: claire });
  const albums = createAlbumActions(familyPage, translate);
  await albums.openAlbumList();
  await albums.openAlbum(story.title);
  await albums.pressButton('albums.link.title');
  await albums.pressButton('albums.link.create');
  await albums.pressButton('albums.link.share');
  const sharedText = await familyPage.waitForFunction(
    () => globalThis.verandaStandIns.sharing.sharedTexts[0],
  );

  await guestPage.goto((await sharedText.jsonValue()).match(/http\S+/)[0]);
  await guestPage.getByRole('textbox').fill('Julie <b>');
  await chooseFiles(guestPage.getByRole('button', { name: 'Choose photos' }), [
    readPhoto('friends'),
  ]);
  await expect(guestPage.getByText('1 of 1 sent')).toBeVisible();

  const seniorPage = await openDevice({ account: rose, apiIndex: 1 });
  await openFeaturedStory(seniorPage, story);
  await expect(seniorPage.getByText('1 of 3')).toBeVisible();

  await albums.pressButton('albums.review.pendingCount', { count: 1 });
  await expect(familyPage.getByText('From Julie <b>')).toBeVisible();
  await albums.pressButton('albums.review.acceptLabel', { number: 1 });
  await expect(seniorPage.getByText('1 of 4')).toBeVisible();
});
