import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useRotation } from '../../../hooks/home/useRotation';
import { useRepeatGuard } from '../../../hooks/ui/useRepeatGuard';
import { spacing } from '../../../theme';
import FeaturedTile from './FeaturedTile';

export default function FeaturedArea({ stories, slotCount }) {
  const { openRoute } = useAppNavigation();
  const { shouldStack } = useLayout();
  const { visibleStories, setPressedStoryId } = useRotation(stories, slotCount);
  const acceptPress = useRepeatGuard();
  const [primaryStory, ...secondaryStories] = visibleStories;

  function getTileProps(story) {
    return {
      story,
      onPress: () =>
        acceptPress() && openRoute('StoryPlayer', { storyId: story.id, trigger: 'featured' }),
      onPressIn: () => setPressedStoryId(story.id),
      onPressOut: () => setPressedStoryId(null),
    };
  }

  return (
    <View style={[styles.area, !shouldStack && styles.row]}>
      <View style={!shouldStack && styles.primaryColumn}>
        <FeaturedTile isPrimary minPhotoHeight={180} {...getTileProps(primaryStory)} />
      </View>
      {secondaryStories.length > 0 && (
        <View style={[styles.area, !shouldStack && styles.secondaryColumn]}>
          {secondaryStories.map((story, slotIndex) => (
            <FeaturedTile key={slotIndex} minPhotoHeight={120} {...getTileProps(story)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, gap: spacing.md },
  row: { flexDirection: 'row' },
  primaryColumn: { flexGrow: 3, flexBasis: 0 },
  secondaryColumn: { flexGrow: 2, flexBasis: 0 },
});
