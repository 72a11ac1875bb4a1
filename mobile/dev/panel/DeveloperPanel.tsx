import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useStores } from '@/stores/AppContext';
import { FONT_ASSETS } from '@/theme/fonts';

import type { DevEnvironment } from '../createDevEnvironment';
import { ClockSection } from './ClockSection';
import { FailureSection } from './FailureSection';
import { SampleSection } from './SampleSection';
import { StoreSection } from './StoreSection';

/** The panel is drawn outside the router, which owns the safe-area provider. */
const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

/** Narrower than the screens' side margin, so that it covers no control. */
const HANDLE_STYLE: ViewStyle = {
  position: 'absolute',
  top: '45%',
  right: 0,
  width: 18,
  height: 64,
  alignItems: 'flex-end',
  paddingRight: 3,
  justifyContent: 'center',
};

export function DeveloperPanel(environment: DevEnvironment): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const isHydrated = useStore(useStores().progressStore, (state) => state.status !== 'loading');
  const closePanel = (): void => setIsVisible(false);

  if (!isHydrated || !areFontsLoaded) {
    return null;
  }
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Pressable
        role="button"
        accessibilityLabel="Developer panel"
        onPress={() => setIsVisible(true)}
        style={HANDLE_STYLE}
      >
        <View className="rounded-full bg-muted" style={{ width: 4, height: 32, opacity: 0.4 }} />
      </Pressable>
      {isVisible && (
        <Dialog isVisible icon="flask" title="Developer panel" onDismiss={closePanel}>
          <Button label="Close panel" variant="secondary" onPress={closePanel} />
          <ClockSection {...environment} />
          <SampleSection {...environment} />
          <FailureSection {...environment} />
          <StoreSection {...environment} />
        </Dialog>
      )}
    </SafeAreaInsetsContext>
  );
}
