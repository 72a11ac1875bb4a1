import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { useServices } from '@/stores/AppContext';

export interface Selection {
  /** Null outside selection mode. It survives a change of filter. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with exactly `wordIds` selected. */
  selectWords(wordIds: readonly string[]): void;
  /** Also enters selection mode. */
  toggleWord(wordId: string): void;
  endSelection(): void;
}

export function useSelection(): Selection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const toggleWord = useCallback(
    (wordId: string) => {
      // The keyboard would cover the button that marks the selection.
      Keyboard.dismiss();
      haptics.playHaptic('selection');
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(wordId)) {
          nextIds.add(wordId);
        }
        return nextIds;
      });
    },
    [haptics],
  );

  return {
    selectedIds,
    selectWords(wordIds) {
      Keyboard.dismiss();
      setSelectedIds(new Set(wordIds));
    },
    toggleWord,
    endSelection: () => setSelectedIds(null),
  };
}
