import { useSession } from '../../context/SessionContext';
import { useDueReminder } from '../../hooks/calendar/useDueReminder';
import { useIsSuspended } from '../../hooks/narration/useIsSuspended';
import ReminderPrompt from './ReminderPrompt';

function DueReminder() {
  const { reminder, nowMs, closeReminder } = useDueReminder();
  const isSuspended = useIsSuspended('reminder');
  if (!reminder || isSuspended) return null;

  return (
    <ReminderPrompt
      key={reminder.key}
      occurrence={reminder.occurrence}
      nowMs={nowMs}
      onClose={() => closeReminder(reminder)}
    />
  );
}

/** Shows due reminders one at a time on the senior's device, in the foreground and outside calls. */
export default function ReminderHost() {
  const { isSenior } = useSession();
  return isSenior ? <DueReminder /> : null;
}
