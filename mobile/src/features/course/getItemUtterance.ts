import type { CourseItem } from '@/domain/course/lesson';
import type { Utterance } from '@/stores/audioStore';

export function getItemUtterance(item: CourseItem): Utterance {
  return { spokenText: item.spokenForm, isCourseItem: true };
}
