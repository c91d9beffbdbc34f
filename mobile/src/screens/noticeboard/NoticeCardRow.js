import { StyleSheet, View } from 'react-native';
import { Button, IconButton, SurfaceCard, SyncBadge } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useRowSyncStatus } from '../../hooks/sync/useRowSyncStatus';
import { spacing } from '../../theme';
import NoticeCardTile from '../home/NoticeCardTile';

/** A card as Home draws it, with its controls. onMove receives an index offset of -1 or 1. */
export default function NoticeCardRow({ card, isFirst, isLast, onEdit, onMove }) {
  const { translate } = useLocale();
  const syncStatus = useRowSyncStatus(card);
  const { label, value } = card;

  return (
    <SurfaceCard style={styles.card}>
      <NoticeCardTile label={label} value={value} />
      <SyncBadge status={syncStatus} />
      <View style={styles.controls}>
        <Button
          variant="tinted"
          shape="compact"
          icon="create"
          label={translate('common.edit')}
          aria-label={translate('noticeboard.editCard', { label })}
          style={styles.editButton}
          onPress={onEdit}
        />
        <View style={styles.controls}>
          <IconButton
            icon="arrow-up"
            label={translate('noticeboard.moveUp', { label })}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={translate('noticeboard.moveDown', { label })}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
        </View>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
  editButton: { flexGrow: 1 },
});
