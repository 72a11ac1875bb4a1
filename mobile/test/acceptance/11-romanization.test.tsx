import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton, renderApp, seedLearner } from '../renderApp';
import { getCurrentWord } from '../sessionScreen';
import { completeSession, grantLifetime } from '../stores';

it('hides romanization after three Good grades and reveals it on a peek', async () => {
  const services = createFakeServices();
  await seedLearner(services, async (stores) => {
    await grantLifetime(stores);
    for (const dayCount of [2, 30, 200]) {
      completeSession(stores);
      stores.progressStore.getState().updateSettings({ newPerDay: 0 });
      services.clock.advanceDays(dayCount);
    }
  });
  const { stores } = await renderApp(services, '/session');
  const { romanization } = getCurrentWord(stores);
  expect(screen.queryByText(romanization)).toBeNull();

  await pressButton('Peek at romanization');

  expect(screen.getByText(romanization)).toBeOnTheScreen();
});
