import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { FeedbackPanel } from '@/components/FeedbackPanel';
import { Footer } from '@/components/Footer';
import type { GradedStep } from '@/domain/course/lesson';

import { describeAnswer } from './describeAnswer';
import type { GradedStepProps } from './stepProps';

interface AnswerFooterProps extends Omit<GradedStepProps<GradedStep>, 'header'> {
  /** Undefined while the learner's answer is incomplete. */
  answer: string | undefined;
}

export function AnswerFooter({
  step,
  answer,
  result,
  onAnswer,
  onContinue,
}: AnswerFooterProps): ReactElement {
  if (result) {
    return (
      <FeedbackPanel
        isCorrect={result.isCorrect}
        message={describeAnswer(step, result.answer)}
        onContinue={onContinue}
      />
    );
  }
  return (
    <Footer>
      <Button label="Check" isDisabled={!answer} onPress={() => answer && onAnswer(answer)} />
    </Footer>
  );
}
