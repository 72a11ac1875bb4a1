import { fireEvent, screen } from '@testing-library/react-native';

import { findLesson } from '@/content/lessons';
import { isGradedStep, type GradedStep, type LessonStep } from '@/domain/course/lesson';
import { decomposeSyllable, VOWELS } from '@/domain/hangul/syllable';

import { pressButton } from './renderApp';

export function getLessonSteps(lessonId: number) {
  return findLesson(lessonId)!.steps;
}

export function getGradedSteps(lessonId: number) {
  return getLessonSteps(lessonId).filter(isGradedStep);
}

/** Returns the labels of the option or the tiles that make up an answer. */
function getAnswerLabels(step: GradedStep, isCorrect: boolean) {
  if (step.kind === 'recognise') {
    return [step.options.find((option) => (option === step.glyph) === isCorrect)!];
  }
  const parts = decomposeSyllable(step.glyph);
  if (!isCorrect) {
    const distractor = step.distractors[0]!;
    parts[VOWELS.includes(distractor) ? 'vowel' : 'initial'] = distractor;
  }
  return [...(parts.initial + parts.vowel + parts.final)];
}

export function enterAnswer(step: GradedStep, isCorrect = true) {
  for (const label of getAnswerLabels(step, isCorrect)) {
    fireEvent.press(screen.getAllByLabelText(label)[0]!);
  }
}

/** Plays `steps` in order, with a wrong answer to each of `missedSteps`. */
export async function playSteps(
  steps: readonly LessonStep[],
  missedSteps: readonly LessonStep[] = [],
) {
  for (const step of steps) {
    if (isGradedStep(step)) {
      enterAnswer(step, !missedSteps.includes(step));
      await pressButton('Check');
    } else if (step.kind === 'read') {
      await pressButton('Check my reading');
    }
    await pressButton('Continue');
  }
}
