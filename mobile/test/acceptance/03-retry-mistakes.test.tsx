import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { getGradedSteps, getLessonSteps, playSteps } from '../lessonScreen';
import { pressButton, renderApp, seedLearner } from '../renderApp';
import { getProgress } from '../stores';

const MISSED_STEPS = getGradedSteps(1).filter((_step, index) => [1, 2, 9].includes(index));

async function finishWithSevenOfTen() {
  const services = createFakeServices();
  await seedLearner(services);
  const { stores } = await renderApp(services, '/lesson/1');
  await playSteps(getLessonSteps(1), MISSED_STEPS);
  return { services, stores };
}

it('does not complete the lesson at 7 of 10', async () => {
  await finishWithSevenOfTen();

  await pressButton('Back to course');

  expect(screen.getByLabelText('Lesson 1, First vowels, available, best score 70%')).toBeEnabled();
  expect(screen.getByLabelText('Lesson 2, First consonants, locked')).toBeDisabled();
});

it('lists and repeats exactly the 3 missed items', async () => {
  await finishWithSevenOfTen();
  const listedLabels = screen
    .getAllByLabelText(/^Play /)
    .map((button) => button.props.accessibilityLabel);
  expect(listedLabels).toEqual(MISSED_STEPS.map(({ romanization }) => `Play ${romanization}`));

  await pressButton('Retry mistakes');
  for (const step of MISSED_STEPS) {
    expect(screen.getByText(step.romanization)).toBeOnTheScreen();
    await playSteps([step]);
  }

  expect(screen.getByText('10 of 10 correct')).toBeOnTheScreen();
});

it('records one completion with the duration of both rounds', async () => {
  const { services, stores } = await finishWithSevenOfTen();
  services.clock.advanceTime(40_000);
  await pressButton('Retry mistakes');
  services.clock.advanceTime(20_000);

  await playSteps(MISSED_STEPS);

  expect(getProgress(stores).dailyTotals).toMatchObject([
    { lessonCount: 1, lessonDurationMs: 60_000 },
  ]);
});
