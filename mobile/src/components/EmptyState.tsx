import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

interface EmptyStateProps extends PropsWithChildren {
  icon: string;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
}

/** Fills an area that is empty or has failed. The children are its actions. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-8">
      <IconBadge icon={icon} tone={tone} size={80} />
      <AppText role="heading" variant="title" className="mt-3 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
      {children && <View className="mt-4 gap-2.5 self-stretch">{children}</View>}
    </View>
  );
}
