import { getChunkKeyPrefix } from '@/storage/keys';

import { API_URL } from '../support/addresses';
import { expectText, getControl, launchApp, pressButton, pressRadio } from '../support/appActions';
import { failStorageReads } from '../support/failStorageReads';
import { createNewLearner, createSampleLearner } from '../support/learners';
import { SCHOOL, SCHOOL_DEFINITIONS } from '../support/school';
import { suspendLongTimeouts } from '../support/suspendLongTimeouts';
import { stateTest as test } from '../support/test';

const DEFINITIONS_URL = `${API_URL}/definitions?*`;
const WORD_PATH = `/word/${SCHOOL.id}`;

test('the word list @large-text', async ({ page, inspectState }) => {
  await launchApp(page, '/words', { learner: createSampleLearner('threeMonths') });
  await inspectState('words', '10,635 words');
  await page.getByRole('searchbox').fill('school');
  await inspectState('words-search', SCHOOL.spelling);
  await pressButton(page, 'Select');
  await getControl(page, 'checkbox', /^학교, /).click();
  await inspectState('words-selection', 'Mark 1 as known');
  await pressButton(page, 'Mark 1 as known');
  await inspectState('words-marked', '1 word marked as known');
});

test('an empty word list', async ({ page, inspectState }) => {
  await launchApp(page, '/words', { learner: createNewLearner() });
  await page.getByRole('searchbox').fill('qqqq');
  await inspectState('words-no-matches', 'No matches');
  await pressRadio(page, 'Known');
  await inspectState('words-no-filtered-matches', 'Search all words');
  await pressButton(page, 'Clear search');
  await inspectState('words-empty-filter', 'No words here');
});

test('a word with a history @large-text', async ({ page, inspectState }) => {
  const json = { wordId: SCHOOL.id, definitions: SCHOOL_DEFINITIONS };
  await page.route(DEFINITIONS_URL, (route) => route.fulfill({ json }));
  await launchApp(page, WORD_PATH, { learner: createSampleLearner('threeMonths') });
  await inspectState('word', 'The root 학');
  await pressButton(page, /^More definitions/);
  await inspectState('word-definitions-loaded', 'Definitions');
  await pressButton(page, 'Reset progress');
  await inspectState('word-reset', 'Start this word over?');
});

test('a new word whose lookup fails', async ({ page, context, inspectState }) => {
  await page.route(DEFINITIONS_URL, (route) => route.fulfill({ status: 503 }));
  await launchApp(page, WORD_PATH, { learner: createNewLearner() });
  await pressButton(page, /^More definitions/);
  await inspectState('word-definitions-failed', "Couldn't load, try again");
  await context.setOffline(true);
  await inspectState('word-definitions-offline', 'Needs a connection');
  await pressButton(page, 'Mark as known');
  await inspectState('word-known', 'You know this word');
});

test('a lookup in progress', async ({ page, inspectState }) => {
  await page.route(DEFINITIONS_URL, () => undefined);
  await launchApp(page, WORD_PATH, { learner: createNewLearner() });
  await expectText(page, 'The root 학');
  await suspendLongTimeouts(page);
  await pressButton(page, /^More definitions/);
  await inspectState('word-definitions-loading', 'Looking it up…');
});

test('a lookup that finds nothing, saved for later', async ({ page, context, inspectState }) => {
  const json = { wordId: SCHOOL.id, definitions: [] };
  await page.route(DEFINITIONS_URL, (route) => route.fulfill({ json }));
  await launchApp(page, WORD_PATH, { learner: createNewLearner() });
  await pressButton(page, /^More definitions/);
  await expectText(page, 'Definitions');
  await context.setOffline(true);
  await inspectState('word-definitions-empty-saved', /^Saved on/);
});

test('a word with an unreadable history, marked as known', async ({ page, inspectState }) => {
  await launchApp(page, '/words', { learner: createSampleLearner('threeMonths') });
  await page.getByRole('searchbox').fill(SCHOOL.spelling);
  // A seeded learner is imported, which writes generation 1.
  await page.evaluate(failStorageReads, getChunkKeyPrefix(1, 'reviews'));
  await pressButton(page, /^학교, /);
  await inspectState('word-history-failed', 'Couldn’t open the history');
  await pressButton(page, 'Mark as known');
  await inspectState('word-marked', '1 word marked as known');
});
