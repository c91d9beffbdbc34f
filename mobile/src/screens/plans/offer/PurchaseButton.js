import { Button } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useBilling } from '../../../hooks/plans/useBilling';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';

export default function PurchaseButton({ plan, isCurrentPlan, onPurchased }) {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { isOnline } = useSyncStatus();
  const [purchasePlan, isPurchasing] = useAsyncAction(useBilling().purchasePlan);

  /** group is null when the user cancelled in the store. */
  function handleResult(group) {
    if (!group) return;
    showSnackbar({ message: translate(`plans.purchaseResults.${group.planStatus}`) });
    onPurchased();
  }

  return (
    <Button
      label={translate(isCurrentPlan ? 'plans.offer.currentPlan' : `plans.offer.buy.${plan}`)}
      isLoading={isPurchasing}
      isDisabled={isCurrentPlan || !isOnline}
      onPress={() => purchasePlan(plan, { onSuccess: handleResult })}
    />
  );
}
