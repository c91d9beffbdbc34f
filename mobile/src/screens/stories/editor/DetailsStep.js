import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner, Button, IconButton, SectionHeading } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useFieldLimits } from '../../../hooks/forms/useFieldLimits';
import {
  useDraftActions,
  useDraftSelector,
  useDraftStorage,
  useDraftStore,
} from '../../../hooks/stories/editor/useEditorDraft';
import { useFollowsAlbum } from '../../../hooks/stories/useFollowsAlbum';
import { spacing } from '../../../theme';
import { buildStoryDraft, findInvalidField } from '../../../utils/stories/storyDraft';
import RecorderSheet from '../recorder/RecorderSheet';
import OrderStep from './OrderStep';
import ReadingLanguageNotice from './ReadingLanguageNotice';
import SlideActionSheet from './SlideActionSheet';
import SlideList from './SlideList';
import StepFrame from './StepFrame';
import StoryFields from './StoryFields';
import StoryOptions from './StoryOptions';

// Below more slides than this, the options would be too far to scroll to, so they go first.
const MAX_SLIDE_COUNT_ABOVE_OPTIONS = 20;

/** Edits the recording of the slide with slideKey, or without one that of the whole story. */
function DraftRecorderSheet({ slideKey, onClose }) {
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

/** The last step: title, narration or captions, and the order. */
export default function DetailsStep({ isSaving, onSave, onAddPhotos, onBack }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const showSnackbar = useSnackbar();
  const store = useDraftStore();
  const listRef = useRef(null);
  const limits = { ...useFieldLimits('StoryWrite'), ...useFieldLimits('SlideWrite') };
  const slideKeys = useDraftSelector((draft) => draft.slideKeys);
  const mode = useDraftSelector((draft) => draft.mode);
  const albumId = useDraftSelector((draft) => draft.album.id);
  const followsAlbum = useFollowsAlbum({ mode, albumId });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [sheet, setSheet] = useState(null);
  const [isOrdering, setIsOrdering] = useState(false);
  const isLongList = slideKeys.length > MAX_SLIDE_COUNT_ABOVE_OPTIONS;
  const isEmpty = slideKeys.length === 0;

  function handleSave() {
    Keyboard.dismiss();
    setIsSubmitted(true);
    const storyDraft = buildStoryDraft(store.getState());
    const invalidField = findInvalidField(storyDraft, limits);
    if (!invalidField) {
      onSave(storyDraft);
    } else if (invalidField.name === 'caption') {
      const index = invalidField.slideIndex;
      const message = translate('stories.details.captionTooLong', { number: index + 1 });
      showSnackbar({ tone: 'danger', message });
      listRef.current.scrollToIndex({ index });
    } else {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }

  if (isOrdering) {
    return <OrderStep followsAlbum={followsAlbum} onClose={() => setIsOrdering(false)} />;
  }

  const options = <StoryOptions followsAlbum={followsAlbum} onAddPhotos={onAddPhotos} />;
  const sheetProps = { slideKey: sheet?.slideKey, onClose: () => setSheet(null) };

  return (
    <StepFrame
      title={translate('stories.details.title')}
      stepNumber={onBack ? 3 : null}
      onBack={onBack}
      action={
        <IconButton
          variant="surface"
          icon="play"
          label={translate('stories.details.preview')}
          isDisabled={isEmpty || isSaving}
          onPress={() => openRoute('StoryPreview', { story: buildStoryDraft(store.getState()) })}
        />
      }
      mainAction={{
        label: translate('stories.details.save'),
        isDisabled: isEmpty,
        isLoading: isSaving,
        onPress: handleSave,
      }}
    >
      <SlideList
        ref={listRef}
        onOpenSheet={setSheet}
        ListHeaderComponent={
          <View style={styles.header}>
            <StoryFields
              isSubmitted={isSubmitted}
              onRecord={() => setSheet({ name: 'recorder' })}
            />
            <ReadingLanguageNotice />
            {isEmpty && (
              <Banner
                tone="accent"
                message={translate(
                  followsAlbum ? 'stories.photos.empty' : 'stories.details.noPhotos',
                )}
              />
            )}
            {isLongList && options}
            {slideKeys.length > 1 && (
              <View style={styles.slidesHeading}>
                <SectionHeading>
                  {translate('stories.order.count', { count: slideKeys.length })}
                </SectionHeading>
                <Button
                  variant="surface"
                  shape="compact"
                  icon="grid"
                  label={translate('stories.order.open')}
                  onPress={() => setIsOrdering(true)}
                />
              </View>
            )}
          </View>
        }
        ListFooterComponent={isLongList ? null : <View style={styles.footer}>{options}</View>}
      />
      {sheet?.name === 'recorder' && <DraftRecorderSheet {...sheetProps} />}
      {sheet?.name === 'actions' && (
        <SlideActionSheet followsAlbum={followsAlbum} {...sheetProps} />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  slidesHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  footer: { paddingTop: spacing.md },
});
