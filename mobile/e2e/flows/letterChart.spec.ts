import { expect } from '@playwright/test';

import { getLetterStrokes } from '@/domain/strokes/getLetterStrokes';

import { expectText, getButton, launchApp, pressButton } from '../support/appActions';
import { createNewLearner } from '../support/learners';
import { test } from '../support/test';
import { traceStroke } from '../support/traceStroke';

test('rejects a reversed stroke and accepts a traced letter from the chart', async ({ page }) => {
  const [firstStroke, secondStroke] = getLetterStrokes('ㅏ');
  await launchApp(page, '/course', { learner: createNewLearner() });
  await pressButton(page, 'Letter chart');
  await expect(getButton(page, /^[ㄱ-ㅣ], /)).toHaveCount(40);
  await pressButton(page, /^ㅏ, /);
  await pressButton(page, 'Trace it');

  await traceStroke(page, [...firstStroke!].reverse());
  await expectText(page, 'Go the other way');

  await traceStroke(page, firstStroke!);
  await expectText(page, 'Stroke 2 of 2');
  await traceStroke(page, secondStroke!);
  await expectText(page, 'You wrote ㅏ!');
});
