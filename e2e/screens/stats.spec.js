import { disconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import { keepNewestStory } from '../support/player.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { openFamilyRow } from '../support/stats.js';
import { GRANTED_PERMISSIONS } from '../support/storyEditor.js';

const DEVICE_OPTIONS = { settings: { autoReturnSec: 300 }, standIns: GRANTED_PERMISSIONS };

test('stats', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['stories', 'stats'] });
  const page = await openDevice({ account: claire, ...DEVICE_OPTIONS });
  const chart = page.getByRole('button', { name: translate('stats.chart.title') });
  await openFamilyRow(page, translate, 'stats.title');
  await expect(chart).toBeVisible();
  await captureScreenVariants(page, 'stats');

  await disconnectNetwork(page);
  await expect(page.getByText(translate('stats.offline'))).toBeVisible();
  await captureScreen(page, 'stats-offline');
  await chart.tap();
  await captureScreen(page, 'stats-days');
});

test('stats and notifications without data', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire, ...DEVICE_OPTIONS });
  const heldRoutes = [];
  await page.route('**/stats', (route) => heldRoutes.push(route));
  await openFamilyRow(page, translate, 'stats.title');
  await captureScreen(page, 'stats-loading');

  await page.route('**/stats', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText(translate('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'stats-error');

  await page.unrouteAll();
  await page.reload();
  await openFamilyRow(page, translate, 'stats.title');
  await expect(page.getByText(translate('stats.empty.title'))).toBeVisible();
  await captureScreen(page, 'stats-empty');

  await page.getByRole('button', { name: translate('common.back'), exact: true }).tap();
  await openFamilyRow(page, translate, 'notifications.title');
  await captureScreen(page, 'notifications-empty');
});

test('notifications', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['stories', 'albums', 'stats'] });
  const page = await openDevice({ account: claire, ...DEVICE_OPTIONS });
  await page.getByRole('tab', { name: translate('common.tabs.family') }).tap();
  const row = page.getByRole('button', { name: translate('notifications.title') });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'family-new-notifications');
  await row.tap();
  await captureScreenVariants(page, 'notifications');

  await keepNewestStory(claire);
  await page.reload();
  await openFamilyRow(page, translate, 'notifications.title');
  await expect(page.getByText(translate('notifications.storyDeleted')).first()).toBeVisible();
  await disconnectNetwork(page);
  await expect(page.getByText(translate('notifications.offline'))).toBeVisible();
  await captureScreen(page, 'notifications-offline');
});

test('notification permission', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const permissions = {
    statuses: { notifications: 'undetermined' },
    requestResults: { notifications: 'denied' },
  };
  const page = await openDevice({ account: claire, ...DEVICE_OPTIONS, standIns: { permissions } });
  const getButton = (key) => page.getByRole('button', { name: translate(key), exact: true });
  await page.getByRole('tab', { name: translate('common.tabs.family') }).tap();
  await expect(getButton('notifications.permission.dismiss')).toBeVisible();
  await captureScreen(page, 'notifications-offer');

  await getButton('notifications.permission.dismiss').tap();
  await getButton('notifications.title').tap();
  await captureScreen(page, 'notifications-undetermined');
  await getButton('notifications.permission.accept').tap();
  await expect(getButton('common.openSystemSettings')).toBeVisible();
  await captureScreen(page, 'notifications-denied');
});
