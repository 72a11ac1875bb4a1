import { useCallback, useEffect, useState } from 'react';

import { NewerVersionError } from '@/storage/storedValue';
import { useServices, useStores } from '@/stores/AppContext';
import { hydrateStores } from '@/stores/createStores';

export type HydrationStatus = 'loading' | 'ready' | 'unreadable' | 'newerVersion';

export function useHydration(): { status: HydrationStatus; retryHydration(): void } {
  const stores = useStores();
  const { crashReporter } = useServices();
  const [status, setStatus] = useState<HydrationStatus>('loading');

  const runHydration = useCallback(() => {
    hydrateStores(stores).then(
      () => setStatus('ready'),
      (error: unknown) => {
        crashReporter.reportError(error);
        setStatus(error instanceof NewerVersionError ? 'newerVersion' : 'unreadable');
      },
    );
  }, [stores, crashReporter]);

  useEffect(runHydration, [runHydration]);
  return { status, retryHydration: runHydration };
}
