import { Children, memo } from 'react';
import ConfirmationProvider from '../components/overlays/ConfirmationProvider';
import OverlayOutlet from '../components/overlays/OverlayOutlet';
import { ActivityProvider } from '../context/ActivityContext';
import { CallProvider } from '../context/CallContext';
import { NarratorProvider } from '../context/NarratorContext';
import { OverlayProvider } from '../context/OverlayContext';
import { useSession } from '../context/SessionContext';
import { InteractionProvider } from '../context/settings/InteractionContext';
import { PinProvider } from '../context/settings/PinContext';
import { SystemSheetProvider } from '../context/settings/SystemSheetContext';
import { useAccessStatus } from '../hooks/account/useAccessStatus';
import AutoReturn from './background/AutoReturn';
import {
  HomeRoleRelease,
  KeepAwake,
  PinCheckResolver,
  PinnedMode,
  SeniorInputLock,
} from './background/deviceGuards';
import {
  FamilyNotifications,
  NotificationChannel,
  SeniorNotifications,
} from './background/notifications';
import { InviteRedirect, SetupRedirect, ShareRedirect } from './background/redirects';
import {
  DeliveryReporter,
  DeviceReporter,
  PlayLogger,
  ProfileLocaleSync,
  PurchaseRecovery,
} from './background/serverSync';
import UploadGuard from './background/UploadGuard';
import PromptOutlet from './PromptOutlet';
import RefetchingBoundary from './RefetchingBoundary';
import ScreenStack from './ScreenStack';

export function SignedInProviders({ children }) {
  return (
    <ActivityProvider>
      <NarratorProvider>
        <InteractionProvider>
          <SystemSheetProvider>
            <PinProvider>
              <CallProvider>{children}</CallProvider>
            </PinProvider>
          </SystemSheetProvider>
        </InteractionProvider>
      </NarratorProvider>
    </ActivityProvider>
  );
}

/**
 * Wraps each child in its own boundary, so that its error neither unmounts Home nor ends a call.
 */
function SeparateBoundaries({ children }) {
  return Children.map(children, (child) => <RefetchingBoundary>{child}</RefetchingBoundary>);
}

function BackgroundComponents() {
  const { isSenior } = useSession();
  return (
    <SeparateBoundaries>
      <SetupRedirect />
      <InviteRedirect />
      <ShareRedirect />
      <AutoReturn />
      <SeniorInputLock />
      <PinCheckResolver />
      <PinnedMode />
      <KeepAwake />
      {!isSenior && <HomeRoleRelease />}
      <UploadGuard />
      <PlayLogger />
      <ProfileLocaleSync />
      <PurchaseRecovery />
      {isSenior && <DeviceReporter />}
      {isSenior && <DeliveryReporter />}
      <NotificationChannel />
      {isSenior ? <SeniorNotifications /> : <FamilyNotifications />}
      <PromptOutlet />
    </SeparateBoundaries>
  );
}

/**
 * isReady is the navigator's ready state. Background components need it, because they navigate on
 * mount.
 */
function SessionShell({ isReady }) {
  const isSignedIn = useAccessStatus() === 'signedIn';
  const content = (
    <OverlayOutlet>
      <ScreenStack />
      {isSignedIn && isReady && <BackgroundComponents />}
    </OverlayOutlet>
  );

  return (
    <OverlayProvider>
      <ConfirmationProvider>
        {isSignedIn ? <SignedInProviders>{content}</SignedInProviders> : content}
      </ConfirmationProvider>
    </OverlayProvider>
  );
}

// The parent re-renders on every route change.
export default memo(SessionShell);
