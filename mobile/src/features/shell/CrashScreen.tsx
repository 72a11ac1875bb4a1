import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '@/stores/AppContext';

import { FallbackScreen } from './FallbackScreen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <FallbackScreen
      icon="screwdriver-wrench"
      title="Something went wrong"
      message="Your saved progress is safe. Try again, or close and reopen the app."
      actionLabel="Try again"
      onAction={() => void retry()}
    />
  );
}
