import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { TONES } from '@/theme/tones';
import { useColors } from '@/theme/useColors';

import type { LookupStatus } from './useDefinitions';

const LABEL = 'More definitions';

const NEUTRAL = { faceClassName: TONES.neutral.outlineClassName, color: 'brand-text' } as const;

const APPEARANCES = {
  idle: { ...NEUTRAL, icon: 'book-open', caption: 'Look it up online' },
  loading: { ...NEUTRAL, icon: null, caption: 'Looking it up…' },
  failed: {
    faceClassName: TONES.danger.outlineClassName,
    color: 'danger-text',
    icon: 'rotate-right',
    caption: "Couldn't load, try again",
  },
  offline: {
    faceClassName: 'border-border bg-border',
    color: 'muted',
    icon: 'plug-circle-xmark',
    caption: 'Needs a connection',
  },
} as const;

interface LookupButtonProps {
  status: Exclude<LookupStatus, 'loaded'>;
  onPress(): void;
}

export function LookupButton({ status, onPress }: LookupButtonProps): ReactElement {
  const colors = useColors();
  const { faceClassName, color, icon, caption } = APPEARANCES[status];

  useAnnouncement(status === 'failed' ? caption : undefined);

  return (
    <RaisedPressable
      accessibilityLabel={`${LABEL}. ${caption}`}
      aria-busy={status === 'loading'}
      disabled={status === 'loading' || status === 'offline'}
      onPress={onPress}
      faceClassName={`flex-row items-center gap-3 rounded-card px-4 py-3 ${faceClassName}`}
    >
      <View className="w-8 items-center">
        {icon === null ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          <Icon name={icon} size={20} color={color} />
        )}
      </View>
      <View className="flex-1">
        <AppText
          isCompact
          variant="label"
          weight="heavy"
          color={status === 'offline' ? 'muted' : 'ink'}
        >
          {LABEL}
        </AppText>
        <AppText isCompact variant="caption" color={color}>
          {caption}
        </AppText>
      </View>
    </RaisedPressable>
  );
}
