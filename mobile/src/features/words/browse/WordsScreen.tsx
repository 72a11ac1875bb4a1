import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { TitleHeader } from '@/components/TitleHeader';
import { useChangeAnnouncement } from '@/components/useAnnouncement';
import { getWordState } from '@/domain/progress/progress';
import { EMPTY_FILTER, filterWords } from '@/domain/search/filterWords';
import { formatCount } from '@/features/formatting/formatText';
import { useProgress } from '@/stores/useProgress';

import { Spinner } from '../Spinner';
import { UndoBar } from '../UndoBar';
import { useKnownMarking } from '../useKnownMarking';
import { useSearchIndexes } from '../useSearchIndexes';
import { NoResults } from './NoResults';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './useSelection';
import { WordFilters } from './WordFilters';
import { WordList } from './WordList';

export function WordsScreen(): ReactElement {
  const { cards } = useProgress().progress;
  const { indexes, isLoading } = useSearchIndexes();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const words = useMemo(() => filterWords(indexes, cards, filter), [indexes, cards, filter]);
  const selection = useSelection();
  const { selectedIds, selectWords, endSelection } = selection;
  const { restorableWordIds, markKnown, undoMarking, dismissMarking } = useKnownMarking(cards);
  const countLabel = isLoading ? 'Loading words…' : formatCount(words.length, 'word');
  useChangeAnnouncement(countLabel);

  function renderFooter(): ReactElement | null {
    if (selectedIds) {
      const selectResults = (): void => {
        const results = words.filter((word) => getWordState(cards, word.id) !== 'known');
        selectWords([...selectedIds].concat(results.map((word) => word.id)));
      };
      return (
        <SelectionBar
          selectedCount={selectedIds.size}
          canSelectAll={!isLoading && words.length > 0 && filter.state !== 'known'}
          onSelectAll={selectResults}
          onClear={() => selectWords([])}
          onMarkKnown={() => {
            markKnown([...selectedIds]);
            endSelection();
          }}
        />
      );
    }
    return restorableWordIds.length > 0 ? (
      <DoubleTapGuard>
        <View className="px-5 py-2">
          <UndoBar
            wordCount={restorableWordIds.length}
            onUndo={undoMarking}
            onDismiss={dismissMarking}
          />
        </View>
      </DoubleTapGuard>
    ) : null;
  }

  const selectButton = selectedIds ? (
    <TextButton label="Cancel" onPress={endSelection} />
  ) : (
    <TextButton label="Select" icon="list-check" onPress={() => selectWords([])} />
  );

  const listHeader = (
    <>
      <WordFilters filter={filter} onChange={setFilter} />
      {words.length > 0 && (
        <AppText isCompact variant="caption" color="muted" className="px-6 pb-2">
          {countLabel}
        </AppText>
      )}
    </>
  );

  return (
    <Screen
      isTab
      hasOwnScrolling
      header={<TitleHeader title="Words" action={selectButton} />}
      footer={renderFooter()}
    >
      <SearchField query={filter.query} onChange={(query) => setFilter({ ...filter, query })} />
      <WordList
        words={words}
        filter={filter}
        cards={cards}
        selection={selection}
        header={listHeader}
        emptyState={
          isLoading ? (
            <Spinner accessibilityLabel="Loading words" />
          ) : (
            <NoResults filter={filter} onChange={setFilter} />
          )
        }
      />
    </Screen>
  );
}
