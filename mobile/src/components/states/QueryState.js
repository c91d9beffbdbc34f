import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/**
 * Renders children unless isEmpty, so cached data outlives a failed refetch. Otherwise it renders
 * the error, skeleton or emptyState for query, which is `{isLoading, error, refetch}`.
 */
export default function QueryState({
  query,
  isEmpty,
  skeleton = <Skeleton />,
  emptyState = null,
  children,
}) {
  if (!isEmpty) return children;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return query.isLoading ? skeleton : emptyState;
}
