import { keepPreviousData } from '@tanstack/react-query';
import { searchCities } from '../../api/weather';
import { useApiClient } from '../../context/SessionContext';
import { useAccountQuery } from '../sync/useAccountQuery';

/** Returns the cities that match query, and the previous matches while those load. */
export function useCitySearch(query) {
  const client = useApiClient();
  const { data, error, isFetching, refetch } = useAccountQuery({
    queryKey: ['cities', query],
    queryFn: ({ signal }) => searchCities(client, query, signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isEphemeral: true },
  });
  return { cities: data ?? [], isLoading: isFetching, error, refetch };
}
