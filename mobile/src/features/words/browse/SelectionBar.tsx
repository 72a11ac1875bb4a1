import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { TextButton } from '@/components/TextButton';
import { formatNumber } from '@/features/formatting/formatText';

interface SelectionBarProps {
  selectedCount: number;
  canSelectAll: boolean;
  onSelectAll(): void;
  onClear(): void;
  onMarkKnown(): void;
}

export function SelectionBar({
  selectedCount,
  canSelectAll,
  onSelectAll,
  onClear,
  onMarkKnown,
}: SelectionBarProps): ReactElement {
  const isEmpty = selectedCount === 0;
  return (
    <View className="border-t-2 border-border bg-surface px-5 pb-3">
      <View className="flex-row justify-between gap-3">
        <TextButton
          label="Select all results"
          isDisabled={!canSelectAll}
          onPress={onSelectAll}
          className="shrink"
        />
        <TextButton label="Clear" isDisabled={isEmpty} onPress={onClear} />
      </View>
      <Button
        icon="check-double"
        label={isEmpty ? 'Mark as known' : `Mark ${formatNumber(selectedCount)} as known`}
        isDisabled={isEmpty}
        onPress={onMarkKnown}
      />
    </View>
  );
}
