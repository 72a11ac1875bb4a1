import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { isEntitlementActive, PRODUCTS, type Product } from '@/domain/entitlement/entitlement';
import { DAY_MS, MINUTE_MS } from '@/domain/time/studyDay';
import { describeEntitlement } from '@/features/upgrade/describeEntitlement';
import { PRODUCT_TEXTS } from '@/features/upgrade/productTexts';
import { useServices, useStores } from '@/stores/AppContext';

import type { DevEnvironment } from '../createDevEnvironment';
import { FAILURE_MODES, type FailureMode } from '../FakeBilling';
import { PanelButton, PanelSection } from './PanelSection';

const EXPIRY_OFFSETS_MS = { Yesterday: -DAY_MS, 'In a minute': MINUTE_MS, Tomorrow: DAY_MS };

const FAILURE_MODE_LABELS: Record<FailureMode, string> = {
  none: 'Working',
  slow: 'Slow',
  offline: 'Unreachable',
  refuse: 'Refuses',
  cancel: 'Sheet cancelled',
};

export function StoreSection({ billing, settingsStore }: DevEnvironment): ReactElement {
  const { clock, locale } = useServices();
  const { entitlementStore, progressStore, clockStore } = useStores();
  const { entitlement, refreshEntitlement } = useStore(entitlementStore);
  const failureMode = useStore(settingsStore, (state) => state.failureMode);
  // The description changes with the clock.
  useStore(clockStore);
  const now = progressStore.getState().getNow();
  const { title, detail } = describeEntitlement(entitlement, now, locale);
  const activeProduct = isEntitlementActive(entitlement, now.timestamp) && entitlement.product;
  const subscription = entitlement.product === 'monthly' ? 'monthly' : 'yearly';

  function setPurchase(product: Product | 'none', expiresAt?: number): void {
    billing.setPurchase(product, expiresAt);
    void refreshEntitlement();
  }

  function simulateReinstall(): void {
    billing.simulateReinstall();
    void refreshEntitlement();
  }

  return (
    <>
      <PanelSection title="Store product" caption={`${title}. ${detail}`}>
        <PanelButton label="None" isSelected={!activeProduct} onPress={() => setPurchase('none')} />
        {PRODUCTS.map((product) => (
          <PanelButton
            key={product}
            label={PRODUCT_TEXTS[product].name}
            isSelected={activeProduct === product}
            onPress={() => setPurchase(product)}
          />
        ))}
        <PanelButton label="Unlink this installation" onPress={simulateReinstall} />
      </PanelSection>
      <PanelSection title="Subscription expiry">
        {Object.entries(EXPIRY_OFFSETS_MS).map(([label, offsetMs]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => setPurchase(subscription, clock.getTime() + offsetMs)}
          />
        ))}
      </PanelSection>
      <PanelSection title="Store failure mode">
        {FAILURE_MODES.map((mode) => (
          <PanelButton
            key={mode}
            label={FAILURE_MODE_LABELS[mode]}
            isSelected={mode === failureMode}
            onPress={() => settingsStore.setState({ failureMode: mode })}
          />
        ))}
      </PanelSection>
    </>
  );
}
