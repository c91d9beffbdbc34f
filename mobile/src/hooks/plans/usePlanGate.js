import { useAppNavigation } from '../../context/AppNavigationContext';
import { useSession } from '../../context/SessionContext';
import { useGroup } from '../account/useGroup';

/**
 * Gates a feature on requiredPlan, which `share_messaging` always satisfies.
 * requirePlan() returns hasPlan, and opens the offer when it is false. Call openPlanOffer() after
 * a `plan_required` error. Neither opens anything on the senior's device.
 * @param {'share'|'share_messaging'} [requiredPlan]
 */
export function usePlanGate(requiredPlan = 'share') {
  const { openRoute } = useAppNavigation();
  const { isSenior } = useSession();
  const { group, hasActivePlan } = useGroup();
  const hasPlan = hasActivePlan && [requiredPlan, 'share_messaging'].includes(group.plan);

  function openPlanOffer() {
    if (!isSenior) openRoute('PlanOffer', { plan: requiredPlan });
  }

  function requirePlan() {
    if (!hasPlan) openPlanOffer();
    return hasPlan;
  }

  return { hasPlan, requirePlan, openPlanOffer };
}
