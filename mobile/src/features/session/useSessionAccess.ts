import { useStore } from 'zustand';

import { getSessionAccess, type SessionAccess } from '@/domain/entitlement/entitlement';
import { useServices, useStores } from '@/stores/AppContext';
import { useSettings } from '@/stores/useProgress';

export function useSessionAccess(): SessionAccess {
  const { clock } = useServices();
  const entitlement = useStore(useStores().entitlementStore, (state) => state.entitlement);
  return getSessionAccess(entitlement, useSettings().freeSessionUsed, clock.getTime());
}
