import { useSession } from '../../context/SessionContext';
import { useScheduledPrompt } from '../../hooks/schedules/useScheduledPrompt';
import StoryPrompt from './StoryPrompt';

function SeniorSchedules() {
  const { story, acceptPrompt, dismissPrompt } = useScheduledPrompt();
  return story && <StoryPrompt story={story} onAccept={acceptPrompt} onDismiss={dismissPrompt} />;
}

/** Schedules fire only on the senior's device. */
export default function ScheduleHost() {
  return useSession().isSenior && <SeniorSchedules />;
}
