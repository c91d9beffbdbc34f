import { act } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { getCurrentRoute } from '../../support/controls';
import { advanceSeconds, pressAndWait, setActivity, setAppState } from '../../support/playback';
import { renderApp } from '../../support/renderApp';
import { renderPrompts } from '../../support/renderScreen';
import {
  DUE_TIME_MS,
  queryPrompt,
  renderBeforeSchedule,
  renderSpokenPrompt,
  waitUntilDue,
} from './support';

const QUIET_HOURS = { start: '09:00', end: '11:00' };

async function suspendAppPastDueTime(lateMinuteCount) {
  await setAppState('background');
  jest.setSystemTime(DUE_TIME_MS + lateMinuteCount * millisecondsInMinute);
  await setAppState('active');
  await advanceSeconds(1);
}

test('a schedule fires offline', async () => {
  const { device } = await renderBeforeSchedule();
  act(() => device.setOnline(false));
  expect(queryPrompt()).toBeNull();
  await waitUntilDue();
  expect(queryPrompt()).toBeOnTheScreen();
});

test('a schedule without a story plays the unseen one, although a seen one is newer', async () => {
  const { story } = await renderBeforeSchedule({
    prepareServer({ server, owner }) {
      const updatedAt = new Date(DUE_TIME_MS).toISOString();
      const { id } = server.addStory(owner, { updatedAt });
      const { groupId } = owner;
      server.storeStoryReceipt({ id, groupId }, { seenAt: updatedAt, lastSeenAt: updatedAt });
      const schedule = { storyId: null, timeOfDay: '10:00', days: [2], enabled: true };
      server.collections.schedules.storeRow(groupId, schedule);
    },
  });
  await waitUntilDue();

  await pressAndWait('Yes');

  expect(getCurrentRoute().params).toMatchObject({ storyId: story.id, trigger: 'schedule' });
});

test('an unanswered prompt closes after two minutes', async () => {
  await renderSpokenPrompt();
  await advanceSeconds(119);
  expect(queryPrompt()).toBeOnTheScreen();
  await advanceSeconds(1);
  expect(queryPrompt()).toBeNull();
});

test('a declined schedule does not fire again after a restart', async () => {
  const { server, device, unmount } = await renderSpokenPrompt();
  await pressAndWait('No');
  unmount();
  await renderPrompts({ server, device });
  await advanceSeconds(3);
  expect(queryPrompt()).toBeNull();
});

test.each([
  ['call', false],
  ['story', false],
  ['prompt', false],
  ['reminder', true],
])('after a %s at the due time, the prompt shows: %s', async (activity, isExpected) => {
  await renderBeforeSchedule();
  await setActivity(activity);
  await waitUntilDue();
  await setActivity(null);
  await advanceSeconds(1);
  expect(Boolean(queryPrompt())).toBe(isExpected);
});

test('a call closes an open prompt', async () => {
  await renderSpokenPrompt();
  await setActivity('call');
  expect(queryPrompt()).toBeNull();
});

test.each([
  ['in quiet hours', { settings: { quietHours: QUIET_HOURS } }],
  ['on a family phone', { member: 'owner' }],
])('there is no prompt and no notification %s', async (_condition, options) => {
  const { services, listSpokenTexts } = await renderSpokenPrompt({ render: renderApp, ...options });
  expect(listSpokenTexts()).toEqual([]);
  expect(services.notifications.scheduledNotifications).toEqual([]);
});

test.each([
  [4, true],
  [6, false],
])('returning to the app %i minutes late shows the prompt: %s', async (minuteCount, isExpected) => {
  await renderBeforeSchedule();
  await suspendAppPastDueTime(minuteCount);
  expect(Boolean(queryPrompt())).toBe(isExpected);
});

test('a tap on the notification plays the story without asking again', async () => {
  const { notifications } = (await renderBeforeSchedule({ render: renderApp })).services;
  const [{ data, trigger }] = notifications.scheduledNotifications;
  expect(trigger).toEqual({ type: 'date', timestampMs: DUE_TIME_MS });
  await suspendAppPastDueTime(1);
  await act(async () => notifications.emitTap(data));
  expect(getCurrentRoute()).toMatchObject({ name: 'StoryPlayer', params: { trigger: 'schedule' } });
  expect(queryPrompt()).toBeNull();
});

test('event reminders share the scheduled notification set', async () => {
  const { server, owner, services } = await renderBeforeSchedule({ render: renderApp });
  const start = '2027-01-12T15:00:00';
  const event = {
    title: 'Tea',
    start,
    end: start,
    allDay: false,
    reminderMin: 30,
    recurrence: null,
    exceptions: [],
  };
  act(() => {
    server.collections.events.storeRow(owner.groupId, event);
  });
  await advanceSeconds(2);
  const titles = services.notifications.scheduledNotifications.map(({ title }) => title);
  expect(new Set(titles)).toEqual(new Set(['Watch a story now?', 'Tea']));
});

test('deleting the story closes its prompt', async () => {
  const { server, story } = await renderSpokenPrompt();
  act(() => server.collections.stories.deleteRow(story.id));
  await advanceSeconds(2);
  expect(queryPrompt()).toBeNull();
});

test('deleting the story cancels its notifications', async () => {
  const { server, services, story } = await renderSpokenPrompt({ render: renderApp });
  act(() => server.collections.stories.deleteRow(story.id));
  await advanceSeconds(2);
  expect(services.notifications.scheduledNotifications).toEqual([]);
});

test('closing the app keeps its scheduled notifications', async () => {
  const { services, unmount } = await renderBeforeSchedule({ render: renderApp });
  unmount();
  expect(services.notifications.scheduledNotifications).not.toEqual([]);
});

test('unpairing the device cancels its scheduled notifications', async () => {
  const { server, services, senior } = await renderBeforeSchedule({ render: renderApp });
  await act(async () => server.rejectSessions(senior, 'session_revoked'));
  await advanceSeconds(1);
  expect(services.notifications.scheduledNotifications).toEqual([]);
});

describe('a notification that was delivered in the background', () => {
  async function renderDeliveredNotification() {
    const app = await renderBeforeSchedule({ render: renderApp });
    const { notifications } = app.services;
    await setAppState('background');
    await notifications.presentNotification(notifications.scheduledNotifications[0]);
    return app;
  }

  test('is dismissed when the app returns', async () => {
    const { services } = await renderDeliveredNotification();
    await setAppState('active');
    expect(services.notifications.presentedNotifications).toEqual([]);
  });

  test('is dismissed when the device is unpaired', async () => {
    const { server, services, senior } = await renderDeliveredNotification();
    await act(async () => server.rejectSessions(senior, 'session_revoked'));
    await advanceSeconds(1);
    expect(services.notifications.presentedNotifications).toEqual([]);
  });
});
