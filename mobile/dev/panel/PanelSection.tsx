import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RaisedPressable } from '@/components/RaisedPressable';
import { TONES } from '@/theme/tones';

interface PanelSectionProps extends PropsWithChildren {
  title: string;
  caption?: string;
}

export function PanelSection({ title, caption, children }: PanelSectionProps): ReactElement {
  return (
    <View className="gap-1.5">
      <View>
        <AppText role="heading" weight="heavy">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function PanelButton({
  label,
  onPress,
  isSelected,
  isDisabled,
}: PanelButtonProps): ReactElement {
  const { outlineClassName, textColor } = TONES[isSelected ? 'brand' : 'neutral'];
  return (
    <RaisedPressable
      accessibilityLabel={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-target grow"
      faceClassName={`items-center justify-center rounded-2xl px-3 ${outlineClassName}`}
    >
      <AppText isCompact variant="caption" weight="bold" color={isDisabled ? 'muted' : textColor}>
        {label}
      </AppText>
    </RaisedPressable>
  );
}
