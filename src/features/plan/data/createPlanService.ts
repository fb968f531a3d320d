import {type ApiClient, NetworkError, SLOW_REQUEST_TIMEOUT_MS} from '@/api/client';
import type {StoreCheckoutService} from '@/services/types';
import {ApiError} from '@aotoji/books/api/errors';
import {planEndpoint, purchaseEndpoint, restoreEndpoint} from '@aotoji/books/api/plan';
import type {PlanService} from '../domain/planService';

/** The backend waits for the store. */
const CALL_OPTIONS = {timeoutMs: SLOW_REQUEST_TIMEOUT_MS};

/** The user has already paid, so the message must advise restoring and not trying again. */
function throwPostPaymentError(error: unknown): never {
  throw error instanceof NetworkError ? new ApiError('store_unavailable', error.message) : error;
}

/** The payment sheet yields only a token. The backend asks the store which tier it grants. */
export function createPlanService(
  api: ApiClient,
  checkout: StoreCheckoutService,
  userId: string,
): PlanService {
  const getPlan = () => api.call(planEndpoint, undefined);
  return {
    getPlan,
    async purchase(tier) {
      // Asked afresh, so that nobody pays while the backend is unreachable or would refuse.
      const {source} = await getPlan();
      if (source === 'web') throw new ApiError('plan_managed_on_web', 'Plan source is "web"');
      const purchase = await checkout.purchaseTier(tier, userId);
      return (
        purchase && api.call(purchaseEndpoint, purchase, CALL_OPTIONS).catch(throwPostPaymentError)
      );
    },
    restore: async () =>
      api.call(restoreEndpoint, {purchases: await checkout.listPurchases()}, CALL_OPTIONS),
  };
}
