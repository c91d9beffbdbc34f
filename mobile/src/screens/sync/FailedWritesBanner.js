import { StyleSheet, View } from 'react-native';
import { ScaledText, SurfaceCard } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useFailedWrites } from '../../hooks/sync/useFailedWrites';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { spacing } from '../../theme';
import WriteFailureNotice from './WriteFailureNotice';

function FailedWriteCard({ entry, name, onRetry, onDiscard }) {
  const { translate } = useLocale();
  const [retryWrite, isRetrying] = useAsyncAction(onRetry);
  const titleKey = entry.method === 'DELETE' ? 'notDeleted' : 'notSaved';

  return (
    <SurfaceCard>
      <ScaledText weight="semibold">
        {translate(`common.failedWrites.${name ? titleKey : 'unnamed'}`, { name })}
      </ScaledText>
      <WriteFailureNotice
        error={entry.error}
        retryAction={{
          label: translate(`common.failedWrites.retry.${entry.status}`),
          isLoading: isRetrying,
          onPress: () => retryWrite(entry),
        }}
        discardAction={{
          label: translate(`common.failedWrites.discard.${entry.status}`),
          onPress: () => onDiscard(entry),
        }}
      />
    </SurfaceCard>
  );
}

/**
 * One card for each rejected write of resourceName; nothing when there is none. It can be tall, so
 * put it in scrolling content. getRowName(row) names the row; `status` keeps only that status.
 */
export default function FailedWritesBanner({
  resourceName,
  status,
  getRowName = (row) => row.title ?? row.label,
  style,
}) {
  const { failedWrites, retryWrite, discardWrite } = useFailedWrites(resourceName);
  const entries = failedWrites.filter((entry) => !status || entry.status === status);
  if (entries.length === 0) return null;

  return (
    <View style={[styles.column, style]}>
      {entries.map((entry) => (
        <FailedWriteCard
          key={entry.id}
          entry={entry}
          name={getRowName(entry.row)}
          onRetry={retryWrite}
          onDiscard={discardWrite}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
