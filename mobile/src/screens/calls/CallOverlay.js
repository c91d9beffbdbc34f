import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { FullScreenOverlay } from '../../components';
import { useCallController, useCallState } from '../../context/CallContext';
import { useLocale } from '../../context/LocaleContext';
import { PaletteProvider } from '../../context/PaletteContext';
import { useSession } from '../../context/SessionContext';
import { useInputLock } from '../../context/settings/InputLockContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useCallNotification } from '../../hooks/calls/useCallNotification';
import { usePlanGate } from '../../hooks/plans/usePlanGate';
import { useKeepAwake } from '../../hooks/ui/useKeepAwake';
import { getPeerId } from '../../utils/calls/callHistory';
import ActiveCall from './active/ActiveCall';
import EndedCall from './EndedCall';
import GuidedSession from './guided/GuidedSession';
import IncomingCall from './IncomingCall';
import OutgoingCall from './OutgoingCall';

// End call appears where Answer was, so the senior's touches are ignored after each transition.
const INPUT_LOCK_DURATION_MS = 800;

const PHASE_SCREENS = {
  incoming: IncomingCall,
  starting: OutgoingCall,
  outgoing: OutgoingCall,
  active: ActiveCall,
  ended: EndedCall,
};

/** Replaces the outcome with the plan offer when the server refused a family member's call. */
function usePlanOffer(outcome) {
  const { isSenior } = useSession();
  const { dismissOutcome } = useCallController();
  const { openPlanOffer } = usePlanGate();
  const showOffer = useEffectEvent(() => {
    dismissOutcome();
    openPlanOffer();
  });

  useEffect(() => {
    if (outcome === 'plan_required' && !isSenior) showOffer();
  }, [outcome, isSenior]);
}

/** Offers the call for as long as it rings, runs or shows its outcome. */
export function useCurrentCall() {
  const state = useCallState();
  useCallNotification(state);
  return state.phase === 'idle' ? null : { state };
}

// The overlay renders one commit later, so its screens get the state as props of one snapshot.
export default function CallOverlay({ state }) {
  const { phase, call, outcome } = state;
  const { translate } = useLocale();
  const { user, isSenior } = useSession();
  const { lockWindow } = useInputLock();
  const { findMember } = useGroup();
  const peer = findMember(getPeerId(call, user.id)) ?? {
    displayName: translate('calls.unknownMember'),
  };
  const isGuided = phase === 'active' && call.kind === 'guided';
  const Screen = isGuided ? GuidedSession : PHASE_SCREENS[phase];

  useKeepAwake('call');
  usePlanOffer(outcome);
  useLayoutEffect(() => {
    if (isSenior) lockWindow(INPUT_LOCK_DURATION_MS);
  }, [isSenior, phase, lockWindow]);

  return (
    <PaletteProvider theme={isGuided ? 'player' : 'dark'}>
      <FullScreenOverlay label={translate('calls.callWith', { name: peer.displayName })}>
        <Screen key={call.id} {...state} peer={peer} isCaller={call.callerId === user.id} />
      </FullScreenOverlay>
    </PaletteProvider>
  );
}
