import { getApiUrl } from './getApiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it('uses port 8000 of the host that served the bundle', () => {
  expect(getApiUrl()).toBe('http://192.0.2.7:8000');
});

it('prefers EXPO_PUBLIC_API_URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  expect(getApiUrl()).toBe('https://api.example.com');
});
