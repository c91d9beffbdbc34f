import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button, ChoiceField, IconText } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useDraftActions, useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';
import { useMoveSlide } from '../../../hooks/stories/editor/useSlideMoves';
import { useAnnounceText } from '../../../hooks/ui/useAnnouncement';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import { spacing } from '../../../theme';
import SlideActionSheet from './SlideActionSheet';
import SlideTile from './SlideTile';
import StepFrame from './StepFrame';

// The sortable grid mounts every tile, so a longer story is shown in parts.
const PAGE_SIZE = 120;
const GAP = spacing.sm;
// Small enough that a drag reaches some twenty photos without scrolling.
const MIN_TILE_SIZES = { phone: 80, tablet: 140 };
const DRAG_DELAY_MS = 250;

// A Pressable with onLongPress has no onPress at the end of a drag.
const signalDragStart = () => impactAsync(ImpactFeedbackStyle.Medium);

function PageField({ slideCount, firstIndex, onChange }) {
  const { translate } = useLocale();
  const options = Array.from({ length: Math.ceil(slideCount / PAGE_SIZE) }, (_value, page) => ({
    value: page * PAGE_SIZE,
    label: translate('stories.order.range', {
      first: page * PAGE_SIZE + 1,
      last: Math.min(slideCount, (page + 1) * PAGE_SIZE),
    }),
  }));
  return (
    <ChoiceField
      label={translate('stories.order.page')}
      options={options}
      value={firstIndex}
      onChange={onChange}
    />
  );
}

/** Reorders the draft's slides by dragging. A tile's menu and screen-reader actions do the same. */
export default function OrderStep({ followsAlbum, onClose }) {
  const { translate } = useLocale();
  const { isTablet } = useLayout();
  const { contentWidth, horizontal } = useScreenInsets();
  const draftActions = useDraftActions();
  const moveSlide = useMoveSlide();
  const announceText = useAnnounceText();
  const scrollRef = useAnimatedRef();
  const slideKeys = useDraftSelector((draft) => draft.slideKeys);
  const [sheet, setSheet] = useState(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  // Removing slides can empty the selected page.
  const firstIndex = selectedIndex < slideKeys.length ? selectedIndex : 0;
  const pageKeys = useMemo(
    () => slideKeys.slice(firstIndex, firstIndex + PAGE_SIZE),
    [slideKeys, firstIndex],
  );
  const minTileSize = MIN_TILE_SIZES[isTablet ? 'tablet' : 'phone'];
  const columnCount = Math.floor((contentWidth + GAP) / (minTileSize + GAP));
  const tileSize = (contentWidth + GAP) / columnCount - GAP;

  const renderTile = useCallback(
    ({ item, index }) => (
      <SlideTile
        slideKey={item}
        index={firstIndex + index}
        size={tileSize}
        hasMenuMarker={false}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={signalDragStart}
        onOpenSheet={setSheet}
      />
    ),
    [firstIndex, tileSize],
  );

  function handleDragEnd({ key, fromIndex, toIndex }) {
    if (toIndex !== fromIndex) moveSlide(key, firstIndex + toIndex);
  }

  function reverseSlides() {
    draftActions.slidesReversed();
    announceText(translate('stories.order.reversed'));
  }

  return (
    <StepFrame
      title={translate('stories.order.title')}
      maxWidth={Infinity}
      onBack={onClose}
      mainAction={{ label: translate('common.done'), onPress: onClose }}
    >
      <Animated.ScrollView
        ref={scrollRef}
        tabIndex={0}
        style={{ marginHorizontal: -horizontal }}
        contentContainerStyle={[styles.content, { paddingHorizontal: horizontal }]}
      >
        <IconText icon="move">{translate('stories.order.hint')}</IconText>
        {slideKeys.length > PAGE_SIZE && (
          <PageField
            slideCount={slideKeys.length}
            firstIndex={firstIndex}
            onChange={setSelectedIndex}
          />
        )}
        <Sortable.Grid
          key={firstIndex}
          data={pageKeys}
          keyExtractor={String}
          renderItem={renderTile}
          columns={columnCount}
          columnGap={GAP}
          rowGap={GAP}
          dragActivationDelay={DRAG_DELAY_MS}
          scrollableRef={scrollRef}
          onDragEnd={handleDragEnd}
        />
        <Button
          variant="surface"
          shape="compact"
          icon="swap-vertical"
          label={translate('stories.order.reverse')}
          onPress={reverseSlides}
        />
      </Animated.ScrollView>
      {sheet && (
        <SlideActionSheet
          slideKey={sheet.slideKey}
          followsAlbum={followsAlbum}
          onClose={() => setSheet(null)}
        />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.md },
});
