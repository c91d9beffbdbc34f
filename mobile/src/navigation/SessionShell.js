import { memo } from 'react';
import OverlayOutlet from '../components/overlays/OverlayOutlet';
import RecoveryBoundary from '../components/states/RecoveryBoundary';
import { ConfirmationProvider } from '../context/ConfirmationContext';
import { OverlayProvider } from '../context/OverlayContext';
import { useAccessStatus } from '../hooks/account/useAccessStatus';
import { hosts, providers } from './routes';
import ScreenStack from './ScreenStack';

function wrapInProviders(element) {
  return providers.reduceRight((children, Provider) => <Provider>{children}</Provider>, element);
}

/** Each host recovers by itself, so that its error neither removes Home nor ends a call. */
function renderHost(Host, index) {
  return (
    <RecoveryBoundary key={index}>
      <Host />
    </RecoveryBoundary>
  );
}

/** The screens and overlays, with the features' providers and hosts while signed in. */
function SessionShell({ isReady }) {
  const isSignedIn = useAccessStatus() === 'signedIn';
  const outlet = (
    <OverlayOutlet>
      <ScreenStack />
      {isSignedIn && isReady && hosts.map(renderHost)}
    </OverlayOutlet>
  );

  return (
    <OverlayProvider>
      <ConfirmationProvider>{isSignedIn ? wrapInProviders(outlet) : outlet}</ConfirmationProvider>
    </OverlayProvider>
  );
}

// The parent re-renders on every route change.
export default memo(SessionShell);
