import { NOTICE_CARDS } from '../../src/api/calendar/noticeCards';
import { STORIES } from '../../src/api/stories';
import { selectSettings, settingsUpdated } from '../../src/store/settingsSlice';
import { saveRow } from '../../src/sync/outbox/outboxWrites';
import { getCachedStoryDetail } from '../../src/sync/stories/storyDetails';
import { saveStory } from '../../src/sync/stories/storyWrites';
import { SYNC_INTERVAL_MS } from '../../src/sync/syncEngine';
import { ANDROID_MAX_VALUE_LENGTH } from '../standIns';
import {
  advanceTime,
  buildGalleryDraft,
  createHousehold,
  DAY_MS,
  HOUR_MS,
  launchRuntime,
  setUpDataTests,
  silenceStorageErrors,
  waitForCacheSave,
} from '../support/dataRuntime';
import { buildCardRow } from '../support/events';

setUpDataTests();

const getCachePath = (user) => `account/queryCache-${user.id}.json`;

describe('kill', () => {
  /** Saves a story, kills the app after stepCount I/O steps, restarts offline, then reconnects. */
  async function saveStoryWithKill(stepCount) {
    const { server, phone } = createHousehold();
    const app = await launchRuntime(phone);
    const onAcknowledged = jest.fn();
    app.haltAfterSteps(stepCount);
    saveStory(app, buildGalleryDraft()).then(onAcknowledged);
    await advanceTime();
    const wasInterrupted = app.isHalted();

    phone.setOnline(false);
    const nextApp = await app.restart();
    const offlineStoryCount = nextApp.getRows(STORIES).length;
    phone.setOnline(true);
    await advanceTime();
    await nextApp.stop();
    return {
      stepCount,
      wasInterrupted,
      wasAcknowledged: onAcknowledged.mock.calls.length > 0,
      offlineStoryCount,
      serverWriteCount: server.collections.stories.appliedWrites.length,
      mediaItemCount: server.mediaItems.size,
      unsentCount: nextApp.getEntries().length + nextApp.getUploads().length,
    };
  }

  test('an acknowledged story stays visible and arrives exactly once after a kill at any step', async () => {
    const results = [];
    do results.push(await saveStoryWithKill(results.length));
    while (results.at(-1).wasInterrupted);

    const savedResults = results.filter(
      (result) => result.wasAcknowledged || result.offlineStoryCount > 0,
    );
    expect(savedResults.length).toBeGreaterThan(10);
    for (const result of savedResults) {
      expect(result).toEqual({
        ...result,
        offlineStoryCount: 1,
        serverWriteCount: 1,
        mediaItemCount: 3,
      });
    }
    expect(results.filter(({ unsentCount }) => unsentCount > 0)).toEqual([]);
  });
});

describe('lost response', () => {
  test("the replay does not overwrite another device's later edit", async () => {
    const { phone, cards, group } = createHousehold();
    const app = await launchRuntime(phone);
    phone.loseNextResponse('PUT /notice-cards/:id');
    const { id } = await saveRow(app, NOTICE_CARDS, buildCardRow({ value: 'earlier' }));
    await advanceTime();
    cards.storeRow(group.id, { id, value: 'later' });
    await advanceTime(1000);

    expect(app.getRows(NOTICE_CARDS)).toMatchObject([{ value: 'later' }]);
    expect(app.getEntries()).toEqual([]);
  });
});

describe('full storage', () => {
  beforeEach(silenceStorageErrors);

  test('a setting that could not be written is written once there is space', async () => {
    const { phone } = createHousehold();
    const app = await launchRuntime(phone);
    phone.services.keyValueStorage.isFull = true;
    app.store.dispatch(settingsUpdated({ fontScale: 180 }));
    await advanceTime();
    phone.services.keyValueStorage.isFull = false;
    await advanceTime(SYNC_INTERVAL_MS);

    expect(selectSettings((await app.restart()).store.getState()).fontScale).toBe(180);
  });

  test('a save rejects with device_storage_full and is never sent', async () => {
    const { phone, cards } = createHousehold();
    const app = await launchRuntime(phone);
    phone.services.files.capacityBytes = 0;

    await expect(saveRow(app, NOTICE_CARDS, buildCardRow({ value: 'new' }))).rejects.toMatchObject({
      code: 'device_storage_full',
    });
    await advanceTime();
    expect([...app.getRows(NOTICE_CARDS), ...cards.appliedWrites]).toEqual([]);
  });

  test('a failed save keeps the unsent edit that it would have superseded', async () => {
    const { phone, cards } = createHousehold();
    const app = await launchRuntime(phone);
    phone.setOnline(false);
    const { id } = await saveRow(app, NOTICE_CARDS, buildCardRow({ value: 'acknowledged' }));
    phone.services.files.capacityBytes = 0;
    await expect(saveRow(app, NOTICE_CARDS, { id, value: 'refused' })).rejects.toThrow('outbox');
    phone.setOnline(true);
    await advanceTime();

    expect(cards.appliedWrites).toMatchObject([{ value: 'acknowledged' }]);
  });

  test('saving works again once there is space', async () => {
    const { phone, cards } = createHousehold();
    phone.services.files.capacityBytes = 0;
    const app = await launchRuntime(phone);
    phone.services.files.capacityBytes = 1_000_000;
    await saveRow(app, NOTICE_CARDS, buildCardRow({ value: 'new' }));
    await advanceTime();

    expect(cards.appliedWrites).toHaveLength(1);
  });
});

describe('damaged cache file', () => {
  beforeEach(silenceStorageErrors);

  test.each([
    '',
    '{"buster":"1","timest',
    '[]',
    '{"buster":"1","timestamp":1,"clientState":{"queries":[7]}}',
  ])('content %p loses neither the outbox nor the downloads', async (content) => {
    const { server, owner, senior, tablet, cards } = createHousehold();
    server.addStory(owner);
    const app = await launchRuntime(tablet);
    tablet.setOnline(false);
    await saveRow(app, NOTICE_CARDS, buildCardRow({ value: 'unsent' }));
    tablet.services.files.contents.set(getCachePath(senior), content);
    const nextApp = await app.restart();
    await advanceTime(HOUR_MS);
    expect(nextApp.localMedia.listFiles()).toHaveLength(4);

    tablet.setOnline(true);
    await advanceTime();

    expect(nextApp.getRows(STORIES)).toHaveLength(1);
    expect(cards.appliedWrites).toHaveLength(1);
  });
});

describe.each([
  ['behind', DAY_MS],
  ['ahead', -DAY_MS],
])('device clock a day %s', (direction, clockOffsetMs) => {
  /** Performs the edits an hour apart while the restarted phone is offline; returns the winner. */
  async function resolveEdits(editorNames) {
    const { server, phone, cards, group } = createHousehold();
    server.clockOffsetMs = clockOffsetMs;
    const { id } = cards.storeRow(group.id, buildCardRow({ value: 'original' }));
    const firstApp = await launchRuntime(phone);
    await waitForCacheSave();
    phone.setOnline(false);
    const app = await firstApp.restart();
    for (const value of editorNames) {
      await (value === 'phone'
        ? saveRow(app, NOTICE_CARDS, { id, value })
        : cards.storeRow(group.id, { id, value }));
      await advanceTime(HOUR_MS);
    }
    phone.setOnline(true);
    await advanceTime();
    return cards.getRow(id).value;
  }

  test('its later edit wins', async () => {
    expect(await resolveEdits(['server', 'phone'])).toBe('phone');
  });

  test('its earlier edit loses', async () => {
    expect(await resolveEdits(['phone', 'server'])).toBe('server');
  });
});

test('settings, an outbox over 2 MB and a 3 MB cache survive a restart', async () => {
  const { server, owner, phone } = createHousehold();
  const { files } = phone.services;
  // Below the download reserve, so that the test downloads no media.
  files.capacityBytes = 100_000_000;
  const captions = Array(1000).fill('x'.repeat(500));
  const stories = Array.from({ length: 3 }, () => server.addStory(owner, { captions }));
  const app = await launchRuntime(phone);
  await waitForCacheSave();
  phone.setOnline(false);
  app.store.dispatch(settingsUpdated({ fontScale: 180 }));
  for (const story of stories.slice(0, 2)) await saveStory(app, { ...story, title: 'Edited' });
  const detailFiles = await files.listFiles('account/details');
  expect(detailFiles.reduce((sum, { byteSize }) => sum + byteSize, 0)).toBeGreaterThan(3_000_000);
  expect(files.contents.get('account/outbox.json').length).toBeGreaterThan(
    ANDROID_MAX_VALUE_LENGTH,
  );

  const nextApp = await app.restart();

  expect(selectSettings(nextApp.store.getState()).fontScale).toBe(180);
  expect(nextApp.getEntries().map(({ body }) => body.slides.length)).toEqual([1000, 1000]);
  expect(getCachedStoryDetail(nextApp, stories[2].id).slides).toHaveLength(1000);
});
