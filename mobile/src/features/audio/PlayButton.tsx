import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { useStores } from '@/stores/AppContext';
import type { Utterance } from '@/stores/audioStore';

import { useAudioSource } from './audioHooks';

const VARIANTS = {
  primary: { faceClassName: 'bg-brand border-brand border-b-brand-edge', color: 'on-fill' },
  secondary: { faceClassName: 'bg-surface border-border', color: 'brand-text' },
} as const;

interface PlayButtonProps {
  utterance: Utterance;
  accessibilityLabel?: string;
  size?: number;
  variant?: keyof typeof VARIANTS;
}

/** Hidden when nothing can play `utterance`. A synthetic clip is labelled as approximate. */
export function PlayButton({
  utterance,
  accessibilityLabel = 'Play audio',
  size = 48,
  variant = 'primary',
}: PlayButtonProps): ReactElement | null {
  const { audioStore } = useStores();
  const source = useAudioSource(utterance);
  if (!source) {
    return null;
  }
  const { faceClassName, color } = VARIANTS[variant];
  return (
    <View className="items-center gap-0.5">
      <RaisedPressable
        accessibilityLabel={accessibilityLabel}
        onPress={() => audioStore.getState().playUtterance(utterance)}
        faceClassName={`items-center justify-center rounded-2xl ${faceClassName}`}
        style={{ width: size, height: size }}
      >
        <Icon name="volume-high" size={Math.round(size * 0.37)} color={color} />
      </RaisedPressable>
      {source.kind === 'synthetic' && (
        <AppText variant="small" color="muted" isCompact>
          Approximate
        </AppText>
      )}
    </View>
  );
}
