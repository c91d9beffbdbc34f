import { OnlineActionButton } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useBilling } from '../../../hooks/plans/useBilling';

export default function RestoreButton() {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { restorePurchases } = useBilling();

  async function restorePlan() {
    const planStatus = (await restorePurchases())?.planStatus ?? 'none';
    showSnackbar({
      tone: planStatus === 'active' ? 'success' : 'info',
      message: translate(`plans.purchaseResults.${planStatus}`),
    });
  }

  return (
    <OnlineActionButton
      variant="text"
      shape="compact"
      label={translate('plans.offer.restore')}
      action={restorePlan}
    />
  );
}
