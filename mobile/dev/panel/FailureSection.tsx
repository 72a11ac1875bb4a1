import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DevEnvironment } from '../createDevEnvironment';
import { PanelButton, PanelSection } from './PanelSection';

const TOGGLES = [
  { label: 'Offline', settingName: 'isOffline' },
  { label: 'Fail storage writes', settingName: 'shouldFailWrites' },
  { label: 'Slow storage', settingName: 'isStorageSlow' },
  { label: 'Deny notifications', settingName: 'shouldDenyNotifications' },
] as const;

export function FailureSection({ settingsStore }: DevEnvironment): ReactElement {
  const settings = useStore(settingsStore);
  return (
    <PanelSection title="Failures" caption="Each stays on until it is pressed again.">
      {TOGGLES.map(({ label, settingName }) => (
        <PanelButton
          key={settingName}
          label={label}
          isSelected={settings[settingName]}
          onPress={() => settingsStore.setState({ [settingName]: !settings[settingName] })}
        />
      ))}
    </PanelSection>
  );
}
