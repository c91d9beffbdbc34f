import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, QueryState, ScaledText, ScreenFrame } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useUnseenStoryIds } from '../../hooks/exchange/useUnseenStoryIds';
import { useStories } from '../../hooks/stories/useStories';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useDeviceMinute } from '../../hooks/ui/useDeviceMinute';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import { getSentDate } from '../../utils/stories/getSentDate';
import CoverCard from './CoverCard';
import { computeCoverGrid, GRID_GAP } from './coverGrid';
import PageButton from './PageButton';

/** Sorts by getSentDate, which the cards show, so that an edit does not reorder stories. */
function listNewestSentFirst(stories) {
  return stories
    .filter(({ slideCount }) => slideCount > 0)
    .map((story) => ({ story, sentAtMs: getSentDate(story).getTime() }))
    .sort((first, second) => second.sentAtMs - first.sentAtMs)
    .map(({ story }) => story);
}

/** Every story of the senior, a page of whole covers at a time. */
export default function MyStoriesScreen() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const layout = useLayout();
  const now = useDeviceMinute();
  const { stories: summaries, isLoading } = useStories();
  const stories = useMemo(() => listNewestSentFirst(summaries), [summaries]);
  const unseenStoryIds = useUnseenStoryIds();
  const [measuredSize, handleLayout] = useMeasuredSize();
  // The index of a story, not of a page, so that the story stays in view after a rotation.
  const [selectedIndex, setSelectedIndex] = useState(null);

  const isMeasured = measuredSize.height > 0;
  const { pageSize, cardSize } = computeCoverGrid(isMeasured ? measuredSize : layout, layout);
  const pageCount = Math.ceil(stories.length / pageSize);
  const pageIndex = Math.min(Math.floor((selectedIndex ?? 0) / pageSize), pageCount - 1);
  const pageText = translate('myStories.page', { number: pageIndex + 1, total: pageCount });
  useAnnouncement(selectedIndex === null ? null : pageText);

  function renderPageButton(direction, targetIndex) {
    const hasPage = targetIndex >= 0 && targetIndex < pageCount;
    const showPage = () => setSelectedIndex(targetIndex * pageSize);
    return pageCount > 1 && <PageButton direction={direction} onPress={hasPage && showPage} />;
  }

  const newerButton = renderPageButton('newer', pageIndex - 1);
  const olderButton = renderPageButton('older', pageIndex + 1);
  const pageLabel = pageCount > 1 && (
    <ScaledText variant="secondary" color="secondaryText" align="center" maxScale={1.3}>
      {pageText}
    </ScaledText>
  );
  const isWide = layout.sizeClass === 'wide';

  return (
    <ScreenFrame
      title={translate('myStories.title')}
      action={isWide && pageLabel}
      body="fixed"
      maxWidth={Infinity}
    >
      {/* The senior's device shows no errors: it retries by itself. */}
      <QueryState
        query={{ isLoading }}
        isEmpty={stories.length === 0}
        emptyState={<EmptyState icon="images" {...translate('myStories.empty')} />}
      >
        <View style={[styles.row, styles.fill]}>
          {layout.isShort && newerButton}
          <View testID="cover-grid" onLayout={handleLayout} style={styles.fill}>
            <View style={[StyleSheet.absoluteFill, styles.cards, !isMeasured && styles.hidden]}>
              {stories.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize).map((story) => (
                <CoverCard
                  key={story.id}
                  story={story}
                  isNew={unseenStoryIds.has(story.id)}
                  size={cardSize}
                  now={now}
                  onPress={() => openRoute('StoryPlayer', { storyId: story.id, trigger: 'manual' })}
                />
              ))}
            </View>
          </View>
          {layout.isShort && olderButton}
        </View>
        {!isWide && pageLabel}
        {!layout.isShort && pageCount > 1 && (
          <View style={[styles.row, layout.isTablet && styles.tabletButtons]}>
            {newerButton}
            {olderButton}
          </View>
        )}
      </QueryState>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.lg },
  tabletButtons: { gap: '12%', paddingTop: spacing.xs },
  cards: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: GRID_GAP },
  hidden: { opacity: 0 },
});
