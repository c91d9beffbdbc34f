import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { useDeliveryReporter } from '../../../src/hooks/exchange/useDeliveryReporter';
import { useIsNewestStoryDownloaded } from '../../../src/hooks/stories/useIsNewestStoryDownloaded';
import { RESTORATION_DELAY_MS } from '../../../src/sync/cache/launchRestoration';
import { LONG_LIST_ROW_COUNT } from '../../../src/sync/cache/queries';
import { RESERVED_BYTE_COUNT } from '../../../src/sync/media/offlinePlan';
import {
  advanceTime,
  createHousehold,
  renderDataHook,
  setUpDataTests,
} from '../../support/dataRuntime';
import { advanceSeconds } from '../../support/playback';
import { renderPrompts } from '../../support/renderScreen';

setUpDataTests();

const QUESTION = 'Claire sent you a photo. See it now?';
const NOTE_TEXT = 'Put the kettle on!';
const DOWNLOAD_ROUTE = 'GET /media/:id/:fileName';
const MEDIA_DIRECTORY = 'account/media';
const DETAIL_DIRECTORY = 'account/details';

const getDisplayRoute = (story, slideIndex = 0) =>
  `GET /media/${story.slides[slideIndex].mediaItemId}/display.jpg`;

function DeliveryReporter() {
  useDeliveryReporter();
  return null;
}

/** Lets requests and renders alternate for less than RESTORATION_DELAY_MS or any backoff. */
async function finishRequests() {
  for (let step = 0; step < 10; step += 1) await advanceTime();
}

/** The backlog's stories share two photos, which keeps the first synchronization short. */
function createBacklog(storyCount) {
  const household = createHousehold();
  const { server, owner, group, tablet } = household;
  const { files } = tablet.services;
  const { stories } = server.collections;
  const oldStory = server.addStory(owner, { slideCount: 2, updatedAt: '2027-01-01T00:00:00Z' });
  for (let index = 1; index < storyCount; index += 1)
    stories.storeRow(group.id, { ...stories.getRow(oldStory.id), id: randomUUID() });

  const listMediaPaths = () =>
    [...files.contents.keys()].filter((path) => path.startsWith(MEDIA_DIRECTORY));

  async function performOnServer(action) {
    const result = await act(async () => action());
    await finishRequests();
    return result;
  }

  return {
    ...household,
    files,
    oldStory,
    async launchApp() {
      const app = await renderPrompts({ server, device: tablet, element: <DeliveryReporter /> });
      await finishRequests();
      return app;
    },
    sendStory: (fields) =>
      performOnServer(() => server.addStory(owner, { slideCount: 1, ...fields })),
    sendVoiceNote() {
      const recording = server.addMediaItem(owner, { kind: 'audio', durationMs: 4000 });
      return performOnServer(() =>
        server.addNote(owner, { text: NOTE_TEXT, recordingId: recording.id }),
      );
    },
    /** No later listing of directory returns. */
    holdListing(directory) {
      const { listFiles } = files;
      files.listFiles = (path) =>
        path === directory ? new Promise(() => undefined) : listFiles(path);
    },
    listMediaPaths,
    resizeMediaFiles: (byteCount) =>
      listMediaPaths().forEach((path) => files.contents.set(path, 'x'.repeat(byteCount))),
    listDeliveredIds: () =>
      server.getRequests('PUT /deliveries/:id').flatMap(({ body }) => body.storyIds),
  };
}

/** Synchronizes a device, runs options.beforeClose, and closes the app. */
async function synchronizeBacklog({ storyCount = LONG_LIST_ROW_COUNT, beforeClose } = {}) {
  const backlog = createBacklog(storyCount);
  const { unmount } = await backlog.launchApp();
  await beforeClose?.(backlog);
  await advanceSeconds(2);
  unmount();
  await advanceTime();
  return backlog;
}

describe('before a long list is restored', () => {
  test('a new story is announced', async () => {
    const { launchApp, sendStory } = await synchronizeBacklog();
    await launchApp();

    await sendStory();

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('a new note with a recording is announced', async () => {
    const { launchApp, sendVoiceNote } = await synchronizeBacklog();
    await launchApp();

    await sendVoiceNote();

    expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['story', ({ sendStory }) => sendStory(), QUESTION],
    ['note with a recording', ({ sendVoiceNote }) => sendVoiceNote(), NOTE_TEXT],
  ])('a downloaded %s is announced offline', async (_kind, beforeClose, expectedText) => {
    const { launchApp, tablet } = await synchronizeBacklog({ beforeClose });
    tablet.setOnline(false);

    await launchApp();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a downloaded arrival is not fetched again', async () => {
    const { launchApp, server } = await synchronizeBacklog({
      beforeClose: ({ sendStory }) => sendStory(),
    });
    const countRequests = () =>
      ['GET /stories/:id', DOWNLOAD_ROUTE].map((route) => server.getRequests(route).length);
    const expectedCounts = countRequests();

    await launchApp();

    expect(countRequests()).toEqual(expectedCounts);
  });

  test("an arrival deletes no other story's file", async () => {
    const { launchApp, sendStory, holdListing, listMediaPaths } = await synchronizeBacklog();
    const expectedPaths = listMediaPaths();
    holdListing(DETAIL_DIRECTORY);
    await launchApp();
    await advanceTime(RESTORATION_DELAY_MS);

    await sendStory();
    await advanceSeconds(2);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(listMediaPaths()).toEqual(expect.arrayContaining(expectedPaths));
  });

  test('an arrival is reported only once its last file is downloaded', async () => {
    const { launchApp, server, owner, tablet, holdListing, listDeliveredIds } =
      await synchronizeBacklog();
    holdListing(MEDIA_DIRECTORY);
    const story = server.addStory(owner, { slideCount: 2 });
    const releaseResponse = tablet.holdNextResponse(getDisplayRoute(story, 1));
    await launchApp();
    await advanceSeconds(2);
    expect(listDeliveredIds()).not.toContain(story.id);

    await act(async () => releaseResponse());
    await advanceSeconds(2);

    expect(listDeliveredIds()).toContain(story.id);
  });

  test('an arrival on a nearly full device waits only for the listing of the files', async () => {
    const { launchApp, sendStory, files, holdListing } = await synchronizeBacklog({
      beforeClose: ({ resizeMediaFiles }) => resizeMediaFiles(600_000),
    });
    // It holds two covers, estimated at 51,000 bytes each, but not the arrival's second photo too.
    files.getAvailableByteCount = async () => RESERVED_BYTE_COUNT + 102_500;
    holdListing(DETAIL_DIRECTORY);
    await launchApp();
    await sendStory({ slideCount: 2 });
    expect(screen.queryByText(/sent you/)).toBeNull();

    await advanceTime(RESTORATION_DELAY_MS);
    await finishRequests();

    expect(screen.getByText('Claire sent you 2 photos. See them now?')).toBeOnTheScreen();
  });
});

describe('before the details of a short list are restored', () => {
  async function launchWithoutDetails(options) {
    const backlog = await synchronizeBacklog({ storyCount: 2, ...options });
    backlog.holdListing(DETAIL_DIRECTORY);
    await backlog.launchApp();
    return backlog;
  }

  test('a downloaded story is announced', async () => {
    await launchWithoutDetails({ beforeClose: ({ sendStory }) => sendStory() });

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test.each([
    ['its detail', 'GET /stories/:id'],
    ['its file', DOWNLOAD_ROUTE],
  ])('an arrival is announced after a failure of %s', async (_description, route) => {
    const { server, sendStory } = await launchWithoutDetails();
    server.failNext(route, { status: 503, code: 'unavailable' });
    server.failNext(route, { status: 503, code: 'unavailable' });
    await sendStory();

    await advanceSeconds(4);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('an arrival whose file always fails does not block another', async () => {
    const { server, owner, sendStory } = await launchWithoutDetails();
    const failingStory = server.addStory(owner, { slideCount: 1 });
    for (let index = 0; index < 100; index += 1)
      server.failNext(getDisplayRoute(failingStory), { status: 404, code: 'not_found' });

    await sendStory({ updatedAt: '2027-02-01T00:00:00Z' });

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('an arrival does not use the reserved storage', async () => {
    const { files, sendStory, listMediaPaths } = await launchWithoutDetails({
      beforeClose: ({ resizeMediaFiles }) => resizeMediaFiles(2_000_000),
    });
    files.getAvailableByteCount = async () => RESERVED_BYTE_COUNT;
    const expectedPaths = listMediaPaths();

    await sendStory();

    expect(listMediaPaths()).toEqual(expectedPaths);
  });
});

describe('during the first synchronization', () => {
  test("a story is announced while the backlog's detail is fetched", async () => {
    const { launchApp, sendStory, tablet } = createBacklog(2);
    tablet.holdNextResponse('GET /stories/:id');
    await launchApp();

    await sendStory();

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test.each([
    ['story', ({ sendStory }) => sendStory(), QUESTION],
    ['note with a recording', ({ sendVoiceNote }) => sendVoiceNote(), NOTE_TEXT],
  ])("a %s is announced while the backlog's file downloads", async (_kind, send, expectedText) => {
    const backlog = createBacklog(2);
    backlog.tablet.holdNextResponse(DOWNLOAD_ROUTE);
    await backlog.launchApp();

    await send(backlog);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a story of the backlog is not reported with an arrival', async () => {
    const { launchApp, sendStory, tablet, oldStory, listDeliveredIds } = createBacklog(2);
    tablet.holdNextResponse(getDisplayRoute(oldStory, 1));
    await launchApp();

    const story = await sendStory();
    await advanceSeconds(2);

    expect(listDeliveredIds()).toEqual([story.id]);
  });
});

test('an arrival downloads each of its files once', async () => {
  const { launchApp, sendStory, server, listMediaPaths } = createBacklog(2);
  await launchApp();

  await sendStory({ slideCount: 3 });
  await advanceSeconds(2);

  expect(server.getRequests(DOWNLOAD_ROUTE)).toHaveLength(listMediaPaths().length);
});

test('an arrival outside the download budget is neither downloaded nor reported', async () => {
  const { launchApp, server, owner, sendStory, listDeliveredIds } = createBacklog(2);
  await launchApp();
  const video = server.addMediaItem(owner, { kind: 'video', displayByteSize: 5 * 1024 ** 3 });

  const story = await sendStory({ slides: [{ mediaItemId: video.id }] });
  await advanceSeconds(2);

  expect(server.getRequests(`GET /media/${video.id}/display.mp4`)).toEqual([]);
  expect(listDeliveredIds()).not.toContain(story.id);
});

test('a cleanup that was planned before an arrival keeps its file', async () => {
  const { launchApp, server, tablet, files, oldStory, sendStory } = createBacklog(1);
  await launchApp();
  await advanceSeconds(2);
  const { deleteFile } = files;
  let releaseDeletion;
  const release = new Promise((resolve) => {
    releaseDeletion = resolve;
  });
  files.deleteFile = async (path) => {
    if (path.startsWith(MEDIA_DIRECTORY)) await release;
    return deleteFile(path);
  };
  await act(async () => server.collections.stories.deleteRow(oldStory.id));
  await finishRequests();
  await sendStory({ slides: [{ mediaItemId: oldStory.slides[1].mediaItemId }] });
  await act(async () => tablet.setOnline(false));

  await act(async () => releaseDeletion());
  await finishRequests();

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

describe('the status of the newest story after a launch with a long list', () => {
  test('is unknown until the files are listed', async () => {
    const { tablet } = await synchronizeBacklog();

    const { result } = await renderDataHook(tablet, useIsNewestStoryDownloaded);

    expect(result.current).toBeNull();
  });

  test('is downloaded once the files are listed', async () => {
    const { tablet } = await synchronizeBacklog();
    const { result } = await renderDataHook(tablet, useIsNewestStoryDownloaded);

    await advanceTime(RESTORATION_DELAY_MS);

    expect(result.current).toBe(true);
  });
});
