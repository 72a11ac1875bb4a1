import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: string;
}

export function Badge({ label, tone = 'brand', icon }: BadgeProps): ReactElement {
  const color = tone === 'neutral' ? 'muted' : TONES[tone].textColor;
  return (
    <View
      className={`shrink flex-row items-center gap-1.5 rounded-full px-3 py-1 ${TONES[tone].tintClassName}`}
    >
      {icon !== undefined && <Icon name={icon} size={12} color={color} />}
      <AppText isCompact size={13} weight="bold" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
