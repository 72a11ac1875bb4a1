export const LESSON_COUNT = 6;

export type LessonState = 'locked' | 'available' | 'completed';

/** The stored part of a lesson's progress. Its state follows from `completedAt`. */
interface LessonResult {
  lessonId: number;
  /** From 0 to 1. */
  bestScore: number;
  completedAt: number | null;
}

export interface LessonProgress extends LessonResult {
  state: LessonState;
}

export interface CourseProgress {
  lessonResults: LessonResult[];
  letterMissCounts: Record<string, number>;
}

export const EMPTY_COURSE_PROGRESS: CourseProgress = { lessonResults: [], letterMissCounts: {} };

function getLessonResult(course: CourseProgress, lessonId: number): LessonResult {
  const result = course.lessonResults.find((candidate) => candidate.lessonId === lessonId);
  return result ?? { lessonId, bestScore: 0, completedAt: null };
}

export function getLessonProgress(course: CourseProgress, lessonId: number): LessonProgress {
  const result = getLessonResult(course, lessonId);
  if (result.completedAt !== null) {
    return { ...result, state: 'completed' };
  }
  const isUnlocked = lessonId === 1 || getLessonResult(course, lessonId - 1).completedAt !== null;
  return { ...result, state: isUnlocked ? 'available' : 'locked' };
}

export function countCompletedLessons(course: CourseProgress): number {
  return course.lessonResults.filter((result) => result.completedAt !== null).length;
}

/** Merges an attempt into `course`. A replay never lowers the best score or undoes completion. */
export function mergeLessonResult(course: CourseProgress, attempt: LessonResult): CourseProgress {
  const previous = getLessonResult(course, attempt.lessonId);
  const merged = {
    lessonId: attempt.lessonId,
    bestScore: Math.max(previous.bestScore, attempt.bestScore),
    completedAt: previous.completedAt ?? attempt.completedAt,
  };
  const otherResults = course.lessonResults.filter((result) => result !== previous);
  return { ...course, lessonResults: [...otherResults, merged] };
}

/** Adds `delta` to the miss count of each of `letters`. A count that reaches 0 is dropped. */
export function adjustLetterMissCounts(
  course: CourseProgress,
  letters: readonly string[],
  delta: number,
): CourseProgress {
  const counts = { ...course.letterMissCounts };
  for (const letter of letters) {
    counts[letter] = (counts[letter] ?? 0) + delta;
  }
  const positiveCounts = Object.entries(counts).filter(([, count]) => count > 0);
  return { ...course, letterMissCounts: Object.fromEntries(positiveCounts) };
}
