import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MAX_QUERY_LENGTH } from '@/domain/search/searchWords';
import { FONT_FAMILIES, FONT_SIZES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const LABEL = 'Search Korean or English';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`mx-5 mb-2 flex-row items-center gap-1 rounded-tile border-2 bg-surface pl-4 ${isFocused ? 'border-brand' : 'border-border'}`}
    >
      <Icon name="magnifying-glass" size={16} />
      <TextInput
        role="searchbox"
        accessibilityLabel={LABEL}
        placeholder="Korean or English"
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-target min-w-0 flex-1 px-2 text-ink"
        style={{
          fontFamily: FONT_FAMILIES.medium,
          fontSize: FONT_SIZES.body,
          outlineStyle: 'solid',
          outlineWidth: 0,
        }}
      />
      {query !== '' && (
        <IconButton
          icon="circle-xmark"
          accessibilityLabel="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
