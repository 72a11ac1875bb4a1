import { mergeLessonResult } from '../course/lessonProgress';
import type { Moment } from '../time/studyDay';
import { getDailyTotals } from './dailyTotals';
import type { Progress, ProgressChange } from './progress';

export interface LessonAttempt {
  lessonId: number;
  /** From 0 to 1. */
  score: number;
  isPassed: boolean;
  durationMs: number;
}

export function recordLessonAttempt(
  progress: Progress,
  { lessonId, score, isPassed, durationMs }: LessonAttempt,
  now: Moment,
): ProgressChange {
  const completedAt = isPassed ? now.timestamp : null;
  const course = mergeLessonResult(progress.course, { lessonId, bestScore: score, completedAt });
  if (!isPassed) {
    return { course };
  }
  const totals = getDailyTotals(progress.dailyTotals, now.studyDay);
  return {
    course,
    dailyTotals: {
      ...totals,
      lessonCount: totals.lessonCount + 1,
      lessonDurationMs: totals.lessonDurationMs + Math.max(0, Math.round(durationMs)),
    },
  };
}
