import type { LearnerOptions } from './simulateLearner';

export interface SampleLearner {
  label: string;
  options: Omit<LearnerOptions, 'endTime' | 'timeZone'>;
}

export const SAMPLE_LEARNERS = {
  firstWeek: { label: 'First week', options: { dayCount: 7 } },
  threeMonths: { label: 'Three months', options: { dayCount: 90 } },
  // 600 words, then long enough away for the longest interval among them to pass.
  backlog: { label: '600 due', options: { dayCount: 30, newPerDay: 20, awayDayCount: 365 } },
} satisfies Record<string, SampleLearner>;
