import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { selectIsSignedIn } from '../../store/sessionSlice';
import { logWarning } from '../../utils/logWarning';
import { useReminderNotifications } from '../calendar/useReminderNotifications';
import { usePermission } from '../permissions/usePermission';
import { useRoutineNotifications } from '../routines/useRoutineNotifications';
import { useScheduleNotifications } from '../schedules/useScheduleNotifications';
import { useIsForeground } from '../ui/useIsForeground';

function replaceNotifications(notifications, scheduledNotifications) {
  notifications
    .replaceScheduledNotifications(scheduledNotifications)
    .catch((error) => logWarning('replaceScheduledNotifications failed', error));
}

function dismissNotifications(notifications) {
  notifications
    .dismissAllNotifications()
    .catch((error) => logWarning('dismissAllNotifications failed', error));
}

/**
 * Keeps the system's pending notifications equal to the upcoming routines, schedules and reminders.
 * It is the only caller of replaceScheduledNotifications, which replaces the whole set.
 */
export function useBackgroundNotifications() {
  const { notifications } = useServices();
  const store = useStore();
  const isForeground = useIsForeground();
  const { status: permissionStatus } = usePermission('notifications');
  const routineNotifications = useRoutineNotifications();
  const scheduleNotifications = useScheduleNotifications();
  const reminderNotifications = useReminderNotifications().map(({ title, body, date }) => ({
    title,
    body,
    trigger: { type: 'date', timestampMs: date.getTime() },
  }));
  // Comparing by value avoids up to 64 native calls after each unrelated edit.
  const serializedSet = JSON.stringify([
    ...routineNotifications,
    ...scheduleNotifications,
    ...reminderNotifications,
  ]);

  useEffect(() => {
    if (permissionStatus === 'granted')
      replaceNotifications(notifications, JSON.parse(serializedSet));
  }, [notifications, permissionStatus, serializedSet]);

  // The system keeps a delivered notification until it is tapped, also after its routine is done.
  // In the foreground, prompts show whatever is still due.
  useEffect(() => {
    if (isForeground) dismissNotifications(notifications);
  }, [notifications, isForeground]);

  // An unpaired device must not go on showing the group's titles. Android also unmounts the app
  // when the user closes it, and the notifications must then stay.
  useEffect(
    () => () => {
      if (selectIsSignedIn(store.getState())) return;
      replaceNotifications(notifications, []);
      dismissNotifications(notifications);
    },
    [notifications, store],
  );
}
