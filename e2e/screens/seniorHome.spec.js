import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays, format } from 'date-fns';
import { tapButton } from '../support/controls.js';
import { setViewport } from '../support/device.js';
import { findClippedRows } from '../support/layoutAudit.js';
import { keepNewestStory, updateStory } from '../support/player.js';
import { tapMatchingButton } from '../support/screenActions.js';
import { captureScreen, captureSeniorScreen } from '../support/screenCapture.js';
import { expect, LONG_WORD_TITLE, SENIOR_TAG, test } from '../support/screenFixtures.js';
import { createEvent } from '../support/server.js';

const DEMO_DATA = ['profiles', 'stories', 'events', 'notice_cards', 'messages', 'routines'];
const NEXT_EVENT_PATTERN = /(with|avec) Claire/;

// The weather stand-in derives daylight from the longitude, at 4 minutes a degree.
const buildSettings = (timeZone) => ({
  weatherLocation: { name: 'Home', latitude: 45.5, longitude: tzOffset(timeZone, new Date()) / 4 },
});

function formatDay(timeZone, dayOffset, time = '00:00') {
  return `${format(addDays(TZDate.tz(timeZone), dayOffset), 'yyyy-MM-dd')}T${time}:00`;
}

async function listStories({ api }) {
  const { items } = (await api.get('/stories')).data;
  return Promise.all(items.map(async ({ id }) => (await api.get(`/stories/${id}`)).data));
}

function markSeen({ api }, stories) {
  const playLog = { startedAt: new Date().toISOString(), secondsWatched: 9, trigger: 'featured' };
  return Promise.all(
    stories.map(({ id }) =>
      api.put(`/play-logs/${crypto.randomUUID()}`, { ...playLog, storyId: id }),
    ),
  );
}

async function addLongWords(claire, timeZone) {
  const titles = ['Wilhelminagrethe', 'Le déménagement', LONG_WORD_TITLE];
  const stories = await listStories(claire);
  for (const [index, story] of stories.entries()) {
    await updateStory(claire, story, { title: titles[index % titles.length] });
  }
  const start = formatDay(timeZone, 0, '18:00');
  await createEvent(claire, { title: LONG_WORD_TITLE, note: LONG_WORD_TITLE, start });
  await createEvent(claire, {
    title: 'Paul',
    allDay: true,
    start: formatDay(timeZone, -3),
    end: formatDay(timeZone, 1),
  });
}

async function expectNextEventInView(page) {
  for (const viewportName of ['tablet', 'tabletPortrait', 'phone']) {
    await setViewport(page, viewportName);
    await expect(page.getByText(NEXT_EVENT_PATTERN)).toBeInViewport({ ratio: 1 });
  }
}

test(
  'the senior’s Home and week',
  SENIOR_TAG,
  async ({ createHousehold, openDevice, timezoneId, translate }) => {
    const { rose } = await createHousehold({ demoData: DEMO_DATA });
    await markSeen(rose, (await listStories(rose)).slice(1));
    const page = await openDevice({ account: rose, settings: buildSettings(timezoneId) });
    await tapButton(page, translate('common.no'));
    await expect(page.getByText('°C')).toBeAttached();
    await expect(page.getByText(translate('common.new'), { exact: true })).toBeAttached();
    await captureSeniorScreen(page, 'senior-home');
    await expectNextEventInView(page);

    await tapMatchingButton(page, NEXT_EVENT_PATTERN);
    await expect(page.getByText(translate('home.week.read'))).toBeVisible();
    await captureSeniorScreen(page, 'my-week');
  },
);

test(
  'long words and unseen stories',
  SENIOR_TAG,
  async ({ createHousehold, openDevice, timezoneId, translate }) => {
    const { claire, rose } = await createHousehold({ demoData: DEMO_DATA });
    await addLongWords(claire, timezoneId);
    const page = await openDevice({
      account: rose,
      settings: buildSettings(timezoneId),
      standIns: { speech: { isManual: true } },
    });
    await tapButton(page, translate('common.no'));
    await expect(page.getByText('°C')).toBeAttached();
    await captureSeniorScreen(page, 'senior-home-long-words');
    await expectNextEventInView(page);

    await tapButton(page, translate('common.scrollDown'));
    await captureScreen(page, 'senior-home-second-page');
    expect(await page.evaluate(findClippedRows)).toEqual([]);

    await tapMatchingButton(page, NEXT_EVENT_PATTERN);
    await tapMatchingButton(page, translate('home.week.read'));
    await captureSeniorScreen(page, 'my-week-reading');
  },
);

test(
  'simple mode with a visit in progress',
  SENIOR_TAG,
  async ({ createHousehold, openDevice, timezoneId }) => {
    const { claire, rose } = await createHousehold({ demoData: ['profiles', 'stories', 'events'] });
    await addLongWords(claire, timezoneId);
    const page = await openDevice({ account: rose, settings: { simpleMode: true } });
    await expect(page.getByText('Paul')).toBeAttached();
    await captureSeniorScreen(page, 'senior-home-simple');
    await expectNextEventInView(page);
  },
);

test(
  'a week of one day',
  SENIOR_TAG,
  async ({ createHousehold, openDevice, timezoneId, translate }) => {
    const { claire, rose } = await createHousehold({ demoData: [] });
    await createEvent(claire, { title: 'Paul', allDay: true, start: formatDay(timezoneId, 0) });
    const page = await openDevice({ account: rose });

    await tapMatchingButton(page, 'Paul');
    await expect(page.getByText(translate('home.week.read'))).toBeVisible();
    await captureSeniorScreen(page, 'my-week-one-day');
  },
);

test(
  'an empty week',
  SENIOR_TAG,
  async ({ createHousehold, openDevice, timezoneId, translate }) => {
    const { claire, rose } = await createHousehold({ demoData: ['profiles', 'stories'] });
    await keepNewestStory(claire);
    await createEvent(claire, {
      title: LONG_WORD_TITLE,
      start: formatDay(timezoneId, 400, '09:30'),
    });
    const page = await openDevice({ account: rose });
    await expect(page.getByText(LONG_WORD_TITLE)).toBeAttached();
    await captureSeniorScreen(page, 'senior-home-sparse');

    await tapMatchingButton(page, LONG_WORD_TITLE);
    await expect(page.getByText(translate('home.week.empty.message'))).toBeVisible();
    await captureSeniorScreen(page, 'my-week-empty');
  },
);
