import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyStoreAnswer,
  getEntitlementStatus,
  NO_ENTITLEMENT,
  type Entitlement,
  type Product,
  type Purchase,
} from '@/domain/entitlement/entitlement';
import { PurchaseCancelledError, STORE_TIMEOUT_MS, type ProductOffer } from '@/services/billing';

import type { AppServices } from './AppServices';
import type { StorageStore } from './storageStore';

export type TransactionOutcome = 'entitled' | 'cancelled' | 'nothingToRestore' | 'unavailable';

/**
 * A purchase and a restore have no timeout, as the store's own sheet can stay open for minutes.
 * Their result is saved whenever it arrives, whether or not the caller is still waiting.
 */
export interface EntitlementState {
  entitlement: Entitlement;
  loadEntitlement(): Promise<void>;
  /** Rejects if the store fails or exceeds `STORE_TIMEOUT_MS`. */
  fetchOffers(): Promise<ProductOffer[]>;
  /** Keeps the last known entitlement if the store fails or exceeds `STORE_TIMEOUT_MS`. */
  refreshEntitlement(): Promise<void>;
  purchaseProduct(product: Product): Promise<TransactionOutcome>;
  restorePurchase(): Promise<TransactionOutcome>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

function rejectOnTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The store did not answer within ${STORE_TIMEOUT_MS} ms.`)),
      STORE_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function getFailureOutcome(error: unknown): TransactionOutcome {
  return error instanceof PurchaseCancelledError ? 'cancelled' : 'unavailable';
}

export function createEntitlementStore(
  { billing, clock }: AppServices,
  storageStore: StorageStore,
): EntitlementStore {
  const { repository, trackWrite } = storageStore.getState();
  // An answer is stale if one of these counters advanced while its request was in flight.
  let transactionCount = 0;
  let refreshCount = 0;

  return createStore<EntitlementState>((set, get) => {
    function saveAnswer(answer: Purchase | 'none'): void {
      const entitlement = applyStoreAnswer(get().entitlement, answer, clock.getTime());
      void trackWrite(repository.saveEntitlement(entitlement));
      set({ entitlement });
    }

    function saveTransaction(purchase: Purchase): TransactionOutcome {
      transactionCount += 1;
      // A subscription that completes late must not replace a lifetime purchase.
      if (getEntitlementStatus(get().entitlement, clock.getTime()) !== 'lifetime') {
        saveAnswer(purchase);
      }
      return 'entitled';
    }

    return {
      entitlement: NO_ENTITLEMENT,
      loadEntitlement: async () => set({ entitlement: await repository.readEntitlement() }),
      fetchOffers: () => rejectOnTimeout(billing.getProducts()),

      async refreshEntitlement() {
        refreshCount += 1;
        const refreshId = refreshCount;
        const initialTransactionCount = transactionCount;
        const answer = await rejectOnTimeout(billing.getStatus()).catch(() => undefined);
        if (answer && refreshId === refreshCount && transactionCount === initialTransactionCount) {
          saveAnswer(answer);
        }
      },

      purchaseProduct: (product) =>
        billing.purchase(product).then(saveTransaction, getFailureOutcome),

      restorePurchase() {
        const initialTransactionCount = transactionCount;
        return billing.restore().then((answer) => {
          if (transactionCount !== initialTransactionCount) {
            return 'entitled';
          }
          if (answer !== 'none') {
            return saveTransaction(answer);
          }
          saveAnswer(answer);
          return 'nothingToRestore';
        }, getFailureOutcome);
      },
    };
  });
}
