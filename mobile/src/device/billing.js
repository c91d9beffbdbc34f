/**
 * @typedef {object} Purchase
 * @property {'share'|'share_messaging'} plan
 * @property {'active'|'grace'|'expired'} status
 * @property {string} receipt Proof of purchase for the server's ReceiptVerifier.
 */

/** The Billing interface with no store connected. Screens read `isAvailable` before selling. */
export const billing = {
  isAvailable: false,
  /** @returns {Promise<Purchase|null>} The store account's subscription. */
  getStatus: async () => null,
  /** @returns {Promise<Purchase|null>} Null when the store account has no subscription. */
  restorePurchases: async () => null,
  /** @returns {Promise<Purchase|null>} Null when the user cancels. */
  async purchasePlan(plan) {
    const message = `Cannot purchase plan ${plan}: no store is connected`;
    throw Object.assign(new Error(message), { code: 'billing_unavailable' });
  },
};
