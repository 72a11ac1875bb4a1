import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';

interface StudyHeaderProps {
  fraction: number;
  closeLabel: string;
  onClose(): void;
  action?: ReactNode;
}

/** The header of a full-screen lesson or session. */
export function StudyHeader({
  fraction,
  closeLabel,
  onClose,
  action,
}: StudyHeaderProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-1 py-2 pl-1.5 ${action ? 'pr-1.5' : 'pr-5'}`}>
      <IconButton icon="xmark" accessibilityLabel={closeLabel} onPress={onClose} />
      <View className="flex-1">
        <ProgressBar fraction={fraction} accessibilityLabel="Progress" />
      </View>
      {action}
    </View>
  );
}
