import { millisecondsInHour } from 'date-fns/constants';
import { useState } from 'react';
import { isRepeatDue } from '../../utils/prompts/repeatTime';
import { useCanAnnounce } from '../prompts/useCanAnnounce';
import { useDeviceMinute } from '../ui/useDeviceMinute';
import { getNoteKey, useSeniorNotes } from './useSeniorNotes';

export const NOTE_REPEAT_DELAY_MS = millisecondsInHour;

/**
 * Offers the note that the senior reopened from the noticeboard, or else the oldest unseen one.
 * One that gets no answer is offered again until it expires.
 */
export function useNotePrompt({ isActive }) {
  const canAnnounce = useCanAnnounce();
  const now = useDeviceMinute();
  const { notes, updateNoteState } = useSeniorNotes();
  // Keeps the prompt open during a reply, even if the note becomes seen, expires or is withdrawn.
  const [replyNote, setReplyNote] = useState(null);
  if (replyNote && !isActive) setReplyNote(null);
  // `{note, recording}` while the recorder is open. It outlives a preemption of the prompt.
  const [voiceDraft, setVoiceDraft] = useState(null);
  const savedRecording = voiceDraft?.recording ?? null;

  const dueNotes = notes.filter(
    ({ isSeen, repeatAtMs }) => !isSeen && (repeatAtMs === null || isRepeatDue(repeatAtMs, now)),
  );
  const note =
    replyNote ??
    (savedRecording && voiceDraft.note) ??
    notes.find(({ isReopened }) => isReopened) ??
    (canAnnounce && dueNotes.at(-1));
  if (!note) return null;

  function setReplyStep(step) {
    setReplyNote(step ? note : null);
    setVoiceDraft(step === 'recording' ? { note, recording: null } : null);
  }

  function closePrompt() {
    updateNoteState(note, { isReopened: false, repeatAtMs: now.getTime() + NOTE_REPEAT_DELAY_MS });
    setReplyStep(null);
  }

  return {
    key: getNoteKey(note),
    note,
    savedRecording,
    onRecorded: (recording) => setVoiceDraft((draft) => draft && { ...draft, recording }),
    onReplyChange: setReplyStep,
    onClose: closePrompt,
  };
}
