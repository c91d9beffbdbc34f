import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useAccessStatus } from '../hooks/account/useAccessStatus';
import { useImageCacheCleanup } from '../hooks/account/useImageCacheCleanup';
import RecoveryView from './RecoveryView';
import RefetchingBoundary from './RefetchingBoundary';
import SessionNavigator from './SessionNavigator';
import { usePendingLink } from './useLinks';

export default function AppNavigator() {
  const { splashScreen } = useServices();
  const { user } = useSession();
  const status = useAccessStatus();
  // It is held above SessionNavigator, so that a link outlives sign-in and opens only once.
  const pendingLink = usePendingLink();
  useImageCacheCleanup();

  return (
    <RefetchingBoundary fallback={<RecoveryView />} onError={splashScreen.hideSplashScreen}>
      <SessionNavigator
        key={`${status}:${user?.id}`}
        pendingLink={pendingLink}
        onReady={splashScreen.hideSplashScreen}
      />
    </RefetchingBoundary>
  );
}
