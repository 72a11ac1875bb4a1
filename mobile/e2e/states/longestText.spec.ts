import { getWord } from '@/content/words';

import { getControl, launchApp, pressButton, pressRadio, pressTiles } from '../support/appActions';
import {
  createLearnerWithDueWord,
  createLearnerWithNextWord,
  createNewLearner,
} from '../support/learners';
import { stateTest as test } from '../support/test';

/** Only every third word is a Build, and 에스컬레이터 is not one. 불러일으키다 is as long. */
const CASES = [
  { name: 'longest-word', word: getWord('2849'), buildWord: getWord('4418') },
  { name: 'longest-meaning', word: getWord('7959'), buildWord: getWord('7959') },
];

test('뷁 in the playground @large-text', async ({ page, inspectState }) => {
  await launchApp(page, '/playground', { learner: createNewLearner() });
  for (const [slotName, letter] of Object.entries({ Initial: 'ㅂ', Vowel: 'ㅞ', Final: 'ㄺ' })) {
    await getControl(page, 'tab', new RegExp(`^${slotName}:`)).click();
    await pressRadio(page, letter);
  }
  await inspectState('densest-block-playground', /^뷁/);
});

for (const { name, word, buildWord } of CASES) {
  test(`${name} on a card and in Word detail @large-text`, async ({ page, inspectState }) => {
    await launchApp(page, '/session', { learner: createLearnerWithDueWord(word.id) });
    await inspectState(`${name}-card-front`, word.spelling);
    await pressButton(page, 'Show answer');
    await inspectState(`${name}-card-revealed`, word.example.english);
    await page.goto(`/word/${word.id}`);
    await inspectState(`${name}-detail`, word.spelling);
  });

  test(`${name} in a Build @large-text`, async ({ page, inspectState }) => {
    await launchApp(page, '/session', { learner: createLearnerWithNextWord(buildWord.id) });
    await inspectState(`${name}-build-preview`, buildWord.spelling);
    await pressButton(page, 'Build it from memory');
    await inspectState(`${name}-build`, 'Put the blocks in order');
    await pressTiles(page, [...buildWord.syllables].reverse());
    await pressButton(page, 'Check');
    await inspectState(`${name}-build-wrong`, 'Not quite');
  });
}
