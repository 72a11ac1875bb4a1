import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DevEnvironment } from '../createDevEnvironment';
import { PanelButton, PanelSection } from './PanelSection';

export function FailureSection({ settingsStore }: DevEnvironment): ReactElement {
  const { isOffline, shouldFailWrites } = useStore(settingsStore);
  return (
    <PanelSection title="Failures" caption="Each stays on until it is pressed again.">
      <PanelButton
        label="Offline"
        isSelected={isOffline}
        onPress={() => settingsStore.setState({ isOffline: !isOffline })}
      />
      <PanelButton
        label="Fail storage writes"
        isSelected={shouldFailWrites}
        onPress={() => settingsStore.setState({ shouldFailWrites: !shouldFailWrites })}
      />
    </PanelSection>
  );
}
