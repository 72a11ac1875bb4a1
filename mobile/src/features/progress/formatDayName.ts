import type { StudyDay } from '@/domain/time/studyDay';

import { formatStudyDay, type DateFormat } from '../formatting/formatDates';

export function formatDayName(
  studyDay: StudyDay,
  today: StudyDay,
  format: DateFormat,
  locale: string,
): string {
  return studyDay === today ? 'Today' : formatStudyDay(studyDay, format, locale);
}
