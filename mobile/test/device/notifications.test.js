import './native';
import { Platform } from 'react-native';
import { createNotifications } from '../../src/device/notifications';

const {
  ExpoNotificationChannelManager: channelManager,
  ExpoNotificationPresenter: presenter,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsEmitter: emitter,
  ExpoNotificationsHandlerModule: handler,
} = globalThis.expo.modules;

const WEDNESDAY_NOON_MS = new Date(2027, 0, 13, 12).getTime();
const HOUR_MS = 60 * 60 * 1000;
const CONTENT = { title: 'Veranda', body: 'Watch a story now?', data: { storyId: 'story-1' } };
const TAP_RESPONSE = { notification: { request: { content: CONTENT } } };
const notifications = createNotifications();

beforeEach(() => jest.setSystemTime(WEDNESDAY_NOON_MS));

const buildDateTrigger = (hourOffset) => ({
  type: 'date',
  timestampMs: WEDNESDAY_NOON_MS + hourOffset * HOUR_MS,
});

async function scheduleTriggers(triggers) {
  await notifications.replaceScheduledNotifications(
    triggers.map((trigger) => ({ ...CONTENT, trigger })),
  );
  return scheduler.scheduleNotificationAsync.mock.calls.map(([, , trigger]) => trigger);
}

async function deliverInForeground() {
  const [identifier, content] = scheduler.scheduleNotificationAsync.mock.lastCall;
  handler.emit('onHandleNotification', {
    id: identifier,
    notification: { request: { identifier, content } },
  });
  await jest.advanceTimersByTimeAsync(0);
  return handler.handleNotificationAsync.mock.lastCall[1];
}

test('names the channel on Android', async () => {
  await notifications.configureChannel('Rappels');
  const channels = channelManager.setNotificationChannelAsync.mock.calls;
  expect(channels).toMatchObject(
    Platform.select({ android: [['default', { name: 'Rappels' }]], ios: [] }),
  );
});

test('skips a date in the past', async () => {
  expect(await scheduleTriggers([buildDateTrigger(-1), buildDateTrigger(1)])).toMatchObject([
    { type: 'date', timestamp: WEDNESDAY_NOON_MS + HOUR_MS },
  ]);
});

test('keeps the 64 notifications that fire first', async () => {
  const scheduledTriggers = await scheduleTriggers(
    Array.from({ length: 70 }, (_, index) => buildDateTrigger(70 - index)),
  );
  expect(scheduledTriggers).toHaveLength(64);
  expect(scheduledTriggers.at(-1).timestamp).toBe(WEDNESDAY_NOON_MS + 64 * HOUR_MS);
});

test('a concurrent replacement cancels what the earlier one scheduled', async () => {
  await Promise.all([scheduleTriggers([buildDateTrigger(1)]), scheduleTriggers([])]);
  expect(
    scheduler.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder[1],
  ).toBeGreaterThan(scheduler.scheduleNotificationAsync.mock.invocationCallOrder[0]);
});

test('a failed replacement does not block the next', async () => {
  scheduler.cancelAllScheduledNotificationsAsync.mockRejectedValueOnce(new Error('Unavailable'));
  await expect(scheduleTriggers([])).rejects.toThrow('Unavailable');
  expect(await scheduleTriggers([buildDateTrigger(1)])).toHaveLength(1);
});

test('shows an immediate notification in the foreground', async () => {
  await notifications.presentNotification(CONTENT);
  expect(await deliverInForeground()).toMatchObject({ shouldShowBanner: true });
});

test('a presented notification stays', async () => {
  await notifications.presentNotification({ id: 'kept', ...CONTENT });
  await jest.runAllTimersAsync();
  expect(presenter.deliveredIds).toContain('kept');
});

test('a notification that is presented after its dismissal stays', async () => {
  await notifications.dismissNotification('upload');
  await notifications.presentNotification({ id: 'upload', ...CONTENT });
  await jest.runAllTimersAsync();
  expect(presenter.deliveredIds).toContain('upload');
});

test('dismisses every delivered notification', async () => {
  presenter.deliveredIds.add('scheduled-1');
  await notifications.dismissAllNotifications();
  expect(presenter.deliveredIds.size).toBe(0);
});

test('dismisses a notification that is still being presented', async () => {
  await Promise.all([
    notifications.presentNotification({ id: 'call', ...CONTENT }),
    notifications.dismissNotification('call'),
  ]);
  await jest.runAllTimersAsync();
  expect(presenter.deliveredIds).not.toContain('call');
});

test('hides a scheduled notification in the foreground', async () => {
  await scheduleTriggers([buildDateTrigger(1)]);
  expect(await deliverInForeground()).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

test('reports taps until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToTaps(listener);
  emitter.emit('onDidReceiveNotificationResponse', TAP_RESPONSE);
  unsubscribe();
  emitter.emit('onDidReceiveNotificationResponse', TAP_RESPONSE);
  expect(listener.mock.calls).toEqual([[CONTENT.data]]);
});

test('reports the cold-start tap to every initial listener', () => {
  emitter.state.lastResponse = TAP_RESPONSE;
  const secondListener = jest.fn();
  notifications.subscribeToTaps(jest.fn())();
  notifications.subscribeToTaps(secondListener)();
  expect(secondListener.mock.calls).toEqual([[CONTENT.data]]);
});

test('does not repeat the cold-start tap to a later listener', async () => {
  emitter.state.lastResponse = TAP_RESPONSE;
  const laterListener = jest.fn();
  notifications.subscribeToTaps(jest.fn())();
  await jest.advanceTimersByTimeAsync(0);
  notifications.subscribeToTaps(laterListener)();
  expect(laterListener).not.toHaveBeenCalled();
});
