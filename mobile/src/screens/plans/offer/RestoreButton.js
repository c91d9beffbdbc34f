import { Button } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useBilling } from '../../../hooks/plans/useBilling';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';

export default function RestoreButton() {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { restorePurchases } = useBilling();
  const [restorePlan, isRestoring] = useAsyncAction(async () => {
    const planStatus = (await restorePurchases())?.planStatus ?? 'none';
    showSnackbar({
      tone: planStatus === 'active' ? 'success' : 'info',
      message: translate(`plans.purchaseResults.${planStatus}`),
    });
  });

  return (
    <Button
      variant="text"
      shape="compact"
      label={translate('plans.offer.restore')}
      isLoading={isRestoring}
      onPress={restorePlan}
    />
  );
}
