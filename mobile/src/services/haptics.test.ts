import { Platform } from 'react-native';

const nativeModule = {
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performHapticsAsync: jest.fn(),
};
globalThis.expo.modules.ExpoHaptics = nativeModule;
const { phoneHaptics } = jest.requireActual<typeof import('./haptics')>('./haptics');

async function playHaptic(kind: Parameters<typeof phoneHaptics.playHaptic>[0]) {
  phoneHaptics.playHaptic(kind);
  await new Promise((resolve) => setImmediate(resolve));
}

function getNativeCalls() {
  return Object.entries(nativeModule).flatMap(([name, nativeFunction]) =>
    nativeFunction.mock.calls.map((args) => [name, ...args]),
  );
}

beforeEach(() => Object.values(nativeModule).forEach((mock) => mock.mockReset()));

it.each([
  ['selection', ['selectionAsync'], 'virtual-key'],
  ['success', ['notificationAsync', 'success'], 'confirm'],
  ['error', ['notificationAsync', 'error'], 'reject'],
] as const)("plays the platform's own %s effect", async (kind, iosCall, androidEffect) => {
  await playHaptic(kind);

  const expectedCall = Platform.OS === 'ios' ? iosCall : ['performHapticsAsync', androidEffect];
  expect(getNativeCalls()).toEqual([expectedCall]);
});

it('vibrates where the system lacks the effect', async () => {
  nativeModule.performHapticsAsync.mockRejectedValue(new Error('Not supported.'));

  await playHaptic('success');

  expect(nativeModule.notificationAsync.mock.calls).toEqual([['success']]);
});

it('ignores a failure of every native call', async () => {
  Object.values(nativeModule).forEach((mock) => mock.mockRejectedValue(new Error('No motor.')));

  await expect(playHaptic('error')).resolves.toBeUndefined();
});
