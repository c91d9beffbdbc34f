import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDataRuntime } from '../../context/SessionContext';
import { selectRowEntry } from '../../store/outboxSlice';
import { selectUploads } from '../../store/uploadsSlice';
import { sendReply } from '../../sync/exchange/replyWrites';
import { logWarning } from '../../utils/logWarning';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useKeyedState } from '../ui/useKeyedState';
import { useTimeout } from '../ui/useTimeout';

// After this time without a response, a write is reported as queued.
export const SENDING_TIMEOUT_MS = 5000;

function selectEntryStatus(state, rowId) {
  const entry = selectRowEntry(state, rowId);
  if (!entry) return 'sent';
  const hasFailedUpload = selectUploads(state).some(
    ({ id, uploadState }) => uploadState === 'failed' && entry.dependencyIds.includes(id),
  );
  return entry.status === 'pending' && !hasFailedUpload ? 'sending' : 'failed';
}

/**
 * Sends one reply and follows it through the outbox. subject has the ReplyWrite fields that name
 * the story, note or recipient. `reply` is null before, and then `{kind, status}`: `sending`,
 * `queued`, `failed`, or `sent` once the server has confirmed it. Further replies are ignored.
 * trackWrite(kind, queueWrite) follows any write that resolves with its row.
 */
export function useReplySender(subject) {
  const runtime = useDataRuntime();
  const { isOnline } = useSyncStatus();
  const [write, setWrite] = useState(null);
  const hasWrittenRef = useRef(false);
  const [hasTimedOut, setHasTimedOut] = useKeyedState(write?.kind, false);
  useTimeout(() => setHasTimedOut(true), write ? SENDING_TIMEOUT_MS : null);
  const status = useSelector((state) =>
    write?.rowId ? selectEntryStatus(state, write.rowId) : write?.status,
  );

  async function trackWrite(kind, queueWrite) {
    if (hasWrittenRef.current) return;
    hasWrittenRef.current = true;
    setWrite({ kind, status: 'sending' });
    try {
      setWrite({ kind, rowId: (await queueWrite()).id });
    } catch (error) {
      logWarning(`Queueing a reply of kind ${kind} failed`, error);
      setWrite({ kind, status: 'failed' });
    }
  }

  const isQueued = status === 'sending' && Boolean(write.rowId) && (hasTimedOut || !isOnline);
  const queueReply = (kind, recording) =>
    trackWrite(kind, () => sendReply(runtime, { ...subject, kind, recording }));

  return {
    reply: write && { kind: write.kind, status: isQueued ? 'queued' : status },
    sendAcknowledgement: () => queueReply('acknowledgement'),
    sendCallRequest: () => queueReply('call_request'),
    sendVoiceReply: (recording) => queueReply('voice', recording),
    trackWrite,
  };
}
