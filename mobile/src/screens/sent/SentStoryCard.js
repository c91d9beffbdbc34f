import { StyleSheet, View } from 'react-native';
import { IconButton, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import { capitalizeFirstLetter } from '../../utils/text';
import CoverPhoto from '../shared/CoverPhoto';
import StoryThumbnail from '../shared/StoryThumbnail';
import StoryStatus from '../stories/list/StoryStatus';
import StoryDelivery from './StoryDelivery';

const THUMBNAIL_SIZE = 64;

/** With isLatest, the cover is large wherever that leaves the state on screen. */
export default function SentStoryCard({ story, sentAtMs, isLatest, onOpenMenu }) {
  const { translate, formatRelativeTime } = useLocale();
  const { shouldStack, isSmall } = useLayout();
  const now = useCurrentMinute();
  const [{ width }, handleLayout] = useMeasuredSize();
  const { id, title, cover } = story;
  const hasLargeCover = isLatest && !isSmall && !shouldStack;

  return (
    <SurfaceCard isPadded={false}>
      {hasLargeCover && <CoverPhoto mediaItem={cover} rendition="poster" style={styles.cover} />}
      <View style={styles.body}>
        <View style={styles.row}>
          {!hasLargeCover && !shouldStack && <StoryThumbnail story={story} size={THUMBNAIL_SIZE} />}
          <View onLayout={handleLayout} style={styles.text}>
            <ScaledText weight="semibold" availableWidth={width}>
              {title}
            </ScaledText>
            <ScaledText variant="secondary" color="secondaryText" availableWidth={width}>
              {capitalizeFirstLetter(formatRelativeTime(new Date(sentAtMs), now))}
            </ScaledText>
          </View>
          <IconButton
            icon="ellipsis-horizontal"
            label={translate('stories.list.storyMenu', { title })}
            onPress={() => onOpenMenu(id)}
          />
        </View>
        <StoryStatus key={id} story={story} />
        <StoryDelivery story={story} />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3 / 2 },
  body: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
