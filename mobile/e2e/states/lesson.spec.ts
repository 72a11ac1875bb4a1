import type { Page } from '@playwright/test';

import { findLesson } from '@/content/lessons';
import type { LessonStep } from '@/domain/course/lesson';

import { closeDialog, launchApp, pressButton, pressRadio, pressTiles } from '../support/appActions';
import { createNewLearner, createSampleLearner } from '../support/learners';
import { playSteps } from '../support/lessonActions';
import { stateTest as test } from '../support/test';

/** Lesson 1 opens with three letters, a concept, builds of 아 and 이, and a reading. */
const STEPS = findLesson(1)!.steps;
const RECOGNISE_STEPS = STEPS.filter(({ kind }) => kind === 'recognise');

/** Opens a lesson and plays it up to its first step of `kind`. */
async function openLessonStep(
  page: Page,
  lessonId: number,
  kind: LessonStep['kind'],
  voiceLanguage?: string,
) {
  const { steps } = findLesson(lessonId)!;
  await launchApp(page, '/course', { learner: createSampleLearner('firstWeek'), voiceLanguage });
  await pressButton(page, new RegExp(`^Lesson ${lessonId},`));
  await playSteps(
    page,
    steps.slice(
      0,
      steps.findIndex((step) => step.kind === kind),
    ),
  );
}

test('the ungraded steps @large-text', async ({ page, inspectState }) => {
  await launchApp(page, '/lesson/1', { learner: createNewLearner() });
  await inspectState('lesson-intro-letter', 'Meet the vowel ㅏ');
  await playSteps(page, STEPS.slice(0, 3));
  await inspectState('lesson-intro-concept', '아');
  await playSteps(page, STEPS.slice(3, 6));
  await inspectState('lesson-read', 'Read this out loud');
  await pressButton(page, 'Check my reading');
  await inspectState('lesson-read-revealed', 'Continue');
});

test('a wrong assemble step', async ({ page, inspectState }) => {
  await openLessonStep(page, 1, 'assemble');
  await inspectState('lesson-assemble', 'Build this syllable');
  await pressTiles(page, 'ㅇㅣ');
  await pressButton(page, 'Check');
  await inspectState('lesson-assemble-wrong', 'Not quite');
});

test('a correct assemble step with a final', async ({ page, inspectState }) => {
  await openLessonStep(page, 6, 'assemble');
  await pressTiles(page, 'ㅁㅜㄴ');
  await inspectState('lesson-assemble-filled', 'Check');
  await pressButton(page, 'Check');
  await inspectState('lesson-assemble-correct', 'That’s it!');
  await pressButton(page, 'Close lesson');
  await inspectState('lesson-leave', 'Leave this lesson?');
});

test('a wrapped vowel, without a Korean voice @large-text', async ({ page, inspectState }) => {
  await openLessonStep(page, 5, 'assemble', 'en-US');
  await inspectState('lesson-assemble-wrapped', 'Approximate');
  await pressTiles(page, 'ㅁㅘ');
  await pressButton(page, 'Check');
  await inspectState('lesson-assemble-wrapped-wrong', 'Not quite');
});

test('a recognise step @large-text', async ({ page, inspectState }) => {
  await openLessonStep(page, 3, 'recognise');
  await inspectState('lesson-recognise', 'Which one sounds like this?');
  await pressRadio(page, '야');
  await pressButton(page, 'Check');
  await inspectState('lesson-recognise-correct', 'That’s it!');
});

test('a wrong recognise step, and the drill that follows', async ({ page, inspectState }) => {
  await openLessonStep(page, 3, 'recognise');
  await page.getByRole('radio').filter({ hasNotText: '야' }).first().click();
  await pressButton(page, 'Check');
  await inspectState('lesson-recognise-wrong', 'Not quite');
  await pressButton(page, 'Close lesson');
  await closeDialog(page, 'Leave');
  await inspectState('course-with-drill', /ㅑ/);
  await pressButton(page, 'Letter chart');
  await inspectState('letter-chart-with-drill', 'Basic vowels');
  await pressButton(page, 'Drill tricky letters');
  await inspectState('drill', /^Meet the/);
});

test('the results of a lesson', async ({ page, inspectState }) => {
  await launchApp(page, '/lesson/1', { learner: createNewLearner() });
  const missedSteps = RECOGNISE_STEPS.slice(0, 3);
  await playSteps(page, STEPS, missedSteps);
  await inspectState('lesson-results-failed', 'Not there yet');
  await pressButton(page, 'Retry mistakes');
  await playSteps(page, missedSteps);
  await inspectState('lesson-results-passed', 'Lesson 1 complete!');
  await pressButton(page, 'Back to course');
  await inspectState('course-in-progress', 'Best 100%');
});

test('a drill without a Korean voice @large-text', async ({ page, inspectState }) => {
  const learner = createNewLearner();
  learner.snapshot.course = { lessonResults: [], letterMissCounts: { ㅢ: 1 } };
  const step = findLesson(5)!.steps.find(({ glyph }) => glyph === '의사')!;
  await launchApp(page, '/drill', { learner, voiceLanguage: 'en-US' });
  await inspectState('drill-no-voice', 'Approximate');
  await pressButton(page, 'Continue');
  await playSteps(page, [step], [step]);
  await inspectState('drill-results', 'Keep at it!');
});

test('the last lesson', async ({ page, inspectState }) => {
  const { steps } = findLesson(6)!;
  await launchApp(page, '/lesson/6', { learner: createSampleLearner('firstWeek') });
  await playSteps(page, steps.slice(0, -2));
  await pressButton(page, 'Check my reading');
  await inspectState('lesson-read-sound-change', 'Good to know');
  await pressButton(page, 'Continue');
  await playSteps(page, steps.slice(-1));
  await inspectState('lesson-results-course-complete', 'You can read Korean!');
});

test('links with nothing to play', async ({ page, inspectState }) => {
  await launchApp(page, '/lesson/2', { learner: createNewLearner() });
  await inspectState('lesson-locked', 'Lesson 2 is locked');
  await page.goto('/drill');
  await inspectState('drill-empty', 'No tricky letters');
});
