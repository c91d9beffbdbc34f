import { createAlbum, createStory, uploadPhoto } from '../support/albums.js';
import { disconnectNetwork } from '../support/device.js';
import { rejectRequest } from '../support/screenActions.js';
import {
  captureScreen,
  captureScreenVariants,
  waitForStableScreen,
} from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';
import { createStoryEditor, GRANTED_PERMISSIONS } from '../support/storyEditor.js';

const LONGEST_TITLE =
  'The long weekend when all the grandchildren came to stay and nobody slept at all';

test('Story List', async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData: ['profiles', 'stories'] });
  const [story] = (await claire.api.get('/stories')).data.items;
  await rose.api.put(`/story-reactions/${crypto.randomUUID()}`, { storyId: story.id });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const editor = createStoryEditor(page, translate);
  const openMenu = () => editor.pressButton('stories.list.storyMenu', story);

  await editor.openList();
  await expect(editor.getControl('button', 'stories.list.playStory', story)).toBeVisible();
  await captureScreenVariants(page, 'story-list');
  await openMenu();
  await captureScreen(page, 'story-list-menu');
  await editor.pressButton('common.delete');
  await captureScreen(page, 'story-list-delete');
  await editor.pressButton('common.cancel');

  await openMenu();
  await editor.pressButton('common.edit');
  await editor.fillTitle(LONGEST_TITLE);
  await editor.pressButton('common.back');
  await expect(editor.getControl('button', 'stories.drafts.resume')).toBeVisible();
  await captureScreen(page, 'story-list-draft');

  await editor.pressButton('stories.drafts.resume');
  await disconnectNetwork(page);
  await editor.saveStory();
  await expect(page.getByText(translate('common.pending'))).toBeVisible();
  await captureScreen(page, 'story-list-offline');
});

test('Story List while empty, sending and rejected', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const editor = createStoryEditor(page, translate);
  await editor.openList();
  await expect(page.getByText(translate('stories.list.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'story-list-empty');

  const uploads = [];
  await page.route('**/albums/*/media', (route) => uploads.push(route));
  await page.evaluate(() =>
    globalThis.verandaStandIns.photoSources.local.unavailableRefs.add('IMG_1010'),
  );
  await editor.composeStory({ albumTitle: 'Moving day', title: 'Moving day' });
  await editor.saveStory();
  await expect(page.getByText(translate('errors.not_on_device'))).toBeVisible();
  await captureScreen(page, 'story-editor-skipped');

  await editor.pressButton('common.done');
  await expect.poll(() => uploads.length).toBe(2);
  await uploads[0].continue();
  await expect(page.getByText(translate('stories.status.sending', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'story-list-sending');
  await rejectRequest(uploads[1], 422, 'media_corrupt');
  await editor
    .getControl('button', 'stories.status.omitMedia', { count: 1 })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'story-list-rejected');
});

test('Story List after deletions', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const albumId = await createAlbum(claire, 'Summer');
  const mediaItemId = await uploadPhoto(claire, albumId, 'family');
  const story = await createStory(claire, { albumId, title: 'Picnic', slides: [{ mediaItemId }] });
  const page = await openDevice({ account: claire });
  const editor = createStoryEditor(page, translate);
  await editor.openList();
  await editor.pressButton('stories.list.storyMenu', story);
  await editor.pressButton('common.edit');
  await editor.fillTitle('Lunch');
  await editor.pressButton('common.back');

  await claire.api.delete(`/stories/${story.id}`);
  await expect(page.getByText(translate('stories.drafts.storyDeleted'))).toBeVisible();
  await captureScreen(page, 'story-list-draft-deleted');

  await claire.api.delete(`/albums/${albumId}`);
  await editor.pressButton('stories.drafts.resume');
  await editor.saveStory();
  const omitButton = editor.getControl('button', 'stories.status.omitMedia', { count: 1 });
  await omitButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'story-list-album-deleted', { hasSnackbar: true });

  await omitButton.click();
  await expect(page.getByText(translate('stories.status.empty'))).toBeVisible();
  await captureScreenVariants(page, 'story-list-no-photos');
  await editor.pressButton('stories.details.addPhotos');
  await captureScreen(page, 'story-editor-no-photos');
});

test('Story List with unplayable videos', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['stories'] });
  const [newestStory] = (await claire.api.get('/stories')).data.items;
  async function markVideoUnplayable(route) {
    const response = await route.fetch();
    const json = await response.json();
    const uploadState = json.id === newestStory.id ? 'failed' : 'uploading';
    Object.assign(json.slides[1].mediaItem, { uploadState, failureCode: 'conversion_failed' });
    await route.fulfill({ response, json });
  }
  const page = await openDevice({
    account: claire,
    beforeLaunch: (newPage) => newPage.route('**/stories/*', markVideoUnplayable),
  });
  const editor = createStoryEditor(page, translate);
  await editor.openList();
  await expect(editor.getControl('button', 'common.edit')).toBeVisible();
  await captureScreen(page, 'story-list-video');
});

test('Story Editor', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const editor = createStoryEditor(page, translate);

  await editor.openNewStory();
  await expect(page.getByText('Moving day')).toBeVisible();
  await captureScreenVariants(page, 'story-editor-source');
  await editor.openAlbum(translate('stories.source.allPhotos'));
  for (const number of [1, 3, 5]) {
    await editor.getControl('checkbox', 'stories.itemNames.photo', { number }).click();
  }
  await captureScreenVariants(page, 'story-editor-photos');

  await editor.pressButton('common.continue');
  await editor.saveStory();
  await captureScreen(page, 'story-editor-invalid');
  await editor.fillTitle('Sunday at home');
  await editor.fillCaption(1, 'Léa would not let go of Dad.');
  await page
    .getByRole('button', { name: `${translate('stories.recorder.record')},` })
    .first()
    .click();
  await captureScreen(page, 'story-recorder-empty');
  await editor.pressButton('stories.recorder.start');
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
  await captureScreen(page, 'story-recorder-recording', { isAnimated: true });
  await editor.pressButton('stories.recorder.stop');
  await expect(editor.getControl('button', 'stories.recorder.listen')).toBeVisible();
  await captureScreen(page, 'story-recorder-recorded');
  await page.evaluate(() => {
    const { audioRecorder } = globalThis.verandaStandIns;
    const { stopRecording } = audioRecorder;
    audioRecorder.stopRecording = async () => ({ ...(await stopRecording()), durationMs: 60 });
  });
  await editor.pressButton('stories.recorder.redo');
  await editor.pressButton('stories.recorder.stop');
  await expect(page.getByText(translate('stories.recorder.stopReasons.tooShort'))).toBeVisible();
  await captureScreen(page, 'story-recorder-too-short');
  await editor.pressButton('common.done');
  await captureScreenVariants(page, 'story-editor-details');

  await editor.pressButton('stories.slides.menu', { number: 2 });
  await captureScreen(page, 'story-editor-slide-menu');
  await editor.pressButton('common.close');
  await editor.pressButton('common.back');
  await editor.selectOption('stories.photos.modes.album');
  await captureScreen(page, 'story-editor-whole-album');
  await editor.pressButton('common.continue');
  await captureScreen(page, 'story-editor-narration');
});

test('the photo pickers show a photo in landscape without scrolling', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({
    account: claire,
    standIns: GRANTED_PERMISSIONS,
    viewportName: 'landscape',
  });
  const editor = createStoryEditor(page, translate);
  const albumTitle = translate('stories.source.allPhotos');

  await editor.openNewStory();
  await expect(page.getByRole('button', { name: albumTitle }).locator('img').last()).toBeInViewport(
    { ratio: 0.9 },
  );
  await editor.openAlbum(albumTitle);
  await expect(
    editor.getControl('checkbox', 'stories.itemNames.photo', { number: 1 }),
  ).toBeInViewport({ ratio: 0.9 });
});

test('in phone landscape, a story’s cover is beside its menu', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: ['stories'] });
  const [story] = (await claire.api.get('/stories')).data.items;
  const page = await openDevice({ account: claire, viewportName: 'landscape' });
  const editor = createStoryEditor(page, translate);

  await editor.openList();
  await waitForStableScreen(page);

  const cover = await editor.getControl('button', 'stories.list.playStory', story).boundingBox();
  const menu = await editor.getControl('button', 'stories.list.storyMenu', story).boundingBox();
  expect(menu.y).toBeLessThan(cover.y + cover.height);
});

test('Story Editor without permissions', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const editor = createStoryEditor(page, translate);
  const setStatus = (name, status) =>
    page.evaluate(
      (values) => globalThis.verandaStandIns.permissions.setStatus(...values),
      [name, status],
    );

  for (const status of ['undetermined', 'denied', 'limited']) {
    await setStatus('photos', status);
    await editor.openNewStory();
    await captureScreen(page, `story-editor-photos-${status}`);
    await editor.pressButton('common.back');
  }

  await setStatus('microphone', 'denied');
  await editor.composeStory({ title: 'Sunday at home' });
  await page
    .getByRole('button', { name: `${translate('stories.recorder.record')},` })
    .first()
    .click();
  await expect(page.getByText(translate('stories.recorder.denied'))).toBeVisible();
  await captureScreen(page, 'story-recorder-denied');
});

test('cloud albums', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  const editor = createStoryEditor(page, translate);
  const linkService = (name) =>
    page
      .getByRole('button', { name: `${translate('stories.photoServices.link')} ${name}` })
      .click();

  await editor.openNewStory();
  await editor.selectOption('stories.source.categories.cloud');
  await captureScreen(page, 'story-editor-cloud-unlinked');
  await editor.pressButton('stories.source.linkService');
  await linkService('Juniper Albums');
  await captureScreen(page, 'photo-services');
  await editor.pressButton('common.back');
  await captureScreen(page, 'story-editor-cloud');
  await editor.openAlbum('Old scans');
  await expect(page.getByText(translate('errors.photo_source_unavailable'))).toBeVisible();
  await captureScreen(page, 'story-editor-cloud-error');
});
