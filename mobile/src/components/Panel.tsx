import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { TONES, type Tone } from '@/theme/tones';

interface PanelProps extends ViewProps {
  tone?: Tone;
}

/** The bordered card surface. It has no padding of its own. */
export function Panel({
  tone = 'neutral',
  className = '',
  ...viewProps
}: PanelProps): ReactElement {
  return (
    <View
      className={`rounded-card border-x-2 border-b-edge border-t-2 ${TONES[tone].outlineClassName} ${className}`}
      {...viewProps}
    />
  );
}
