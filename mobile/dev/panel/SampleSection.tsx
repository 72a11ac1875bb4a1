import { useState, type ReactElement } from 'react';

import { useServices, useStores } from '@/stores/AppContext';

import type { DevEnvironment } from '../createDevEnvironment';
import { SAMPLE_LEARNERS, type SampleLearner } from '../sampleLearners';
import { simulateLearner } from '../simulateLearner';
import { PanelButton, PanelSection } from './PanelSection';

const CAPTIONS = {
  idle: 'Replaces all progress and sets a yearly plan.',
  loading: 'Loading…',
  loaded: 'Sample loaded.',
  failed: 'Couldn’t store the sample. Are writes set to fail?',
};

export function SampleSection({ billing }: DevEnvironment): ReactElement {
  const { clock, crashReporter } = useServices();
  const { progressStore, entitlementStore } = useStores();
  const [status, setStatus] = useState<keyof typeof CAPTIONS>('idle');

  async function loadSample({ options }: SampleLearner): Promise<void> {
    setStatus('loading');
    try {
      const { timeZone } = clock;
      const snapshot = simulateLearner({ ...options, endTime: clock.getTime(), timeZone });
      await progressStore.getState().importProgress(snapshot);
      billing.setPurchase('yearly');
      await entitlementStore.getState().refreshEntitlement();
      setStatus('loaded');
    } catch (error) {
      crashReporter.reportError(error);
      setStatus('failed');
    }
  }

  return (
    <PanelSection title="Sample learner" caption={CAPTIONS[status]}>
      {Object.values(SAMPLE_LEARNERS).map((sample) => (
        <PanelButton
          key={sample.label}
          label={sample.label}
          isDisabled={status === 'loading'}
          onPress={() => void loadSample(sample)}
        />
      ))}
    </PanelSection>
  );
}
