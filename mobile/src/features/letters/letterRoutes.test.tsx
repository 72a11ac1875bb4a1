import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { getLetterStrokes } from '@/domain/strokes/getLetterStrokes';
import { resampleStroke, type Stroke } from '@/domain/strokes/stroke';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTimers, pressButton, renderApp, seedLearner } from '../../../test/renderApp';

/** The width of the pad in a window that is 390 points wide. */
const PAD_SIZE = 346;
const [BAR, CORNER] = getLetterStrokes('ㄷ') as [Stroke, Stroke];

async function openRoute(url: string, services = createFakeServices()) {
  await seedLearner(services);
  return { services, ...(await renderApp(services, encodeURI(url))) };
}

async function pressLabel(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTimers();
}

async function openTracing() {
  const app = await openRoute('/letters/ㄷ');
  await pressLabel('Trace it');
  return app;
}

/** Drags along `stroke`, off the line and with jitter, as a finger does. */
async function dragStroke(stroke: Stroke) {
  const events = resampleStroke(stroke, 16).map(({ x, y }, index) => ({
    x: x * PAD_SIZE + 12,
    y: y * PAD_SIZE - 10 + (index % 2) * 6,
  }));
  act(() => fireGestureHandler(getByGestureTestId('tracing-pad'), events));
  await advanceTimers();
}

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

describe('letter chart', () => {
  it('shows all 40 letters with their sounds', async () => {
    await openRoute('/letters');
    expect(screen.getAllByLabelText(/^[ㄱ-ㅣ], [a-z]/)).toHaveLength(40);
  });

  it('offers the drill only once a letter has been missed', async () => {
    const { stores } = await openRoute('/letters');
    expect(screen.queryByText('Drill tricky letters')).toBeNull();

    act(() => stores.progressStore.getState().adjustLetterMisses(['ㅓ'], 1));
    await advanceTimers();

    expect(screen.getByText('Drill tricky letters')).toBeOnTheScreen();
  });

  it('returns to the chart in one step after paging through letters', async () => {
    const { getPathname } = await openRoute('/letters');
    await pressLabel('ㄱ, g or k');
    await pressLabel('Next letter, ㄴ');
    expect(screen.getByLabelText('Stroke order of ㄴ, 1 stroke')).toBeOnTheScreen();

    await pressButton('Back');

    expect(getPathname()).toBe('/letters');
  });

  it('announces the letter that a paging button opens', async () => {
    await openRoute('/letters/ㄱ');
    await pressLabel('Next letter, ㄴ');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Letter ㄴ');
  });

  it('speaks a consonant in its syllable', async () => {
    const { services } = await openRoute('/letters/ㄱ');
    await pressLabel('Play 가');
    expect(services.speech.speakText).toHaveBeenCalledWith('가', 'korean-voice');
  });

  it('shows Nothing here for an unknown letter', async () => {
    await openRoute('/letters/x');
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('tracing', () => {
  it('finishes after inexact strokes in order', async () => {
    const { services } = await openTracing();
    await dragStroke(BAR);
    await dragStroke(CORNER);
    expect(screen.getByText('You wrote ㄷ!')).toBeOnTheScreen();
    expect(services.haptics.playHaptic.mock.calls).toEqual([['selection'], ['success']]);
  });

  it.each([
    ['a reversed stroke', [...BAR].reverse(), 'Go the other way'],
    ['a later stroke', CORNER, 'Out of order'],
    ['a diagonal', [BAR[0]!, CORNER[2]!], 'Not quite'],
  ])('explains %s and still expects the first stroke', async (_name, stroke, title) => {
    await openTracing();
    await dragStroke(stroke);
    expect(screen.getByText(title)).toBeOnTheScreen();

    await dragStroke(BAR);

    expect(screen.getByText('Stroke 2 of 2')).toBeOnTheScreen();
  });

  it.each([
    ['Trace again', 'Stroke 1 of 2'],
    ['Next letter, ㄹ', 'Stroke 1 of 3'],
  ])('starts from the first stroke after %s', async (label, title) => {
    await openTracing();
    await dragStroke(BAR);
    await dragStroke(CORNER);
    await pressLabel(label);
    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});

describe('playground', () => {
  it('shows and speaks the spoken form of the selected letters', async () => {
    const { services } = await openRoute('/playground');
    for (const label of ['ㅂ', /^Vowel: /, 'ㅞ', /^Final: /, 'ㄺ']) {
      await pressLabel(label);
    }
    expect(screen.getByText('뷁 [붹]')).toBeOnTheScreen();
    expect(services.speech.speakText).toHaveBeenLastCalledWith('붹', 'korean-voice');
  });

  it('replaces the play button with the voice hint when nothing can play', async () => {
    const services = createFakeServices();
    services.speech.findKoreanVoiceId.mockResolvedValue(undefined);
    await openRoute('/playground', services);
    await pressLabel('ㅃ');
    await advanceTimers(2000);
    expect(screen.queryByLabelText('Play audio')).toBeNull();
    expect(screen.getByText('Add a Korean voice to hear words')).toBeOnTheScreen();
  });
});
