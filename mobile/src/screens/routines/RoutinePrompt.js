import { millisecondsInMinute } from 'date-fns/constants';
import { AnswerButtons, FullScreenOverlay } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSpokenPrompt } from '../../hooks/prompts/useSpokenPrompt';
import { useIsForeground } from '../../hooks/ui/useIsForeground';
import { useTimeout } from '../../hooks/ui/useTimeout';
import { convertToDisplayDate, convertToDisplayTime } from '../../utils/calendar/wallClock';
import { capitalizeFirstLetter, joinSentences } from '../../utils/text';
import PromptLayout from '../prompts/PromptLayout';
import PromptSubject from '../prompts/PromptSubject';

// Three unanswered routines with the same timeOfDay all time out by the first repetition.
const ROUTINE_TIMEOUT_MS = 5 * millisecondsInMinute;

/** "Saturday morning, 8:00 a.m." */
function describeDueTime(dueMs, { translate, formatDate, formatTime, getDayPart }) {
  const time = convertToDisplayTime(dueMs);
  const weekday = capitalizeFirstLetter(formatDate(convertToDisplayDate(dueMs), 'weekday'));
  const dayPart = translate(`common.time.dayParts.${getDayPart(time)}`, { weekday });
  return `${dayPart}, ${formatTime(time)}`;
}

export default function RoutinePrompt({ occurrence, onDone, onLater }) {
  const locale = useLocale();
  const { translate } = locale;
  const { title, note } = occurrence.routine;
  const dueTime = describeDueTime(occurrence.dueMs, locale);
  const { voiceHint, isListening } = useSpokenPrompt({
    text: joinSentences([title, dueTime, note]),
    vocabulary: 'doneLater',
    onAccept: onDone,
    onDecline: onLater,
  });
  useTimeout(onLater, useIsForeground() ? ROUTINE_TIMEOUT_MS : null);

  const actions = (
    <AnswerButtons
      decline={{ icon: 'time-outline', label: translate('routines.prompt.later') }}
      accept={{ variant: 'success', label: translate('routines.prompt.done') }}
      onDecline={onLater}
      onAccept={onDone}
    />
  );

  return (
    <FullScreenOverlay label={title} onBack={onLater}>
      <PromptLayout voiceHint={voiceHint} isListening={isListening} actions={actions}>
        <PromptSubject icon="alarm" caption={dueTime} title={title} note={note} />
      </PromptLayout>
    </FullScreenOverlay>
  );
}
