import { randomUUID } from 'node:crypto';
import { STORIES, STORY_REACTIONS } from '../../src/api/stories';
import { useMediaSource } from '../../src/hooks/media/useMediaSource';
import { RESTORATION_DELAY_MS } from '../../src/sync/cache/launchRestoration';
import { LONG_LIST_ROW_COUNT } from '../../src/sync/cache/queries';
import { saveRow } from '../../src/sync/outbox/outboxWrites';
import { SYNC_INTERVAL_MS } from '../../src/sync/syncEngine';
import {
  advanceTime,
  createHousehold,
  launchRuntime,
  renderDataHook,
  setUpDataTests,
  waitForCacheSave,
} from '../support/dataRuntime';

setUpDataTests();

/** Every story shows the same photo, which keeps the first synchronization short. */
async function launchWithLongList() {
  const household = createHousehold();
  const { server, owner, group, tablet } = household;
  const story = server.addStory(owner, { slideCount: 1 });
  const { stories } = server.collections;
  const copyStory = () =>
    stories.storeRow(group.id, { ...stories.getRow(story.id), id: randomUUID() });
  Array.from({ length: LONG_LIST_ROW_COUNT }, copyStory);
  const app = await launchRuntime(tablet, STORIES);
  await waitForCacheSave();
  const initialCount = server.getRequests('GET /stories').length;
  return {
    ...household,
    app,
    story,
    copyStory,
    photo: server.readMediaItem(story.slides[0].mediaItemId),
    /** An element is undefined for a request of the whole list. */
    listRequestedIds: () =>
      server
        .getRequests('GET /stories')
        .slice(initialCount)
        .map(({ query }) => query.id),
  };
}

test('a launch does not refetch a long list, also after it has changed', async () => {
  const { app, copyStory, listRequestedIds } = await launchWithLongList();
  const { id } = copyStory();
  await waitForCacheSave();

  await app.restart();
  await advanceTime(SYNC_INTERVAL_MS);

  expect(listRequestedIds()).toEqual([id]);
});

test('a launch refetches a long list whose last change was not saved', async () => {
  const { app, copyStory } = await launchWithLongList();
  const { id } = copyStory();
  await advanceTime();

  const nextApp = await app.restart();

  expect(nextApp.getRows(STORIES).map((row) => row.id)).toContain(id);
});

test('a launch refetches a long list whose refetch was refused', async () => {
  const { app, server, copyStory } = await launchWithLongList();
  server.setReachable(false);
  const { id } = copyStory();
  server.failNext('GET /stories', { status: 403, code: 'plan_required' });
  server.setReachable(true);
  await waitForCacheSave();

  const nextApp = await app.restart();

  expect(nextApp.getRows(STORIES).map((row) => row.id)).toContain(id);
});

test('three changes to a long list refetch three rows', async () => {
  const { copyStory, listRequestedIds } = await launchWithLongList();

  const expectedIds = Array.from({ length: 3 }, () => copyStory().id);
  await advanceTime();

  expect(listRequestedIds()).toEqual(expectedIds);
});

test('a reaction refetches only its story', async () => {
  const { app, story, listRequestedIds } = await launchWithLongList();

  await saveRow(app, STORY_REACTIONS, { storyId: story.id });
  await advanceTime();

  expect(new Set(listRequestedIds())).toEqual(new Set([story.id]));
});

test('a cover comes from its file before the media directory is listed', async () => {
  const { app, tablet, photo } = await launchWithLongList();
  await app.stop();
  const listFiles = jest.spyOn(tablet.services.files, 'listFiles');

  const { result } = await renderDataHook(tablet, () => useMediaSource(photo, 'thumbnail'));

  expect(result.current.uri).toMatch(/^file:.*\.thumbnail\.jpg$/);
  expect(listFiles).not.toHaveBeenCalled();
});

test('a cover without a file comes from its URL before the media directory is listed', async () => {
  const { app, server, owner, tablet } = await launchWithLongList();
  await app.stop();
  const photo = server.addMediaItem(owner);

  const { result } = await renderDataHook(tablet, () => useMediaSource(photo, 'thumbnail'));

  expect(result.current.uri).toBe(photo.thumbnailUrl);
});

test('a launch with a long list keeps its files and downloads the missing one', async () => {
  const { app, server, tablet, photo } = await launchWithLongList();
  tablet.services.files.contents.delete(`account/media/${photo.id}.display.jpg`);
  const downloadCount = server.getRequests('GET /media/:id/:fileName').length;

  const nextApp = await app.restart();
  await advanceTime(RESTORATION_DELAY_MS);

  expect(server.getRequests('GET /media/:id/:fileName')).toHaveLength(downloadCount + 1);
  expect(nextApp.localMedia.listFiles()).toHaveLength(2);
});

test('the deferred listings are time-sliced', async () => {
  const { app, tablet } = await launchWithLongList();
  const listFiles = jest.spyOn(tablet.services.files, 'listFiles');

  await app.restart();
  await advanceTime(RESTORATION_DELAY_MS);

  expect(listFiles.mock.calls).toEqual([
    ['account/media', { isTimeSliced: true }],
    ['account/details', { isTimeSliced: true }],
  ]);
});

test('a sign-out before the deferred listing leaves no file in the index', async () => {
  const { app } = await launchWithLongList();
  const nextApp = await app.restart();

  await nextApp.session.signOut();
  await advanceTime(RESTORATION_DELAY_MS);

  expect(nextApp.localMedia.listFiles()).toEqual([]);
});

test('a launch with no change does not rewrite the cache file', async () => {
  const { app, tablet } = await launchWithLongList();
  const writeText = jest.spyOn(tablet.services.files, 'writeText');

  await app.restart();
  await waitForCacheSave();

  expect(writeText.mock.calls.filter(([path]) => path.includes('queryCache'))).toEqual([]);
});
