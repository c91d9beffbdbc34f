import RecoveryBoundary from '../components/states/RecoveryBoundary';
import { useAppNavigation } from '../context/AppNavigationContext';
import { useAccessStatus } from '../hooks/account/useAccessStatus';
import RecoveryView from './RecoveryView';

/**
 * Confines a render error to one screen, so that calls, reminders and prompts go on. A focused
 * screen other than Home is left for Home; any other screen is remounted.
 */
export default function ScreenBoundary({ navigation, children }) {
  const { returnHome } = useAppNavigation();
  const isSignedIn = useAccessStatus() === 'signedIn';

  function leaveScreen() {
    if (isSignedIn && navigation.isFocused() && navigation.canGoBack()) returnHome();
  }

  return (
    <RecoveryBoundary fallback={<RecoveryView />} onError={leaveScreen}>
      {children}
    </RecoveryBoundary>
  );
}
