import { useActivity } from '../../context/ActivityContext';
import { useIsSuspended } from '../../hooks/narration/useIsSuspended';
import { useIdleTimer } from '../../hooks/settings/useIdleTimer';
import { useIsScreenReaderEnabled } from '../../hooks/ui/useIsScreenReaderEnabled';
import { PROMPT_TIMEOUT_MS } from '../../utils/prompts/promptTimeout';

function Countdown({ timeoutMs, onTimeout }) {
  // After an untouched autoplay, auto-return is already due and waits only for playback.
  useActivity('playback');
  useIdleTimer({ timeoutMs, onIdle: onTimeout, onInteraction: () => undefined });
  return null;
}

/**
 * Calls onTimeout after timeoutMs without a touch, in place of auto-return. It starts again after a
 * suspension of `activity`. With a screen reader, PROMPT_TIMEOUT_MS replaces timeoutMs.
 */
export default function PageTimeout({ activity, timeoutMs, onTimeout }) {
  const hasScreenReader = useIsScreenReaderEnabled();
  if (useIsSuspended(activity)) return null;
  return (
    <Countdown timeoutMs={hasScreenReader ? PROMPT_TIMEOUT_MS : timeoutMs} onTimeout={onTimeout} />
  );
}
