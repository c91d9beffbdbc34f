import { randomUUID } from 'node:crypto';
import { disconnectNetwork } from '../support/device.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenCapture.js';

const LONGEST_TITLE =
  'Rendez-vous en ophtalmologie à l’hôpital Maisonneuve-Rosemont, puis dîner avec Claire et les enfants';

function tapButton(page, name) {
  return page.getByRole('button', { name }).first().tap();
}

function fillTextbox(page, name, text) {
  return page.getByRole('textbox', { name }).fill(text);
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).tap();
}

test('calendar and event editor', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['events'] });
  const page = await openDevice({ account: claire, timeZone: 'Europe/London' });
  await openTab(page, translate('common.tabs.calendar'));
  await tapButton(page, translate('calendar.past.title'));
  await captureScreen(page, 'calendar-past');
  await tapButton(page, translate('common.back'));
  await captureScreenVariants(page, 'calendar');

  await tapButton(page, translate('calendar.recurrences.weekly'));
  await captureScreen(page, 'calendar-series-actions');
  await tapButton(page, translate('calendar.series.cancelOne'));
  await captureScreen(page, 'calendar-cancel-occurrence');
  await tapButton(page, translate('calendar.series.cancelOne'));

  await tapButton(page, translate('common.add'));
  await captureScreen(page, 'event-editor');
  await tapButton(page, translate('calendar.editor.endTime'));
  await page.getByTestId('time-picker').fill('00:00');
  await tapButton(page, translate('calendar.editor.save'));
  await captureScreen(page, 'event-editor-errors');
});

test('calendar states', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: [] });
  const page = await openDevice({ account: claire });
  await openTab(page, translate('common.tabs.calendar'));
  await expect(page.getByText(translate('calendar.empty.message'))).toBeVisible();
  await captureScreen(page, 'calendar-empty');

  await disconnectNetwork(page);
  await tapButton(page, translate('common.add'));
  await fillTextbox(page, translate('calendar.editor.title'), LONGEST_TITLE);
  await tapButton(page, translate('calendar.recurrences.none'));
  await page.getByRole('radio', { name: translate('calendar.recurrences.biweekly') }).tap();
  await tapButton(page, translate('calendar.editor.save'));
  await captureScreen(page, 'calendar-offline-longest-text');

  await tapButton(page, LONGEST_TITLE);
  await tapButton(page, translate('calendar.series.cancelOne'));
  await expect(page.getByText(translate('calendar.series.keep'))).toBeVisible();
  await tapButton(page, translate('calendar.series.cancelOne'));
  await tapButton(page, LONGEST_TITLE);
  await tapButton(page, translate('calendar.series.editAll'));
  await page.getByText(translate('calendar.exceptions.cancelled')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-editor-series');
});

test('reminder', async ({ createHousehold, language, openDevice, translate }) => {
  const { claire, rose } = await createHousehold({ demoData: [] });
  await claire.api.put(`/events/${randomUUID()}`, {
    title: language === 'fr' ? 'Visite de l’infirmière' : 'Tea with Claire',
    note: language === 'fr' ? 'Préparez votre carte.' : 'Claire is bringing the scones.',
    start: '2027-01-12T14:30:00',
    end: '2027-01-12T16:00:00',
    reminderMin: 30,
    updatedAt: new Date().toISOString(),
  });
  const page = await openDevice({
    account: rose,
    standIns: { permissions: { defaultStatus: 'granted' } },
    clockTime: new Date('2027-01-12T14:00:00-05:00'),
  });
  await expect(
    page.getByRole('dialog', { name: translate('calendar.reminder.label') }),
  ).toBeVisible();
  await captureScreenVariants(page, 'reminder');
});

test('noticeboard', async ({ createHousehold, openDevice, translate }) => {
  const { claire } = await createHousehold({ demoData: ['notice_cards'] });
  const page = await openDevice({ account: claire });
  await openTab(page, translate('common.tabs.family'));
  await tapButton(page, translate('noticeboard.title'));
  await captureScreenVariants(page, 'noticeboard');

  await tapButton(page, translate('common.edit'));
  await captureScreen(page, 'notice-card-editor');

  await tapButton(page, translate('common.back'));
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
  await tapButton(page, translate('schedules.title'));
  await captureScreenVariants(page, 'schedules');

  await tapButton(page, translate('schedules.add'));
  await tapButton(page, translate('schedules.editor.chooseStory'));
  await captureScreen(page, 'schedule-story-sheet');
  await tapButton(page, /, Claire$/);
  await tapButton(page, `${translate('schedules.editor.time')},`);
  await page.getByTestId('time-picker').fill(secondSchedule.timeOfDay);
  await tapButton(page, `${translate('schedules.editor.time')},`);
  await captureScreen(page, 'schedule-editor-overlap');

  await claire.api.delete(`/stories/${secondSchedule.storyId}`);
  await tapButton(page, `${translate('schedules.editor.time')},`);
  await page.getByTestId('time-picker').fill(firstSchedule.timeOfDay);
  await tapButton(page, translate('schedules.editor.save'));
  await expect(page.getByText(translate('schedules.overlapBadge')).first()).toBeVisible();
  await captureScreen(page, 'schedules-overlap-and-deleted-story');

  const { data: savedData } = await claire.api.get('/schedules');
  await Promise.all(savedData.items.map(({ id }) => claire.api.delete(`/schedules/${id}`)));
  await expect(page.getByText(translate('schedules.empty.title'))).toBeVisible();
  await captureScreen(page, 'schedules-empty');
});
