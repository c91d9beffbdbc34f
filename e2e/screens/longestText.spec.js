import { createCallActions } from '../support/calls.js';
import { openTab, tapButton } from '../support/controls.js';
import {
  advanceToSchedule,
  getScheduleTime,
  keepNewestStory,
  scheduleStory,
  updateStory,
  waitForScheduleSync,
} from '../support/player.js';
import { tapMatchingButton } from '../support/screenActions.js';
import { captureAfterText, captureScreen } from '../support/screenCapture.js';
import { OTHER_TIME_ZONE, test } from '../support/screenFixtures.js';

// A name has at most 60 characters, a story's title 80 and a caption 500.
const FAMILY_NAME = 'Marie-Clémentine de la Rochefoucauld-Beauchamp Saint-Laurent';
const SENIOR_NAME = 'Rose-Marguerite Wilhelmina Desrosiers-Archambault de Lavigne';
const STORY_TITLE =
  'The long weekend when all the grandchildren came to stay and nobody slept at all';
const CAPTION = `${STORY_TITLE}. `.repeat(6).trim();
const standIns = { permissions: { defaultStatus: 'granted' }, callMedia: { isSimulated: true } };

async function renameUser({ api }, displayName, timeZone) {
  const { data: user } = await api.get('/me');
  await api.put('/me', { ...user, displayName, country: 'CA', timeZone });
}

async function createLongestTextHousehold(createHousehold, timeZone) {
  const { claire, rose } = await createHousehold({ demoData: ['stories', 'calls'] });
  const story = await keepNewestStory(claire);
  const slides = story.slides.map((slide) => ({ ...slide, caption: CAPTION }));
  await Promise.all([
    renameUser(claire, FAMILY_NAME, timeZone),
    renameUser(rose, SENIOR_NAME, timeZone),
  ]);
  await updateStory(claire, story, { title: STORY_TITLE, slides });
  await scheduleStory(claire, story);
  return { claire, rose };
}

test('longest names and titles on a family phone', async ({
  createHousehold,
  openDevice,
  timezoneId,
  translate,
}) => {
  const { claire } = await createLongestTextHousehold(createHousehold, timezoneId);
  const page = await openDevice({ account: claire, standIns, timeZone: OTHER_TIME_ZONE });
  for (const tab of ['home', 'stories', 'family']) {
    await openTab(page, translate(`common.tabs.${tab}`));
    await captureScreen(page, `longest-${tab}`);
  }
  for (const [name, key] of [
    ['device-status', 'care.status.title'],
    ['guided-picker', 'calls.guided.title'],
    ['contacts', 'calls.contacts.title'],
    ['schedules', 'schedules.title'],
    ['group-plan', 'plans.title'],
  ]) {
    await tapMatchingButton(page, translate(key, { name: SENIOR_NAME }));
    await captureScreen(page, `longest-${name}`);
    await tapButton(page, translate('common.back'));
  }
});

test('longest names and titles on the senior’s device', async ({
  createHousehold,
  openDevice,
  timezoneId,
  translate,
}) => {
  const { answerCall, getButton, placeCall } = createCallActions(translate);
  const { claire, rose } = await createLongestTextHousehold(createHousehold, timezoneId);
  const clockTime = getScheduleTime(-300, timezoneId);
  const page = await openDevice({ account: rose, standIns, clockTime });
  await waitForScheduleSync(page);
  await captureAfterText(page, STORY_TITLE, 'longest-home-senior');
  await advanceToSchedule(page);
  await captureAfterText(page, translate('common.yes'), 'longest-story-prompt');
  await getButton(page, 'common.yes').tap();
  await captureAfterText(page, CAPTION, 'longest-player');
  await getButton(page, 'common.home').tap();
  await tapMatchingButton(page, translate('home.actions.call'));
  await captureAfterText(page, FAMILY_NAME, 'longest-contacts-senior');

  const familyPage = await openDevice({ account: claire, standIns });
  await openTab(familyPage, translate('common.tabs.family'));
  await placeCall(familyPage, 'video', SENIOR_NAME);
  await captureAfterText(page, translate('calls.answer'), 'longest-call-incoming');
  await answerCall(page);
  await captureAfterText(page, translate('calls.controls.camera'), 'longest-call-video');
});
