import { Button, ScaledText } from '../../components';
import { useAppNavigation, useCurrentRoute } from '../../context/AppNavigationContext';
import { useCallController } from '../../context/CallContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useStartCall } from '../../hooks/calls/useStartCall';
import { useNarration } from '../../hooks/narration/useNarration';
import { useSystemSettingsAction } from '../../hooks/permissions/useSystemSettingsAction';
import { usePlanGate } from '../../hooks/plans/usePlanGate';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useTimeout } from '../../hooks/ui/useTimeout';
import { describeOutcome } from '../../utils/calls/callOutcomes';
import CallActions from './CallActions';
import CallLayout from './CallLayout';

/** Says how the call ended, then closes by itself. The senior's device returns to Home. */
export default function EndedCall({ call, outcome, peer, isCaller }) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  const { isTablet, isLandscape } = useLayout();
  const settingsAction = useSystemSettingsAction();
  const { returnHome } = useAppNavigation();
  const { autoReturn } = useCurrentRoute();
  const { dismissOutcome } = useCallController();
  const { openPlanOffer } = usePlanGate();
  const startCall = useStartCall();
  const { name, hasHint, canRetry, isSpoken, displayDurationMs } = describeOutcome(outcome, {
    isCaller,
    isSenior,
  });
  const status = translate(`calls.outcomes.${name}`, { name: peer.displayName });
  // An open editor stays, so that its unsaved input is kept.
  const returnsHome = isSenior && !autoReturn;

  function closeScreen() {
    if (returnsHome) returnHome();
    dismissOutcome();
  }

  async function callAgain() {
    if (!(await startCall(peer, call.kind, call.storyId))) dismissOutcome();
  }

  function showPlans() {
    dismissOutcome();
    openPlanOffer();
  }

  useNarration({ text: isSpoken ? `${peer.displayName} ${status}.` : null, activity: null });
  useAnnouncement(isSpoken ? null : status);
  useTimeout(closeScreen, displayDurationMs);

  const buttonShape = isTablet ? 'large' : 'regular';
  const actions = (
    <CallActions>
      {canRetry && peer.id && (
        <Button
          icon="call"
          label={translate('calls.callAgain')}
          onPress={callAgain}
          shape={buttonShape}
        />
      )}
      {name === 'plan_expired' && (
        <Button
          icon="sparkles"
          label={translate('calls.contacts.seePlans')}
          onPress={showPlans}
          shape={buttonShape}
        />
      )}
      {name === 'microphone_denied' && !isSenior && (
        <Button icon="settings" shape={buttonShape} {...settingsAction} />
      )}
      <Button
        variant="tinted"
        icon={returnsHome ? 'home' : 'close'}
        label={translate(returnsHome ? 'common.home' : 'common.close')}
        onPress={closeScreen}
        shape={buttonShape}
      />
    </CallActions>
  );

  return (
    <CallLayout member={peer} status={status} actions={actions}>
      {hasHint && (
        <ScaledText
          variant={isTablet ? 'heading' : 'body'}
          weight="regular"
          color="accentText"
          align={isTablet && isLandscape ? 'left' : 'center'}
          maxScale={1.35}
        >
          {translate(`calls.outcomeHints.${name}`, { name: peer.displayName })}
        </ScaledText>
      )}
    </CallLayout>
  );
}
