import type { ReactElement } from 'react';

import { TONES, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { FittedText } from './FittedText';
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
      className="w-20 grow items-center py-3"
    >
      <Icon name={icon} size={18} color={TONES[tone].textColor} />
      <FittedText isCompact variant="heading" className="mt-1 text-center">
        {value}
      </FittedText>
      <AppText isCompact variant="caption" color="muted" className="px-1 text-center">
        {label}
      </AppText>
    </Panel>
  );
}
