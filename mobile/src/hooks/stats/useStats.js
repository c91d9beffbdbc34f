import { useEffect, useMemo } from 'react';
import { buildStatsQuery } from '../../api/stats';
import { useApiClient } from '../../context/SessionContext';
import { formatWallClockDate } from '../../utils/calendar/wallClock';
import { listChartDays } from '../../utils/stats/dailyPlayCounts';
import { useWallClockMinute } from '../calendar/useWallClockMinute';
import { getLoadState, useAccountQuery } from '../sync/useAccountQuery';

/** Returns the top stories, and `days` as `{date, playCount}` ending with the group's today. */
export function useStats() {
  const query = useAccountQuery(buildStatsQuery(useApiClient()));
  const { data, refetch } = query;
  const todayDate = formatWallClockDate(useWallClockMinute());
  const isOutdated = Boolean(data) && data.dailyPlayCounts.at(-1).date < todayDate;

  // The server emits no event at midnight.
  useEffect(() => {
    if (isOutdated) refetch();
  }, [isOutdated, refetch]);

  const days = useMemo(
    () => (data ? listChartDays(data.dailyPlayCounts, todayDate) : []),
    [data, todayDate],
  );

  return { days, topStories: data?.topStories ?? [], ...getLoadState(query) };
}
