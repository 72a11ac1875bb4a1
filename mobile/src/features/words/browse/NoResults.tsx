import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { CardState } from '@/domain/scheduling/card';
import { EMPTY_FILTER, type WordFilter } from '@/domain/search/filterWords';

const STATE_MESSAGES: Record<CardState, string> = {
  new: 'You have studied or marked every one of these words.',
  learning: 'A new word is here until you get it right in a session.',
  review: 'A word moves here once you get it right in a session.',
  relearning: 'A word you forget in a review is here until you get it right again.',
  known: 'Select the words you already know and mark them, so that sessions skip them.',
};

interface Suggestion {
  icon: string;
  title: string;
  message: string;
  actionLabel: string;
  nextFilter: WordFilter;
}

function getSuggestion(filter: WordFilter): Suggestion {
  const { query, level, state } = filter;
  if (query.trim() === '' && state !== null) {
    return {
      icon: 'book-open',
      title: 'No words here',
      message: STATE_MESSAGES[state],
      actionLabel: level === null ? 'Show all words' : `Show all of level ${level}`,
      nextFilter: { ...filter, state: null },
    };
  }
  const noMatch = { icon: 'magnifying-glass', title: 'No matches' };
  if (level !== null || state !== null) {
    return {
      ...noMatch,
      message: 'Your filters may be hiding the word you want.',
      actionLabel: 'Search all words',
      nextFilter: { ...EMPTY_FILTER, query },
    };
  }
  return {
    ...noMatch,
    message: 'Try fewer letters, the dictionary form (먹다, not 먹어요), or the English meaning.',
    actionLabel: 'Show all words',
    nextFilter: EMPTY_FILTER,
  };
}

interface NoResultsProps {
  filter: WordFilter;
  onChange(filter: WordFilter): void;
}

export function NoResults({ filter, onChange }: NoResultsProps): ReactElement {
  const { actionLabel, nextFilter, ...content } = getSuggestion(filter);
  return (
    <View className="px-5">
      <EmptyState {...content}>
        <Button variant="secondary" label={actionLabel} onPress={() => onChange(nextFilter)} />
      </EmptyState>
    </View>
  );
}
