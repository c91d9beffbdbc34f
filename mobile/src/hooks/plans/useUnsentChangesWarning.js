import { useLocale } from '../../context/LocaleContext';
import { useSyncStatus } from '../sync/useSyncStatus';

/** Returns the warning that a change of group discards the unsent changes, or null with none. */
export function useUnsentChangesWarning() {
  const { translate } = useLocale();
  const { unsentCount, failedCount } = useSyncStatus();
  const count = unsentCount + failedCount;
  return count > 0 ? translate('plans.unsentChanges', { count }) : null;
}
