import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';

import { formatCount } from '../formatting/formatText';
import { DAY_STYLES } from '../progress/dayStyles';
import { StreakSheet, type StreakProps } from './StreakSheet';

export function StreakButton(streak: StreakProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { dayCount, isTodayStudied } = streak;
  const label = formatCount(dayCount, 'day');
  const { description } = DAY_STYLES[isTodayStudied ? 'studied' : 'pending'];
  return (
    <>
      <Pressable
        role="button"
        accessibilityLabel={`Streak: ${label}, ${description} today`}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-target flex-row items-center gap-2 active:opacity-60"
      >
        <Icon name="fire" size={21} color={isTodayStudied ? 'warning' : 'muted'} />
        <AppText weight="heavy" color={isTodayStudied ? 'warning-text' : 'muted'} isCompact>
          {label}
        </AppText>
      </Pressable>
      <StreakSheet
        {...streak}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
