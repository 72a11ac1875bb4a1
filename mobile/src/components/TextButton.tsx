import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: string;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'brand-text',
  isDisabled = false,
  className = '',
}: TextButtonProps): ReactElement {
  const contentColor = isDisabled ? 'muted' : color;
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-target min-w-target flex-row items-center justify-center gap-2 active:opacity-60 ${className}`}
    >
      {icon !== undefined && <Icon name={icon} color={contentColor} size={15} />}
      <AppText isCompact weight="bold" color={contentColor} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
