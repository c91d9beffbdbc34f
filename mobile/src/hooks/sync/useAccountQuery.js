import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../../store/sessionSlice';

/** Wraps useQuery so that it fetches only for an enrolled user. */
export function useAccountQuery({ enabled = true, ...options }) {
  const isSignedIn = useSelector(selectIsSignedIn);
  return useQuery({ ...options, enabled: enabled && isSignedIn });
}

/**
 * Reduces a query to the states that a screen shows. Cached data hides the error of a failed
 * refetch.
 */
export function getLoadState(query, data = query.data) {
  const { error, refetch } = query;
  const hasData = data !== undefined;
  return { isLoading: !hasData && !error, error: hasData ? null : error, refetch };
}
