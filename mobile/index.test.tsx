import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import './test/fakes/nativeAudio';
import './test/fakes/nativeSpeech';
import { advanceTimers } from './test/renderApp';

// jest-expo poses as Expo Go, where expo-notifications refuses to load.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// Under `__DEV__` it connects to Metro.
jest.mock('@expo/metro-runtime', () => ({}));

jest.mock('@/routeContext', () => ({
  routeContext: jest
    .requireActual('expo-router/testing-library')
    .getMockContext(`${__dirname}/app`),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// jest-expo lacks the two Android modules, and its permissions module answers nothing.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ status: 'undetermined' }),
  },
});

it('starts on Welcome without a request to any host', async () => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = 'a'.repeat(32);
  const fetchMock = jest.fn(() => new Promise<Response>(() => undefined));
  globalThis.fetch = fetchMock;
  // As on iOS, the state has no `isInternetReachable`, which is when NetInfo would poll a host.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('./index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main')!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await advanceTimers();

  expect(screen.getByText('Start from the alphabet')).toBeOnTheScreen();
  expect(fetchMock).not.toHaveBeenCalled();
});
