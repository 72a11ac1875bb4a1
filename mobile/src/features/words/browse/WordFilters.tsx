import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Choice } from '@/components/Choice';
import type { CardState } from '@/domain/scheduling/card';
import type { WordFilter } from '@/domain/search/filterWords';
import { TOPIK_LEVELS } from '@/domain/words/word';

import { STATE_STYLES } from '../stateStyles';

/** The rarest state is last, where a narrow screen cuts the row off. */
const FILTER_STATES: CardState[] = ['new', 'learning', 'review', 'known', 'relearning'];

interface FilterRowProps extends PropsWithChildren {
  accessibilityLabel: string;
}

/** Scrolls sideways when a narrow screen or large text leaves too little room. */
function FilterRow({ accessibilityLabel, children }: FilterRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View
        role="radiogroup"
        accessibilityLabel={accessibilityLabel}
        className="grow flex-row px-[17px]"
      >
        {children}
      </View>
    </ScrollView>
  );
}

interface StateChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function StateChip({ label, isSelected, onPress }: StateChipProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      className="min-h-target min-w-target grow justify-center active:opacity-60"
    >
      <View
        className={`mx-[3px] items-center rounded-full border-2 px-1 py-1.5 ${isSelected ? 'border-brand bg-brand-tint' : 'border-transparent'}`}
      >
        <AppText isCompact size={13} weight="bold" color={isSelected ? 'brand-text' : 'muted'}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

interface WordFiltersProps {
  filter: WordFilter;
  onChange(filter: WordFilter): void;
}

export function WordFilters({ filter, onChange }: WordFiltersProps): ReactElement {
  return (
    <View className="gap-1 pt-1">
      <FilterRow accessibilityLabel="TOPIK level">
        {[null, ...TOPIK_LEVELS].map((level) => (
          <Choice
            key={String(level)}
            label={String(level ?? 'All')}
            accessibilityLabel={level === null ? 'All levels' : `Level ${level}`}
            isSelected={level === filter.level}
            onPress={() => onChange({ ...filter, level })}
            className="min-w-target grow px-[3px]"
          />
        ))}
      </FilterRow>
      <FilterRow accessibilityLabel="Progress state">
        {[null, ...FILTER_STATES].map((state) => (
          <StateChip
            key={String(state)}
            label={state === null ? 'Any' : STATE_STYLES[state].label}
            isSelected={state === filter.state}
            onPress={() => onChange({ ...filter, state })}
          />
        ))}
      </FilterRow>
    </View>
  );
}
