import type {StoreCheckoutService} from '../../src/services/types';

/** Each browser profile is one customer of the local store. */
async function callCheckout(init?: RequestInit) {
  localStorage.storeCustomerId ??= crypto.randomUUID();
  const response = await fetch(`/checkout/${localStorage.storeCustomerId}`, init);
  return response.json();
}

/** The browser's confirm dialog stands in for the payment sheet. */
export const browserStoreCheckout: StoreCheckoutService = {
  async purchaseTier(tier, userId) {
    if (!window.confirm(`Local store: subscribe to "${tier}"? Nothing is charged.`)) return null;
    return callCheckout({
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({store: 'google', tier, userId}),
    });
  },
  listPurchases: () => callCheckout(),
};
