import type { DailyTotals } from '../progress/dailyTotals';
import type { StudyDay } from '../time/studyDay';

/** Counts consecutive study days. Today does not break the streak until it ends. */
export function getCurrentStreak(history: readonly DailyTotals[], today: StudyDay): number {
  const lastIndex = history.findLastIndex((totals) => totals.studyDay <= today);
  const lastDay = history[lastIndex]?.studyDay;
  if (lastDay === undefined || lastDay < today - 1) {
    return 0;
  }
  let dayCount = 1;
  while (history[lastIndex - dayCount]?.studyDay === lastDay - dayCount) {
    dayCount += 1;
  }
  return dayCount;
}

export function getBestStreak(history: readonly DailyTotals[]): number {
  let bestDayCount = 0;
  let dayCount = 0;
  history.forEach((totals, index) => {
    dayCount = history[index - 1]?.studyDay === totals.studyDay - 1 ? dayCount + 1 : 1;
    bestDayCount = Math.max(bestDayCount, dayCount);
  });
  return bestDayCount;
}
