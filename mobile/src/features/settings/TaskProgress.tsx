import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function TaskProgress({ label, fraction }: TaskProgressProps): ReactElement {
  return (
    <View className="gap-3 py-6">
      <ProgressBar fraction={fraction} accessibilityLabel={label} tone="brand" />
      <AppText aria-live="polite" weight="bold" color="muted" className="text-center">
        {label}
      </AppText>
    </View>
  );
}
