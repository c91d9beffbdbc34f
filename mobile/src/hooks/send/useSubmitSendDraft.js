import { useEffect, useRef, useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useDataRuntime } from '../../context/SessionContext';
import { getServerTimeMs } from '../../sync/session/serverClock';
import { buildSentStory, computeNoteExpiry } from '../../utils/send/sendDraft';
import { useGroupTimeZone } from '../calendar/useGroupTimeZone';
import { useNoteActions } from '../exchange/useNotes';
import { useStoryActions } from '../stories/useStoryActions';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useDeviceMinute } from '../ui/useDeviceMinute';

/**
 * Returns [submitDraft, isSending]. submitDraft(draft) queues a SendDraft as a story or a note, and
 * calls onSent(failures) with the photos that were left out. Unmounting cancels the copying of files.
 */
export function useSubmitSendDraft(onSent) {
  const { store } = useDataRuntime();
  const { translate, formatDate } = useLocale();
  const now = useDeviceMinute();
  const timeZone = useGroupTimeZone();
  const { saveStory } = useStoryActions();
  const { sendNote } = useNoteActions();
  const controllerRef = useRef(null);
  const [isSent, setIsSent] = useState(false);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function queueNote({ text, recording, dayCount }) {
    const expiry = computeNoteExpiry(getServerTimeMs(store), dayCount, timeZone);
    await sendNote({ text, recording, expiresAt: expiry.toISOString() });
    return { isQueued: true, failures: [] };
  }

  async function queueStory(draft) {
    controllerRef.current = new AbortController();
    // On the senior's Home, a date alone would read as a second, wrong date for today.
    const fallbackTitle = translate('send.fallbackTitle', { date: formatDate(now) });
    const { story, failures } = await saveStory(buildSentStory(draft, fallbackTitle), {
      signal: controllerRef.current.signal,
    });
    if (!story && failures.length > 0) {
      const error = new Error(`None of the ${failures.length} selected files is readable`);
      throw Object.assign(error, { code: failures[0].code });
    }
    return { isQueued: Boolean(story), failures };
  }

  const [submitDraft, isPending] = useAsyncAction(async (draft) => {
    const { isQueued, failures } = await (draft.slides.length > 0 ? queueStory : queueNote)(draft);
    if (!isQueued) return;
    setIsSent(true);
    await onSent(failures);
  });

  // isSending stays true after onSent, so that the closing screen cannot submit the draft again.
  return [submitDraft, isPending || isSent];
}
