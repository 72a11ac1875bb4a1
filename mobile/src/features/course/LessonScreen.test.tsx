import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/DoubleTapGuard';
import { isGradedStep } from '@/domain/course/lesson';
import type { AppStores } from '@/stores/createStores';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enterAnswer, getGradedSteps, getLessonSteps, playSteps } from '../../../test/lessonScreen';
import { advanceTimers, pressButton, renderApp, seedLearner } from '../../../test/renderApp';
import { getProgress } from '../../../test/stores';

const DIALOG_TIMEOUT_MS = 1000;

function completeLessons({ progressStore }: AppStores, lessonCount: number) {
  for (let lessonId = 1; lessonId <= lessonCount; lessonId += 1) {
    progressStore
      .getState()
      .saveLessonAttempt({ lessonId, score: 1, isPassed: true, durationMs: 0 });
  }
}

async function openRoute(url: string, arrange?: (stores: AppStores) => unknown) {
  const services = createFakeServices();
  await seedLearner(services, arrange);
  return { services, ...(await renderApp(services, url)) };
}

async function openFirstGradedStep(lessonId: number) {
  const app = await openRoute(`/lesson/${lessonId}`, (stores) =>
    completeLessons(stores, lessonId - 1),
  );
  const steps = getLessonSteps(lessonId);
  await playSteps(steps.slice(0, steps.findIndex(isGradedStep)));
  return { ...app, step: getGradedSteps(lessonId)[0]! };
}

/** Drills ㅢ, which has been missed three times. */
async function completeDrill(isCorrect = true) {
  const app = await openRoute('/course', ({ progressStore }) =>
    progressStore.getState().adjustLetterMisses(['ㅢ'], 3),
  );
  await pressButton('Drill tricky letters');
  await pressButton('Continue');
  const steps = getGradedSteps(5).filter(({ glyph }) => glyph === '의사');
  await playSteps(steps, isCorrect ? [] : steps);
  return app;
}

describe('lesson', () => {
  it('speaks a consonant inside a syllable', async () => {
    const { services } = await openRoute('/course', (stores) => completeLessons(stores, 1));

    await pressButton(/^Lesson 2,/);

    expect(services.speech.speakText).toHaveBeenLastCalledWith('가', 'korean-voice');
  });

  it.each([
    ['korean-voice', 0],
    [undefined, 1],
  ])('with the voice %s, labels %d sounds as approximate', async (voiceId, labelCount) => {
    const services = createFakeServices();
    services.speech.findKoreanVoiceId.mockResolvedValue(voiceId);
    await seedLearner(services, (stores) => completeLessons(stores, 1));

    await renderApp(services, '/lesson/2');

    expect(screen.queryAllByText('Approximate')).toHaveLength(labelCount);
  });

  it('advances one step on a double tap', async () => {
    await openRoute('/lesson/1');
    await advanceTimers(DOUBLE_TAP_TIMEOUT_MS);

    fireEvent.press(screen.getByLabelText('Continue'));
    await advanceTimers(100);
    // fireEvent would call the onPress prop of a component above the guard.
    await userEvent.press(screen.getByLabelText('Continue'));

    expect(screen.getByText('Meet the vowel ㅣ')).toBeOnTheScreen();
  });

  it('counts one miss when Check is pressed twice before a render', async () => {
    const { stores, step } = await openFirstGradedStep(1);
    enterAnswer(step, false);
    const checkButton = screen.getByLabelText('Check');

    act(() => {
      fireEvent.press(checkButton);
      fireEvent.press(checkButton);
    });
    await advanceTimers();

    expect(getProgress(stores).course.letterMissCounts).toEqual({ ㅏ: 1 });
  });

  it('explains a wrong answer with an error haptic', async () => {
    const { services, step } = await openFirstGradedStep(1);
    enterAnswer(step, false);

    await pressButton('Check');

    expect(
      screen.getByText('아 is ㅇ + ㅏ. You built 이, which sounds like “i”.'),
    ).toBeOnTheScreen();
    expect(services.haptics.playHaptic).toHaveBeenLastCalledWith('error');
  });

  it('returns a placed tile to the bank', async () => {
    const { step } = await openFirstGradedStep(1);
    enterAnswer(step);

    await pressButton('ㅏ, placed as the vowel');

    expect(screen.getByLabelText('Check')).toBeDisabled();
  });

  it('splits a wrapped vowel over two slots', async () => {
    await openRoute('/lesson/5', (stores) => completeLessons(stores, 4));
    await playSteps(getLessonSteps(5).slice(0, 4));

    await pressButton('ㅝ');

    const parts = screen.getAllByLabelText('ㅝ, placed as the vowel', {
      includeHiddenElements: true,
    });
    expect(parts).toHaveLength(2);
    expect(parts[0]).toHaveTextContent('ㅜ');
    expect(parts[1]).toHaveTextContent('ㅓ');
  });

  it('names each empty slot once for a screen reader', async () => {
    await openRoute('/lesson/5', (stores) => completeLessons(stores, 4));

    await playSteps(getLessonSteps(5).slice(0, 4));

    expect(screen.getAllByLabelText('Empty vowel slot')).toHaveLength(1);
  });

  it('labels the two sounds of a consonant without a slash', async () => {
    await openRoute('/lesson/2', (stores) => completeLessons(stores, 1));

    expect(screen.getByLabelText('g or k')).toHaveTextContent('g / k');
  });

  it('offers the words after lesson 6', async () => {
    const app = await openRoute('/lesson/6', (stores) => completeLessons(stores, 5));
    await playSteps(getLessonSteps(6));

    await pressButton('Learn words');

    expect(app.getPathname()).toBe('/session');
  });

  it('links from a locked lesson to the course', async () => {
    const app = await openRoute('/lesson/3');
    expect(screen.getByText('Lesson 3 is locked')).toBeOnTheScreen();

    await pressButton('Go to the course');

    expect(app.getPathname()).toBe('/course');
  });

  it.each(['0', '7', 'first'])('shows the not-found screen for id %s', async (id) => {
    await openRoute(`/lesson/${id}`);

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('leaving a lesson', () => {
  it('needs no confirmation on the first step', async () => {
    const app = await openRoute('/lesson/1');

    await pressButton('Close lesson');

    expect(app.getPathname()).toBe('/');
  });

  it('stays on the step when a back navigation is declined', async () => {
    await openRoute('/lesson/1');
    await pressButton('Continue');

    act(() => router.back());
    await advanceTimers(DIALOG_TIMEOUT_MS);
    await pressButton('Keep going');
    await advanceTimers(DIALOG_TIMEOUT_MS);

    expect(screen.getByText('Meet the vowel ㅣ')).toBeOnTheScreen();
  });

  it('leaves after confirmation', async () => {
    const app = await openRoute('/lesson/1');
    await pressButton('Continue');

    await pressButton('Close lesson');
    await advanceTimers(DIALOG_TIMEOUT_MS);
    await pressButton('Leave');
    await advanceTimers(DIALOG_TIMEOUT_MS);

    expect(app.getPathname()).toBe('/');
  });
});

describe('drill', () => {
  it('has an empty state when no letter was missed', async () => {
    await openRoute('/drill');

    expect(screen.getByText('No tricky letters')).toBeOnTheScreen();
  });

  it('decrements the miss count of the drilled letter on a correct answer', async () => {
    const { stores } = await completeDrill();

    expect(getProgress(stores).course.letterMissCounts).toEqual({ ㅢ: 2 });
  });

  it('does not celebrate while a mistake is left', async () => {
    const { services } = await completeDrill(false);

    expect(services.haptics.playHaptic).not.toHaveBeenCalledWith('success');
  });

  it('announces its results to a screen reader', async () => {
    await completeDrill();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Drill complete! You practised ㅢ.',
    );
  });
});
