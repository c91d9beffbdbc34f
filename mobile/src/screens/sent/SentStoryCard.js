import { StyleSheet, View } from 'react-native';
import { BasePressable, ScaledText, SurfaceCard } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import StoryThumbnail from '../shared/StoryThumbnail';
import StoryStatus from '../stories/list/StoryStatus';
import StoryDelivery from './StoryDelivery';

const THUMBNAIL_SIZE = 80;

export default function SentStoryCard({ story, sentAtMs }) {
  const { translate, formatRelativeTime } = useLocale();
  const { shouldStack } = useLayout();
  const { openRoute } = useAppNavigation();
  const now = useCurrentMinute();
  const [{ width }, handleLayout] = useMeasuredSize();
  const { id, title } = story;

  return (
    <SurfaceCard style={styles.card}>
      <BasePressable
        label={translate('stories.list.playStory', { title })}
        onPress={() => openRoute('StoryPlayer', { storyId: id, trigger: 'manual' })}
        style={[styles.heading, !shouldStack && styles.row]}
      >
        <StoryThumbnail story={story} size={THUMBNAIL_SIZE} />
        <View onLayout={handleLayout} style={!shouldStack && styles.text}>
          <ScaledText weight="semibold" availableWidth={width}>
            {title}
          </ScaledText>
          <ScaledText variant="secondary" color="secondaryText">
            {formatRelativeTime(new Date(sentAtMs), now)}
          </ScaledText>
        </View>
      </BasePressable>
      <StoryStatus key={id} story={story} />
      <StoryDelivery story={story} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
