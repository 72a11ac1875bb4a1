import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import type { CardState } from '@/domain/scheduling/card';
import type { Word } from '@/domain/words/word';

import { formatMeanings } from '../wordCard/WordAnswer';
import { STATE_STYLES } from './stateStyles';

interface WordRowProps {
  word: Word;
  state: CardState;
  /** Defined only in selection mode, where the row is a checkbox and a press calls `onToggle`. */
  isSelected?: boolean;
  /** Outside selection mode, a long press calls it. A known word cannot be selected. */
  onToggle?(wordId: string): void;
}

function Checkbox({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-lg border-2 ${isChecked ? 'border-brand bg-brand' : 'border-muted'}`}
    >
      {isChecked && <Icon name="check" size={13} color="on-fill" />}
    </View>
  );
}

export const WordRow = memo(function WordRow({
  word,
  state,
  isSelected,
  onToggle,
}: WordRowProps): ReactElement {
  const isSelecting = isSelected !== undefined;
  const isKnown = state === 'known';
  const meanings = formatMeanings(word);
  const stateStyle = STATE_STYLES[state];

  function openWord(): void {
    Keyboard.dismiss();
    // Unlike `push`, this opens the word once on a double tap.
    router.navigate(`/word/${word.id}`);
  }
  const toggleWord = onToggle && !isKnown ? () => onToggle(word.id) : undefined;

  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      accessibilityLabel={`${word.spelling}, ${meanings}, level ${word.topikLevel}, ${stateStyle.label}`}
      disabled={isSelecting && isKnown}
      onPress={isSelecting ? toggleWord : openWord}
      onLongPress={toggleWord}
      className={`flex-row items-center gap-3 px-4 py-3 active:opacity-60 ${isSelected ? 'bg-brand-tint' : 'bg-surface'}`}
    >
      {isSelecting && (
        <View className={isKnown ? 'opacity-25' : 'opacity-100'}>
          <Checkbox isChecked={isSelected} />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <AppText isCompact isKorean variant="heading" weight="bold">
            {word.spelling}
          </AppText>
          <AppText isCompact isKorean variant="caption" color="muted">
            [{word.spokenForm}]
          </AppText>
        </View>
        <AppText isCompact variant="caption" color="muted" numberOfLines={2}>
          {meanings}
        </AppText>
      </View>
      <View className="max-w-[45%] items-end gap-0.5">
        <Badge {...stateStyle} />
        <AppText isCompact variant="small" color="muted" className="pr-1">
          Level {word.topikLevel}
        </AppText>
      </View>
    </Pressable>
  );
});
