import type { GradedStep } from '@/domain/course/lesson';
import { romanizeAnswer } from '@/domain/course/romanizeAnswer';
import { decomposeSyllable } from '@/domain/hangul/syllable';

function describeCorrectAnswer({ glyph, romanization, meaning }: GradedStep): string {
  return meaning === undefined
    ? `${glyph} sounds like “${romanization}”.`
    : `${glyph} is a real word. It means “${meaning}”.`;
}

/** Returns the feedback for `answer`, which is the selected option or the assembled block. */
export function describeAnswer(step: GradedStep, answer: string): string {
  if (answer === step.glyph) {
    return describeCorrectAnswer(step);
  }
  const answerDescription = `${answer}, which sounds like “${romanizeAnswer(answer)}”`;
  if (step.kind === 'recognise') {
    return `“${step.romanization}” is ${step.glyph}. You chose ${answerDescription}.`;
  }
  const { initial, vowel, final } = decomposeSyllable(step.glyph);
  const letters = [...(initial + vowel + final)].join(' + ');
  return `${step.glyph} is ${letters}. You built ${answerDescription}.`;
}
