import { countCompletedLessons } from '@/domain/course/lessonProgress';
import type { Progress } from '@/domain/progress/progress';
import { getCardState, type PackedCard } from '@/domain/scheduling/packedCard';
import type { StudyDay } from '@/domain/time/studyDay';
import type { ProgressSnapshot } from '@/storage/snapshot';
import { dailyTotalsTable } from '@/storage/tables';

export interface BackupSummary {
  /** Words that are being studied or are marked as known. */
  wordCount: number;
  reviewCount: number;
  lessonCount: number;
  lastStudyDay: StudyDay | undefined;
}

export function summarizeProgress({
  cards,
  dailyTotals,
  course,
}: Pick<Progress, 'cards' | 'dailyTotals' | 'course'>): BackupSummary {
  return {
    wordCount: cards.filter((card) => getCardState(card) !== 'new').length,
    reviewCount: dailyTotals.reduce((sum, totals) => sum + totals.reviewCount, 0),
    lessonCount: countCompletedLessons(course),
    lastStudyDay: dailyTotals.at(-1)?.studyDay,
  };
}

export function summarizeSnapshot({ cards, dailyTotals, course }: ProgressSnapshot): BackupSummary {
  return summarizeProgress({
    cards: cards as PackedCard[],
    dailyTotals: dailyTotals.map(dailyTotalsTable.decodeRow),
    course,
  });
}

/** True if importing `imported` over `current` would lose study. */
export function isBackupBehind(imported: BackupSummary, current: BackupSummary): boolean {
  return (
    imported.wordCount < current.wordCount ||
    imported.reviewCount < current.reviewCount ||
    imported.lessonCount < current.lessonCount ||
    (imported.lastStudyDay ?? -Infinity) < (current.lastStudyDay ?? -Infinity)
  );
}
