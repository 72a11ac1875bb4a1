import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { StatTile } from '@/components/StatTile';
import { TitleHeader } from '@/components/TitleHeader';
import { isCoursePending } from '@/domain/progress/progress';
import { getProgressSummary, type ProgressSummary } from '@/domain/statistics/progressSummary';
import type { DayValue } from '@/domain/statistics/summarizeCards';
import type { StudyDay } from '@/domain/time/studyDay';
import { useProgress } from '@/stores/useProgress';

import { formatCount, formatMinutes, formatNumber } from '../formatting/formatText';
import { CalendarPanel } from './CalendarPanel';
import { ChartPanel } from './ChartPanel';
import { FirstDayCard } from './FirstDayCard';
import { LevelsPanel } from './LevelsPanel';
import { RecallPanel } from './RecallPanel';
import { WeekChart } from './WeekChart';

interface WeekPanelProps {
  days: readonly DayValue[];
  today: StudyDay;
}

function sumValues(days: readonly DayValue[]): number {
  return days.reduce((sum, day) => sum + day.value, 0);
}

function TotalTiles({ summary }: { summary: ProgressSummary }): ReactElement {
  const { bestStreakDayCount, studiedDayCount } = summary;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <StatTile
        icon="trophy"
        tone="warning"
        value={formatNumber(bestStreakDayCount)}
        label="Best streak"
      />
      <StatTile
        icon="calendar-check"
        tone="brand"
        value={formatNumber(studiedDayCount)}
        label="Days studied"
      />
    </View>
  );
}

function ForecastPanel({ days, today }: WeekPanelProps): ReactElement {
  const dueCount = sumValues(days);
  return (
    <ChartPanel
      icon="calendar-week"
      tone="brand"
      title="Next 7 days"
      subtitle={
        dueCount > 0
          ? `${formatCount(dueCount, 'review')} coming up`
          : 'No reviews are due. Words you study come back here.'
      }
    >
      {dueCount > 0 && <WeekChart days={days} today={today} unit="review" tone="brand" />}
    </ChartPanel>
  );
}

function MinutesPanel({
  days,
  today,
  totalMinutes,
}: WeekPanelProps & { totalMinutes: number }): ReactElement {
  const minutes = sumValues(days);
  return (
    <ChartPanel
      icon="clock"
      tone="vowel"
      title="Minutes studied"
      subtitle={
        minutes > 0
          ? `${formatCount(minutes, 'minute')} in the last 7 days`
          : 'None in the last 7 days. Ten minutes a day is plenty.'
      }
    >
      {minutes > 0 && <WeekChart days={days} today={today} unit="minute" tone="vowel" />}
      {totalMinutes > 0 && (
        <AppText variant="caption" color="muted">
          {formatMinutes(totalMinutes)} since your first day
        </AppText>
      )}
    </ChartPanel>
  );
}

export function ProgressScreen(): ReactElement {
  const { progress, now } = useProgress();
  const summary = useMemo(() => getProgressSummary(progress, now), [progress, now]);
  return (
    <Screen isTab header={<TitleHeader title="Progress" />}>
      {summary.studiedDayCount > 0 ? (
        <TotalTiles summary={summary} />
      ) : (
        <FirstDayCard isCourseNext={isCoursePending(progress)} />
      )}
      <CalendarPanel history={progress.dailyTotals} today={now.studyDay} />
      <ForecastPanel days={summary.forecast} today={now.studyDay} />
      <LevelsPanel levels={summary.levels} startedWordCount={summary.startedWordCount} />
      <RecallPanel recall={summary.recall} />
      <MinutesPanel
        days={summary.recentMinutes}
        totalMinutes={summary.totalMinutes}
        today={now.studyDay}
      />
    </Screen>
  );
}
