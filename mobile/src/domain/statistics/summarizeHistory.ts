import { getDailyTotals, type DailyTotals } from '../progress/dailyTotals';
import { MINUTE_MS, type StudyDay } from '../time/studyDay';
import { DAYS_PER_WEEK, listStudyDays } from './calendar';
import { getBestStreak } from './streak';
import type { DayValue } from './summarizeCards';

export const RECALL_DAY_COUNT = 30;

export interface Recall {
  /** Grades of cards in the review state. */
  attemptCount: number;
  /** Those attempts that were not graded Again. */
  successCount: number;
}

export interface HistorySummary {
  studiedDayCount: number;
  bestStreakDayCount: number;
  totalMinutes: number;
  /** The minutes studied on each of seven days, ending today. */
  recentMinutes: DayValue[];
  /** Over `RECALL_DAY_COUNT` days, ending today. */
  recall: Recall;
}

function getStudyDurationMs(totals: DailyTotals): number {
  return totals.reviewDurationMs + totals.lessonDurationMs;
}

/** Any study at all shows as at least 1 minute. */
function roundToMinutes(durationMs: number): number {
  return durationMs === 0 ? 0 : Math.max(1, Math.round(durationMs / MINUTE_MS));
}

export function summarizeHistory(history: readonly DailyTotals[], today: StudyDay): HistorySummary {
  const recall = { attemptCount: 0, successCount: 0 };
  let totalMinutes = 0;
  for (const totals of history) {
    // Rounding each day keeps the total equal to the sum of the days that the chart shows.
    totalMinutes += roundToMinutes(getStudyDurationMs(totals));
    if (totals.studyDay > today - RECALL_DAY_COUNT && totals.studyDay <= today) {
      recall.attemptCount += totals.recallAttemptCount;
      recall.successCount += totals.recallAttemptCount - totals.lapseCount;
    }
  }
  return {
    studiedDayCount: history.length,
    bestStreakDayCount: getBestStreak(history),
    totalMinutes,
    recentMinutes: listStudyDays(today - DAYS_PER_WEEK + 1, DAYS_PER_WEEK).map((studyDay) => ({
      studyDay,
      value: roundToMinutes(getStudyDurationMs(getDailyTotals(history, studyDay))),
    })),
    recall,
  };
}
