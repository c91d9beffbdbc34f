import { differenceInHours } from 'date-fns';
import { useGroup } from '../account/useGroup';
import { useCanAnnounce } from '../prompts/useCanAnnounce';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { usePersistedState } from '../sync/usePersistedState';
import { useCurrentMinute } from '../ui/useCurrentMinute';
import { useCallHistory } from './useCallHistory';
import { useCanCall } from './useCanCall';

const MAX_CALL_AGE_HOURS = 72;

/** Offers once to return a relative's missed calls, in simple mode, whose Home does not mark them. */
export function useCallBackPrompt() {
  const { findMember } = useGroup();
  const { missedCalls } = useCallHistory();
  const { simpleMode } = useDeviceSettings().settings;
  const now = useCurrentMinute();
  const canCall = useCanCall();
  const canAnnounce = useCanAnnounce();
  const [offeredCallIds, setOfferedCallIds] = usePersistedState('offeredCallIds', []);

  const unofferedCalls = missedCalls.filter(
    ({ id, startedAt }) =>
      !offeredCallIds.includes(id) && differenceInHours(now, startedAt) < MAX_CALL_AGE_HOURS,
  );
  const canOffer = simpleMode && canCall && canAnnounce;
  if (!canOffer || unofferedCalls.length === 0) return null;

  // The oldest call selects the relative, so that a new call does not replace the open prompt.
  const { callerId } = unofferedCalls.at(-1);
  const isOffered = (call) => call.callerId === callerId || offeredCallIds.includes(call.id);
  return {
    key: callerId,
    caller: findMember(callerId),
    call: unofferedCalls.find((call) => call.callerId === callerId),
    onClose: () => setOfferedCallIds(missedCalls.filter(isOffered).map(({ id }) => id)),
  };
}
