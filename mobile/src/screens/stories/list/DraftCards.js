import { StyleSheet } from 'react-native';
import { AdaptiveRow, Button, Row, SurfaceCard } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import {
  useIsDraftOrphaned,
  useStoredStoryDraft,
  useStoryDrafts,
} from '../../../hooks/stories/useStoryDrafts';
import { useConfirmedAction } from '../../../hooks/ui/useConfirmedAction';
import { sizes, spacing } from '../../../theme';
import MediaTile from '../../shared/MediaTile';

function DraftCard({ draft }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const { openRoute } = useAppNavigation();
  const { clearDraft } = useStoredStoryDraft(draft.id);
  const editState = useIsDraftOrphaned(draft) ? 'storyDeleted' : 'unsaved';
  const { mediaItem, sourceItem } = draft.slidesByKey[draft.slideKeys[0]] ?? {};
  const hasThumbnail = draft.slideKeys.length > 0 && !shouldStack;

  const [confirmDiscard] = useConfirmedAction(
    {
      title: translate('stories.drafts.discardTitle'),
      message: translate('stories.drafts.discardMessage'),
      confirmLabel: translate('stories.drafts.discardConfirm'),
      isDestructive: true,
    },
    clearDraft,
  );

  return (
    <SurfaceCard isPadded={false} style={styles.card}>
      <Row
        leading={
          hasThumbnail && (
            <MediaTile mediaItem={mediaItem} sourceItem={sourceItem} size={sizes.touchTarget} />
          )
        }
        title={draft.title.trim() || translate('stories.drafts.untitled')}
        subtitle={translate(`stories.drafts.${draft.isNew ? 'unfinished' : editState}`)}
      />
      <AdaptiveRow gap={spacing.sm} style={styles.actions}>
        <Button
          variant="surface"
          shape="compact"
          label={translate('stories.discard')}
          onPress={confirmDiscard}
        />
        <Button
          variant="tinted"
          shape="compact"
          label={translate('stories.drafts.resume')}
          onPress={() => openRoute('StoryEditor', { storyId: draft.id })}
        />
      </AdaptiveRow>
    </SurfaceCard>
  );
}

/** Offers each unfinished draft for resuming. */
export default function DraftCards() {
  return useStoryDrafts().map((draft) => <DraftCard key={draft.id} draft={draft} />);
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, maxWidth: sizes.readableWidth },
  actions: { padding: spacing.lg, paddingTop: spacing.xs },
});
