import { createFakeServices } from '../../test/fakes/createFakeServices';
import { getCurrentWordId, getToday, launchStores } from '../../test/stores';

const mockLoadLevelSix = jest.fn(() => []);
jest.mock('../../assets/content/words/level-6.json', () => mockLoadLevelSix());

it('opens Home and a level 1 session without evaluating a later level', async () => {
  const stores = await launchStores(createFakeServices());

  getToday(stores);
  stores.sessionStore.getState().startSession(false);

  expect(getCurrentWordId(stores)).toBeDefined();
  expect(mockLoadLevelSix).not.toHaveBeenCalled();
});
