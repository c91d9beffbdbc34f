import {
  chooseFiles,
  createAlbumActions,
  readPhoto,
  readTruncatedPhoto,
} from '../support/albums.js';
import { expect, test } from '../support/fixtures.js';
import { keepNewestStory, openFeaturedStory, updateStory } from '../support/player.js';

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
  await albums.pressButton('albums.addPhotos');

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
