import { DAY_MS } from '@/domain/time/studyDay';

export const MAX_COUNT = 1e12;
/** The end of the year 9999. */
export const MAX_TIMESTAMP = 253_402_300_799_999;
export const MIN_STUDY_DAY = -1;
export const MAX_STUDY_DAY = Math.floor(MAX_TIMESTAMP / DAY_MS);
