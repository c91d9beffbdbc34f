import { useSession } from '../../context/SessionContext';
import { useGroup } from '../account/useGroup';

/** Only the author or the group's owner may edit or delete a story. */
export function useCanEditStory({ authorId }) {
  const { user } = useSession();
  return useGroup().isOwner || authorId === user?.id;
}
