import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton, renderApp, seedLearner } from '../renderApp';
import { getCurrentWord, passRevealedCard, revealCard } from '../sessionScreen';

it('shows 10 new cards, each with romanization and a bracketed spoken form', async () => {
  const services = createFakeServices();
  await seedLearner(services, ({ progressStore }) => {
    const { saveLessonAttempt, updateSettings } = progressStore.getState();
    updateSettings({ courseSkipped: false });
    for (let lessonId = 1; lessonId <= 6; lessonId += 1) {
      saveLessonAttempt({ lessonId, score: 1, isPassed: true, durationMs: 0 });
    }
  });
  const { stores } = await renderApp(services);

  await pressButton('Start session');
  await pressButton('Start my free session');

  for (let index = 0; index < 10; index += 1) {
    const word = getCurrentWord(stores);
    expect(screen.getByText('New word')).toBeOnTheScreen();
    expect(screen.getByText(word.romanization)).toBeOnTheScreen();
    await revealCard();
    expect(screen.getByText(`[${word.spokenForm}]`)).toBeOnTheScreen();
    await passRevealedCard(stores);
  }
  expect(screen.getByLabelText('New: 10')).toBeOnTheScreen();
});
