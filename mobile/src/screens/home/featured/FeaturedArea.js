import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useHomeMetrics } from '../../../hooks/home/useHomeMetrics';
import { useRotation } from '../../../hooks/home/useRotation';
import { estimateTextWidth } from '../../../theme';
import { selectFeaturedArrangement } from '../../../utils/home/featuredArrangement';
import { usePaneWidth } from '../HomePane';
import LargeTile from './LargeTile';
import NewStoryButton from './NewStoryButton';
import SmallTile from './SmallTile';

// Minimum photo heights, as fractions of the area's width. Photos grow into any spare height.
const MIN_PHOTO_FRACTIONS = {
  beside: { primary: 0.34, secondary: 0.158 },
  below: { primary: 0.42, secondary: 0.24 },
  rows: { primary: 0.5, secondary: 0.26 },
  stack: { primary: 0.56, secondary: 0.5 },
};
// In a narrow window, a lower photo would be too wide a strip to crop.
const MIN_PHOTO_HEIGHT = 56;
// From this window height, tiles side by side on a sparse Home would be too narrow for a photo.
const MIN_TALL_WINDOW_HEIGHT = 780;

const includesStory = (stories, { id }) => stories.some((story) => story.id === id);

/**
 * The rotating story tiles. stories must not be empty. unseenStories are marked, and the first of
 * them gets a button while no tile shows it. isHomeSparse: little else is on Home.
 */
export default function FeaturedArea({ stories, unseenStories = [], slotCount, isHomeSparse }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { height, isTablet, isLandscape } = useLayout();
  const { em, gap } = useHomeMetrics();
  const width = usePaneWidth();
  const { visibleStories, setPressedStoryId, showNextStories } = useRotation(stories, slotCount);
  const [primaryStory, ...secondaryStories] = visibleStories;
  const [newestUnseenStory] = unseenStories;
  const hasNewStoryButton = newestUnseenStory && !includesStory(visibleStories, newestUnseenStory);
  const { kind, secondaryFraction } = selectFeaturedArrangement({
    widthEm: width / em,
    isTall: isLandscape ? isTablet : isHomeSparse && height >= MIN_TALL_WINDOW_HEIGHT,
    titles: visibleStories.map(({ title }) => title),
    measureWord: estimateTextWidth,
  });
  const isBeside = kind === 'beside';

  const openStory = (story, options) =>
    openRoute('StoryPlayer', { storyId: story.id, trigger: 'featured', ...options });

  const getPressProps = (story) => ({
    onPressIn: () => setPressedStoryId(story.id),
    onPressOut: () => setPressedStoryId(null),
  });

  const getTileProps = (story) => ({
    story,
    isNew: includesStory(unseenStories, story),
    accessibilityActions: [{ name: 'showOthers', label: translate('home.featured.showOthers') }],
    onAccessibilityAction: showNextStories,
    onPress: () => openStory(story),
    ...getPressProps(story),
  });

  return (
    <>
      {hasNewStoryButton && (
        <NewStoryButton story={newestUnseenStory} {...getPressProps(newestUnseenStory)} />
      )}
      <View style={[styles.growing, isBeside && styles.row, { gap }]}>
        <LargeTile
          minPhotoHeight={width * MIN_PHOTO_FRACTIONS[kind].primary}
          style={isBeside ? styles.column : styles.primaryRow}
          onWatch={() => openStory(primaryStory, { autoplay: true })}
          {...getTileProps(primaryStory)}
        />
        {secondaryStories.length > 0 && (
          <View
            style={[
              isBeside && { width: width * secondaryFraction },
              kind === 'below' && [styles.growing, styles.row],
              { gap },
            ]}
          >
            {secondaryStories.map((story, slotIndex) => (
              <SmallTile
                // A slot keeps its tile, which cross-fades from one story to the next.
                key={slotIndex}
                // Otherwise a page break above this tile would also move LargeTile's title to the
                // next page.
                canSpanPages={isBeside}
                isHorizontal={kind === 'rows'}
                minPhotoHeight={Math.max(
                  MIN_PHOTO_HEIGHT,
                  width * MIN_PHOTO_FRACTIONS[kind].secondary,
                )}
                style={kind === 'below' ? styles.column : styles.growing}
                {...getTileProps(story)}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  primaryRow: { flexGrow: 2.5 },
});
