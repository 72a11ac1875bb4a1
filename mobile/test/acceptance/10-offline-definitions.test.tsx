import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { FakeDefinitionsClient } from '../fakes/FakeDefinitionsClient';
import { advanceTimers, pressButton, renderApp, seedLearner } from '../renderApp';
import { getCurrentWordId, launchStores, readReviews } from '../stores';

async function openWordOffline() {
  const services = createFakeServices({ definitions: new FakeDefinitionsClient() });
  services.network.setOnline(false);
  await seedLearner(services);
  const app = await renderApp(services, '/word/1');
  await advanceTimers(100);
  return { ...app, services };
}

it('disables "More definitions" with "Needs a connection" in airplane mode', async () => {
  const { services } = await openWordOffline();

  await pressButton(/^More definitions/);

  expect(screen.getByLabelText(/^More definitions/)).toBeDisabled();
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(services.definitions.requestedWordIds).toEqual([]);
});

it('stores a flip review in airplane mode', async () => {
  const { services, stores } = await openWordOffline();
  await pressButton('Back');
  await pressButton('Start session');
  await pressButton('Start my free session');
  const wordId = getCurrentWordId(stores);

  await pressButton('Show answer');
  await pressButton(/^Good/);

  const reviews = await readReviews(await launchStores(services));
  expect(reviews).toMatchObject([{ wordId, grade: 'good', kind: 'flip' }]);
});
