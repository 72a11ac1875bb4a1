import { getStudyDay, type Moment } from '@/domain/time/studyDay';

import { createTimeZone } from './fakes/FakeClock';

export function createMoment(isoDateTime: string, timeZoneName = 'Asia/Seoul'): Moment {
  const timestamp = Date.parse(isoDateTime);
  const timeZone = createTimeZone(timeZoneName);
  return { timestamp, timeZone, studyDay: getStudyDay(timestamp, timeZone) };
}
