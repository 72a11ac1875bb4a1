import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';

interface IconButtonProps {
  icon: string;
  accessibilityLabel: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className="h-target w-target items-center justify-center rounded-full active:bg-border"
    >
      <Icon name={icon} size={21} color={isDisabled ? 'border' : 'muted'} />
    </Pressable>
  );
}
