import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useGroup } from '../account/useGroup';

/** Returns a story tile's author, its byline ("From Claire") and its screen-reader label. */
export function useTileText(story, { isNew, hasRelationship = false }) {
  const { translate, describeMember } = useLocale();
  const { isSenior } = useSession();
  const author = useGroup().findMember(story.authorId);
  const name = author && isSenior && hasRelationship ? describeMember(author) : story.authorName;
  const byline = name ? translate('home.featured.byline', { name }) : null;
  const label = [story.title, byline, isNew && translate('common.new')].filter(Boolean).join(', ');
  return { author, byline, label };
}
