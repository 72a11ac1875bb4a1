import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { AppContext } from '@/stores/AppContext';
import type { AppServices } from '@/stores/AppServices';
import { createStores } from '@/stores/createStores';

interface AppProvidersProps extends PropsWithChildren {
  services: AppServices;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  const [queryClient] = useState(() => new QueryClient());
  return (
    <AppContext value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}
