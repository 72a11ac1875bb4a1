import type { ReactNode } from 'react';

import type { AnswerResult } from '@/domain/course/lessonRun';

export interface StepProps<Step> {
  header: ReactNode;
  step: Step;
  onContinue(): void;
}

export interface GradedStepProps<Step> extends StepProps<Step> {
  /** Null until the step is answered. */
  result: AnswerResult | null;
  onAnswer(answer: string): void;
}
