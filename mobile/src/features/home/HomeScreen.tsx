import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { countCompletedLessons } from '@/domain/course/lessonProgress';
import { getDailyTotals, hasActivity } from '@/domain/progress/dailyTotals';
import { isCoursePending } from '@/domain/progress/progress';
import { getTodaySummary } from '@/domain/statistics/todaySummary';
import { useServices } from '@/stores/AppContext';
import { useProgress } from '@/stores/useProgress';

import { describeNextReview } from '../session/describeNextReview';
import { CourseCard } from './CourseCard';
import { LevelCard } from './LevelCard';
import { StreakButton } from './StreakButton';
import { TodayCard } from './TodayCard';
import { useSessionPreload } from './useSessionPreload';
import { WeekStrip } from './WeekStrip';

export function HomeScreen(): ReactElement {
  const { locale } = useServices();
  const { progress, now } = useProgress();
  useSessionPreload();
  const summary = useMemo(() => getTodaySummary(progress, now), [progress, now]);
  const isCourseFirst = isCoursePending(progress) && progress.counters.nextReviewId === 0;
  const nextReviewText =
    summary.estimatedMinutes === 0 ? describeNextReview(progress.cards, now, locale) : undefined;
  const courseCard = (
    <CourseCard
      completedCount={countCompletedLessons(progress.course)}
      isEmphasized={isCourseFirst}
    />
  );

  return (
    <Screen
      isTab
      header={
        <View className="flex-row items-center gap-3 py-2 pl-5 pr-2">
          <StreakButton
            dayCount={summary.streakDayCount}
            isTodayStudied={hasActivity(getDailyTotals(progress.dailyTotals, now.studyDay))}
            history={progress.dailyTotals}
            now={now}
          />
          <Badge label={`TOPIK ${summary.currentLevel}`} />
          <View className="grow" />
          <IconButton
            icon="gear"
            accessibilityLabel="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </View>
      }
    >
      {isCourseFirst && courseCard}
      <TodayCard summary={summary} nextReviewText={nextReviewText} />
      {!isCourseFirst && courseCard}
      <LevelCard summary={summary} startLevel={progress.settings.startLevel} />
      <WeekStrip history={progress.dailyTotals} today={now.studyDay} />
    </Screen>
  );
}
