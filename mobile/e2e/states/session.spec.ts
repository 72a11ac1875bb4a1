import { getWord } from '@/content/words';

import { launchApp, pressButton, pressPanelButton, pressTiles } from '../support/appActions';
import {
  createLearnerWithDueWord,
  createLearnerWithNextWord,
  createNewLearner,
  createSampleLearner,
  LIFETIME_PLAN,
} from '../support/learners';
import { SCHOOL } from '../support/school';
import { FIRST_WORDS, gradeFlipCard, passCard } from '../support/sessionActions';
import { stateTest as test } from '../support/test';

/** 눈 is both "eye" and "snow". */
const HOMOGRAPH_ID = '143';
/** 버스, which has a colloquial form. */
const LOANWORD_ID = '280';
/** 김치, the first word that is a Build. */
const BUILD_WORD = getWord('98');

test('the free session @large-text', async ({ page, inspectState }) => {
  await launchApp(page, '/session', { learner: createNewLearner({ courseSkipped: true }) });
  await inspectState('session-free-intro', 'How it works');
  await pressButton(page, 'Start my free session');
  await inspectState('session-card-front', 'Show answer');
  await pressButton(page, 'Show answer');
  await inspectState('session-card-revealed', 'Spelled as spoken');
  await pressButton(page, /^Easy/);
  for (const word of FIRST_WORDS.slice(1)) {
    await passCard(page, word);
  }
  await inspectState('session-summary-free', 'That was your free session');
});

test('ten minutes into the free session', async ({ page, inspectState }) => {
  await launchApp(page, '/session', { learner: createNewLearner({ courseSkipped: true }) });
  await pressButton(page, 'Start my free session');
  for (const word of FIRST_WORDS.slice(0, 5)) {
    await pressPanelButton(page, '+10 min');
    await passCard(page, word);
  }
  await inspectState('session-break-offer-free', 'That’s your ten minutes');
});

test('the free session before the course', async ({ page, inspectState }) => {
  await launchApp(page, '/session', { learner: createNewLearner() });
  await inspectState('session-free-intro-course-pending', 'Finish the alphabet first');
});

test('a sound change on a phone with no Korean voice', async ({ page, inspectState }) => {
  const learner = createLearnerWithDueWord(SCHOOL.id);
  await launchApp(page, '/session', { learner, voiceLanguage: 'en-US' });
  await pressButton(page, 'Show answer');
  await inspectState('session-card-no-voice', 'Add a Korean voice to hear words');
});

test('a homograph', async ({ page, inspectState }) => {
  await launchApp(page, '/session', { learner: createLearnerWithDueWord(HOMOGRAPH_ID) });
  await inspectState('session-card-homograph', 'noun');
});

test('a loanword', async ({ page, inspectState }) => {
  await launchApp(page, '/session', { learner: createLearnerWithDueWord(LOANWORD_ID) });
  await pressButton(page, 'Show answer');
  await inspectState('session-card-loanword', /^Often said/);
  await pressButton(page, /^Again/);
  await inspectState('session-card-relearning', 'Once more');
});

test('a session of only a known word', async ({ page, inspectState }) => {
  await launchApp(page, '/session', { learner: createLearnerWithNextWord(SCHOOL.id) });
  await pressButton(page, 'Already know this');
  await pressButton(page, 'End session');
  await inspectState('session-summary-known', 'Already known 1');
});

test('a Build', async ({ page, inspectState }) => {
  await launchApp(page, '/session', { learner: createLearnerWithNextWord(BUILD_WORD.id) });
  await inspectState('session-build-preview', 'Build it from memory');
  await pressButton(page, 'Build it from memory');
  await inspectState('session-build', 'Put the blocks in order');
  await pressTiles(page, [...BUILD_WORD.syllables].reverse());
  await pressButton(page, 'Check');
  await inspectState('session-build-wrong', 'Not quite');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Build it from memory');
  await pressTiles(page, BUILD_WORD.syllables);
  await pressButton(page, 'Check');
  await inspectState('session-build-correct', 'That’s it!');
});

test('a session of reviews', async ({ page, inspectState }) => {
  await launchApp(page, '/session', { learner: createSampleLearner('backlog', LIFETIME_PLAN) });
  await inspectState('session-card-review', 'Peek at romanization');
  await pressButton(page, 'Peek at romanization');
  await inspectState('session-card-peeked', 'Show answer');
  // One card counts for at most two of the ten minutes.
  for (const gradeLabel of ['Good', 'Hard', 'Good', 'Easy', 'Again']) {
    await pressPanelButton(page, '+10 min');
    await gradeFlipCard(page, gradeLabel);
  }
  await inspectState('session-break-offer', 'That’s your ten minutes');
  await pressButton(page, 'Finish for today');
  await inspectState('session-summary', 'Well done!');
});
