import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { loadLevel } from '@/content/words';
import { createDailyTotals } from '@/domain/progress/dailyTotals';
import type { Settings } from '@/domain/progress/settings';
import { countRemainingItems } from '@/domain/session/sessionQueue';
import { MINUTE_MS } from '@/domain/time/studyDay';
import type { AppStores } from '@/stores/createStores';

import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTimers, pressButton, renderApp, seedLearner } from '../../../test/renderApp';
import { getCurrentWord, passRevealedCard, revealCard } from '../../../test/sessionScreen';
import { completeSession, grantLifetime, launchStores, readSnapshot } from '../../../test/stores';

interface SessionSetup {
  services?: FakeServices;
  settings?: Partial<Settings>;
  /** Makes this level 1 word the first card. */
  spelling?: string;
  arrange?(stores: AppStores): unknown;
}

async function openSession({
  services = createFakeServices(),
  settings = {},
  spelling,
  arrange,
}: SessionSetup = {}) {
  await seedLearner(services, async (stores) => {
    await grantLifetime(stores);
    const { updateSettings, markWordsKnown } = stores.progressStore.getState();
    updateSettings(settings);
    const wordIndex = loadLevel(1).findIndex((word) => word.spelling === spelling);
    markWordsKnown(loadLevel(1).flatMap((word, index) => (index < wordIndex ? word.id : [])));
    arrange?.(stores);
  });
  return { services, ...(await renderApp(services, '/session')) };
}

/** Auto mode hides the romanization of these cards. */
function makeMatureCardsDue(stores: AppStores, services: FakeServices) {
  completeSession(stores, 'easy');
  services.clock.advanceDays(10);
}

async function studyForTenMinutes(stores: AppStores, services: FakeServices) {
  for (let index = 0; index < 5; index += 1) {
    await revealCard();
    services.clock.advanceTime(2 * MINUTE_MS);
    await passRevealedCard(stores);
  }
  await advanceTimers(1000);
}

describe('a card', () => {
  it('shows the next interval on each grade button', async () => {
    await openSession();
    await revealCard();

    const labels = screen
      .getAllByLabelText(/, next in /)
      .map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual([
      'Again, next in 10 min',
      'Hard, next in 15 min',
      'Good, next in 2 days',
      'Easy, next in 8 days',
    ]);
  });

  it('takes the second tap of a double tap on "Show answer" for no grade', async () => {
    await openSession();
    await revealCard();

    fireEvent.press(screen.getByLabelText(/^Hard/));

    expect(screen.getByText('[사랑]')).toBeOnTheScreen();
  });

  it('shows the part of speech and example on the front of a homograph', async () => {
    await openSession({ spelling: '눈' });

    const word = loadLevel(1).find(({ spelling }) => spelling === '눈')!;
    expect(screen.getByText(word.example.korean)).toBeOnTheScreen();
    expect(screen.getByText(word.pos)).toBeOnTheScreen();
    expect(screen.queryByText(word.example.english)).toBeNull();
  });

  it('says so when a word is spelled as spoken', async () => {
    await openSession({ spelling: '사랑' });
    await revealCard();
    expect(screen.getByText('Spelled as spoken')).toBeOnTheScreen();
  });

  it('gives the usual sound of a loanword in place of "Spelled as spoken"', async () => {
    await openSession({ spelling: '버스' });
    await revealCard();
    expect(screen.getByText('Often said [뻐쓰]')).toBeOnTheScreen();
    expect(screen.queryByText('Spelled as spoken')).toBeNull();
  });

  it('has neither romanization nor a peek in mode never', async () => {
    await openSession({ spelling: '사랑', settings: { romanizationMode: 'never' } });
    expect(screen.queryByText(/sarang|Peek/)).toBeNull();
  });

  it('moves on when another screen marks it known', async () => {
    const { stores } = await openSession({ spelling: '고맙다' });
    await revealCard();

    act(() => stores.progressStore.getState().markWordsKnown([getCurrentWord(stores).id]));

    expect(screen.getByText('커피')).toBeOnTheScreen();
  });

  it('keeps its romanization in mode always', async () => {
    const services = createFakeServices();
    const { stores } = await openSession({
      services,
      arrange: (stores) => makeMatureCardsDue(stores, services),
      settings: { romanizationMode: 'always' },
    });

    expect(screen.getByText(getCurrentWord(stores).romanization)).toBeOnTheScreen();
  });
});

describe('a screen reader', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

  it('is told the word, then its meaning', async () => {
    await openSession({ spelling: '친구' });
    await revealCard();
    expect(announce.mock.calls.flat()).toEqual(['친구', '친구. friend']);
  });

  it('is told how many blocks a Build needs', async () => {
    await openSession({ spelling: '김치' });
    await pressButton('Build it from memory');
    expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^Put 2 blocks.*kimchi/));
  });

  it('is told the romanization on a peek', async () => {
    const services = createFakeServices();
    const { stores } = await openSession({
      services,
      arrange: (stores) => makeMatureCardsDue(stores, services),
    });
    await pressButton('Peek at romanization');
    expect(announce).toHaveBeenLastCalledWith(getCurrentWord(stores).romanization);
  });

  it('is told that the session has ended', async () => {
    const { stores } = await openSession({ settings: { newPerDay: 1 } });
    await revealCard();
    await passRevealedCard(stores);
    expect(announce).toHaveBeenLastCalledWith('Session complete. Well done!');
  });
});

describe('audio', () => {
  it('speaks the spoken form on reveal', async () => {
    const { services } = await openSession({ spelling: '고맙다' });
    await revealCard();
    expect(services.speech.speakText.mock.calls).toEqual([['고맙따', 'korean-voice']]);
  });

  it('stays silent with autoplay off', async () => {
    const { services } = await openSession({ settings: { autoplay: false } });
    await revealCard();
    expect(services.speech.speakText).not.toHaveBeenCalled();
  });

  it('shows the play button when only the second voice list has Korean', async () => {
    const services = createFakeServices();
    services.speech.findKoreanVoiceId.mockResolvedValueOnce(undefined);
    await openSession({ services });
    await revealCard();
    expect(screen.queryByLabelText('Play audio')).toBeNull();

    await advanceTimers(1000);

    expect(screen.getByLabelText('Play audio')).toBeOnTheScreen();
  });

  it('hides the play button and hints once when there is no Korean voice', async () => {
    const services = createFakeServices();
    services.speech.findKoreanVoiceId.mockResolvedValue(undefined);
    const { stores } = await openSession({ services });
    await advanceTimers(2000);

    await revealCard();
    expect(screen.queryByLabelText('Play audio')).toBeNull();
    expect(screen.getByText('Add a Korean voice to hear words')).toBeOnTheScreen();
    await passRevealedCard(stores);
    await revealCard();
    expect(screen.queryByText('Add a Korean voice to hear words')).toBeNull();
  });
});

describe('ending', () => {
  it('shows "All done for today" with the next due time', async () => {
    await openSession({ arrange: completeSession });
    expect(screen.getByText('All done for today')).toBeOnTheScreen();
    expect(screen.getByText('Your next review is on Mar 3, 2027.')).toBeOnTheScreen();
  });

  it('reopens the last card with Undo on the summary', async () => {
    const { stores } = await openSession({ settings: { newPerDay: 1 } });
    await revealCard();
    await passRevealedCard(stores);

    await pressButton('Undo');

    expect(screen.getByText('사랑')).toBeOnTheScreen();
    expect(screen.getByText('Show answer')).toBeOnTheScreen();
  });

  it('finishes from the offer after ten minutes', async () => {
    const { stores, services } = await openSession();
    await studyForTenMinutes(stores, services);

    await pressButton('Finish for today');
    await advanceTimers(1000);

    expect(screen.getByLabelText('Time: 10:00')).toBeOnTheScreen();
  });

  it('keeps every grade when the learner goes back mid-card', async () => {
    const { stores, services } = await openSession();
    await revealCard();
    await passRevealedCard(stores);
    await revealCard();

    act(() => router.back());
    await advanceTimers();

    const { reviews, sessions } = await readSnapshot(await launchStores(services));
    const time = services.clock.getTime();
    expect(reviews).toHaveLength(1);
    expect(sessions).toEqual([[0, time, time, 1, 1, 0]]);
  });
});

it('warns that finishing from the ten-minute offer ends the free session', async () => {
  const services = createFakeServices();
  await seedLearner(services);
  const { stores } = await renderApp(services, '/session');
  await pressButton('Start my free session');

  await studyForTenMinutes(stores, services);

  expect(screen.getByText(/your next session needs an upgrade/)).toBeOnTheScreen();
});

it('suggests the course before the free session of a beginner', async () => {
  const services = createFakeServices();
  await seedLearner(services, ({ progressStore }) =>
    progressStore.getState().updateSettings({ courseSkipped: false }),
  );
  const { getPathname } = await renderApp(services, '/session');

  await pressButton('Finish the alphabet first');

  expect(getPathname()).toBe('/course');
});

it('starts a session with no new card from "Reviews only today"', async () => {
  const services = createFakeServices();
  await seedLearner(services, async (stores) => {
    await grantLifetime(stores);
    stores.progressStore.getState().updateSettings({ newPerDay: 50 });
    completeSession(stores);
  });
  services.clock.advanceDays(2);
  await seedLearner(services, ({ progressStore }) =>
    progressStore.getState().changeProgress((_progress, now) => ({
      dailyTotals: {
        ...createDailyTotals(now.studyDay - 1),
        reviewCount: 50,
        reviewDurationMs: 15 * MINUTE_MS,
      },
    })),
  );
  const { stores } = await renderApp(services);

  await pressButton(/^Reviews only today/);

  expect(countRemainingItems(stores.sessionStore.getState().session!.queue)).toBe(50);
});
