import { useCallback, useRef, useState } from 'react';

import type { Product } from '@/domain/entitlement/entitlement';
import { STORE_TIMEOUT_MS } from '@/services/billing';
import { useStores } from '@/stores/AppContext';
import type { TransactionOutcome } from '@/stores/entitlementStore';

import { useForegroundTimeout } from './useForegroundTimeout';

type TransactionRequest = Product | 'restore';

export type TransactionStatus = 'idle' | 'purchasing' | 'restoring' | TransactionOutcome;

export interface Transaction {
  status: TransactionStatus;
  isPending: boolean;
  startTransaction(request: TransactionRequest): void;
  retryTransaction(): void;
  clearStatus(): void;
}

/** Tracks the Upgrade screen's purchase or restore. A late success still ends in 'entitled'. */
export function useTransaction(): Transaction {
  const { purchaseProduct, restorePurchase } = useStores().entitlementStore.getState();
  const [status, setStatus] = useState<TransactionStatus>('idle');
  const latestAttempt = useRef<{ request: TransactionRequest } | null>(null);
  const isPending = status === 'purchasing' || status === 'restoring';

  // The store's sheet takes the app out of the foreground, so time spent in it does not count.
  const showTimeout = useCallback(() => setStatus('unavailable'), []);
  useForegroundTimeout(isPending, STORE_TIMEOUT_MS, showTimeout);

  async function runTransaction(request: TransactionRequest): Promise<void> {
    const attempt = { request };
    latestAttempt.current = attempt;
    setStatus(request === 'restore' ? 'restoring' : 'purchasing');
    const outcome = await (request === 'restore' ? restorePurchase() : purchaseProduct(request));
    if (outcome === 'entitled' || latestAttempt.current === attempt) {
      setStatus(outcome);
    }
  }

  return {
    status,
    isPending,
    startTransaction: (request) => void runTransaction(request),
    retryTransaction() {
      if (latestAttempt.current) {
        void runTransaction(latestAttempt.current.request);
      }
    },
    clearStatus: () => setStatus('idle'),
  };
}
