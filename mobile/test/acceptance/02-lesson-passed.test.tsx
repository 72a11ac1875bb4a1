import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { getGradedSteps, getLessonSteps, playSteps } from '../lessonScreen';
import { pressButton, renderApp, seedLearner } from '../renderApp';

async function finishWithNineOfTen() {
  const services = createFakeServices();
  await seedLearner(services);
  const app = await renderApp(services, '/course');
  await pressButton(/^Lesson 1,/);
  await playSteps(getLessonSteps(1), getGradedSteps(1).slice(0, 1));
  return { services, app };
}

it('completes lesson 1 and unlocks lesson 2 at 9 of 10', async () => {
  await finishWithNineOfTen();
  expect(screen.getByText('9 of 10 correct')).toBeOnTheScreen();

  await pressButton('Back to course');

  expect(screen.getByLabelText('Lesson 1, First vowels, completed, best score 90%')).toBeEnabled();
  expect(screen.getByLabelText('Lesson 2, First consonants, available')).toBeEnabled();
  expect(screen.getByLabelText('Lesson 3, More vowels, locked')).toBeDisabled();
});

it('keeps the completion when the app is closed on the results', async () => {
  const { services, app } = await finishWithNineOfTen();

  app.unmount();
  await renderApp(services, '/course');

  expect(screen.getByLabelText('Lesson 2, First consonants, available')).toBeEnabled();
});

it('opens lesson 2 from the results', async () => {
  await finishWithNineOfTen();

  await pressButton('Next lesson');

  expect(screen.getByText('Meet the consonant ㄱ')).toBeOnTheScreen();
});
