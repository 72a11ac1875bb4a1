import { getLetterStrokes } from '@/domain/strokes/getLetterStrokes';

import { launchApp, openTab, pressButton, pressRadio } from '../support/appActions';
import { createNewLearner } from '../support/learners';
import { stateTest as test } from '../support/test';
import { traceStroke } from '../support/traceStroke';

test('the letter chart and tracing @large-text', async ({ page, inspectState }) => {
  const strokes = getLetterStrokes('ㄹ');
  await launchApp(page, '/letters', { learner: createNewLearner() });
  await inspectState('letter-chart', 'Basic vowels');
  await pressButton(page, /^ㄹ, /);
  await inspectState('letter', 'Trace it');
  await pressButton(page, 'Trace it');
  await inspectState('letter-tracing', 'Stroke 1 of 3');
  await traceStroke(page, [...strokes[0]!].reverse());
  await inspectState('letter-tracing-wrong', 'Go the other way');
  for (const stroke of strokes) {
    await traceStroke(page, stroke);
  }
  await inspectState('letter-tracing-done', 'You wrote ㄹ!');
});

test('the playground', async ({ page, inspectState }) => {
  await launchApp(page, '/playground', { learner: createNewLearner() });
  await inspectState('playground', 'han');
  await pressRadio(page, 'ㅂ');
  await openTab(page, 'Vowel: ㅏ');
  await pressRadio(page, 'ㅞ');
  await openTab(page, 'Final: ㄴ');
  await pressRadio(page, 'ㄺ');
  await inspectState('playground-final', 'bwek');
});

test('the longest letter name, without a Korean voice @large-text', async ({
  page,
  inspectState,
}) => {
  await launchApp(page, '/letters/ㄲ', { learner: createNewLearner(), voiceLanguage: 'en-US' });
  await inspectState('letter-no-voice', 'Approximate');
});

test('the playground without a Korean voice', async ({ page, inspectState }) => {
  await launchApp(page, '/playground', { learner: createNewLearner(), voiceLanguage: 'en-US' });
  await pressRadio(page, 'ㅃ');
  await inspectState('playground-no-voice', 'Add a Korean voice to hear words');
});

test('the sound guide @large-text', async ({ page, inspectState }) => {
  await launchApp(page, '/guide', { learner: createNewLearner() });
  await inspectState('guide', 'Linking');
  await pressButton(page, 'Through the nose');
  await inspectState('guide-page', /· Level 1$/);
});
