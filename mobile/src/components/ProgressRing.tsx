import type { ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText, type AppTextProps } from './AppText';

const THICKNESS_RATIO = 0.12;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  /** The figure inside the ring. */
  label: string;
  labelVariant?: AppTextProps['variant'];
  /** The diameter in points. */
  size: number;
  color?: ColorName;
}

/** The parent carries the screen-reader label. */
export function ProgressRing({
  fraction,
  label,
  labelVariant,
  size,
  color = 'success',
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  return (
    <CircularProgress
      size={size}
      width={Math.round(size * THICKNESS_RATIO)}
      rotation={0}
      lineCap={fraction > 0 ? 'round' : 'butt'}
      fill={100 * fraction}
      tintColor={colors[color]}
      backgroundColor={colors.border}
    >
      {() => (
        <AppText variant={labelVariant} weight="heavy" allowFontScaling={false}>
          {label}
        </AppText>
      )}
    </CircularProgress>
  );
}
