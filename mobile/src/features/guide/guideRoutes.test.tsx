import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { loadLevel } from '@/content/words';
import { findExampleWords } from '@/domain/pronunciation/findExampleWords';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTimers, pressButton, renderApp, seedLearner } from '../../../test/renderApp';

const LEVEL_3_EXAMPLE = findExampleWords(loadLevel(3), 'lateralization', 1)[0]!;

async function openAtLevel3(url: string) {
  const services = createFakeServices();
  await seedLearner(services, ({ progressStore }) =>
    progressStore.getState().updateSettings({ startLevel: 3 }),
  );
  const app = await renderApp(services, url);
  await advanceTimers(100);
  return { services, ...app };
}

describe('sound guide', () => {
  it('opens a rule from the index and continues to the next rule', async () => {
    const { getPathname } = await openAtLevel3('/guide');
    await pressButton('Linking');
    await pressButton('Next: Seven final sounds');
    expect(getPathname()).toBe('/guide/codaNeutralization');
  });

  it('tells a screen reader the title of the next rule', async () => {
    await openAtLevel3('/guide/resyllabification');
    await pressButton('Next: Seven final sounds');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Seven final sounds',
    );
  });

  it('plays the spoken form of an example from the current level', async () => {
    const { services } = await openAtLevel3('/guide/lateralization');
    await pressButton(`Play ${LEVEL_3_EXAMPLE.spelling}`);
    expect(services.speech.speakText).toHaveBeenCalledWith(
      LEVEL_3_EXAMPLE.spokenForm,
      'korean-voice',
    );
  });

  it('opens the word detail of an example', async () => {
    const { getPathname } = await openAtLevel3('/guide/lateralization');
    await pressButton(new RegExp(`^${LEVEL_3_EXAMPLE.spelling}, `));
    expect(getPathname()).toBe(`/word/${LEVEL_3_EXAMPLE.id}`);
  });

  it('is reached from the explanation of a word', async () => {
    const { getPathname } = await openAtLevel3(`/word/${LEVEL_3_EXAMPLE.id}`);
    fireEvent.press(screen.getByHintText(/One long/));
    await advanceTimers();
    expect(getPathname()).toBe('/guide/lateralization');
  });

  it('shows Nothing here for an unknown rule', async () => {
    await openAtLevel3('/guide/constructor');
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});
