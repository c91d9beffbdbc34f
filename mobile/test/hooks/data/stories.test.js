import { useMediaSource } from '../../../src/hooks/media/useMediaSource';
import { useIsNewestStoryDownloaded } from '../../../src/hooks/stories/useIsNewestStoryDownloaded';
import { usePlayLog } from '../../../src/hooks/stories/usePlayLog';
import { useStories } from '../../../src/hooks/stories/useStories';
import { useStory } from '../../../src/hooks/stories/useStory';
import { useStoryActions } from '../../../src/hooks/stories/useStoryActions';
import { useStoryReaction } from '../../../src/hooks/stories/useStoryReaction';
import {
  advanceTime,
  buildGalleryDraft,
  createHousehold,
  DAY_MS,
  performAction,
  renderDataHook,
  setUpDataTests,
} from '../../support/dataRuntime';

setUpDataTests();

function useNewestStory() {
  const [summary] = useStories().stories;
  const { story } = useStory(summary?.id);
  const source = useMediaSource(story?.slides.at(-1).mediaItem, 'display');
  return { summary, story, source, ...useStoryActions() };
}

async function renderOtherMembersStory() {
  const household = createHousehold();
  const story = household.server.addStory(household.senior);
  return { ...household, story, ...(await renderDataHook(household.phone, useNewestStory)) };
}

describe('an unsent story', () => {
  test('plays offline from local files, and keeps its URIs in every render while it is sent', async () => {
    const { phone } = createHousehold();
    const renderedUris = new Set();
    const { result } = await renderDataHook(phone, () => {
      const state = useNewestStory();
      renderedUris.add(state.source.uri);
      return state;
    });
    await performAction(() => phone.setOnline(false));
    await performAction(() => result.current.saveStory(buildGalleryDraft()));
    expect(result.current.summary).toMatchObject({
      isPending: true,
      pendingUploadCount: 3,
      authorName: 'Claire',
    });
    const localUri = result.current.source.uri;
    expect(localUri).toMatch(/^file:/);

    renderedUris.clear();
    await performAction(() => phone.setOnline(true));

    expect(result.current.summary.isPending).toBeUndefined();
    expect([...renderedUris]).toEqual([localUri]);
  });

  test('can go without a rejected upload', async () => {
    const { server, phone } = createHousehold();
    const { result } = await renderDataHook(phone, useNewestStory);
    server.failNext('POST /albums/:id/media', { status: 422, code: 'media_corrupt' });
    await performAction(() => result.current.saveStory(buildGalleryDraft()));
    expect(result.current.summary).toMatchObject({
      isFailed: true,
      syncError: { code: 'media_corrupt' },
    });

    await performAction(() => result.current.omitRejectedMedia(result.current.summary));

    expect(server.collections.stories.listRows()).toMatchObject([
      { slides: [{ caption: 'photo-2' }, { caption: 'photo-3' }] },
    ]);
  });

  async function saveStoryOfRemovedPhoto() {
    const { server, owner, phone } = createHousehold();
    const { id: albumId, items } = server.addAlbum(owner, { itemCount: 2 });
    const { result } = await renderDataHook(phone, useNewestStory);
    const mediaIds = [items[0].id];
    server.failNext('PUT /stories/:id', { status: 422, code: 'media_missing', mediaIds });
    const slides = items.map((mediaItem) => ({ mediaItem }));
    await performAction(() =>
      result.current.saveStory({ albumId, title: 'Picnic', mode: 'photo', slides }),
    );
    return { server, items, result };
  }

  test('does not keep a photo that another member removed as its cover', async () => {
    const { items, result } = await saveStoryOfRemovedPhoto();

    expect(result.current.summary.cover.id).toBe(items[1].id);
  });

  test('can omit a photo that another member removed meanwhile', async () => {
    const { server, items, result } = await saveStoryOfRemovedPhoto();

    await performAction(() => result.current.omitRejectedMedia(result.current.summary));

    expect(server.collections.stories.listRows()).toMatchObject([
      { slides: [{ mediaItemId: items[1].id }] },
    ]);
  });

  test("reports its album's plan_required and is sent by retryStory", async () => {
    const { server, phone } = createHousehold();
    const { result } = await renderDataHook(phone, useNewestStory);
    server.failNext('PUT /albums/:id', { status: 403, code: 'plan_required' });
    await performAction(() => result.current.saveStory(buildGalleryDraft()));
    expect(result.current.summary.syncError.code).toBe('plan_required');

    await performAction(() => result.current.retryStory(result.current.summary.id));

    expect(server.collections.stories.listRows()).toHaveLength(1);
  });
});

test('a recording added to a story is uploaded before the story', async () => {
  const { server, story, result } = await renderOtherMembersStory();
  const recordedFile = { uri: 'file:///cache/voice.m4a', mimeType: 'audio/mp4', durationMs: 4000 };
  const recording = await performAction(() => result.current.storeRecording(recordedFile));
  await performAction(() => result.current.saveStory({ ...result.current.story, recording }));

  expect(server.collections.stories.getRow(story.id).recordingId).toBe(recording.id);
  expect(server.getRequests('POST /recordings')).toHaveLength(1);
});

test('useStory refetches the detail only when contentVersion changes', async () => {
  const { server, group, story, result } = await renderOtherMembersStory();
  await performAction(() => server.notifyChange(group.id, 'stories'));
  expect(server.getRequests('GET /stories/:id')).toHaveLength(1);

  await performAction(() =>
    server.collections.stories.storeRow(group.id, { id: story.id, narration: 'Edited' }),
  );

  expect(result.current.story.narration).toBe('Edited');
});

describe('useMediaSource', () => {
  test('a story opened after its URLs expired gets a URL that works', async () => {
    const { server, story, result } = await renderOtherMembersStory();
    const { id, displayUrl: expiredUrl } = story.slides.at(-1).mediaItem;
    jest.setSystemTime(Date.now() + 3 * DAY_MS);
    expect(result.current.source.uri).toBe(expiredUrl);

    await performAction(result.current.source.onError);

    expect(result.current.source.uri).toBe(server.readMediaItem(id).displayUrl);
  });

  test('a renewed URL that also fails is not renewed in a loop', async () => {
    const { server, result } = await renderOtherMembersStory();
    await performAction(result.current.source.onError);
    await performAction(result.current.source.onError);

    expect(result.current.source.uri).toBeNull();
    expect(server.getRequests('GET /media/:id')).toHaveLength(1);
  });

  test('a URL that failed offline is offered again after reconnecting', async () => {
    const { phone, result } = await renderOtherMembersStory();
    const { uri } = result.current.source;
    await performAction(() => phone.setOnline(false));
    await performAction(result.current.source.onError);
    expect(result.current.source.uri).toBeNull();

    await performAction(() => phone.setOnline(true));

    expect(result.current.source.uri).toBe(uri);
  });

  test('a URL in use is replaced by the downloaded file only after it fails', async () => {
    const { server, owner, tablet } = createHousehold();
    const story = server.addStory(owner);
    const releaseDownloads = tablet.holdNextResponse('GET /media/:id/:fileName');
    const { result } = await renderDataHook(tablet, useNewestStory);
    await performAction(releaseDownloads);
    expect(result.current.source.uri).toBe(story.slides.at(-1).mediaItem.displayUrl);

    await performAction(result.current.source.onError);

    expect(result.current.source.uri).toMatch(/^file:/);
  });

  test('an unreadable local file falls back to the signed URL', async () => {
    const { server, owner, tablet } = createHousehold();
    const story = server.addStory(owner);
    const { result } = await renderDataHook(tablet, useNewestStory);
    expect(result.current.source.uri).toMatch(/^file:/);

    await performAction(result.current.source.onError);

    expect(result.current.source.uri).toBe(story.slides.at(-1).mediaItem.displayUrl);
  });
});

test("a play is logged once, in the server's time, when its response is lost", async () => {
  const { server, owner, tablet } = createHousehold();
  server.clockOffsetMs = DAY_MS;
  const story = server.addStory(owner);
  const { result } = await renderDataHook(tablet, usePlayLog);
  tablet.loseNextResponse('PUT /play-logs/:id');
  await performAction(() =>
    result.current.logPlay({
      storyId: story.id,
      startedAtMs: Date.now(),
      secondsWatched: 12.4,
      trigger: 'featured',
    }),
  );
  await advanceTime(1000);

  const [{ path, body }, ...repeats] = server.getRequests('PUT /play-logs/:id');
  expect(body).toMatchObject({
    secondsWatched: 12,
    startedAt: expect.stringContaining('2027-03-02'),
  });
  expect(repeats).toMatchObject([{ path, body }]);
});

test('a reaction made offline is sent once', async () => {
  const { server, owner, tablet } = createHousehold();
  const story = server.addStory(owner);
  const { result } = await renderDataHook(tablet, () => useStoryReaction(story.id));
  await performAction(() => tablet.setOnline(false));
  await performAction(result.current.sendReaction);

  await performAction(() => tablet.setOnline(true));

  expect(server.getRequests('PUT /story-reactions/:id')).toHaveLength(1);
});

test('the newest story counts as downloaded once its last file has arrived', async () => {
  const { server, owner, tablet } = createHousehold();
  const { mediaItemId } = server.addStory(owner).slides.at(-1);
  const releaseDownload = tablet.holdNextResponse(`GET /media/${mediaItemId}/display.jpg`);
  const { result } = await renderDataHook(tablet, useIsNewestStoryDownloaded);
  expect(result.current).toBe(false);

  await performAction(releaseDownload);

  expect(result.current).toBe(true);
});
