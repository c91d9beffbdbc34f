import RecoveryBoundary from '../components/states/RecoveryBoundary';
import { useUnobservedRefetch } from '../hooks/sync/useUnobservedRefetch';

/** A RecoveryBoundary that also fetches its children's data again, in case that is the cause. */
export default function RefetchingBoundary({ onError, ...boundaryProps }) {
  const refetchUnobserved = useUnobservedRefetch();

  function handleError(error) {
    refetchUnobserved();
    onError?.(error);
  }

  return <RecoveryBoundary onError={handleError} {...boundaryProps} />;
}
