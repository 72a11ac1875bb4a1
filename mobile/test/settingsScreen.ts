import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from './fakes/createFakeServices';
import { pressControls } from './pressControls';
import { renderApp, seedLearner } from './renderApp';
import { completeSession, grantLifetime } from './stores';

/** Opens Settings for a learner with a lifetime plan, one lesson and ten graded words. */
export async function openSettings() {
  const services = createFakeServices();
  await seedLearner(services, async (stores) => {
    await grantLifetime(stores);
    const attempt = { lessonId: 1, score: 1, isPassed: true, durationMs: 60_000 };
    stores.progressStore.getState().saveLessonAttempt(attempt);
    completeSession(stores);
  });
  return { services, ...(await renderApp(services, '/settings')) };
}

export function getConfirmationField() {
  return screen.getByLabelText('Type ERASE to confirm');
}

export async function typeConfirmation(text: string) {
  await pressControls('Erase all progress');
  fireEvent.changeText(getConfirmationField(), text);
}
