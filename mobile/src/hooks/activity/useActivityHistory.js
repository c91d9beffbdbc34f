import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { buildActivityQuery } from '../../api/exchange/activity';
import { useApiClient, useSession } from '../../context/SessionContext';
import { getLoadState } from '../sync/useAccountQuery';
import { usePrepareItems } from './useFollowUps';

/** Returns the loaded pages of activity items, newest first. */
export function useActivityHistory() {
  const query = useInfiniteQuery({
    ...buildActivityQuery(useApiClient()),
    enabled: useSession().status === 'signedIn',
  });
  const prepareItems = usePrepareItems();
  const { data, hasNextPage, fetchNextPage } = query;
  const items = useMemo(
    () => prepareItems(data?.pages.flatMap((page) => page.items) ?? []),
    [data, prepareItems],
  );

  return {
    items,
    hasNextPage,
    nextPageError: query.isFetchNextPageError ? query.error : null,
    // The default would cancel a refetch that is loading a new item.
    loadNextPage: () => fetchNextPage({ cancelRefetch: false }),
    ...getLoadState(query),
  };
}
