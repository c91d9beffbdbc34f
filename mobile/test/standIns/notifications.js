import { createEmitter } from './emitter';

/** Stands in for `notifications`. A tap emitted before any subscriber is the cold-start tap. */
export function createNotificationsStandIn() {
  const tapEmitter = createEmitter();
  let launchTapData = null;
  const notifications = {
    channelName: null,
    presentedNotifications: [],
    scheduledNotifications: [],
    async configureChannel(channelName) {
      notifications.channelName = channelName;
    },
    async presentNotification(notification) {
      notifications.presentedNotifications.push(notification);
    },
    async dismissNotification(dismissedId) {
      notifications.presentedNotifications = notifications.presentedNotifications.filter(
        ({ id }) => id !== dismissedId,
      );
    },
    async dismissAllNotifications() {
      notifications.presentedNotifications = [];
    },
    async replaceScheduledNotifications(scheduledNotifications) {
      notifications.scheduledNotifications = scheduledNotifications;
    },
    subscribeToTaps(listener) {
      if (launchTapData) {
        listener(launchTapData);
        Promise.resolve().then(() => {
          launchTapData = null;
        });
      }
      return tapEmitter.subscribe(listener);
    },
    emitTap(data) {
      launchTapData = tapEmitter.getListenerCount() === 0 ? data : null;
      tapEmitter.emitEvent(data);
    },
  };
  return notifications;
}
