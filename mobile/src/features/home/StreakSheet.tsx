import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { StatTile } from '@/components/StatTile';
import type { DailyTotals } from '@/domain/progress/dailyTotals';
import { getBestStreak } from '@/domain/statistics/streak';
import { getStudyDayStart, type Moment } from '@/domain/time/studyDay';
import { useServices } from '@/stores/AppContext';

import { formatTimestamp } from '../formatting/formatDates';
import { formatCount, formatNumber } from '../formatting/formatText';
import { WeekStrip } from './WeekStrip';

export interface StreakProps {
  dayCount: number;
  isTodayStudied: boolean;
  history: readonly DailyTotals[];
  now: Moment;
}

interface StreakSheetProps extends StreakProps {
  isVisible: boolean;
  onDismiss(): void;
}

function describeNextStep(dayCount: number, isTodayStudied: boolean): string {
  if (dayCount === 0) {
    return 'A few minutes today is all it takes.';
  }
  const nextLength = formatCount(dayCount + 1, 'day');
  return isTodayStudied
    ? `Today is done. Come back tomorrow to make it ${nextLength}.`
    : `Study today to make it ${nextLength}.`;
}

function StreakDetails({ dayCount, history, now }: StreakProps): ReactElement {
  const { locale } = useServices();
  const dayEnd = getStudyDayStart(now.studyDay + 1, now.timeZone);
  return (
    <>
      <WeekStrip history={history} today={now.studyDay} />
      <View className="flex-row flex-wrap gap-2.5">
        <StatTile
          icon="fire"
          tone="warning"
          value={formatNumber(dayCount)}
          label="Current streak"
        />
        <StatTile
          icon="trophy"
          tone="warning"
          value={formatNumber(getBestStreak(history))}
          label="Best streak"
        />
      </View>
      <Notice
        icon="moon"
        title="What keeps your streak"
        message={`Grade one word or finish one lesson each day. A day ends at ${formatTimestamp(dayEnd, now.timeZone, 'time', locale)}, so a late night still counts.`}
      />
    </>
  );
}

export function StreakSheet({ isVisible, onDismiss, ...streak }: StreakSheetProps): ReactElement {
  const { dayCount, isTodayStudied } = streak;
  return (
    <Dialog
      isVisible={isVisible}
      icon="fire"
      tone={isTodayStudied ? 'warning' : 'neutral'}
      title={dayCount > 0 ? `${formatNumber(dayCount)}-day streak` : 'Start a streak'}
      message={describeNextStep(dayCount, isTodayStudied)}
      onDismiss={onDismiss}
    >
      <StreakDetails {...streak} />
      <Button label="Close" variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}
