import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { logWarning } from '../utils/logWarning';
import { createMutex } from '../utils/taskScheduling';

const CHANNEL_ID = 'default';
const SCHEDULED_ID_PREFIX = 'scheduled-';
const MAX_SCHEDULED_COUNT = 64; // iOS discards pending notifications beyond this count.
const SECOND_DISMISSAL_DELAY_MS = 1000;

/**
 * @typedef {{type: 'date', timestampMs: number}} Trigger
 * @typedef {{title: string, body: string, data?: object}} Content
 */

function selectEarliestNotifications(notifications) {
  return notifications
    .filter(({ trigger }) => trigger.timestampMs > Date.now())
    .sort((first, second) => first.trigger.timestampMs - second.trigger.timestampMs)
    .slice(0, MAX_SCHEDULED_COUNT);
}

function buildExpoTrigger({ timestampMs }) {
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  return { type, channelId: CHANNEL_ID, date: timestampMs };
}

function buildExpoContent({ title, body, data = {} }) {
  return { title, body, data, sound: true };
}

async function rescheduleNotifications(notifications) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Promise.all(
    selectEarliestNotifications(notifications).map((notification, index) =>
      Notifications.scheduleNotificationAsync({
        identifier: `${SCHEDULED_ID_PREFIX}${notification.trigger.timestampMs}-${index}`,
        content: buildExpoContent(notification),
        trigger: buildExpoTrigger(notification.trigger),
      }),
    ),
  );
}

// In the foreground, in-app timers show prompts and reminders, so their notifications are hidden.
async function getForegroundBehavior({ request }) {
  const isShown = !request.identifier.startsWith(SCHEDULED_ID_PREFIX);
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

/** Local notifications. Without the `notifications` permission the system shows none of them. */
export function createNotifications() {
  const runExclusive = createMutex();
  const dismissalTimeoutIds = new Map();
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  return {
    /** Creates or renames the Android channel. `name` is shown in the system's settings. */
    async configureChannel(name) {
      if (Platform.OS === 'android') {
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
      }
    },

    /** @param {Content & {id?: string}} content Shown at once, also in the foreground. */
    async presentNotification({ id, ...content }) {
      clearTimeout(dismissalTimeoutIds.get(id));
      await runExclusive(() =>
        Notifications.scheduleNotificationAsync({
          identifier: id,
          content: buildExpoContent(content),
          trigger: { channelId: CHANNEL_ID },
        }),
      );
    },

    /** Removes the presented notification with id, which the system otherwise keeps until a tap. */
    dismissNotification(id) {
      const runDismissal = () => runExclusive(() => Notifications.dismissNotificationAsync(id));
      // presentNotification resolves before the delivery, and a dismissal in between has no effect.
      const repeatDismissal = () =>
        runDismissal().catch((error) => logWarning(`Dismissing notification ${id} failed`, error));
      clearTimeout(dismissalTimeoutIds.get(id));
      dismissalTimeoutIds.set(id, setTimeout(repeatDismissal, SECOND_DISMISSAL_DELAY_MS));
      return runDismissal();
    },

    /** Removes every delivered notification. Pending ones stay. */
    dismissAllNotifications: () => runExclusive(Notifications.dismissAllNotificationsAsync),

    /**
     * Replaces every pending notification with the 64 that fire first. Calls run in order.
     * @param {(Content & {trigger: Trigger})[]} notifications
     */
    replaceScheduledNotifications: (notifications) =>
      runExclusive(() => rescheduleNotifications(notifications)),

    /** Calls `listener(data)` for each tap, including one that preceded the first subscription. */
    subscribeToTaps(listener) {
      function handleResponse(response) {
        // Deferred, so that every listener that subscribes in the same commit gets a cold-start tap.
        Promise.resolve().then(() => Notifications.clearLastNotificationResponse());
        listener(response.notification.request.content.data);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
