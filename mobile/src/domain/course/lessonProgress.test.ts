import {
  adjustLetterMissCounts,
  EMPTY_COURSE_PROGRESS,
  getLessonProgress,
  mergeLessonResult,
} from './lessonProgress';

const PASSED_ATTEMPT = { lessonId: 1, bestScore: 0.9, completedAt: 1000 };
const FAILED_ATTEMPT = { lessonId: 1, bestScore: 0.5, completedAt: null };

it('unlocks only the lesson after a completed one', () => {
  const course = mergeLessonResult(EMPTY_COURSE_PROGRESS, PASSED_ATTEMPT);
  const states = [1, 2, 3].map((lessonId) => getLessonProgress(course, lessonId).state);
  expect(states).toEqual(['completed', 'available', 'locked']);
});

it('keeps the next lesson locked after a failed attempt', () => {
  const course = mergeLessonResult(EMPTY_COURSE_PROGRESS, FAILED_ATTEMPT);
  expect(getLessonProgress(course, 2).state).toBe('locked');
});

it('keeps the best score and the completion through a worse replay', () => {
  const course = [PASSED_ATTEMPT, FAILED_ATTEMPT].reduce(mergeLessonResult, EMPTY_COURSE_PROGRESS);
  expect(course.lessonResults).toEqual([PASSED_ATTEMPT]);
});

it('drops a letter whose miss count reaches zero', () => {
  const course = adjustLetterMissCounts(EMPTY_COURSE_PROGRESS, ['ㄱ', 'ㄱ', 'ㅏ'], 1);
  expect(adjustLetterMissCounts(course, ['ㄱ', 'ㅏ', 'ㄴ'], -1).letterMissCounts).toEqual({
    ㄱ: 1,
  });
});
