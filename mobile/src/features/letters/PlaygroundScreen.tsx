import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Screen } from '@/components/Screen';
import { TILE_GAP } from '@/components/TileBoard';
import { TitleHeader } from '@/components/TitleHeader';
import type { SlotRole } from '@/domain/course/getBlockLayout';
import {
  composeSyllable,
  FINALS,
  INITIALS,
  VOWELS,
  type SyllableParts,
} from '@/domain/hangul/syllable';
import { useServices, useStores } from '@/stores/AppContext';
import { useSettings } from '@/stores/useProgress';
import { MIN_TARGET_SIZE } from '@/theme/tokens';
import { LETTER_ROLE_TONES, TONES } from '@/theme/tones';

import { useStopAudioOnBlur } from '../audio/audioHooks';
import { VoiceHint } from '../audio/VoiceHint';
import { navigateBack } from '../shell/navigation';
import { BlockPreview, getBlockUtterance } from './BlockPreview';
import { useTileWidth } from './useTileWidth';

const SLOT_ROLES: readonly SlotRole[] = ['initial', 'vowel', 'final'];
const SLOTS: Record<SlotRole, { title: string; options: readonly string[] }> = {
  initial: { title: 'Initial', options: INITIALS },
  vowel: { title: 'Vowel', options: VOWELS },
  final: { title: 'Final', options: FINALS },
};
const DEFAULT_PARTS: SyllableParts = { initial: 'ㅎ', vowel: 'ㅏ', final: 'ㄴ' };
const NO_FINAL_LABEL = 'None';

interface SlotLetterProps {
  role: SlotRole;
  /** Empty for no final. */
  letter: string;
  isSelected: boolean;
  onPress(): void;
}

function SlotTab({ role, letter, isSelected, onPress }: SlotLetterProps): ReactElement {
  const tone = TONES[LETTER_ROLE_TONES[role]];
  const { outlineClassName } = isSelected ? tone : TONES.neutral;
  return (
    <RaisedPressable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={`${SLOTS[role].title}: ${letter || NO_FINAL_LABEL}`}
      onPress={onPress}
      className="flex-1"
      faceClassName={`items-center rounded-tile pt-1 ${outlineClassName}`}
    >
      <AppText variant="caption" weight="heavy" color={tone.textColor} isCompact>
        {SLOTS[role].title}
      </AppText>
      <AppText
        isKorean
        allowFontScaling={false}
        weight="bold"
        size={26}
        color={tone.textColor}
        className="-mt-1.5"
      >
        {letter || '–'}
      </AppText>
    </RaisedPressable>
  );
}

function LetterOption({ role, letter, isSelected, onPress }: SlotLetterProps): ReactElement {
  const { outlineClassName, textColor } = TONES[isSelected ? LETTER_ROLE_TONES[role] : 'neutral'];
  const size = useTileWidth(MIN_TARGET_SIZE);
  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={letter || NO_FINAL_LABEL}
      accessibilityLanguage={letter ? 'ko-KR' : undefined}
      onPress={onPress}
      faceClassName={`items-center justify-center rounded-2xl ${outlineClassName}`}
      style={{ width: size, height: size + 4 }}
    >
      <AppText allowFontScaling={false} weight="bold" size={letter ? 32 : 13} color={textColor}>
        {letter || NO_FINAL_LABEL}
      </AppText>
    </RaisedPressable>
  );
}

export function PlaygroundScreen(): ReactElement {
  const { haptics } = useServices();
  const { audioStore } = useStores();
  const { autoplay } = useSettings();
  const [parts, setParts] = useState(DEFAULT_PARTS);
  const [activeRole, setActiveRole] = useState<SlotRole>('initial');
  const block = composeSyllable(parts);
  useStopAudioOnBlur();

  function selectLetter(letter: string): void {
    const nextParts = { ...parts, [activeRole]: letter };
    setParts(nextParts);
    haptics.playHaptic('selection');
    if (autoplay) {
      audioStore.getState().playUtterance(getBlockUtterance(composeSyllable(nextParts)));
    }
  }

  const header = (
    <>
      <TitleHeader title="Block playground" onBack={navigateBack} />
      <View className="gap-3 px-5 pb-3">
        <BlockPreview block={block} />
        <View role="tablist" className="flex-row gap-2">
          {SLOT_ROLES.map((role) => (
            <SlotTab
              key={role}
              role={role}
              letter={parts[role]}
              isSelected={role === activeRole}
              onPress={() => setActiveRole(role)}
            />
          ))}
        </View>
      </View>
    </>
  );

  return (
    <Screen header={header}>
      <View
        role="radiogroup"
        accessibilityLabel={SLOTS[activeRole].title}
        className="flex-row flex-wrap"
        style={{ gap: TILE_GAP }}
      >
        {SLOTS[activeRole].options.map((letter) => (
          <LetterOption
            key={letter}
            role={activeRole}
            letter={letter}
            isSelected={letter === parts[activeRole]}
            onPress={() => selectLetter(letter)}
          />
        ))}
      </View>
      <VoiceHint utterance={getBlockUtterance(block)} />
    </Screen>
  );
}
