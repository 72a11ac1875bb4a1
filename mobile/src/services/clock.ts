import { MINUTE_MS, type TimeZone } from '@/domain/time/studyDay';

export interface Clock {
  /** Returns epoch milliseconds. */
  getTime(): number;
  timeZone: TimeZone;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  timeZone: (timestamp) => -new Date(timestamp).getTimezoneOffset() * MINUTE_MS,
};
