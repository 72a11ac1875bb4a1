import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TextButton } from '@/components/TextButton';
import { useAnnouncement } from '@/components/useAnnouncement';

import { formatCount } from '../formatting/formatText';

interface UndoBarProps {
  wordCount: number;
  onUndo(): void;
  onDismiss(): void;
}

/** Confirms that words were marked as known. It has no timeout, so that there is time to check. */
export function UndoBar({ wordCount, onUndo, onDismiss }: UndoBarProps): ReactElement {
  const message = `${formatCount(wordCount, 'word')} marked as known`;
  useAnnouncement(message);

  return (
    <View className="flex-row items-center gap-2 rounded-tile border-2 border-success bg-success-tint pl-3.5">
      <Icon name="circle-check" size={16} color="success-text" />
      <AppText
        variant="caption"
        weight="bold"
        color="success-text"
        isCompact
        className="flex-1 py-1"
      >
        {message}
      </AppText>
      <View className="flex-row items-center">
        <TextButton label="Undo" color="ink" onPress={onUndo} />
        <IconButton icon="xmark" accessibilityLabel="Dismiss" onPress={onDismiss} />
      </View>
    </View>
  );
}
