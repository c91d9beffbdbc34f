import { millisecondsInHour } from 'date-fns/constants';
import { useState } from 'react';
import { isRepeatDue } from '../../utils/prompts/repeatTime';
import { useCanAnnounce } from '../prompts/useCanAnnounce';
import { useCurrentMinute } from '../ui/useCurrentMinute';
import { getNoteKey, useSeniorNotes } from './useSeniorNotes';

export const NOTE_REPEAT_DELAY_MS = millisecondsInHour;

/**
 * Offers the note that the senior reopened from the noticeboard, or else the oldest unseen one.
 * One that gets no answer is offered again until it expires.
 */
export function useNotePrompt({ isActive }) {
  const canAnnounce = useCanAnnounce();
  const now = useCurrentMinute();
  const { notes, updateNoteState } = useSeniorNotes();
  // A reply goes on to its result although its note is seen by then, expires or is withdrawn.
  const [replyNote, setReplyNote] = useState(null);
  if (replyNote && !isActive) setReplyNote(null);

  const dueNotes = notes.filter(
    ({ isSeen, repeatAtMs }) => !isSeen && (repeatAtMs === null || isRepeatDue(repeatAtMs, now)),
  );
  const note =
    replyNote ?? notes.find(({ isReopened }) => isReopened) ?? (canAnnounce && dueNotes.at(-1));
  if (!note) return null;

  function closePrompt() {
    updateNoteState(note, { isReopened: false, repeatAtMs: now.getTime() + NOTE_REPEAT_DELAY_MS });
    setReplyNote(null);
  }

  return {
    key: getNoteKey(note),
    note,
    onReplyChange: (isReplying) => setReplyNote(isReplying ? note : null),
    onClose: closePrompt,
  };
}
