import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { useAnnouncement } from '@/components/useAnnouncement';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function TaskProgress({ label, fraction }: TaskProgressProps): ReactElement {
  useAnnouncement(label);
  return (
    <View className="gap-3 py-6">
      <ProgressBar fraction={fraction} accessibilityLabel={label} tone="brand" />
      <AppText aria-hidden isCompact weight="bold" color="muted" className="text-center">
        {label}
      </AppText>
    </View>
  );
}
