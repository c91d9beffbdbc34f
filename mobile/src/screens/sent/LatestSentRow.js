import { millisecondsInDay } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import { BasePressable, Icon, IconText, IconTile, ScaledText, SurfaceCard } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useStoryReceipts } from '../../hooks/exchange/useStoryReceipts';
import { useDescribeDelivery } from '../../hooks/send/useDescribeDelivery';
import { useSentItems } from '../../hooks/send/useSentItems';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { spacing } from '../../theme';
import StoryThumbnail from '../shared/StoryThumbnail';

const THUMBNAIL_SIZE = 48;

/**
 * A rejected item comes first. A story that the server has is left out after a day, and a note a
 * day after it expired.
 */
function selectShownItem(items, now) {
  const isCurrent = ({ story, note, sentAtMs }) =>
    story?.isPending || now - (note ? Date.parse(note.expiresAt) : sentAtMs) < millisecondsInDay;
  return items.find(({ story, note }) => (story ?? note).isFailed) ?? items.find(isCurrent);
}

/** The delivery status of the user's latest story or note. It opens the Sent screen. */
export default function LatestSentRow() {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const { openRoute } = useAppNavigation();
  const { receiptsByStoryId, isLoading, error } = useStoryReceipts();
  const describeDelivery = useDescribeDelivery();
  const { story, note } = selectShownItem(useSentItems().items, useCurrentMinute()) ?? {};
  const row = story ?? note;
  const isStateUnknown = story && !story.isPending && !story.isFailed && (isLoading || error);
  if (!row || isStateUnknown) return null;

  const { text, ...statusStyle } = describeDelivery(row, note ?? receiptsByStoryId.get(story.id));
  const name = translate(story ? 'send.sent.latestStory' : 'send.sent.latestNote');
  const picture = story ? (
    <StoryThumbnail story={story} size={THUMBNAIL_SIZE} />
  ) : (
    <IconTile icon={note.text ? 'chatbubble' : 'mic'} tone="warning" />
  );

  return (
    <SurfaceCard isPadded={false}>
      <BasePressable
        label={`${name}, ${text}`}
        onPress={() => openRoute('Sent')}
        style={styles.row}
      >
        {!shouldStack && picture}
        <View style={styles.text}>
          <ScaledText variant="secondary" weight="semibold">
            {name}
          </ScaledText>
          <IconText {...statusStyle}>{text}</IconText>
        </View>
        <Icon name="chevron-forward" size={22} color="secondaryText" />
      </BasePressable>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
