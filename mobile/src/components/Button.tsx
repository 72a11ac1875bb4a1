import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RaisedPressable } from './RaisedPressable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'onBrand';

const VARIANTS: Record<ButtonVariant | 'disabled', { faceClassName: string; color: ColorName }> = {
  primary: { faceClassName: 'bg-success border-success border-b-success-edge', color: 'on-fill' },
  secondary: { faceClassName: 'bg-surface border-border', color: 'ink' },
  danger: { faceClassName: 'bg-danger border-danger border-b-danger-edge', color: 'on-fill' },
  onBrand: { faceClassName: 'bg-paper border-paper border-b-paper-edge', color: 'on-fill' },
  disabled: { faceClassName: 'bg-border border-border', color: 'muted' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { faceClassName, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <RaisedPressable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`min-h-14 ${className}`}
      faceClassName={`flex-row items-center justify-center gap-2.5 rounded-[28px] px-5 py-2.5 ${faceClassName}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon !== undefined && !isBusy && <Icon name={icon} color={color} size={16} />}
      <AppText
        isCompact
        variant="label"
        weight="heavy"
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </RaisedPressable>
  );
}
