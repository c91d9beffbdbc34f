import { useSession } from '../../context/SessionContext';
import { useGroup } from '../account/useGroup';

/** Returns a story's author as a member, also when the author has left or story is a new draft. */
export function useStoryAuthor({ authorId, authorName }) {
  const { user, isSenior } = useSession();
  const { findMember } = useGroup();
  const author = findMember(authorId) ?? (authorName ? { displayName: authorName } : user);
  // A relationship reads "your daughter", which is true only for the senior.
  return isSenior ? author : { ...author, relationship: null };
}
