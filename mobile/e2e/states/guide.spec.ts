import { launchApp } from '../support/appActions';
import { createNewLearner } from '../support/learners';
import { stateTest as test } from '../support/test';

test('a guide page on a phone with no Korean voice', async ({ page, inspectState }) => {
  await launchApp(page, '/guide/resyllabification', {
    learner: createNewLearner(),
    voiceLanguage: 'en-US',
  });
  await inspectState('guide-page-no-voice', 'Add a Korean voice to hear words');
});
