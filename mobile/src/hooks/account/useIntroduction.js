import { useSession } from '../../context/SessionContext';
import { usePersistedState } from '../sync/usePersistedState';
import { useGroup } from './useGroup';

/**
 * shouldOffer is true for an invited relative whom the senior would see by name only, until
 * dismissOffer() is called. The owner is asked during the first run.
 */
export function useIntroduction() {
  const { photo, relationship } = useSession().user;
  const { senior, isOwner } = useGroup();
  const [isDismissed, setIsDismissed] = usePersistedState('isIntroductionDismissed', false);

  return {
    shouldOffer: Boolean(senior) && !isOwner && !photo && !relationship && !isDismissed,
    dismissOffer: () => setIsDismissed(true),
  };
}
