import { StyleSheet, View } from 'react-native';
import { ScaledText, SurfaceCard } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useFailedWrites } from '../../hooks/sync/useFailedWrites';
import { spacing } from '../../theme';
import { ROW_DESCRIBERS } from '../../utils/conflicts/describeVersions';
import { useDiscardAction } from './ComparisonCard';
import ConflictCard from './ConflictCard';
import WriteFailureNotice from './WriteFailureNotice';

function FailedWriteCard({ entry, onRetry, onDiscard }) {
  const locale = useLocale();
  const { translate } = locale;
  const discardEditAction = useDiscardAction('local', onDiscard);
  const name = ROW_DESCRIBERS[entry.resource.name].getName(entry.row, locale);
  const isDeletion = entry.method === 'DELETE';
  const titleKey = isDeletion ? 'notDeleted' : 'notSaved';

  return (
    <SurfaceCard>
      <ScaledText weight="semibold">
        {translate(`common.failedWrites.${name ? titleKey : 'unnamed'}`, { name })}
      </ScaledText>
      <WriteFailureNotice
        error={entry.error}
        retryAction={{ label: translate('common.retry'), onPress: onRetry }}
        discardAction={
          isDeletion
            ? { label: translate('conflicts.keep'), onPress: onDiscard }
            : discardEditAction
        }
      />
    </SurfaceCard>
  );
}

/**
 * One card for each rejected write and conflict of resourceName, or of every resource; nothing when
 * there is none. It can be tall, so put it in scrolling content. `status` keeps only that status.
 */
export default function FailedWritesBanner({ resourceName, status }) {
  const { failedWrites, retryWrite, discardWrite } = useFailedWrites(resourceName);
  const entries = failedWrites.filter((entry) => !status || entry.status === status);
  if (entries.length === 0) return null;

  return (
    <View style={styles.column}>
      {entries.map((entry) =>
        entry.status === 'conflict' ? (
          <ConflictCard key={entry.id} entry={entry} />
        ) : (
          <FailedWriteCard
            key={entry.id}
            entry={entry}
            onRetry={() => retryWrite(entry)}
            onDiscard={() => discardWrite(entry)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
