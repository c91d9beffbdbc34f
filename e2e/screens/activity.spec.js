import { getButton, openTab, tapButton } from '../support/controls.js';
import { disconnectNetwork } from '../support/device.js';
import { keepNewestStory } from '../support/player.js';
import { tapMatchingButton } from '../support/screenActions.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';
import { openFamilyRow } from '../support/stats.js';

const DEMO_DATA = [
  'profiles',
  'stories',
  'albums',
  'events',
  'notice_cards',
  'calls',
  'care',
  'stats',
  'exchange',
];
const weatherLocation = { name: 'Montréal', latitude: 45.5, longitude: -73.6 };

test('Today and the history', async ({ createHousehold, openDevice, translate }) => {
  const { claire, marc } = await createHousehold({ demoData: DEMO_DATA });
  await marc.api.patch('/group/senior-device/settings', { fontScale: 120, simpleMode: false });
  const page = await openDevice({ account: claire, settings: { weatherLocation } });
  await expect(getButton(page, translate('activity.today.closeCalls'))).toBeVisible();
  await captureScreenVariants(page, 'today');

  await tapMatchingButton(page, translate('activity.today.title', { name: 'Rose' }));
  await expect(page.getByTestId('history-list')).toContainText('Marc');
  await captureScreenVariants(page, 'history');
  await tapButton(page, translate('common.back'));
  await tapButton(page, translate('activity.today.closeCalls'));
  await captureScreen(page, 'today-settled');

  await openTab(page, translate('common.tabs.family'));
  await getButton(page, translate('stats.title')).evaluate((row) =>
    row.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'family-previews');
});

test('the history of removed stories, offline', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: ['stories', 'stats'] });
  await keepNewestStory(claire);
  const page = await openDevice({ account: claire });
  await openFamilyRow(page, translate, 'activity.history.title');
  await expect(page.getByTestId('history-list')).toContainText(
    translate('activity.story.unavailable'),
  );

  await disconnectNetwork(page);

  await expect(page.getByText(translate('activity.history.offline'))).toBeVisible();
  await captureScreen(page, 'history-offline');
});

test('Today and the history without activity', async ({
  createHousehold,
  openDevice,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire });
  await expect(page.getByText(translate('activity.today.empty'))).toBeVisible();
  await captureScreen(page, 'today-empty');

  await tapMatchingButton(page, translate('activity.today.title', { name: 'Rose' }));
  await captureScreen(page, 'history-empty');
});
