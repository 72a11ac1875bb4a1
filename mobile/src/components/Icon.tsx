import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

interface IconProps {
  /** The name of a solid FontAwesome 6 Free icon. */
  name: string;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 18, color = 'muted' }: IconProps): ReactElement {
  return <FontAwesome6 aria-hidden solid name={name} size={size} color={useColors()[color]} />;
}
