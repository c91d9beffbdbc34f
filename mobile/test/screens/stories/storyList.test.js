import { act, screen, waitFor } from '@testing-library/react-native';
import { buildSourceItems, createPhotoSourceStandIn } from '../../standIns';
import { createFakeServer } from '../../support/fakeServer';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';
import {
  composeGalleryStory,
  renderNewStory,
  renderStory,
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
    server.collections.storyReactions.storeRow(senior.groupId, {
      storyId: story.id,
      userId: senior.id,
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

test('a member who is neither author nor owner cannot edit or delete', async () => {
  const server = createFakeServer();
  const { owner, senior } = server.addFamily();
  server.addStory(owner, { title: 'Picnic' });
  await renderApp({ server, user: senior, route: 'Stories' });

  await pressControl('Options for “Picnic”');

  expect(screen.getByText('Schedule')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Edit|Delete)$/)).toBeNull();
});

test('a story with a rejected upload can be sent without that photo', async () => {
  const items = [...buildSourceItems(2), ...buildSourceItems(1, { prefix: 'corrupt' })];
  const local = createPhotoSourceStandIn({ albums: [{ externalRef: 'all', title: null, items }] });
  const { server } = await renderNewStory({ services: { photoSources: { local } } });
  await composeGalleryStory();
  await pressControl('Save story');
  await screen.findByText(/This file is damaged/);

  await pressControl('Send without it');

  expect((await waitForStoredStory(server, {})).slides).toHaveLength(2);
});

test('the text of an edit that got a 409 can be restored', async () => {
  const { server } = await renderStory('StoryEditor');
  server.failNext('PUT /stories/:id', { status: 409, code: 'edit_conflict' });
  await fillField('Title', 'Lunch');
  await pressControl('Save story');
  await screen.findByText('Someone changed this more recently.');

  await pressControl('Restore mine');

  await waitForStoredStory(server, { title: 'Lunch' });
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
  const { server, owner, story } = await renderStory('Stories');

  Object.assign(server.mediaItems.get(story.slides[1].mediaItemId), { kind: 'video', ...fields });
  await act(async () => server.notifyChange(owner.groupId, 'stories'));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
