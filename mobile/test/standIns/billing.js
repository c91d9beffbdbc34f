/**
 * Stands in for `billing`. Receipts are `dev:PLAN:STATUS:UUID`, which only the dev server accepts.
 * `status` is `active`, `grace` or `expired`; `purchaseOutcome` is `purchased`, `cancelled` or
 * `failed`; `plan` is the store account's subscription, or null.
 */
export function createBillingStandIn({
  isAvailable = true,
  plan = null,
  status = 'active',
  purchaseOutcome = 'purchased',
  generateUuid = () => crypto.randomUUID(),
} = {}) {
  const subscriptionId = generateUuid();

  async function getPurchase() {
    if (!billing.plan) {
      return null;
    }
    const receipt = `dev:${billing.plan}:${billing.status}:${subscriptionId}`;
    return { plan: billing.plan, status: billing.status, receipt };
  }

  const billing = {
    isAvailable,
    plan,
    status,
    purchaseOutcome,
    getStatus: getPurchase,
    restorePurchases: getPurchase,
    async purchasePlan(purchasedPlan) {
      if (billing.purchaseOutcome === 'failed') {
        throw new Error(`The store rejected the purchase of plan ${purchasedPlan}`);
      }
      if (billing.purchaseOutcome === 'cancelled') {
        return null;
      }
      billing.plan = purchasedPlan;
      return getPurchase();
    },
  };
  return billing;
}
