import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton, renderApp, seedLearner } from '../renderApp';
import { getCurrentWord, passRemainingCards } from '../sessionScreen';
import { completeSession, getWordCard, grantLifetime, launchStores } from '../stores';

async function markFirstWordKnown() {
  const services = createFakeServices();
  await seedLearner(services, grantLifetime);
  const { stores, unmount } = await renderApp(services);
  await pressButton('Start session');
  const knownWord = getCurrentWord(stores);
  await pressButton('Already know this');
  return { services, stores, unmount, knownWord };
}

it('marks the word known and still offers 10 other new cards', async () => {
  const { stores, knownWord } = await markFirstWordKnown();

  const shownWords = await passRemainingCards(stores);

  expect(getWordCard(stores, knownWord.id).state).toBe('known');
  expect(shownWords).not.toContain(knownWord);
  expect(screen.getByLabelText('New: 10')).toBeOnTheScreen();
});

it('never shows the known word again', async () => {
  const { services, unmount, knownWord } = await markFirstWordKnown();
  unmount();
  services.clock.advanceDays(400);

  const gradedWordIds = completeSession(await launchStores(services));

  expect(gradedWordIds).toHaveLength(10);
  expect(gradedWordIds).not.toContain(knownWord.id);
});
