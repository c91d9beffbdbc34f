import { OnlineActionButton } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useBilling } from '../../../hooks/plans/useBilling';

export default function PurchaseButton({ plan, isCurrentPlan, onPurchased }) {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { purchasePlan } = useBilling();

  async function purchaseSelectedPlan() {
    const group = await purchasePlan(plan);
    // group is null when the user cancelled in the store.
    if (!group) return;
    showSnackbar({ message: translate(`plans.purchaseResults.${group.planStatus}`) });
    onPurchased();
  }

  return (
    <OnlineActionButton
      label={translate(isCurrentPlan ? 'plans.offer.currentPlan' : `plans.offer.buy.${plan}`)}
      isDisabled={isCurrentPlan}
      action={purchaseSelectedPlan}
    />
  );
}
