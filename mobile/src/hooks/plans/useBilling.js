import { useMemo } from 'react';
import { redeemReceipt } from '../../api/account/plans';
import { useDataRuntime } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';

/**
 * Each action passes the store's receipt to the server and resolves with the updated group, or with
 * null when the store has no receipt to give. None is queued.
 */
export function useBilling() {
  const { services, client, queryClient } = useDataRuntime();
  const { billing } = services;

  return useMemo(() => {
    async function redeemPurchase(purchase) {
      if (!purchase) return null;
      const group = await redeemReceipt(client, purchase.receipt);
      await refreshResources(queryClient, ['group']);
      return group;
    }

    return {
      isAvailable: billing.isAvailable,
      purchasePlan: async (plan) => redeemPurchase(await billing.purchasePlan(plan)),
      restorePurchases: async () => redeemPurchase(await billing.restorePurchases()),
      async redeemActivePurchase() {
        const purchase = await billing.getStatus();
        return purchase?.status === 'active' ? redeemPurchase(purchase) : null;
      },
    };
  }, [billing, client, queryClient]);
}
