import { buildCallsQuery } from '../../api/calls';
import { useApiClient, useSession } from '../../context/SessionContext';
import { getPeerId, listNewMissedCalls } from '../../utils/calls/callHistory';
import { useGroup } from '../account/useGroup';
import { useAccountQuery } from '../sync/useAccountQuery';
import { usePersistedState } from '../sync/usePersistedState';

/** Returns the user's recent calls with current members, newest first. */
export function useCallHistory() {
  const { user } = useSession();
  const { hasActivePlan, findMember } = useGroup();
  const { data = [] } = useAccountQuery({
    ...buildCallsQuery(useApiClient()),
    enabled: hasActivePlan,
  });
  const [lastSeenCallId, setLastSeenCallId] = usePersistedState('lastSeenCallId', null);
  const calls = data.filter((call) => findMember(getPeerId(call, user.id)));

  function markCallsSeen() {
    if (calls.length > 0) setLastSeenCallId(calls[0].id);
  }

  return {
    calls,
    missedCalls: listNewMissedCalls(calls, user.id, lastSeenCallId),
    markCallsSeen,
  };
}
