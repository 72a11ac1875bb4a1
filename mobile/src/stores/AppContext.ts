import { createContext, use } from 'react';

import type { AppServices } from './AppServices';
import type { AppStores } from './createStores';

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) {
    throw new Error('AppContext has no provider.');
  }
  return context;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}
