import { openTab } from '../support/controls.js';
import { disconnectNetwork } from '../support/device.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';
import { openFamilyRow } from '../support/stats.js';
import { GRANTED_PERMISSIONS } from '../support/storyEditor.js';

test('stats', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['stories', 'stats'] });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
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

test('stats without data', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire, standIns: GRANTED_PERMISSIONS });
  await openFamilyRow(page, translate, 'stats.title');
  await expect(page.getByText(translate('stats.empty.title'))).toBeVisible();
  await captureScreen(page, 'stats-empty');
});

test('notification permission', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const permissions = {
    statuses: { notifications: 'undetermined' },
    requestResults: { notifications: 'denied' },
  };
  const page = await openDevice({ account: claire, standIns: { permissions } });
  const getButton = (key) => page.getByRole('button', { name: translate(key), exact: true });
  await openTab(page, translate('common.tabs.family'));
  await expect(getButton('notifications.permission.dismiss')).toBeVisible();
  await captureScreen(page, 'notifications-offer');

  await getButton('notifications.permission.dismiss').tap();
  await getButton('activity.history.title').tap();
  await captureScreen(page, 'notifications-undetermined');
  await getButton('notifications.permission.accept').tap();
  await expect(getButton('common.openSystemSettings')).toBeVisible();
  await captureScreen(page, 'notifications-denied');
});
