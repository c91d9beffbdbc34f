import { tapButton } from '../support/controls.js';
import { createPhotoStory } from '../support/photoFrame.js';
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
import { suspendRequests } from '../support/screenActions.js';
import {
  captureAfterText,
  captureScreen,
  captureScreenVariants,
  captureSeniorScreen,
} from '../support/screenCapture.js';
import { expect, LONG_WORD_TITLE, SENIOR_TAG, test } from '../support/screenFixtures.js';
import { dragTouch } from '../support/touch.js';

test('story player', async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData: ['profiles', 'stories'] });
  const story = await keepNewestStory(claire);
  const page = await openDevice({ account: rose });
  await openFeaturedStory(page, story);
  await captureScreenVariants(page, 'player');

  await tapButton(page, translate('player.zoomIn'));
  await captureScreen(page, 'player-zoomed');

  await tapButton(page, translate('common.next'));
  await dragTouch(getSlide(page), { x: -150 });
  await captureScreen(page, 'player-last-slide');

  const narration = `${story.slides.map(({ caption }) => caption).join(' ')} `.repeat(12);
  await updateStory(claire, story, { mode: 'album', narration });
  await expect(page.getByText(narration.trim())).toBeVisible();
  await captureScreenVariants(page, 'player-long-narration');

  await claire.api.delete(`/stories/${story.id}`);
  await expect(page.getByText(translate('player.deleted.title'))).toBeVisible();
  await captureScreen(page, 'player-deleted');
});

test('long story', SENIOR_TAG, async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData: ['profiles', 'stories'] });
  const story = await keepNewestStory(claire);
  const slides = [...story.slides, ...story.slides, ...story.slides];
  await updateStory(claire, story, { title: LONG_WORD_TITLE, slides });
  const page = await openDevice({ account: rose });
  await openFeaturedStory(page, { title: LONG_WORD_TITLE });
  await captureSeniorScreen(page, 'player-opening');

  await tapButton(page, translate('common.next'));
  await tapButton(page, translate('common.next'));
  await captureSeniorScreen(page, 'player-midway');

  await tapButton(page, translate('common.home'));
  await openFeaturedStory(page, { title: LONG_WORD_TITLE });
  await captureSeniorScreen(page, 'player-resume');
  await captureScreenVariants(page, 'player-resume');
});

test('story of one photo', SENIOR_TAG, async ({ createHousehold, openDevice }) => {
  const { claire, rose } = await createHousehold({ demoData: ['profiles'] });
  const photo = { photoName: 'family', isPortrait: true, caption: 'All three of us, at last.' };
  const story = await createPhotoStory(claire, LONG_WORD_TITLE, [photo]);
  const page = await openDevice({ account: rose });
  await openFeaturedStory(page, story);
  await captureSeniorScreen(page, 'player-one-photo');
});

test('story that has not arrived', async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData: ['profiles', 'stories'] });
  const deletedStory = await keepNewestStory(claire);
  await claire.api.delete(`/stories/${deletedStory.id}`);
  const page = await openDevice({ account: rose });
  const story = { ...deletedStory, id: crypto.randomUUID() };
  const detailPattern = `**/stories/${story.id}`;
  const failRequests = await suspendRequests(page, detailPattern);
  await page.route(new RegExp(story.slides[0].mediaItemId), (route) => route.abort());
  await updateStory(claire, story, {});
  await openFeaturedStory(page, story);
  await captureScreen(page, 'player-loading', { isLoading: true });

  await failRequests();
  await expect(page.getByText(translate('player.notDownloaded.title'))).toBeVisible();
  await captureScreen(page, 'player-not-downloaded');

  await page.unroute(detailPattern);
  await updateStory(claire, story, { featured: false });
  await expect(page.getByText(translate('player.photoUnavailable'))).toBeVisible();
  await captureScreen(page, 'player-photo-unavailable');
});

test('story whose video cannot play', async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData: ['stories'] });
  const story = await keepNewestStory(claire);
  let videoFields = { uploadState: 'uploading', displayUrl: null };
  async function replaceSlidesWithVideo(route) {
    const response = await route.fetch();
    const json = await response.json();
    const [slide] = json.slides;
    Object.assign(slide.mediaItem, { kind: 'video', durationMs: 42_000, ...videoFields });
    await route.fulfill({ response, json: { ...json, slides: [slide] } });
  }
  const page = await openDevice({
    account: rose,
    // The narration never ends, so the player stays on the slide.
    standIns: { speech: { isManual: true } },
    beforeLaunch: (newPage) => newPage.route(`**/stories/${story.id}`, replaceSlidesWithVideo),
  });
  await openFeaturedStory(page, story);
  await captureAfterText(page, translate('player.notReady.title'), 'player-not-ready');

  // displayUrl remains a photo's, which the video player cannot decode.
  videoFields = { posterUrl: story.slides[0].mediaItem.displayUrl };
  await updateStory(claire, story, { featured: false });
  await captureAfterText(page, translate('player.videoUnavailable'), 'player-video-error');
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
