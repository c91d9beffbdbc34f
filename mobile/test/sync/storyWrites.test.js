import { randomUUID } from 'node:crypto';
import { ALBUMS } from '../../src/api/albums';
import { SCHEDULES } from '../../src/api/calendar/schedules';
import { PLAY_LOGS, STORIES } from '../../src/api/stories';
import { buildListQuery } from '../../src/sync/cache/queries';
import { uploadPickedFiles } from '../../src/sync/media/uploadWrites';
import { saveRow } from '../../src/sync/outbox/outboxWrites';
import {
  deleteStory,
  discardUploads,
  retryStory,
  saveStory,
} from '../../src/sync/stories/storyWrites';
import { buildPickedFiles, buildSourceItems } from '../standIns';
import {
  advanceTime,
  buildGalleryDraft,
  createHousehold,
  launchRuntime,
  setUpDataTests,
} from '../support/dataRuntime';

setUpDataTests();

const UPLOAD_ROUTE = 'POST /albums/:id/media';

function saveSchedule(app, storyId) {
  return saveRow(app, SCHEDULES, { storyId, timeOfDay: '10:00', days: [1], enabled: true });
}

async function launchPhone() {
  const household = createHousehold();
  return {
    ...household,
    ...household.server.collections,
    app: await launchRuntime(household.phone),
  };
}

test('of 12 picked photos with 2 not on the device, 10 queue and 2 give their reason', async () => {
  const { app, phone, stories } = await launchPhone();
  phone.services.photoSources.local.unavailableRefs = new Set(['photo-4', 'photo-9']);
  const { failures } = await saveStory(
    app,
    buildGalleryDraft({ sourceItems: buildSourceItems(12) }),
  );
  await advanceTime();

  expect(stories.listRows()[0].slides).toHaveLength(10);
  expect(failures).toMatchObject([
    { sourceItem: { externalRef: 'photo-4' }, code: 'not_on_device' },
    { sourceItem: { externalRef: 'photo-9' }, code: 'not_on_device' },
  ]);
});

test('nothing is queued when no photo is on the device', async () => {
  const { app, phone } = await launchPhone();
  phone.services.photoSources.local.unavailableRefs.add('photo-1');
  const { story } = await saveStory(app, buildGalleryDraft({ sourceItems: buildSourceItems(1) }));

  expect(story).toBeNull();
  expect(app.getEntries()).toEqual([]);
});

test('a story made offline survives a kill and arrives exactly once', async () => {
  const { app, server, phone, stories } = await launchPhone();
  phone.setOnline(false);
  await saveStory(app, buildGalleryDraft());
  const nextApp = await app.restart();
  expect(nextApp.getRows(STORIES)).toMatchObject([{ title: 'Picnic', isPending: true }]);

  phone.setOnline(true);
  await advanceTime();

  expect(stories.appliedWrites).toMatchObject([{ title: 'Picnic' }]);
  expect(server.mediaItems.size).toBe(3);
});

test("no timer stands between the last upload and the senior's story list", async () => {
  const { app, phone, tablet } = await launchPhone();
  const seniorApp = await launchRuntime(tablet);
  const releaseUpload = phone.holdNextResponse(UPLOAD_ROUTE);
  await saveStory(app, buildGalleryDraft());
  await advanceTime();
  expect(seniorApp.getRows(STORIES)).toEqual([]);

  releaseUpload();
  await advanceTime(0);

  expect(seniorApp.getRows(STORIES)).toMatchObject([{ title: 'Picnic', slideCount: 3 }]);
});

test('a story that waits for uploads delays its own later entries and no others', async () => {
  const { app, phone, schedules } = await launchPhone();
  const releaseUpload = phone.holdNextResponse(UPLOAD_ROUTE);
  const { story } = await saveStory(app, buildGalleryDraft());
  await saveSchedule(app, story.id);
  const otherStoryId = randomUUID();
  await saveSchedule(app, otherStoryId);
  await advanceTime();
  expect(schedules.appliedWrites).toMatchObject([{ storyId: otherStoryId }]);

  releaseUpload();
  await advanceTime();

  expect(schedules.appliedWrites).toHaveLength(2);
});

test('removing a slide from an unsent story cancels its upload', async () => {
  const { app, phone } = await launchPhone();
  phone.setOnline(false);
  const { story } = await saveStory(app, buildGalleryDraft());
  await saveStory(app, { ...story, slides: story.slides.slice(2) });

  expect(app.getUploads()).toMatchObject([{ id: story.slides[2].mediaItemId }]);
});

test('deleting an unsent story leaves nothing on the server or in the queues', async () => {
  const { app, server, phone, stories, albums, schedules } = await launchPhone();
  phone.setOnline(false);
  const { story } = await saveStory(app, buildGalleryDraft());
  await saveSchedule(app, story.id);
  await deleteStory(app, story.id);
  phone.setOnline(true);
  await advanceTime();

  expect([stories, albums, schedules].flatMap((collection) => collection.listRows())).toEqual([]);
  expect(server.mediaItems.size).toBe(0);
  expect([...app.getEntries(), ...app.getUploads()]).toEqual([]);
});

test('deleting a story whose PUT response was lost deletes it on the server', async () => {
  const { app, phone, stories } = await launchPhone();
  phone.loseNextResponse('PUT /stories/:id');
  const { story } = await saveStory(app, buildGalleryDraft());
  await advanceTime();
  await deleteStory(app, story.id);
  await advanceTime(1000);

  expect(stories.appliedWrites).toHaveLength(1);
  expect(stories.listRows()).toEqual([]);
});

describe('a story on a group album', () => {
  /** Saves offline a story of the album's photo, followed by a photo from the gallery. */
  async function saveMixedStory() {
    const launch = await launchPhone();
    const album = launch.server.addAlbum(launch.owner, { itemCount: 1 });
    await advanceTime();
    await launch.app.queryClient.fetchQuery(buildListQuery(launch.app.client, ALBUMS));
    launch.phone.setOnline(false);
    const { story } = await saveStory(launch.app, {
      albumId: album.id,
      title: 'Picnic',
      mode: 'photo',
      slides: [
        { mediaItem: album.items[0], caption: 'Shared' },
        { source: 'local', sourceItem: buildSourceItems(1)[0], caption: 'Mine' },
      ],
    });
    async function reconnect() {
      launch.phone.setOnline(true);
      await advanceTime();
    }
    return { ...launch, album, story, reconnect };
  }

  test('keeps a gallery photo out of the group albums', async () => {
    const { server, albums, stories, reconnect } = await saveMixedStory();
    await reconnect();

    const { albumId } = server.mediaItems.get(stories.listRows()[0].slides[1].mediaItemId);
    expect(albums.getRow(albumId).source).toBe('local');
  });

  test('leaves only the group album when it is deleted unsent', async () => {
    const { app, albums, album, story, reconnect } = await saveMixedStory();
    await deleteStory(app, story.id);
    await reconnect();

    expect(albums.listRows()).toMatchObject([{ id: album.id }]);
  });

  test('keeps its gallery photo and caption when the album is deleted meanwhile', async () => {
    const { app, server, stories, album, reconnect } = await saveMixedStory();
    const mediaIds = [album.items[0].id];
    server.collections.albums.deleteRow(album.id);
    server.failNext('PUT /stories/:id', { status: 422, code: 'media_missing', mediaIds });
    await reconnect();

    await discardUploads(app, app.getRows(STORIES)[0].syncError.details.mediaIds);
    await advanceTime();

    expect(stories.listRows()).toMatchObject([{ slides: [{ caption: 'Mine' }] }]);
  });

  test('is retried with the photos that were waiting for the deleted album', async () => {
    const { app, server, owner, phone, stories } = await launchPhone();
    const { id: albumId } = server.addAlbum(owner);
    phone.setOnline(false);
    const { uploads } = await uploadPickedFiles(app, albumId, buildPickedFiles(2));
    const slides = uploads.map((mediaItem) => ({ mediaItem }));
    const { story } = await saveStory(app, { albumId, title: 'Picnic', mode: 'photo', slides });
    server.collections.albums.deleteRow(albumId);
    uploads.forEach(() => server.failNext(UPLOAD_ROUTE, { status: 404, code: 'not_found' }));
    phone.setOnline(true);
    await advanceTime();

    await retryStory(app, story.id);
    await advanceTime();

    expect(stories.listRows()).toMatchObject([{ slides: { length: 2 } }]);
    expect([...server.mediaItems.values()].map((item) => item.albumId)).not.toContain(albumId);
  });
});

test('a story keeps its text when its only photo is discarded', async () => {
  const { app, server, stories } = await launchPhone();
  server.failNext(UPLOAD_ROUTE, { status: 422, code: 'media_corrupt' });
  const sourceItems = buildSourceItems(1);
  const { story } = await saveStory(app, buildGalleryDraft({ sourceItems, narration: 'Hello' }));
  await advanceTime();

  await discardUploads(app, [story.cover.id]);
  await advanceTime();

  expect(stories.listRows()).toMatchObject([{ narration: 'Hello', slides: [] }]);
});

describe('a play log', () => {
  const PLAY = { startedAt: '2027-03-01T11:00:00Z', secondsWatched: 5, trigger: 'manual' };

  test('is still sent after another member deleted its story', async () => {
    const { app, server, owner, phone, stories } = await launchPhone();
    const storyId = server.addStory(owner).id;
    phone.setOnline(false);
    await saveRow(app, PLAY_LOGS, { ...PLAY, storyId });
    stories.deleteRow(storyId);
    await advanceTime();

    phone.setOnline(true);
    await advanceTime();

    expect(server.getRequests('PUT /play-logs/:id')).toMatchObject([{ body: { storyId } }]);
    expect(app.getEntries()).toEqual([]);
  });

  test('that the server refuses is dropped without a failed entry', async () => {
    const { app, server } = await launchPhone();
    server.failNext('PUT /play-logs/:id', { status: 404, code: 'not_found' });

    await saveRow(app, PLAY_LOGS, { ...PLAY, storyId: randomUUID() });
    await advanceTime();

    expect(app.getEntries()).toEqual([]);
  });
});
