import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { useStoryActions } from '../useStoryActions';
import { useIsDraftOrphaned } from '../useStoryDrafts';
import { useDraftStorage, useDraftStore } from './useEditorDraft';

/**
 * saveDraftStory(storyDraft) queues the story, deletes its draft and opens the Story List. If some
 * files were unreadable, `report` is `{story, skippedSlides}` until closeReport() is called; its
 * `story` is null when all were, and the draft is then kept. `copiedFraction` is null unless
 * files are being copied, which cancelSaving() stops.
 */
export function useSaveDraftStory() {
  const navigation = useNavigation();
  const { openRoute } = useAppNavigation();
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { saveStory } = useStoryActions();
  const { clearDraft } = useDraftStorage();
  // The server rejects a deleted id. A deletion after the editor mounted becomes a conflict.
  const [needsNewId] = useState(useIsDraftOrphaned(useDraftStore().getState()));
  const [copiedFraction, setCopiedFraction] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const [report, setReport] = useState(null);
  const controllerRef = useRef(null);

  function showSavedStory(story) {
    showSnackbar({ message: translate('stories.details.saved') });
    if (navigation.isFocused()) openRoute('Stories', { savedAt: story.updatedAt });
  }

  const [saveDraftStory, isPending] = useAsyncAction(async (storyDraft) => {
    if (storyDraft.slides.some(({ sourceItem }) => sourceItem)) setCopiedFraction(0);
    controllerRef.current = new AbortController();
    const { story, failures } = await saveStory(
      { ...storyDraft, id: needsNewId ? undefined : storyDraft.id },
      { onProgress: setCopiedFraction, signal: controllerRef.current.signal },
    );
    if (story) await clearDraft();
    setIsSaved(Boolean(story));
    const skippedSlides = failures.map(({ sourceItem, code }) => {
      const index = storyDraft.slides.findIndex((slide) => slide.sourceItem === sourceItem);
      return { ...storyDraft.slides[index], index, code };
    });
    if (skippedSlides.length > 0) setReport({ story, skippedSlides });
    else if (story) showSavedStory(story);
  });

  function closeReport() {
    if (report.story) showSavedStory(report.story);
    else setReport(null);
  }

  // A saved story stays in this state while its screen fades out.
  const isSaving = isPending || isSaved;
  return {
    saveDraftStory,
    cancelSaving: () => controllerRef.current.abort(),
    isSaving,
    copiedFraction: isSaving ? copiedFraction : null,
    report,
    closeReport,
  };
}
