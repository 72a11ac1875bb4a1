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
  clearStatus(): void;
}

/** Tracks the Upgrade screen's purchase or restore. A late success still ends in 'entitled'. */
export function useTransaction(): Transaction {
  const { purchaseProduct, restorePurchase } = useStores().entitlementStore.getState();
  const [status, setStatus] = useState<TransactionStatus>('idle');
  const latestAttemptId = useRef(0);
  const isPending = status === 'purchasing' || status === 'restoring';

  // The store's sheet takes the app out of the foreground, so time spent in it does not count.
  const showTimeout = useCallback(() => setStatus('unavailable'), []);
  useForegroundTimeout(isPending, STORE_TIMEOUT_MS, showTimeout);

  async function runTransaction(request: TransactionRequest): Promise<void> {
    latestAttemptId.current += 1;
    const attemptId = latestAttemptId.current;
    setStatus(request === 'restore' ? 'restoring' : 'purchasing');
    const outcome = await (request === 'restore' ? restorePurchase() : purchaseProduct(request));
    if (outcome === 'entitled' || latestAttemptId.current === attemptId) {
      setStatus(outcome);
    }
  }

  return {
    status,
    isPending,
    startTransaction: (request) => void runTransaction(request),
    clearStatus: () => setStatus('idle'),
  };
}
