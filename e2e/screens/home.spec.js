import { randomUUID } from 'node:crypto';
import { tzOffset } from '@date-fns/tz';
import { tapButton } from '../support/controls.js';
import { disconnectNetwork, setViewport } from '../support/device.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { expect, OTHER_TIME_ZONE, test } from '../support/screenFixtures.js';

const HOME_DEMO_DATA = ['profiles', 'stories', 'events', 'notice_cards'];
const settings = { weatherLocation: { name: 'Montréal', latitude: 45.5, longitude: -73.6 } };
// Any three of the four demo stories include one of these two.
const FEATURED_TITLE_PATTERN = /Julie|Th[eé]o/;
const BYLINE_PATTERN = /(From|Par) (Claire|Marc)/;
const LONG_TEXT =
  'Le grand anniversaire de mariage de Marguerite et Jean-Baptiste au bord du lac, avec tous les enfants et les petits-enfants';

async function waitForHome(page, ...texts) {
  await expect(page.getByRole('timer')).toBeVisible();
  for (const text of texts) await expect(page.getByText(text).first()).toBeAttached();
}

async function captureHomeVariants(page, name) {
  await captureScreenVariants(page, name);
  await setViewport(page, 'tabletPortrait');
  await captureScreen(page, `${name}--tabletPortrait-light`);
  await setViewport(page, 'phone');
}

async function addLongestContent({ api }) {
  const putRow = (path, row) => api.put(path, { ...row, updatedAt: new Date().toISOString() });
  const [, { id: storyId }] = (await api.get('/stories')).data.items;
  const { data: story } = await api.get(`/stories/${storyId}`);
  await putRow(`/stories/${storyId}`, { ...story, title: LONG_TEXT.slice(0, 80) });

  const start = '2020-01-01T18:00:00';
  const event = { title: LONG_TEXT.slice(0, 100), start, end: start, recurrence: 'daily' };
  await putRow(`/events/${randomUUID()}`, event);

  const card = { label: LONG_TEXT.slice(0, 40), value: LONG_TEXT.slice(0, 120), order: 10 };
  await putRow(`/notice-cards/${randomUUID()}`, card);
  for (let order = 11; order < 17; order += 1) {
    await putRow(`/notice-cards/${randomUUID()}`, {
      label: 'Taxi',
      value: `555-01${order}`,
      order,
    });
  }
}

test('senior Home', async ({ createHousehold, openDevice, timezoneId, translate }) => {
  const { rose } = await createHousehold({ demoData: [...HOME_DEMO_DATA, 'messages'] });
  // The weather stand-in derives daylight from the longitude, at 4 minutes a degree.
  const weatherLocation = {
    ...settings.weatherLocation,
    longitude: tzOffset(timezoneId, new Date()) / 4,
  };
  const page = await openDevice({ account: rose, settings: { weatherLocation } });
  await tapButton(page, translate('common.no'));
  await waitForHome(
    page,
    '°C',
    '514 555-0142',
    FEATURED_TITLE_PATTERN,
    translate('home.actions.messages'),
  );
  await captureHomeVariants(page, 'home-senior');

  await disconnectNetwork(page);
  await waitForHome(page, translate('weather.updated', { time: '' }));
  await captureScreen(page, 'home-senior-offline');
});

test('senior Home shows the clock, the next event and a photo without scrolling', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { rose } = await createHousehold({ demoData: [...HOME_DEMO_DATA, 'messages'] });
  const page = await openDevice({ account: rose, settings });
  await tapButton(page, translate('common.no'));
  await waitForHome(page, '°C', '514 555-0142', translate('home.actions.messages'));
  const photo = page.getByRole('button', { name: BYLINE_PATTERN }).first().locator('img').last();

  for (const element of [page.getByRole('timer'), page.getByText(/(with|avec) Claire/), photo]) {
    await expect(element).toBeInViewport({ ratio: 0.95 });
  }
});

test('simple Home', async ({ createHousehold, openDevice }) => {
  const { rose } = await createHousehold({ demoData: HOME_DEMO_DATA });
  const page = await openDevice({ account: rose, settings: { simpleMode: true } });
  await waitForHome(page, /(with|avec) Claire/, BYLINE_PATTERN);
  await captureHomeVariants(page, 'home-simple');
});

test('family Home', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: HOME_DEMO_DATA });
  const page = await openDevice({ account: claire, settings, timeZone: OTHER_TIME_ZONE });
  await waitForHome(page, '°C', '514 555-0142', FEATURED_TITLE_PATTERN);
  await captureHomeVariants(page, 'home-family');

  await disconnectNetwork(page);
  await waitForHome(page, translate('common.offline'));
  await captureScreen(page, 'home-family-offline');
});

test('overfull Home', async ({ createHousehold, openDevice }) => {
  const { claire, rose } = await createHousehold({ demoData: HOME_DEMO_DATA });
  await addLongestContent(claire);
  const page = await openDevice({ account: rose, settings });
  await waitForHome(page, '°C', '555-0116');
  await captureHomeVariants(page, 'home-overfull');

  await page.getByText('555-0116').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-overfull-end');
});

test('empty Home', async ({ createHousehold, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ plan: 'none', demoData: [] });
  const familyPage = await openDevice({ account: claire });
  await waitForHome(familyPage, translate('home.featured.addFirstStory'));
  await captureHomeVariants(familyPage, 'home-family-empty');

  const seniorPage = await openDevice({ account: rose, settings });
  await waitForHome(seniorPage, '°C');
  await captureHomeVariants(seniorPage, 'home-senior-empty');
});

test('senior Home without stories', async ({ createHousehold, openDevice }) => {
  const { rose } = await createHousehold({ demoData: ['events', 'notice_cards'] });
  const page = await openDevice({ account: rose, settings });
  await waitForHome(page, '°C', '514 555-0142');
  await captureScreen(page, 'home-senior-no-stories');
  await setViewport(page, 'tablet');
  await captureScreen(page, 'home-senior-no-stories--tablet-light');
});

test('senior Home with only stories', async ({ createHousehold, openDevice }) => {
  const { claire, rose } = await createHousehold({ demoData: ['stories'] });
  const page = await openDevice({ account: rose });
  await waitForHome(page, FEATURED_TITLE_PATTERN);
  await captureScreen(page, 'home-senior-three-stories');

  const olderStories = (await claire.api.get('/stories')).data.items.slice(2);
  await Promise.all(olderStories.map(({ id }) => claire.api.delete(`/stories/${id}`)));
  for (const { title } of olderStories) await expect(page.getByText(title)).toBeHidden();
  await captureScreen(page, 'home-senior-two-stories');
  await setViewport(page, 'tablet');
  await captureScreen(page, 'home-senior-two-stories--tablet-light');
});

test('senior Home at the other project’s text size', async ({
  createHousehold,
  fontScale,
  openDevice,
}) => {
  const { rose } = await createHousehold({ demoData: HOME_DEMO_DATA });
  const otherFontScale = fontScale === 100 ? 200 : 100;
  const page = await openDevice({
    account: rose,
    settings: { ...settings, fontScale: otherFontScale },
  });
  await waitForHome(page, '°C', '514 555-0142', FEATURED_TITLE_PATTERN);
  for (const viewportName of ['phone', 'small', 'tablet']) {
    await setViewport(page, viewportName);
    await captureScreen(page, `home-senior-${otherFontScale}--${viewportName}-light`);
  }
});
