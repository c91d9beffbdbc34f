import {
  useDraftActions,
  useDraftSelector,
  useDraftStorage,
} from '../../../hooks/stories/editor/useEditorDraft';
import RecorderSheet from '../recorder/RecorderSheet';

/** Edits the recording of the slide with slideKey, or without one that of the whole story. */
export default function DraftRecorderSheet({ slideKey, onClose }) {
  const draftActions = useDraftActions();
  const { flushDraft } = useDraftStorage();
  const target = useDraftSelector((draft) => (slideKey ? draft.slidesByKey[slideKey] : draft));

  function changeRecording(recording) {
    if (slideKey) draftActions.slideChanged({ key: slideKey, recording });
    else draftActions.fieldsChanged({ recording });
    // The app can be in the background by now, where the draft's save timer does not run.
    flushDraft();
  }

  return (
    <RecorderSheet
      recording={target.recording}
      script={slideKey ? target.caption : target.narration}
      slide={slideKey ? target : undefined}
      onChange={changeRecording}
      onClose={onClose}
    />
  );
}
