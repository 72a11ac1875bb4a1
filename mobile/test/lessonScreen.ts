import { fireEvent, screen } from '@testing-library/react-native';

import { findLesson } from '@/content/lessons';
import { isGradedStep, type GradedStep, type LessonStep } from '@/domain/course/lesson';
import { decomposeSyllable, VOWELS } from '@/domain/hangul/syllable';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/features/course/DoubleTapGuard';

import { advanceTimers } from './renderApp';

export function getLessonSteps(lessonId: number) {
  return findLesson(lessonId)!.steps;
}

export function getGradedSteps(lessonId: number) {
  return getLessonSteps(lessonId).filter(isGradedStep);
}

/** Waits out the double-tap timeout of the footer first. */
export async function pressFooterButton(label: string) {
  await advanceTimers(DOUBLE_TAP_TIMEOUT_MS);
  fireEvent.press(screen.getByLabelText(label));
  await advanceTimers();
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
      await pressFooterButton('Check');
    } else if (step.kind === 'read') {
      await pressFooterButton('Check my reading');
    }
    await pressFooterButton('Continue');
  }
}
