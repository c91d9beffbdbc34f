import { TZDate } from '@date-fns/tz';
import { addDays, format } from 'date-fns';
import { fillTextbox, openTab, tapRadio } from '../support/controls.js';
import { disconnectNetwork } from '../support/device.js';
import { tapMatchingButton } from '../support/screenActions.js';
import {
  captureAfterText,
  captureScreen,
  captureScreenVariants,
  captureSeniorScreen,
} from '../support/screenCapture.js';
import {
  expect,
  LONG_WORD_TITLE,
  OTHER_TIME_ZONE,
  SENIOR_TAG,
  test,
} from '../support/screenFixtures.js';
import { createEvent } from '../support/server.js';

const LONGEST_TITLE =
  'Rendez-vous en ophtalmologie à l’hôpital Maisonneuve-Rosemont, puis dîner avec Claire et les enfants';

test('agenda', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['events'] });
  const page = await openDevice({ account: claire, timeZone: OTHER_TIME_ZONE });
  await openTab(page, translate('common.tabs.calendar'));
  await tapMatchingButton(page, translate('calendar.strip.chooseMonth'));
  await captureScreenVariants(page, 'calendar-months');
  await tapMatchingButton(page, translate('calendar.past.title'));
  await captureScreen(page, 'calendar-past');
  await tapMatchingButton(page, translate('common.back'));
  await captureScreenVariants(page, 'calendar');

  await tapMatchingButton(page, translate('calendar.recurrences.weekly'));
  await captureScreen(page, 'calendar-series-actions');
  await tapMatchingButton(page, translate('calendar.series.cancelOne'));
  await captureScreen(page, 'calendar-cancel-occurrence');
});

test('a multi-day event in progress', async ({
  createHousehold,
  openDevice,
  timezoneId,
  translate,
}) => {
  const { claire } = await createHousehold({ demoData: [] });
  const formatTime = (dayOffset) =>
    format(addDays(TZDate.tz(timezoneId), dayOffset), "yyyy-MM-dd'T15:00:00'");
  await createEvent(claire, { title: 'Marc', start: formatTime(-1), end: formatTime(2) });
  const page = await openDevice({ account: claire });
  await captureAfterText(page, 'Marc', 'home-multi-day-event');

  await openTab(page, translate('common.tabs.calendar'));
  await captureAfterText(page, 'Marc', 'calendar-multi-day-event');
});

test('empty agenda and event editor', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire });
  await openTab(page, translate('common.tabs.calendar'));
  await expect(page.getByText(translate('calendar.empty.message'))).toBeVisible();
  await captureScreen(page, 'calendar-empty');

  await disconnectNetwork(page);
  await tapMatchingButton(page, translate('common.add'));
  await captureScreen(page, 'event-editor');
  await tapMatchingButton(page, translate('calendar.editor.endTime'));
  await page.getByTestId('time-picker').fill('00:00');
  await tapMatchingButton(page, translate('calendar.editor.save'));
  await captureScreen(page, 'event-editor-errors');

  await page.getByTestId('time-picker').fill('16:00');
  await fillTextbox(page, translate('calendar.editor.title'), LONGEST_TITLE);
  await tapMatchingButton(page, translate('calendar.recurrences.none'));
  await tapRadio(page, translate('calendar.recurrences.biweekly'));
  await tapMatchingButton(page, translate('calendar.editor.save'));
  await captureScreen(page, 'calendar-offline-longest-text');

  await tapMatchingButton(page, LONGEST_TITLE);
  await tapMatchingButton(page, translate('calendar.series.cancelOne'));
  await expect(page.getByText(translate('calendar.series.keep'))).toBeVisible();
  await tapMatchingButton(page, translate('calendar.series.cancelOne'));
  await tapMatchingButton(page, LONGEST_TITLE);
  await tapMatchingButton(page, translate('calendar.series.editAll'));
  await page.getByText(translate('calendar.exceptions.cancelled')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-editor-series');
});

test(
  'reminder',
  SENIOR_TAG,
  async ({ createHousehold, language, openDevice, timezoneId, translate }) => {
    const { claire, rose } = await createHousehold({ demoData: [] });
    const eventPath = await createEvent(claire, {
      title: language === 'fr' ? 'Visite de l’infirmière' : 'Tea with Claire',
      note: language === 'fr' ? 'Préparez votre carte.' : 'Claire is bringing the scones.',
      start: '2027-01-12T14:30:00',
      end: '2027-01-12T16:00:00',
      reminderMin: 30,
    });
    const page = await openDevice({
      account: rose,
      standIns: { permissions: { defaultStatus: 'granted' } },
      clockTime: new TZDate(2027, 0, 12, 14, 0, timezoneId),
    });
    await expect(
      page.getByRole('dialog', { name: translate('calendar.reminder.label') }),
    ).toBeVisible();
    await captureSeniorScreen(page, 'reminder');

    await tapMatchingButton(page, translate('calendar.reminder.dismiss'));
    await claire.api.put(eventPath, {
      title: LONG_WORD_TITLE,
      start: '2027-01-12T14:45:00',
      end: '2027-01-12T16:00:00',
      reminderMin: 60,
      updatedAt: new Date().toISOString(),
    });
    await expect(page.getByText(translate('calendar.reminder.moved'))).toBeVisible();
    await captureSeniorScreen(page, 'reminder-moved');
  },
);

test('noticeboard', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['notice_cards'] });
  const page = await openDevice({ account: claire });
  await openTab(page, translate('common.tabs.family'));
  await tapMatchingButton(page, translate('noticeboard.title'));
  await captureScreenVariants(page, 'noticeboard');

  await tapMatchingButton(page, translate('common.edit'));
  await captureScreen(page, 'notice-card-editor');

  await tapMatchingButton(page, translate('common.back'));
  const { data } = await claire.api.get('/notice-cards');
  await Promise.all(data.items.map(({ id }) => claire.api.delete(`/notice-cards/${id}`)));
  await expect(page.getByText(translate('noticeboard.empty.message'))).toBeVisible();
  await captureScreen(page, 'noticeboard-empty');
});

test('schedules', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['stories', 'schedules'] });
  const { data } = await claire.api.get('/schedules');
  const [firstSchedule, secondSchedule] = data.items;
  const page = await openDevice({ account: claire });
  await openTab(page, translate('common.tabs.family'));
  await tapMatchingButton(page, translate('schedules.title'));
  await captureScreenVariants(page, 'schedules');

  await tapMatchingButton(page, translate('schedules.add'));
  await tapMatchingButton(page, translate('schedules.automaticStory.title'));
  await captureScreen(page, 'schedule-story-sheet');
  await tapMatchingButton(page, /, Claire$/);
  await tapMatchingButton(page, `${translate('schedules.editor.time')},`);
  await page.getByTestId('time-picker').fill(secondSchedule.timeOfDay);
  await tapMatchingButton(page, `${translate('schedules.editor.time')},`);
  await captureScreen(page, 'schedule-editor-overlap');

  await claire.api.delete(`/stories/${secondSchedule.storyId}`);
  await tapMatchingButton(page, `${translate('schedules.editor.time')},`);
  await page.getByTestId('time-picker').fill(firstSchedule.timeOfDay);
  await tapMatchingButton(page, translate('schedules.editor.save'));
  await expect(page.getByText(translate('schedules.storyDeleted')).first()).toBeAttached();
  await captureScreen(page, 'schedules-overlap-and-deleted-story');

  const fetchSchedules = async () => (await claire.api.get('/schedules')).data.items;
  // The screen shows the new schedule before the outbox has sent it.
  await expect.poll(fetchSchedules).toHaveLength(data.items.length + 1);
  const schedules = await fetchSchedules();
  await Promise.all(schedules.map(({ id }) => claire.api.delete(`/schedules/${id}`)));
  await expect(page.getByText(translate('schedules.empty.title'))).toBeVisible();
  await captureScreen(page, 'schedules-empty');

  await tapMatchingButton(page, translate('schedules.add'));
  await captureScreen(page, 'schedule-editor-whatever-is-new');
  await tapMatchingButton(page, translate('schedules.editor.save'));
  await expect(page.getByRole('switch')).toBeVisible();
  await captureScreen(page, 'schedules-whatever-is-new');
});
