import { lessonSchema, type Lesson } from '@/domain/course/lesson';

import lessonsJson from '../../assets/content/lessons.json';

let cachedLessons: readonly Lesson[] | undefined;

/** Returns the course in teaching order. The first call parses the content. */
export function getLessons(): readonly Lesson[] {
  cachedLessons ??= lessonSchema.array().parse(lessonsJson);
  return cachedLessons;
}

export function findLesson(lessonId: number): Lesson | undefined {
  return getLessons().find(({ id }) => id === lessonId);
}
