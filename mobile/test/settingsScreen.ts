import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from './fakes/createFakeServices';
import { advanceTimers, renderApp, seedLearner } from './renderApp';
import { completeSession, grantLifetime } from './stores';

const DIALOG_TRANSITION_MS = 500;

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

/** Presses a control, and waits for the dialog that it opens or closes. */
export async function pressControl(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTimers();
  await advanceTimers(DIALOG_TRANSITION_MS);
}

export function getConfirmationField() {
  return screen.getByLabelText('Type ERASE to confirm');
}

export async function typeConfirmation(text: string) {
  await pressControl('Erase all progress');
  fireEvent.changeText(getConfirmationField(), text);
}
