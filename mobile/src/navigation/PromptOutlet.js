import RecoveryBoundary from '../components/states/RecoveryBoundary';
import { useActivity, useIsActivePrompt } from '../context/ActivityContext';
import { useSession } from '../context/SessionContext';
import { useDueReminder } from '../hooks/calendar/useDueReminder';
import { useCallBackPrompt } from '../hooks/calls/useCallBackPrompt';
import { useNightClock } from '../hooks/care/useNightClock';
import { useArrivalPrompt } from '../hooks/exchange/useArrivalPrompt';
import { useNotePrompt } from '../hooks/exchange/useNotePrompt';
import { useMessagePrompt } from '../hooks/messages/useMessagePrompt';
import { usePhotoFrame } from '../hooks/photoFrame/usePhotoFrame';
import { useDueRoutine } from '../hooks/routines/useDueRoutine';
import { useScheduledPrompt } from '../hooks/schedules/useScheduledPrompt';
import ArrivalPrompt from '../screens/arrivals/ArrivalPrompt';
import NotePrompt from '../screens/arrivals/NotePrompt';
import ReminderPrompt from '../screens/calendar/ReminderPrompt';
import CallBackPrompt from '../screens/calls/CallBackPrompt';
import CallOverlay, { useCurrentCall } from '../screens/calls/CallOverlay';
import NightClock from '../screens/care/NightClock';
import MessagePrompt from '../screens/messages/MessagePrompt';
import PhotoFrame from '../screens/photoFrame/PhotoFrame';
import StoryPrompt from '../screens/prompts/StoryPrompt';
import RoutinePrompt from '../screens/routines/RoutinePrompt';

/**
 * useCandidate({isActive}) returns the props of component for as long as it has something to show,
 * and otherwise null. A new `key` among them remounts component. Among candidates of equal
 * priority, the lower index opens first.
 */
const PROMPTS = [
  { priority: 'call', useCandidate: useCurrentCall, component: CallOverlay, isForFamily: true },
  { priority: 'routine', useCandidate: useDueRoutine, component: RoutinePrompt },
  { priority: 'reminder', useCandidate: useDueReminder, component: ReminderPrompt },
  { priority: 'note', useCandidate: useNotePrompt, component: NotePrompt },
  { priority: 'prompt', useCandidate: useScheduledPrompt, component: StoryPrompt },
  { priority: 'prompt', useCandidate: useCallBackPrompt, component: CallBackPrompt },
  { priority: 'prompt', useCandidate: useArrivalPrompt, component: ArrivalPrompt },
  { priority: 'prompt', useCandidate: useMessagePrompt, component: MessagePrompt },
  { priority: 'idle', useCandidate: useNightClock, component: NightClock },
  { priority: 'idle', useCandidate: usePhotoFrame, component: PhotoFrame },
];

function PromptCandidate({ index, priority, useCandidate, component: Prompt }) {
  const isActive = useIsActivePrompt(index);
  const candidate = useCandidate({ isActive });
  useActivity(priority, Boolean(candidate), index);
  if (!candidate || !isActive) return null;

  const { key, ...promptProps } = candidate;
  return <Prompt key={key} {...promptProps} />;
}

/**
 * Renders the result of selectActivePrompt. Each kind has its own boundary, so an error in its hook
 * or component withdraws only that candidate. A family phone runs only those that are isForFamily.
 */
export default function PromptOutlet() {
  const { isSenior } = useSession();
  return PROMPTS.map(({ isForFamily, ...prompt }, index) => (
    <RecoveryBoundary key={index}>
      {(isSenior || isForFamily) && <PromptCandidate index={index} {...prompt} />}
    </RecoveryBoundary>
  ));
}
