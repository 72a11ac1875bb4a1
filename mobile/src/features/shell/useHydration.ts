import { useCallback, useEffect, useState } from 'react';

import { NewerVersionError } from '@/storage/storedValue';
import { useServices, useStores } from '@/stores/AppContext';
import { hydrateStores } from '@/stores/createStores';

export type HydrationStatus = 'loading' | 'ready' | 'unreadable' | 'newerVersion';

export function useHydration(): { status: HydrationStatus; retryHydration(): void } {
  const stores = useStores();
  const { crashReporter } = useServices();
  // The stores outlive the layout, which "Try again" on the crash screen mounts a second time.
  const [wasHydrated] = useState(stores.progressStore.getState().status !== 'loading');
  const [status, setStatus] = useState<HydrationStatus>(wasHydrated ? 'ready' : 'loading');

  const runHydration = useCallback(() => {
    hydrateStores(stores).then(
      () => setStatus('ready'),
      (error: unknown) => {
        crashReporter.reportError(error);
        setStatus(error instanceof NewerVersionError ? 'newerVersion' : 'unreadable');
      },
    );
  }, [stores, crashReporter]);

  useEffect(() => {
    if (!wasHydrated) {
      runHydration();
    }
  }, [wasHydrated, runHydration]);
  return { status, retryHydration: runHydration };
}
