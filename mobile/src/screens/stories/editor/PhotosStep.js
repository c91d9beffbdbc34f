import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  QueryState,
  ScaledText,
  ScreenGrid,
  SegmentedControl,
  Skeleton,
} from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useAlbumSlides } from '../../../hooks/stories/editor/useAlbumSlides';
import { useDraftActions, useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';
import { useSlideSelection } from '../../../hooks/stories/editor/useSlideSelection';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { spacing } from '../../../theme';
import MediaTile from '../../shared/MediaTile';
import SelectableTile from './SelectableTile';
import StepFrame from './StepFrame';

const MODES = ['photo', 'album'];
const MIN_TILE_SIZES = { phone: 92, tablet: 150 };

function ModePicker({ mode }) {
  const { translate } = useLocale();
  const draftActions = useDraftActions();
  return (
    <>
      <SegmentedControl
        label={translate('stories.photos.modesLabel')}
        options={MODES.map((value) => ({
          value,
          label: translate(`stories.photos.modes.${value}`),
        }))}
        value={mode}
        onChange={(value) => draftActions.fieldsChanged({ mode: value })}
      />
      <ScaledText variant="secondary" color="secondaryText">
        {translate(`stories.photos.modeHints.${mode}`)}
      </ScaledText>
    </>
  );
}

function SelectionBar({ selection, isLoading }) {
  const { translate } = useLocale();
  const { selectedCount, isAllSelected, selectAll, clearSelection } = selection;
  const countText = translate('stories.photos.selectedCount', { count: selectedCount });
  useAnnouncement(selectedCount > 0 ? countText : null);
  return (
    <View style={styles.selectionBar}>
      <ScaledText weight="semibold">{countText}</ScaledText>
      <Button
        variant="surface"
        shape="pill"
        label={translate(isAllSelected ? 'stories.photos.selectNone' : 'stories.photos.selectAll')}
        isLoading={isLoading}
        onPress={isAllSelected ? clearSelection : selectAll}
      />
    </View>
  );
}

/** Chooses the story's mode and its photos, or with isAdding only further photos. */
export default function PhotosStep({ album, isAdding, onContinue, onBack }) {
  const { translate } = useLocale();
  const { isTablet } = useLayout();
  const mode = useDraftSelector((draft) => draft.mode);
  const { slides, isIncomplete, nextPageError, loadNextPage, ...query } = useAlbumSlides(album);
  const selection = useSlideSelection(slides);
  const isWholeAlbum = mode === 'album' && !isAdding;
  const isLoadingPages = isIncomplete && !nextPageError;
  const hasSlides = slides.length > 0;

  function handleContinue() {
    if (isWholeAlbum) selection.selectWholeAlbum();
    onContinue();
  }

  function renderTile({ item: slide, index, columnWidth }) {
    if (isWholeAlbum) {
      return (
        <MediaTile mediaItem={slide.mediaItem} sourceItem={slide.sourceItem} size={columnWidth} />
      );
    }
    return (
      <SelectableTile
        slide={slide}
        index={index}
        size={columnWidth}
        onToggle={selection.toggleSlide}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {!isAdding && <ModePicker mode={mode} />}
      {nextPageError && (
        <Banner
          message={translate('stories.photos.pageFailed')}
          action={{ label: translate('common.retry'), onPress: loadNextPage }}
        />
      )}
      {!isWholeAlbum && <SelectionBar selection={selection} isLoading={isLoadingPages} />}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="images"
      message={translate('stories.photos.empty')}
      action={{ label: translate('stories.photos.chooseOtherAlbum'), onPress: onBack }}
    />
  );
  const continueAction = {
    label: translate(isAdding ? 'common.done' : 'common.continue'),
    isLoading: isWholeAlbum && isLoadingPages,
    isDisabled: isWholeAlbum ? isIncomplete : selection.slideCount === 0,
    onPress: handleContinue,
  };

  return (
    <StepFrame
      title={translate(isAdding ? 'stories.details.addPhotos' : 'stories.photos.title')}
      stepNumber={isAdding ? null : 2}
      onBack={onBack}
      mainAction={hasSlides && continueAction}
    >
      <ScreenGrid
        data={slides}
        keyExtractor={({ key }) => key}
        minColumnWidth={isTablet ? MIN_TILE_SIZES.tablet : MIN_TILE_SIZES.phone}
        gap={spacing.xs}
        renderItem={renderTile}
        onEndReached={loadNextPage}
        ListHeaderComponent={hasSlides ? header : null}
        ListEmptyComponent={
          <QueryState
            query={query}
            isEmpty
            skeleton={<Skeleton count={2} coverHeight={130} />}
            emptyState={emptyState}
          />
        }
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  selectionBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
