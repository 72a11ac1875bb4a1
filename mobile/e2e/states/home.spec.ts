import { NO_ENTITLEMENT } from '@/domain/entitlement/entitlement';
import { createNewCard } from '@/domain/scheduling/card';
import { WORD_COUNT } from '@/domain/words/wordIds';
import { cardTable } from '@/storage/tables';

import { closeDialog, launchApp, openTab, pressButton } from '../support/appActions';
import {
  createLearnerWithDueWord,
  createSampleLearner,
  LIFETIME_PLAN,
  type Learner,
} from '../support/learners';
import { SCHOOL } from '../support/school';
import { passCard } from '../support/sessionActions';
import { stateTest as test } from '../support/test';

const STARTED_STATES = ['review', 'known', 'review', 'learning', 'review', 'relearning'] as const;

/** Has the longest figures that Home and Progress can show: thousands of cards are due. */
function createLearnerWithEveryWord(): Learner {
  const learner = createSampleLearner('firstWeek');
  learner.snapshot.cards = Array.from({ length: WORD_COUNT }, (_, index) =>
    cardTable.encodeRow({
      ...createNewCard(String(index + 1)),
      state: STARTED_STATES[index % STARTED_STATES.length]!,
      stability: 2,
      reps: 1,
    }),
  );
  return learner;
}

test('the first launch @large-text', async ({ page, inspectState }) => {
  await launchApp(page, '/');
  await inspectState('welcome', 'Start from the alphabet');
  await pressButton(page, 'Start from the alphabet');
  await inspectState('course-new', 'First vowels');
  await openTab(page, 'Progress');
  await inspectState('progress-first-day', 'Day one starts here');
  await openTab(page, 'Home');
  await inspectState('home-new', 'Continue course');
  await pressButton(page, /^Streak/);
  await inspectState('home-streak-none', 'Start a streak');
});

test('three months of study @large-text', async ({ page, inspectState }) => {
  await launchApp(page, '/course', { learner: createSampleLearner('threeMonths') });
  await inspectState('course-complete', 'You can read Korean');
  await openTab(page, 'Progress');
  await inspectState('progress-three-months', 'Best streak');
  await openTab(page, 'Home');
  await inspectState('home-daily', /^About \d+ minutes$/);
  await pressButton(page, /^Streak/);
  await inspectState('home-streak', '90-day streak');
});

test('Home with a backlog @large-text', async ({ page, inspectState }) => {
  await launchApp(page, '/', { learner: createSampleLearner('backlog', LIFETIME_PLAN) });
  await inspectState('home-backlog', '600');
});

test('every word started @large-text', async ({ page, inspectState }) => {
  await launchApp(page, '/', { learner: createLearnerWithEveryWord() });
  await inspectState('home-list-finished', /^You have met every word/);
  await openTab(page, 'Progress');
  await inspectState('progress-every-state', 'Best streak');
});

test('Home after the free session', async ({ page, inspectState }) => {
  await launchApp(page, '/', { learner: createSampleLearner('firstWeek', NO_ENTITLEMENT) });
  await inspectState('home-locked', /upgrade to continue/);
});

test('Home with nothing due', async ({ page, inspectState }) => {
  await launchApp(page, '/', { learner: createLearnerWithDueWord(SCHOOL.id) });
  await pressButton(page, 'Start session');
  await passCard(page, SCHOOL);
  await pressButton(page, 'Back to Home');
  await inspectState('home-caught-up', 'All caught up');
  await pressButton(page, /^Streak/);
  await inspectState('home-streak-studied', '1-day streak');
  await closeDialog(page, 'Close');
  await pressButton(page, 'Start session');
  await inspectState('session-all-done', 'All done for today');
});
