import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time/studyDay';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTimers, renderApp, seedLearner, setAppState } from '../../../test/renderApp';
import { completeSession, gradeCurrentCard, grantLifetime } from '../../../test/stores';

async function pressLabel(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTimers(1000);
}

/** Learns two words on 1 February, and remembers one of them on 1 March, which is today. */
async function renderLearner(initialUrl: string) {
  const services = createFakeServices();
  const { clock } = services;
  await seedLearner(services, async (stores) => {
    await grantLifetime(stores);
    stores.progressStore.getState().updateSettings({ newPerDay: 2 });
    clock.setTime('2027-02-01T09:00+09:00');
    completeSession(stores, 'easy');
    clock.setTime('2027-03-01T09:00+09:00');
    stores.sessionStore.getState().startSession(false);
    clock.advanceTime(2 * MINUTE_MS);
    gradeCurrentCard(stores, 'good');
    gradeCurrentCard(stores, 'again');
  });
  return { ...(await renderApp(services, initialUrl)), clock };
}

describe('Progress', () => {
  it('leads a learner with no study day to the course', async () => {
    const services = createFakeServices();
    await seedLearner(services, (stores) =>
      stores.progressStore.getState().updateSettings({ courseSkipped: false }),
    );
    const { getPathname } = await renderApp(services, '/progress');

    await pressLabel('Start a lesson');

    expect(getPathname()).toBe('/course');
  });

  it('labels each picture with its figures', async () => {
    await renderLearner('/progress');

    for (const label of [
      'Best streak: 1',
      'Days studied: 2',
      'Today: studied',
      'Today: 1 review',
      'Level 1: Review 1, Relearning 1, New 733',
      'Recall: 50%',
      'Today: 2 minutes',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('pages back as far as the month of the first study day', async () => {
    await renderLearner('/progress');
    expect(screen.getByLabelText('Next month')).toBeDisabled();

    await pressLabel('Previous month');

    expect(screen.getByLabelText('Feb 1: studied')).toBeOnTheScreen();
    expect(screen.getByLabelText('Previous month')).toBeDisabled();
  });

  it('returns to the current month after an erase', async () => {
    const { stores } = await renderLearner('/progress');
    await pressLabel('Previous month');

    await act(() => stores.progressStore.getState().eraseProgress());

    expect(screen.getByText('March 2027')).toBeOnTheScreen();
  });
});

describe('the streak on Home', () => {
  it('waits for study again from 04:00', async () => {
    const { clock } = await renderLearner('/');
    expect(screen.getByLabelText('Streak: 1 day, studied today')).toBeOnTheScreen();

    clock.setTime('2027-03-02T04:00+09:00');
    await setAppState('active');

    expect(screen.getByLabelText('Streak: 1 day, not studied yet today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Monday: studied')).toBeOnTheScreen();
  });

  it('opens a sheet that says what keeps it', async () => {
    await renderLearner('/');

    await pressLabel(/^Streak/);

    expect(screen.getByLabelText('Current streak: 1')).toBeOnTheScreen();
    expect(screen.getByText(/A day ends at 4:00\sAM/)).toBeOnTheScreen();
  });
});
