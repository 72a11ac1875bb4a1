import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TitleHeaderProps {
  title: string;
  /** Adds a back button and a smaller title. Omit it on a tab. */
  onBack?(): void;
  action?: ReactNode;
}

export function TitleHeader({ title, onBack, action }: TitleHeaderProps): ReactElement {
  return (
    <View
      className={`min-h-16 flex-row items-center gap-1 py-2 pr-5 ${onBack ? 'pl-1.5' : 'pl-5'}`}
    >
      {onBack && <IconButton icon="chevron-left" accessibilityLabel="Back" onPress={onBack} />}
      {/* With large text the action wraps under the title. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-1">
        <AppText
          isCompact
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          className="shrink grow"
        >
          {title}
        </AppText>
        {action}
      </View>
    </View>
  );
}
