import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createPhoneNetwork } from './network';

// jest-expo mocks the native module; the JavaScript of netinfo is real.
const nativeModule = NativeModules.RNCNetInfo;

const fetchMock = jest.fn(() => new Promise<Response>(() => undefined));
globalThis.fetch = fetchMock;

const unsubscribers: (() => void)[] = [];
afterEach(() => unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe()));

// As on iOS, the state has no `isInternetReachable`, which is when netinfo would poll a host.
function createState(isConnected: boolean | null) {
  return { type: isConnected ? 'wifi' : 'none', isConnected, details: null };
}

async function subscribeToNetwork(isConnected: boolean | null) {
  nativeModule.getCurrentState.mockResolvedValue(createState(isConnected));
  const listener = jest.fn();
  const unsubscribe = createPhoneNetwork().subscribe(listener);
  unsubscribers.push(unsubscribe);
  await new Promise((resolve) => setImmediate(resolve));
  return { listener, unsubscribe };
}

function emitChange(isConnected: boolean) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', createState(isConnected));
}

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as isOnline %p', async (isConnected, expectedIsOnline) => {
  const { listener } = await subscribeToNetwork(isConnected);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

it('reports a lost connection', async () => {
  const { listener } = await subscribeToNetwork(true);

  emitChange(false);

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reports nothing after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeToNetwork(true);

  unsubscribe();
  emitChange(false);

  expect(listener).not.toHaveBeenCalledWith(false);
});

it('sends no reachability request', async () => {
  await subscribeToNetwork(true);

  emitChange(false);
  emitChange(true);

  expect(fetchMock).not.toHaveBeenCalled();
});
