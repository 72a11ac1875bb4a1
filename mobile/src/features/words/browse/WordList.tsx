import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { getWordState, type CardTable } from '@/domain/progress/progress';
import type { WordFilter } from '@/domain/search/filterWords';
import type { Word } from '@/domain/words/word';

import { WordRow } from '../WordRow';
import type { Selection } from './useSelection';

/** FlashList computes a layout for every item of `data`, so it receives the words in pages. */
const PAGE_SIZE = 500;

interface WordListProps {
  words: readonly Word[];
  /** The filter that produced `words`. The list returns to its top when this changes. */
  filter: WordFilter;
  cards: CardTable;
  selection: Selection;
  header: ReactElement;
  emptyState: ReactElement;
}

export function WordList({
  words,
  filter,
  cards,
  selection: { selectedIds, toggleWord },
  header,
  emptyState,
}: WordListProps): ReactElement {
  const listRef = useRef<FlashListRef<Word>>(null);
  const [paging, setPaging] = useState({ filter, rowLimit: PAGE_SIZE });
  const rowLimit = paging.filter === filter ? paging.rowLimit : PAGE_SIZE;
  const rows = useMemo(() => words.slice(0, rowLimit), [words, rowLimit]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderRow({ item: word, index }: ListRenderItemInfo<Word>): ReactElement {
    const topClassName = index === 0 ? 'rounded-t-card border-t-2' : 'border-t';
    const bottomClassName = index === words.length - 1 ? 'rounded-b-card border-b-edge' : '';
    return (
      <View
        className={`mx-5 overflow-hidden border-x-2 border-border bg-surface ${topClassName} ${bottomClassName}`}
      >
        <WordRow
          word={word}
          state={getWordState(cards, word.id)}
          isSelected={selectedIds?.has(word.id)}
          onToggle={toggleWord}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      automaticallyAdjustKeyboardInsets
      data={rows}
      renderItem={renderRow}
      keyExtractor={(word) => word.id}
      keyboardShouldPersistTaps="handled"
      // By default the list would follow a row that a new query has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => setPaging({ filter, rowLimit: rows.length + PAGE_SIZE })}
      onEndReachedThreshold={4}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<View className="h-4" />}
    />
  );
}
