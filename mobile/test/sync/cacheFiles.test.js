import { STORIES } from '../../src/api/stories';
import { useStory } from '../../src/hooks/stories/useStory';
import { buildDetailQuery } from '../../src/sync/cache/queries';
import { SYNC_INTERVAL_MS } from '../../src/sync/syncEngine';
import {
  advanceTime,
  createHousehold,
  launchRuntime,
  renderDataHook,
  setUpDataTests,
  silenceStorageErrors,
  waitForCacheSave,
} from '../support/dataRuntime';

setUpDataTests();

const DETAIL_DIRECTORY = 'account/details';
const getDetailPath = (story) => `${DETAIL_DIRECTORY}/stories-${story.id}.json`;

async function launchWithTwoStories() {
  const household = createHousehold();
  const { server, owner, tablet } = household;
  const stories = [server.addStory(owner), server.addStory(owner)];
  const app = await launchRuntime(tablet);
  await waitForCacheSave();
  return { ...household, stories, app, files: tablet.services.files };
}

/** Delays the result of files[methodName] under DETAIL_DIRECTORY until the result is called. */
function holdDetailAccess(files, methodName) {
  const accessFiles = files[methodName];
  let releaseAccess;
  const release = new Promise((resolve) => {
    releaseAccess = resolve;
  });
  files[methodName] = async (path) => {
    const result = await accessFiles(path);
    if (path.startsWith(DETAIL_DIRECTORY)) await release;
    return result;
  };
  return releaseAccess;
}

test('a refetch that changes nothing writes no file', async () => {
  const { files } = await launchWithTwoStories();
  const writeText = jest.spyOn(files, 'writeText');

  await advanceTime(SYNC_INTERVAL_MS);

  expect(writeText).not.toHaveBeenCalled();
});

test("an edit to one story does not rewrite another's detail", async () => {
  const { server, group, senior, stories, files } = await launchWithTwoStories();
  const writeText = jest.spyOn(files, 'writeText');
  const { storeRow, getRow } = server.collections.stories;

  storeRow(group.id, { ...getRow(stories[0].id), updatedAt: new Date().toISOString() });
  await waitForCacheSave();

  expect(writeText.mock.calls.map(([path]) => path)).toEqual([
    `account/queryCache-${senior.id}.json`,
    getDetailPath(stories[0]),
  ]);
});

test('the detail of a story that was deleted while the app was closed is deleted', async () => {
  const { server, tablet, stories, app, files } = await launchWithTwoStories();
  await app.stop();
  server.collections.stories.deleteRow(stories[0].id);

  await launchRuntime(tablet);
  await waitForCacheSave();

  expect(await files.listFiles(DETAIL_DIRECTORY)).toMatchObject([
    { path: getDetailPath(stories[1]) },
  ]);
});

test('a detail that could not be written is written once there is space', async () => {
  silenceStorageErrors();
  const { server, owner, files } = await launchWithTwoStories();
  const { capacityBytes } = files;
  files.capacityBytes = 0;
  const story = server.addStory(owner);
  await waitForCacheSave();

  files.capacityBytes = capacityBytes;
  await advanceTime(SYNC_INTERVAL_MS);

  expect(files.contents.has(getDetailPath(story))).toBe(true);
});

test('a story opens offline before the other details are restored', async () => {
  const { tablet, stories, app, files } = await launchWithTwoStories();
  await app.stop();
  tablet.setOnline(false);
  holdDetailAccess(files, 'listFiles');

  const { result } = await renderDataHook(tablet, () => useStory(stories[1].id));

  expect(result.current.story.slides).toHaveLength(3);
});

test('details that are slow to restore are not fetched again', async () => {
  const { server, stories, app, files } = await launchWithTwoStories();
  const releaseAccess = holdDetailAccess(files, 'readText');
  const nextApp = await app.restart();
  expect(nextApp.getRows(STORIES)).toHaveLength(stories.length);

  releaseAccess();
  await advanceTime();

  expect(server.getRequests('GET /stories/:id')).toHaveLength(stories.length);
});

test('a detail whose read ends after sign-out does not enter the cache', async () => {
  const { app, files } = await launchWithTwoStories();
  const releaseAccess = holdDetailAccess(files, 'readText');
  const nextApp = await app.restart();
  await nextApp.session.signOut();

  releaseAccess();
  await advanceTime();

  expect(nextApp.queryClient.getQueriesData({ queryKey: ['detail'] })).toEqual([]);
});

test("saving a story's detail does not iterate over the other queries", async () => {
  const { app, stories, files } = await launchWithTwoStories();
  const { queryKey } = buildDetailQuery(app.client, STORIES, stories[0].id);
  app.queryClient.setQueryData(queryKey, (story) => ({ ...story, title: 'Renamed' }));
  const getAll = jest.spyOn(app.queryClient.getQueryCache(), 'getAll');

  await waitForCacheSave();

  expect(files.contents.get(getDetailPath(stories[0]))).toContain('Renamed');
  expect(getAll).not.toHaveBeenCalled();
});
