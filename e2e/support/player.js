import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { expect } from '@playwright/test';
import { parse } from 'date-fns/parse';

export const SCHEDULE_TIME_OF_DAY = '10:00';
/** The options of createHousehold and openDevice that make the group's wall clock read UTC. */
export const UTC_ZONE = { timeZone: 'UTC' };

/** Returns today's SCHEDULE_TIME_OF_DAY in timeZone, moved by offsetSec. */
export function getScheduleTime(offsetSec, timeZone = UTC_ZONE.timeZone) {
  const scheduleTime = parse(SCHEDULE_TIME_OF_DAY, 'HH:mm', TZDate.tz(timeZone));
  return new Date(scheduleTime.getTime() + offsetSec * 1000);
}

/** Deletes all demo stories but the newest, which has three photos, and returns its detail. */
export async function keepNewestStory({ api }) {
  const { items } = (await api.get('/stories')).data;
  const [newest, ...others] = items.sort((first, second) =>
    second.updatedAt.localeCompare(first.updatedAt),
  );
  await Promise.all(others.map(({ id }) => api.delete(`/stories/${id}`)));
  return (await api.get(`/stories/${newest.id}`)).data;
}

export function updateStory({ api }, story, changes) {
  const { albumId, title, mode, narration, featured, slides } = { ...story, ...changes };
  return api.put(`/stories/${story.id}`, {
    albumId,
    title,
    mode,
    narration,
    featured,
    slides: slides.map(({ mediaItemId, caption }) => ({ mediaItemId, caption })),
    updatedAt: new Date().toISOString(),
  });
}

export function scheduleStory({ api }, story) {
  return api.put(`/schedules/${randomUUID()}`, {
    storyId: story.id,
    timeOfDay: SCHEDULE_TIME_OF_DAY,
    days: [0, 1, 2, 3, 4, 5, 6],
    enabled: true,
    updatedAt: new Date().toISOString(),
  });
}

export async function waitForScheduleSync(page) {
  await page.waitForFunction(
    () => globalThis.verandaStandIns?.notifications.scheduledNotifications.length > 0,
  );
}

/** Moves the page's clock to the schedule's time, and fires the timers on the way once. */
export async function advanceToSchedule(page) {
  const remainingMs = await page.evaluate(
    ([hour, minute]) => new Date().setHours(hour, minute, 0, 0) - Date.now(),
    SCHEDULE_TIME_OF_DAY.split(':'),
  );
  await page.clock.fastForward(Math.max(remainingMs, 0));
}

export async function waitForDownloads(page, mediaItemIds) {
  const listPaths = () =>
    page.evaluate(async () => {
      const files = await globalThis.verandaStandIns.files.listFiles('account/media');
      return files.map(({ path }) => path);
    });
  const expectedPaths = mediaItemIds.map((id) => expect.stringContaining(`${id}.display`));
  await expect.poll(listPaths).toEqual(expect.arrayContaining(expectedPaths));
}

export async function speakAnswer(page, transcript) {
  await page.waitForFunction(() => globalThis.verandaStandIns.recognition.isListening());
  await page.evaluate(
    (text) => globalThis.verandaStandIns.recognition.emitTranscript(text),
    transcript,
  );
}

/** Returns every `{text, language}` that the page has spoken. */
export function listUtterances(page) {
  return page.evaluate(() => globalThis.verandaStandIns.speech.utterances);
}

export function openFeaturedStory(page, story) {
  return page.getByRole('button', { name: story.title }).tap();
}

export function getSlide(page) {
  return page.getByRole('img', { name: /^(Photo|Vid[eé]o) \d+ (of|sur) / });
}

/** Returns the zoom and the horizontal offset, in pixels, of the current slide. */
export function readSlideTransform(page) {
  return getSlide(page).evaluate((slide) => {
    const matrix = new DOMMatrix(getComputedStyle(slide.firstElementChild).transform);
    return { zoom: matrix.a, offsetX: matrix.e };
  });
}
