import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/theme/tones';

import { Icon } from './Icon';

interface IconBadgeProps {
  icon: string;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted rounded square. */
export function IconBadge({ icon, tone = 'brand', size = 44 }: IconBadgeProps): ReactElement {
  return (
    <View
      className={`items-center justify-center ${TONES[tone].tintClassName}`}
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    >
      <Icon name={icon} size={Math.round(size * 0.43)} color={TONES[tone].textColor} />
    </View>
  );
}
