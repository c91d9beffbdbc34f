import { useCallback } from 'react';
import { buildGroupQuery } from '../../api/account/group';
import { useApiClient, useSession } from '../../context/SessionContext';
import { getLoadState, useAccountQuery } from '../sync/useAccountQuery';

const ACTIVE_PLAN_STATUSES = ['active', 'grace'];

/** Returns the user's group. `group`, `senior` and the result of findMember are null if absent. */
export function useGroup() {
  const { user } = useSession();
  const query = useAccountQuery(buildGroupQuery(useApiClient()));
  const group = query.data ?? null;
  const findMember = useCallback(
    (userId) => group?.members.find(({ id }) => id === userId) ?? null,
    [group],
  );

  return {
    group,
    senior: findMember(group?.seniorUserId),
    isOwner: group !== null && group.ownerId === user?.id,
    hasActivePlan: ACTIVE_PLAN_STATUSES.includes(group?.planStatus),
    findMember,
    ...getLoadState(query),
  };
}
