import { EmptyState, ScreenFrame } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useConflictCount } from '../../hooks/sync/useFailedWrites';
import OfflineBanner from '../shared/OfflineBanner';
import FailedWritesBanner from './FailedWritesBanner';

export default function ConflictsScreen() {
  const { translate } = useLocale();
  const { returnHome } = useAppNavigation();
  const hasConflicts = useConflictCount() > 0;

  return (
    <ScreenFrame title={translate('conflicts.title')} body={hasConflicts ? 'scroll' : 'fixed'}>
      {hasConflicts ? (
        <>
          <OfflineBanner />
          <FailedWritesBanner status="conflict" />
        </>
      ) : (
        <EmptyState
          icon="checkmark-done"
          title={translate('conflicts.empty.title')}
          message={translate('conflicts.empty.message')}
          action={{ icon: 'home', label: translate('common.home'), onPress: () => returnHome() }}
        />
      )}
    </ScreenFrame>
  );
}
