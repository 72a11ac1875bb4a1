import type { ReactElement } from 'react';

import { TONES } from '@/theme/tones';

import { AppText } from './AppText';
import { RaisedPressable } from './RaisedPressable';

interface ChoiceProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress(): void;
  className?: string;
}

/** One option of a small set, such as a level. Place the set in a view whose role is radiogroup. */
export function Choice({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  className = '',
}: ChoiceProps): ReactElement {
  const { outlineClassName, textColor } = TONES[isSelected ? 'brand' : 'neutral'];
  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className={`min-h-target ${className}`}
      faceClassName={`items-center justify-center rounded-2xl px-1.5 ${outlineClassName}`}
    >
      <AppText weight="heavy" color={textColor} isCompact>
        {label}
      </AppText>
    </RaisedPressable>
  );
}
