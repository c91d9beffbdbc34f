import { TZDate } from '@date-fns/tz';
import { openTab } from '../support/controls.js';
import { disconnectNetwork } from '../support/device.js';
import { tapMatchingButton } from '../support/screenActions.js';
import {
  captureScreen,
  captureScreenVariants,
  captureSeniorScreen,
} from '../support/screenCapture.js';
import { expect, SENIOR_TAG, test } from '../support/screenFixtures.js';

const FAULTY_STATE = {
  batteryPercent: 9,
  isCharging: false,
  isPinned: false,
  missingPermissions: ['microphone', 'camera'],
  isNewestStoryDownloaded: false,
  isHomeApp: false,
  spokenAnswers: 'not_working',
};

test('device status and remote settings', async ({
  createHousehold,
  language,
  openDevice,
  timezoneId,
  translate,
}) => {
  const { claire, rose } = await createHousehold({ demoData: ['profiles', 'care'] });
  const page = await openDevice({ account: claire });
  const backButton = page.getByRole('button', { name: translate('common.back'), exact: true });
  await openTab(page, translate('common.tabs.family'));
  await expect(
    page.getByText(translate('care.status.onlineWithBattery', { percent: 82 })),
  ).toBeVisible();
  await captureScreen(page, 'family-device-online');
  await tapMatchingButton(page, translate('care.status.title', { name: 'Rose' }));
  await captureScreenVariants(page, 'device-status');

  await tapMatchingButton(page, translate('care.remote.title'));
  await captureScreen(page, 'remote-settings');
  await page.getByRole('switch', { name: translate('care.quietHours.title') }).tap();
  await page.getByText(translate('care.remote.deviceOnlyNote')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'remote-settings-waiting');

  // The screen shows the change as waiting before the server has received it.
  const fetchSettings = async () => (await claire.api.get('/group/senior-device')).data.settings;
  await expect.poll(fetchSettings).toMatchObject({ isPending: true });
  await rose.api.put('/group/senior-device/report', {
    state: FAULTY_STATE,
    settings: { language, quietHours: { start: '22:00', end: '07:00' } },
    socketId: null,
    timeZone: timezoneId,
    isNewDevice: false,
  });
  await expect(page.getByText(translate('care.remote.applied', { time: '' }))).toBeVisible();
  await captureScreen(page, 'remote-settings-applied');

  await disconnectNetwork(page);
  await page.getByRole('switch', { name: translate('settings.simpleMode.title') }).tap();
  await expect(page.getByText(translate('errors.network_error'))).toBeVisible();
  await captureScreen(page, 'remote-settings-failed', { hasSnackbar: true });
  await backButton.tap();
  await captureScreen(page, 'device-status-faults');
  await backButton.tap();
  await captureScreen(page, 'family-device-faults');
});

test('night clock', SENIOR_TAG, async ({ createHousehold, openDevice, timezoneId, translate }) => {
  const { rose } = await createHousehold({ demoData: [] });
  const page = await openDevice({
    account: rose,
    clockTime: new TZDate(2027, 0, 12, 23, 40, timezoneId),
    settings: { quietHours: { start: '22:00', end: '07:00' } },
  });
  await expect(page.getByText(translate('care.night.hint'))).toBeVisible();
  await captureScreenVariants(page, 'night-clock');
  await captureSeniorScreen(page, 'night-clock');
});

test('quiet hours for a nap', async ({ createHousehold, openDevice, timezoneId, translate }) => {
  const { rose } = await createHousehold({ demoData: [] });
  const page = await openDevice({
    account: rose,
    clockTime: new TZDate(2027, 0, 12, 14, 50, timezoneId),
    settings: { quietHours: { start: '13:00', end: '15:00' } },
  });
  await expect(page.getByText(translate('care.night.titles.afternoon'))).toBeVisible();
  await captureScreenVariants(page, 'night-clock-nap');
});

test('Home just after midnight', async ({ createHousehold, openDevice, timezoneId }) => {
  const { rose } = await createHousehold({ demoData: ['stories', 'events'] });
  const clockTime = new TZDate(2027, 0, 13, 0, 10, timezoneId);
  const page = await openDevice({ account: rose, clockTime });
  await expect(page.getByText(/before dawn|avant l’aube/)).toBeVisible();
  await captureScreenVariants(page, 'home-before-dawn');
});
