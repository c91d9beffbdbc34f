import { buildProfileQuery } from '../../api/account/profile';
import { observeQuery } from '../cache/queries';
import { refetchFailedQueries } from '../cache/refetchTriggers';

/**
 * Fetches GET /me, and calls onProfile(user) after that fetch and every refetch. It runs whenever
 * there is a token, so it also owns the retry of failed queries. Returns a function that stops it.
 */
export function watchProfile({ queryClient, client }, onProfile) {
  const controller = new AbortController();
  const context = { queryClient, signal: controller.signal };
  // The session slice persists the user, so the query is not persisted too.
  const query = { ...buildProfileQuery(client), staleTime: 0, meta: { isEphemeral: true } };

  refetchFailedQueries(context);
  observeQuery(context, query, onProfile);
  return () => controller.abort();
}
