import { expect, test } from '../support/fixtures.js';
import {
  advanceToSchedule,
  getScheduleTime,
  getSlide,
  keepNewestStory,
  openFeaturedStory,
  scheduleStory,
  updateStory,
  UTC_ZONE,
  waitForScheduleSync,
} from '../support/player.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { dragTouch } from '../support/touch.js';

const SETTINGS = { autoReturnSec: 600 };

test('story player', async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData: ['profiles', 'stories'] });
  const story = await keepNewestStory(claire);
  const page = await openDevice({ account: rose, settings: SETTINGS });
  const tapButton = (key) => page.getByRole('button', { name: translate(key), exact: true }).tap();
  await openFeaturedStory(page, story);
  await captureScreenVariants(page, 'player');

  await tapButton('player.zoomIn');
  await captureScreen(page, 'player-zoomed');

  await tapButton('common.next');
  await dragTouch(getSlide(page), { x: -150 });
  await captureScreen(page, 'player-last-slide');

  const narration = `${story.slides.map(({ caption }) => caption).join(' ')} `.repeat(12);
  await updateStory(claire, story, { mode: 'album', narration });
  await expect(page.getByText(narration.trim())).toBeVisible();
  await captureScreenVariants(page, 'player-long-narration');

  await tapButton('player.sendReaction');
  await captureScreen(page, 'player-reaction-sent');

  await claire.api.delete(`/stories/${story.id}`);
  await expect(page.getByText(translate('player.deleted.title'))).toBeVisible();
  await captureScreen(page, 'player-deleted');
});

test('story that has not arrived', async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData: ['profiles', 'stories'] });
  const deletedStory = await keepNewestStory(claire);
  await claire.api.delete(`/stories/${deletedStory.id}`);
  const page = await openDevice({ account: rose, settings: SETTINGS });
  const story = { ...deletedStory, id: crypto.randomUUID() };
  const detailPattern = `**/stories/${story.id}`;
  const heldRoutes = [];
  await page.route(detailPattern, (route) => heldRoutes.push(route));
  await page.route(new RegExp(story.slides[0].mediaItemId), (route) => route.abort());
  await updateStory(claire, story, {});
  await openFeaturedStory(page, story);
  await captureScreen(page, 'player-loading');

  await page.route(detailPattern, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText(translate('player.notDownloaded.title'))).toBeVisible();
  await captureScreen(page, 'player-not-downloaded');

  await page.unroute(detailPattern);
  await updateStory(claire, story, { featured: false });
  await expect(page.getByText(translate('player.photoUnavailable'))).toBeVisible();
  await captureScreen(page, 'player-photo-unavailable');
});

test('scheduled prompt', async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({
    demoData: ['profiles', 'stories'],
    ...UTC_ZONE,
  });
  await scheduleStory(claire, await keepNewestStory(claire));
  const page = await openDevice({
    account: rose,
    clockTime: getScheduleTime(-60),
    standIns: { permissions: { defaultStatus: 'granted' } },
    ...UTC_ZONE,
  });
  await waitForScheduleSync(page);
  await advanceToSchedule(page);
  await expect(page.getByText(translate('prompts.voiceHints.yesNo'))).toBeVisible();
  await captureScreenVariants(page, 'story-prompt');

  await page.waitForFunction(() => globalThis.verandaStandIns.recognition.isListening());
  await page.evaluate(() => globalThis.verandaStandIns.recognition.emitEnd({ canRestart: false }));
  await captureScreen(page, 'story-prompt-without-voice');
});
