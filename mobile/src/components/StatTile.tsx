import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Panel } from './Panel';

interface StatTileProps {
  icon: string;
  tone: Tone;
  value: string;
  label: string;
}

/** One figure. Place several in a wrapping row. */
export function StatTile({ icon, tone, value, label }: StatTileProps): ReactElement {
  return (
    <Panel
      accessible
      accessibilityLabel={`${label}: ${value}`}
      className="w-20 grow items-center px-1 py-3"
    >
      <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
        <Icon name={icon} size={15} color={TONES[tone].textColor} />
        <AppText isCompact variant="heading">
          {value}
        </AppText>
      </View>
      <AppText isCompact variant="caption" color="muted" className="text-center">
        {label}
      </AppText>
    </Panel>
  );
}
