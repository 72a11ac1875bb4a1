import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconBadge } from '@/components/IconBadge';
import { Panel } from '@/components/Panel';
import type { Tone } from '@/theme/tones';

interface ChartPanelProps extends PropsWithChildren {
  icon: string;
  tone: Tone;
  title: string;
  /** The chart's main figure in words, or what fills an empty chart. */
  subtitle: string;
}

export function ChartPanel({
  icon,
  tone,
  title,
  subtitle,
  children,
}: ChartPanelProps): ReactElement {
  return (
    <Panel className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={icon} tone={tone} />
        <View className="flex-1">
          <AppText role="heading" variant="label" weight="heavy">
            {title}
          </AppText>
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        </View>
      </View>
      {children}
    </Panel>
  );
}
