import { useMemo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { describeActivityItem } from '../../utils/activity/describeActivityItem';
import { useGroup } from '../account/useGroup';
import { useGroupTimeZone } from '../calendar/useGroupTimeZone';
import { useStories } from '../stories/useStories';

/** Returns describeItem(item), which gives describeActivityItem's result and the item's `story`. */
export function useDescribeItem() {
  const locale = useLocale();
  const userId = useSession().user.id;
  const { findMember } = useGroup();
  const timeZone = useGroupTimeZone();
  const { stories, isLoading, error } = useStories();
  const areStoriesLoaded = !isLoading && !error;

  return useMemo(() => {
    const findStory = (storyId) => stories.find(({ id }) => id === storyId);
    const context = { ...locale, userId, findMember, findStory, areStoriesLoaded, timeZone };
    return (item) => ({ ...describeActivityItem(item, context), story: findStory(item.storyId) });
  }, [locale, userId, findMember, stories, areStoriesLoaded, timeZone]);
}
