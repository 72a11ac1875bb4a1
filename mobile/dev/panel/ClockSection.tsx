import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/studyDay';
import { formatTimestamp } from '@/features/formatting/formatDates';
import { useServices, useStores } from '@/stores/AppContext';

import type { DevEnvironment } from '../createDevEnvironment';
import { PanelButton, PanelSection } from './PanelSection';

const CLOCK_STEPS_MS = {
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
  '+30 days': 30 * DAY_MS,
  '-1 day': -DAY_MS,
};

export function ClockSection({ settingsStore }: DevEnvironment): ReactElement {
  const { clock, locale } = useServices();
  const { clockStore } = useStores();
  const clockOffsetMs = useStore(settingsStore, (state) => state.clockOffsetMs);
  const caption = (['date', 'time'] as const)
    .map((format) => formatTimestamp(clock.getTime(), clock.timeZone, format, locale))
    .join(' · ');

  function setClockOffset(offsetMs: number): void {
    settingsStore.setState({ clockOffsetMs: offsetMs });
    clockStore.getState().advanceTick();
  }

  return (
    <PanelSection title="Clock" caption={caption}>
      {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
        <PanelButton
          key={label}
          label={label}
          onPress={() => setClockOffset(clockOffsetMs + stepMs)}
        />
      ))}
      <PanelButton
        label="Real time"
        isSelected={clockOffsetMs === 0}
        onPress={() => setClockOffset(0)}
      />
    </PanelSection>
  );
}
