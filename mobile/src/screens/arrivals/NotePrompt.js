import { useState } from 'react';
import { FullScreenOverlay } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useDescribeNoteTime } from '../../hooks/exchange/useDescribeNoteTime';
import { useNoteNarration } from '../../hooks/exchange/useNoteNarration';
import { useReplyRecipient } from '../../hooks/exchange/useReplyRecipient';
import { useReplySender } from '../../hooks/exchange/useReplySender';
import { useSeniorNotes } from '../../hooks/exchange/useSeniorNotes';
import { useKeepAwake } from '../../hooks/ui/useKeepAwake';
import { useTimeout } from '../../hooks/ui/useTimeout';
import { PROMPT_TIMEOUT_MS } from '../../utils/prompts/promptTimeout';
import PromptLayout from '../prompts/PromptLayout';
import ReplyResult from '../replies/ReplyResult';
import VoiceReply from '../replies/VoiceReply';
import NoteActions from './NoteActions';
import NoteSubject from './NoteSubject';

function NoteReading({ note, author, name, handlers, onTimeout }) {
  const time = useDescribeNoteTime()(note);
  const { isFinished, isListening, voiceHint, replayNote } = useNoteNarration({
    note,
    name,
    time,
    onAcknowledge: handlers.onAcknowledge,
  });
  // A recording can be longer than a prompt's timeout, and than the device's auto-lock.
  useTimeout(onTimeout, isFinished ? PROMPT_TIMEOUT_MS : null);
  useKeepAwake('note', !isFinished);

  return (
    <PromptLayout
      voiceHint={voiceHint}
      isListening={isListening}
      actions={<NoteActions {...handlers} />}
    >
      <NoteSubject note={note} author={author} time={time} onReplay={replayNote} />
    </PromptLayout>
  );
}

/**
 * A note, read aloud, and its reply. onReplyChange(step) reports `recording`, `sending` or null.
 * savedRecording is the unsent recording that onRecorded received.
 */
export default function NotePrompt({ note, savedRecording, onRecorded, onReplyChange, onClose }) {
  const { translate } = useLocale();
  const { updateNoteState } = useSeniorNotes();
  const { recipient, canRecord } = useReplyRecipient(note.authorId);
  const sender = useReplySender({ noteId: note.id, noteVersion: note.version });
  const [isRecorderOpen, setIsRecorderOpen] = useState(savedRecording !== null);
  const name = recipient?.displayName ?? translate('prompts.replies.family');
  const markSeen = () => updateNoteState(note, { isSeen: true });

  function acknowledgeNote() {
    if (!note.isSeen) sender.sendAcknowledgement();
    markSeen();
    onClose();
  }

  function requestCall() {
    onReplyChange('sending');
    sender.sendCallRequest();
    markSeen();
  }

  function sendRecording(recording) {
    onReplyChange('sending');
    sender.sendVoiceReply(recording);
    markSeen();
  }

  function toggleRecorder(isOpen) {
    onReplyChange(isOpen ? 'recording' : null);
    setIsRecorderOpen(isOpen);
  }

  function renderStep() {
    const stepProps = { recipient, activity: null };
    if (sender.reply && sender.reply.kind !== 'acknowledgement') {
      return <ReplyResult {...stepProps} reply={sender.reply} onClose={onClose} />;
    }
    if (isRecorderOpen) {
      return (
        <VoiceReply
          {...stepProps}
          savedRecording={savedRecording}
          onRecorded={onRecorded}
          onSend={sendRecording}
          onCancel={() => toggleRecorder(false)}
        />
      );
    }
    const handlers = {
      onAcknowledge: acknowledgeNote,
      onRequestCall: requestCall,
      onRecord: canRecord ? () => toggleRecorder(true) : null,
    };
    return (
      <NoteReading
        note={note}
        author={recipient}
        name={name}
        handlers={handlers}
        onTimeout={onClose}
      />
    );
  }

  return (
    <FullScreenOverlay label={translate('prompts.notes.label', { name })} onBack={onClose}>
      {renderStep()}
    </FullScreenOverlay>
  );
}
