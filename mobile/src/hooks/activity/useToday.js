import { buildTodayQuery } from '../../api/exchange/activity';
import { useApiClient } from '../../context/SessionContext';
import { useGroup } from '../account/useGroup';
import { getLoadState, useAccountQuery } from '../sync/useAccountQuery';
import { usePrepareItems } from './useFollowUps';

const NO_ACTIVITY = {
  lastTouchAt: null,
  deviceHealth: null,
  openItems: [],
  items: [],
  attentionCount: 0,
};

/** Returns the API's summary of the senior's day, without the items closed on this device. */
export function useToday() {
  const query = useAccountQuery(buildTodayQuery(useApiClient()));
  const prepareItems = usePrepareItems();
  const { senior } = useGroup();
  // Without a paired device Home has no card, so nothing could clear the tab's badge.
  const today = (senior?.isPaired && query.data) || NO_ACTIVITY;
  const openItems = prepareItems(today.openItems).filter(({ isOpen }) => isOpen);

  return {
    ...today,
    openItems,
    items: prepareItems(today.items),
    attentionCount: today.attentionCount - (today.openItems.length - openItems.length),
    ...getLoadState(query),
  };
}
