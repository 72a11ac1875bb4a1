import { ExpoRoot } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '@/features/shell/AppProviders';
import type { AppServices } from '@/stores/AppServices';

import { routeContext } from './routeContext';

interface AppRootProps extends PropsWithChildren {
  services: AppServices;
}

/** The children are drawn over the routes, with access to the same stores. */
export function AppRoot({ services, children }: AppRootProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
