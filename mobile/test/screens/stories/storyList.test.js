import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, getCurrentRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';
import { renderScreen } from '../../support/renderScreen';
import { createAlbumFamily } from '../albums/albumFamily';
import {
  composeGalleryStory,
  renderNewStory,
  renderStory,
  updateSecondMediaItem,
  waitForStoredStory,
} from './editorSteps';

/** Retitles the story "Picnic" as "Lunch" and returns to the Story List without saving. */
async function leaveDraft() {
  await pressControl('Options for “Picnic”');
  await pressControl('Edit');
  await fillField('Title', 'Lunch');
  await pressControl('Back');
  await screen.findByText('Changes not saved yet');
}

test('a story shows its author and age', async () => {
  await renderStory('Stories');

  expect(await screen.findByText('Claire · just now')).toBeOnTheScreen();
});

test('a story shows a new reaction', async () => {
  const { server, senior, story } = await renderStory('Stories');

  await act(async () => {
    server.collections.stories.storeRow(senior.groupId, {
      id: story.id,
      reactionUserIds: [senior.id],
    });
  });

  expect(await screen.findByText('Margaret loved this story')).toBeOnTheScreen();
});

test.each([
  ['Play', 'StoryPlayer'],
  ['Edit', 'StoryEditor'],
  ['Schedule', 'ScheduleEditor'],
])('%s opens %s', async (label, name) => {
  const { story } = await renderStory('Stories');

  await pressControl('Options for “Picnic”');
  await pressControl(label);

  expect(getCurrentRoute()).toMatchObject({ name, params: { storyId: story.id } });
});

test('a story is deleted only after a confirmation', async () => {
  const { server } = await renderStory('Stories');
  await pressControl('Options for “Picnic”');
  await pressControl('Delete');
  expect(server.collections.stories.listRows()).toHaveLength(1);

  await pressControl('Delete story');

  await waitFor(() => expect(server.collections.stories.listRows()).toEqual([]));
});

test('deleting a story deletes its draft', async () => {
  await renderStory('Stories');
  await leaveDraft();

  await pressControl('Options for “Picnic”');
  await pressControl('Delete');
  await pressControl('Delete story');

  await screen.findByText('No stories yet');
  expect(screen.queryByText('Lunch')).toBeNull();
});

describe('the draft of a story that another member deleted', () => {
  let app;

  beforeEach(async () => {
    app = await renderStory('Stories');
    await leaveDraft();
    await act(async () => app.server.collections.stories.deleteRow(app.story.id));
    await screen.findByText('No stories yet');
  });

  test('says so', () => {
    expect(screen.getByText(/^This story was deleted/)).toBeOnTheScreen();
  });

  test('is saved as a new story', async () => {
    await pressControl('Resume');
    await pressControl('Save story');

    await waitForStoredStory(app.server, { title: 'Lunch' });
  });
});

test('a member who is neither author nor owner cannot edit or delete', async () => {
  const server = createFakeServer();
  const { owner, senior } = server.addFamily();
  server.addStory(owner, { title: 'Picnic' });
  await renderScreen({ server, user: senior, route: 'Stories' });

  await pressControl('Options for “Picnic”');

  expect(screen.getByText('Schedule')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Edit|Delete)$/)).toBeNull();
});

describe('a story with a rejected upload', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderNewStory());
    server.failNext('POST /albums/:id/media', { status: 422, code: 'media_corrupt' });
    await composeGalleryStory();
    await pressControl('Save story');
    await screen.findByText(/This file is damaged/);
  });

  test('names the file', () => {
    expect(screen.getByText('photo-1.jpg')).toBeOnTheScreen();
  });

  test('can be sent without that photo', async () => {
    await pressControl('Send without it');

    expect((await waitForStoredStory(server, {})).slides).toHaveLength(11);
  });
});

test('a story whose album was deleted while it was written keeps what is left', async () => {
  const { server, album, renderRoute } = createAlbumFamily({ itemCount: 1 });
  await renderRoute('StoryEditor');
  await pressControl('Photo 1', 'checkbox');
  await pressControl('Continue');
  await fillField('Title', 'Picnic');
  await act(async () => server.collections.albums.deleteRow(album.id));
  const mediaIds = [album.items[0].id];
  server.failNext('PUT /stories/:id', { status: 422, code: 'media_missing', mediaIds });
  await pressControl('Save story');
  await screen.findByText(/was deleted before this story was sent/);

  await pressControl('Send without it');

  await waitForStoredStory(server, { title: 'Picnic', slides: [] });
});

describe('a story with no photo left', () => {
  test.each([
    ['photo', 'StoryEditor'],
    ['album', 'Upload'],
  ])('in %s mode says so, and Add photos opens %s', async (mode, expectedName) => {
    await renderStory('Stories', { mode, slides: [] });
    await screen.findByText(/no photos left, so it doesn’t play/);
    await advanceTime();

    await pressControl('Add photos');

    expect(getCurrentRoute().name).toBe(expectedName);
  });

  test('says in the editor why it cannot be saved', async () => {
    await renderStory('StoryEditor', { slides: [] });

    expect(await screen.findByText('Add a photo to save this story.')).toBeOnTheScreen();
  });
});

test('the failed video of a whole-album story opens in its album', async () => {
  const app = await renderStory('Stories', { mode: 'album' });
  const { mediaItemId } = app.story.slides[1];
  await act(async () => updateSecondMediaItem(app, { kind: 'video', uploadState: 'failed' }));

  await pressControl('See the video');

  expect(getCurrentRoute()).toMatchObject({ name: 'AlbumItem', params: { mediaItemId } });
});

test('a whole-album story can drop a photo that is not in its album', async () => {
  const server = createFakeServer();
  const { owner } = server.addFamily();
  const [ownPhoto] = server.addAlbum(owner, { source: 'local', itemCount: 1 }).items;
  const slides = [{ mediaItemId: ownPhoto.id, caption: '' }];
  const storyId = server.addStory(owner, { mode: 'album', slides }).id;
  await renderScreen({ server, user: owner, route: 'StoryEditor', params: { storyId } });
  await screen.findByText(/added to the album later/);

  await pressControl('Options for photo 1');

  expect(screen.getByText('Remove from story')).toBeOnTheScreen();
});

test('discarding a rejected edit shows the stored story again', async () => {
  const { server } = await renderStory('StoryEditor');
  server.failNext('PUT /stories/:id', { status: 403, code: 'plan_required' });
  await fillField('Title', 'Lunch');
  await pressControl('Save story');
  await screen.findByText('See the plans');

  await pressControl('Discard');
  await pressControl('Discard');

  expect(await screen.findByLabelText('Options for “Picnic”')).toBeOnTheScreen();
});

test.each([
  [{ uploadState: 'uploading' }, /^Getting the video ready/],
  [{ uploadState: 'failed', failureCode: 'media_corrupt' }, /left out. This file is damaged/],
])('a video with %j shows its state', async (fields, expectedText) => {
  const app = await renderStory('Stories');

  await act(async () => updateSecondMediaItem(app, { kind: 'video', ...fields }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
