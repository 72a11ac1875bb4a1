import type { Page } from '@playwright/test';

import { isGradedStep, type GradedStep, type LessonStep } from '@/domain/course/lesson';
import { decomposeSyllable } from '@/domain/hangul/syllable';

import { pressButton, pressRadio, pressTiles } from './appActions';

/** Picks the option `answer`, or builds that block. */
export async function enterAnswer(page: Page, step: GradedStep, answer = step.glyph) {
  if (step.kind === 'recognise') {
    await pressRadio(page, answer);
  } else {
    const { initial, vowel, final } = decomposeSyllable(answer);
    await pressTiles(page, initial + vowel + final);
  }
}

/** Plays `steps` in order. Each recognise step among `missedSteps` gets a wrong answer. */
export async function playSteps(
  page: Page,
  steps: readonly LessonStep[],
  missedSteps: readonly LessonStep[] = [],
) {
  for (const step of steps) {
    if (isGradedStep(step)) {
      const isMissed = step.kind === 'recognise' && missedSteps.includes(step);
      const answer = isMissed ? step.options.find((option) => option !== step.glyph) : step.glyph;
      await enterAnswer(page, step, answer);
      await pressButton(page, 'Check');
    } else if (step.kind === 'read') {
      await pressButton(page, 'Check my reading');
    }
    await pressButton(page, 'Continue');
  }
}
