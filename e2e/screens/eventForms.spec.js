import { TZDate } from '@date-fns/tz';
import { fillTextbox, openTab, tapRadio } from '../support/controls.js';
import { tapMatchingButton } from '../support/screenActions.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';
import { expect, test } from '../support/screenFixtures.js';
import { createEvent } from '../support/server.js';

const GRANTED_PERMISSIONS = { defaultStatus: 'granted' };

async function captureCenteredText(page, text, name) {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}

async function openNewEvent(page, translate) {
  await openTab(page, translate('common.tabs.calendar'));
  await tapMatchingButton(page, translate('common.add'));
}

test('repeat rules and a late reminder', async ({
  createHousehold,
  openDevice,
  timezoneId,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({
    account: claire,
    clockTime: new TZDate(2027, 0, 11, 22, 20, timezoneId),
  });
  await openNewEvent(page, translate);
  await fillTextbox(page, translate('calendar.editor.title'), 'Nadia');
  await tapMatchingButton(page, `${translate('calendar.editor.startTime')},`);
  await page.getByTestId('time-picker').fill('14:00');
  await tapMatchingButton(page, `${translate('calendar.editor.date')},`);
  await page.getByTestId('date-picker').fill('2027-01-12');
  await tapMatchingButton(page, `${translate('calendar.reminder.label')},`);
  await tapRadio(page, translate('calendar.reminder.daysBefore', { count: 1 }));
  await captureCenteredText(
    page,
    translate('calendar.reminder.late').split('{{')[0],
    'event-editor-late-reminder',
  );

  await tapMatchingButton(page, translate('calendar.recurrences.none'));
  await captureScreen(page, 'event-editor-rules');
  await tapRadio(page, translate('calendar.recurrences.weekly'));
  await page.getByRole('checkbox').nth(4).tap();
  await page.getByRole('switch', { name: translate('calendar.editor.hasLastDate') }).tap();
  await captureCenteredText(
    page,
    translate('calendar.editor.hasLastDate'),
    'event-editor-weekdays',
  );
});

test('a one-time change and a duplicate', async ({
  createHousehold,
  openDevice,
  timezoneId,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: [] });
  const times = { start: '2027-01-12T14:00:00', end: '2027-01-12T16:00:00' };
  await createEvent(claire, { title: 'Bridge', ...times, recurrence: 'monthly', weekOfMonth: 2 });
  const page = await openDevice({
    account: claire,
    clockTime: new TZDate(2027, 0, 11, 10, 0, timezoneId),
  });
  await openTab(page, translate('common.tabs.calendar'));
  await tapMatchingButton(page, 'Bridge');
  await tapMatchingButton(page, translate('calendar.series.editOne'));
  await captureScreen(page, 'event-editor-one-time-change');
  await fillTextbox(page, translate('calendar.editor.title'), 'Bridge chez Paul');
  await tapMatchingButton(page, translate('calendar.editor.save'));
  await captureScreen(page, 'calendar-one-time-change');

  await tapMatchingButton(page, 'Bridge chez Paul');
  await tapMatchingButton(page, translate('calendar.editor.duplicate'));
  await captureScreen(page, 'event-editor-duplicate');
});

test('the phone’s calendar', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({
    account: claire,
    standIns: { permissions: { statuses: { calendar: 'undetermined' } } },
  });
  const openPhoneCalendar = () => tapMatchingButton(page, translate('phoneCalendar.open'));
  await openNewEvent(page, translate);
  await openPhoneCalendar();
  await captureScreen(page, 'phone-calendar-permission');
  await tapMatchingButton(page, translate('common.continue'));
  await page.getByRole('checkbox', { name: /^Nadia/ }).tap();
  await captureScreenVariants(page, 'phone-calendar');
  await tapMatchingButton(page, translate('phoneCalendar.copy', { count: 1 }));

  await tapMatchingButton(page, translate('common.add'));
  await openPhoneCalendar();
  await captureCenteredText(
    page,
    translate('phoneCalendar.statuses.copied'),
    'phone-calendar-copied',
  );
  await tapRadio(page, translate('phoneCalendar.categories.birthdays'));
  await captureScreen(page, 'phone-calendar-birthdays');
});

for (const [name, standIns, textKey] of [
  ['denied', { permissions: { statuses: { calendar: 'denied' } } }, 'phoneCalendar.deniedTitle'],
  ['empty', { phoneCalendar: { instances: [] } }, 'phoneCalendar.empty.events'],
  ['error', { phoneCalendar: { isFailing: true } }, 'errors.phone_calendar_unavailable'],
]) {
  test(`the phone’s calendar: ${name}`, async ({ createHousehold, openDevice, translate }) => {
    const { claire } = await createHousehold({ demoData: [] });
    const page = await openDevice({
      account: claire,
      standIns: { permissions: GRANTED_PERMISSIONS, ...standIns },
    });
    await openNewEvent(page, translate);
    await tapMatchingButton(page, translate('phoneCalendar.open'));
    await expect(page.getByText(translate(textKey))).toBeVisible();
    await captureScreen(page, `phone-calendar-${name}`);
  });
}
