import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, ProgressBar, QueryState, ScreenFrame } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import {
  EditorDraftProvider,
  useDraftActions,
  useDraftStore,
} from '../../../hooks/stories/editor/useEditorDraft';
import { useInitialDraft } from '../../../hooks/stories/editor/useInitialDraft';
import { useSaveDraftStory } from '../../../hooks/stories/editor/useSaveDraftStory';
import { useAndroidBack } from '../../../hooks/ui/useAndroidBack';
import { spacing } from '../../../theme';
import DetailsStep from './DetailsStep';
import PhotosStep from './PhotosStep';
import SkippedSlidesReport from './SkippedSlidesReport';
import SourceStep from './SourceStep';

/** Replaces the editor while files are copied, because an edit made meanwhile would be lost. */
function SavingProgress({ fraction, onCancel }) {
  const { translate } = useLocale();
  const title = translate('stories.details.saving');
  useAndroidBack(true);
  return (
    <ScreenFrame
      body="fixed"
      footer={
        <Button
          variant="outline"
          label={translate('common.cancel')}
          isDisabled={fraction === 1}
          onPress={onCancel}
        />
      }
    >
      <EmptyState icon="images" title={title}>
        <ProgressBar label={title} fraction={fraction} style={styles.bar} />
      </EmptyState>
    </ScreenFrame>
  );
}

function selectInitialStep({ isNew, album, slideKeys }) {
  if (!isNew || slideKeys.length > 0) return { name: 'details' };
  return { name: album ? 'photos' : 'source', album };
}

/** With step.isAdding, the source and photos steps append to the story instead of defining it. */
function EditorSteps() {
  const store = useDraftStore();
  const draftActions = useDraftActions();
  const [step, setStep] = useState(() => selectInitialStep(store.getState()));
  const saving = useSaveDraftStory();
  const { name, album, isAdding = false } = step;

  function selectAlbum(selectedAlbum) {
    if (!isAdding) draftActions.albumSelected(selectedAlbum);
    setStep({ name: 'photos', album: selectedAlbum, isAdding });
  }

  const showDetails = () => setStep({ name: 'details' });
  const showOwnAlbum = () => setStep({ name: 'photos', album: store.getState().album });

  if (saving.report) return <SkippedSlidesReport {...saving.report} onClose={saving.closeReport} />;
  if (saving.copiedFraction !== null) {
    return <SavingProgress fraction={saving.copiedFraction} onCancel={saving.cancelSaving} />;
  }
  if (name === 'source') {
    return (
      <SourceStep
        previousAlbum={album}
        isAdding={isAdding}
        onSelect={selectAlbum}
        onBack={isAdding ? showDetails : undefined}
      />
    );
  }
  if (name === 'photos') {
    return (
      <PhotosStep
        album={album}
        isAdding={isAdding}
        onContinue={showDetails}
        onBack={() => setStep({ ...step, name: 'source' })}
      />
    );
  }
  return (
    <DetailsStep
      isSaving={saving.isSaving}
      onSave={saving.saveDraftStory}
      onAddPhotos={() => setStep({ name: 'source', isAdding: true })}
      onBack={store.getState().isNew ? showOwnAlbum : undefined}
    />
  );
}

/** params.storyId edits that story or resumes its draft; params.albumId starts on a group album. */
export default function StoryEditorScreen({ route }) {
  const { translate } = useLocale();
  const { draft, ...query } = useInitialDraft(route.params ?? {});

  if (!draft) {
    return (
      <ScreenFrame title={translate('stories.details.title')}>
        <QueryState query={query} isEmpty />
      </ScreenFrame>
    );
  }
  return (
    <EditorDraftProvider initialDraft={draft}>
      <EditorSteps />
    </EditorDraftProvider>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.lg },
});
