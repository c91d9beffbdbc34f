import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useNarration } from '../narration/useNarration';
import { useSpokenPrompt } from '../prompts/useSpokenPrompt';

/**
 * Says who sent note and when, reads its text, plays its recording, and then listens for "okay".
 * replayNote() starts again. isFinished is true once all of it has been heard.
 */
export function useNoteNarration({ note, name, time, onAcknowledge }) {
  const { translate } = useLocale();
  const [replayKey, setReplayKey] = useState(0);
  // A change of text would start the narration again, as "Today" becomes "Yesterday".
  const [introduction] = useState(translate('prompts.notes.introduction', { name, time }));
  const reading = useNarration({
    // An English time already ends in a full stop.
    text: `${introduction.replace(/\.?$/, '.')} ${note.text}`.trim(),
    replayKey,
    activity: null,
  });
  const playback = useNarration({
    recording: note.recording,
    replayKey,
    activity: null,
    isPaused: !reading.isFinished,
  });
  const isFinished = reading.isFinished && playback.isFinished;
  const { isListening, voiceHint } = useSpokenPrompt({
    text: translate('prompts.notes.closing', { name }),
    vocabulary: 'acknowledge',
    isPaused: !isFinished,
    onAccept: onAcknowledge,
  });

  return { isFinished, isListening, voiceHint, replayNote: () => setReplayKey(replayKey + 1) };
}
