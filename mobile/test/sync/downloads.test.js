import { STORIES } from '../../src/api/stories';
import { ORIGINAL_RETENTION_MS } from '../../src/sync/media/mediaCleanup';
import { RESERVED_BYTE_COUNT } from '../../src/sync/media/offlinePlan';
import { getCachedStoryDetail } from '../../src/sync/stories/storyDetails';
import { saveStory } from '../../src/sync/stories/storyWrites';
import { SYNC_INTERVAL_MS } from '../../src/sync/syncEngine';
import { MAX_RETRY_DELAY_MS } from '../../src/utils/taskScheduling';
import {
  advanceTime,
  buildGalleryDraft,
  createHousehold,
  DAY_MS,
  launchRuntime,
  setUpDataTests,
  silenceStorageErrors,
  waitForCacheSave,
} from '../support/dataRuntime';
import { HttpError } from '../support/fakeServer';

setUpDataTests();

const DOWNLOAD_ROUTE = 'GET /media/:id/:fileName';

function countSlideFiles(app, story, variant = 'display') {
  return story.slides.filter(({ mediaItemId }) => app.localMedia.findFile(mediaItemId, variant))
    .length;
}

test("the senior's device downloads photos, videos, recordings and members' photos", async () => {
  const { server, owner, tablet } = createHousehold();
  const [photo, video, recording] = ['photo', 'video', 'audio'].map((kind) =>
    server.addMediaItem(owner, { kind }),
  );
  owner.photo = server.addMediaItem(owner);
  server.addStory(owner, {
    slides: [{ mediaItemId: photo.id, recordingId: recording.id }, { mediaItemId: video.id }],
  });
  const app = await launchRuntime(tablet);

  expect(app.localMedia.listFiles().map(({ name }) => name)).toEqual([
    `${owner.photo.id}.thumbnail.jpg`,
    `${owner.photo.id}.display.jpg`,
    `${photo.id}.thumbnail.jpg`,
    `${photo.id}.display.jpg`,
    `${recording.id}.display.m4a`,
    `${video.id}.poster.jpg`,
    `${video.id}.display.mp4`,
  ]);
});

test("a family phone downloads the user's own stories and only the covers of others", async () => {
  const { server, owner, senior, phone } = createHousehold();
  const [ownStory, otherStory] = [owner, senior].map((author) => server.addStory(author));
  const app = await launchRuntime(phone);

  expect(countSlideFiles(app, ownStory)).toBe(3);
  expect(countSlideFiles(app, otherStory)).toBe(1);
});

test('the newest story has priority when the storage cannot hold every story', async () => {
  const { server, owner, tablet } = createHousehold();
  const olderStory = server.addStory(owner, { updatedAt: '2027-01-01T00:00:00Z' });
  const newerStory = server.addStory(owner);
  server.mediaItems.forEach((item) => Object.assign(item, { displayByteSize: 1_000_000 }));
  tablet.services.files.capacityBytes = RESERVED_BYTE_COUNT + 4_500_000;
  const app = await launchRuntime(tablet);

  expect(countSlideFiles(app, newerStory)).toBe(3);
  expect(countSlideFiles(app, olderStory)).toBe(1);
});

test('unchanged details and files are not fetched again', async () => {
  const { server, owner, tablet } = createHousehold();
  server.addStory(owner);
  const app = await launchRuntime(tablet);
  await advanceTime(SYNC_INTERVAL_MS);
  await app.restart();

  expect(server.getRequests('GET /stories/:id')).toHaveLength(1);
  expect(server.getRequests(DOWNLOAD_ROUTE)).toHaveLength(app.localMedia.listFiles().length);
});

test("a deleted story's files are deleted", async () => {
  const { server, owner, tablet } = createHousehold();
  const story = server.addStory(owner);
  await launchRuntime(tablet);
  server.collections.stories.deleteRow(story.id);
  await advanceTime();

  expect(await tablet.services.files.listFiles('account/media')).toEqual([]);
});

test('a story is restored offline when the app is killed right after its download', async () => {
  const { server, owner, tablet } = createHousehold();
  const story = server.addStory(owner);
  const app = await launchRuntime(tablet);
  tablet.setOnline(false);
  const restartedApp = await app.restart();

  expect(restartedApp.getRows(STORIES)).toMatchObject([{ id: story.id }]);
  expect(getCachedStoryDetail(restartedApp, story.id).slides).toHaveLength(3);
});

test('a deleted story is not restored when the app is killed right after its files are deleted', async () => {
  const { server, owner, tablet } = createHousehold();
  const story = server.addStory(owner);
  const app = await launchRuntime(tablet);
  await waitForCacheSave();
  server.collections.stories.deleteRow(story.id);
  await advanceTime();
  tablet.setOnline(false);
  const restartedApp = await app.restart();

  expect(restartedApp.getRows(STORIES)).toEqual([]);
});

test('downloads resume with renewed URLs after the storage was full for a week', async () => {
  silenceStorageErrors();
  const { server, owner, tablet } = createHousehold();
  const story = server.addStory(owner);
  tablet.services.files.capacityBytes = 0;
  const app = await launchRuntime(tablet);
  expect(countSlideFiles(app, story)).toBe(0);

  jest.setSystemTime(Date.now() + 7 * DAY_MS);
  server.addRoute(DOWNLOAD_ROUTE, ({ query }) => {
    if (query.expires * 1000 < Date.now()) throw new HttpError(403, 'url_expired');
    return 'photo';
  });
  tablet.services.files.capacityBytes = 2 * RESERVED_BYTE_COUNT;
  await advanceTime(SYNC_INTERVAL_MS);

  expect(countSlideFiles(app, story)).toBe(3);
});

test('downloaded stories stay when other apps fill the storage', async () => {
  const { server, owner, tablet } = createHousehold();
  const story = server.addStory(owner);
  const app = await launchRuntime(tablet);
  tablet.services.files.capacityBytes = 0;
  await advanceTime(SYNC_INTERVAL_MS);

  expect(countSlideFiles(app, story)).toBe(3);
});

test('a file that always fails does not block the others', async () => {
  const { server, owner, tablet } = createHousehold();
  const story = server.addStory(owner);
  for (let index = 0; index < 100; index += 1) {
    server.failNext(`GET /media/${story.cover.id}/display.jpg`, {
      status: 404,
      code: 'not_found',
    });
  }
  const app = await launchRuntime(tablet);
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(countSlideFiles(app, story)).toBe(2);
});

test("the author's originals are replaced by downloads after the retention period", async () => {
  const app = await launchRuntime(createHousehold().phone);
  const { story } = await saveStory(app, buildGalleryDraft());
  await advanceTime(SYNC_INTERVAL_MS);
  expect(countSlideFiles(app, story, 'original')).toBe(3);

  await advanceTime(ORIGINAL_RETENTION_MS);

  expect(countSlideFiles(app, story, 'original')).toBe(0);
  expect(countSlideFiles(app, story)).toBe(3);
});
