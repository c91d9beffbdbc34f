import { usePermission } from '../permissions/usePermission';
import { usePersistedState } from '../sync/usePersistedState';

/** Wraps usePermission. shouldOffer is true until the user has accepted or dismissed one offer. */
export function useNotificationPermission() {
  const { status, requestPermission } = usePermission('notifications');
  const [isAnswered, setIsAnswered] = usePersistedState('isNotificationOfferAnswered', false);

  function acceptOffer() {
    setIsAnswered(true);
    return requestPermission();
  }

  return {
    status,
    shouldOffer: status === 'undetermined' && !isAnswered,
    acceptOffer,
    dismissOffer: () => setIsAnswered(true),
  };
}
