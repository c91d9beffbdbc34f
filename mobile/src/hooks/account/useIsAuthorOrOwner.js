import { useSession } from '../../context/SessionContext';
import { useGroup } from './useGroup';

/** Returns whether the user may change or delete what the member authorId added. */
export function useIsAuthorOrOwner(authorId) {
  const { user } = useSession();
  return useGroup().isOwner || authorId === user?.id;
}
