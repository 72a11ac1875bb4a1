import { Platform } from 'react-native';

import { expo as appConfig } from '../../app.json';

const API_KEY = 'a'.repeat(32);
const DEVICE_ID = 'cdeviceid0000000000000000';

const fetchMock = jest.fn<Promise<unknown>, [string, RequestInit]>();

const readKeychain = jest.fn();
Object.assign(globalThis.expo.modules, {
  ExpoSecureStore: { getValueWithKeySync: readKeychain, setValueWithKeySync: jest.fn() },
  ExponentConstants: { manifest: appConfig },
});

const enablePromiseRejectionTracker = jest.fn();
const defaultHandler = jest.fn();

/** Loads the real library afresh, since it starts only once. */
function startReporter(apiKey = API_KEY) {
  jest.resetModules();
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    isConnected: true,
    isInternetReachable: true,
  });
  const { startCrashReporter } =
    jest.requireActual<typeof import('./bugsnagCrashReporter')>('./bugsnagCrashReporter');
  // Set after the import, because loading `expo` replaces `fetch` and the global handler.
  Object.assign(globalThis, {
    fetch: fetchMock,
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker },
  });
  ErrorUtils.setGlobalHandler(defaultHandler);
  return startCrashReporter(apiKey);
}

function getSentBody() {
  expect(fetchMock).toHaveBeenCalledTimes(1);
  return fetchMock.mock.calls[0]![1].body as string;
}

async function getSentEvent(error: unknown) {
  startReporter().reportError(error);
  await jest.runAllTimersAsync();
  return JSON.parse(getSentBody()).events[0];
}

function listQueuedFiles() {
  const { Directory, Paths } = jest.requireActual('expo-file-system');
  return new Directory(`${Paths.cache.uri}/bugsnag/event`).list();
}

function createError(message: string, frames = ['gradeCard (address at main.jsbundle:1:2345)']) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frames].join('\n    at ');
  return error;
}

afterEach(() => Object.assign(globalThis, { HermesInternal: undefined }));

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockResolvedValue({ ok: true });
  readKeychain.mockReturnValue(DEVICE_ID);
});

describe('payload', () => {
  it('holds the class, the stack, the app version and the platform, and nothing else', async () => {
    expect(await getSentEvent(createError('No card for word 1977.'))).toEqual({
      exceptions: [
        {
          errorClass: 'TypeError',
          message: '[message removed]',
          stacktrace: [
            {
              file: 'address at main.jsbundle',
              method: 'gradeCard',
              lineNumber: 1,
              columnNumber: 2345,
            },
          ],
          type: 'expojs',
        },
      ],
      severity: 'warning',
      unhandled: false,
      app: {
        version: appConfig.version,
        releaseStage: 'production',
        type: Platform.OS,
        [Platform.OS === 'ios' ? 'bundleVersion' : 'versionCode']: 'mock',
      },
      device: { manufacturer: 'mock', model: 'mock', osName: Platform.OS, osVersion: 'mock' },
    });
  });

  it.each([
    ['a message', createError('Unexpected token in {"wordId":"1977","query":"hakgyo 학교"}')],
    ['a message without a stack', createError('moasori:0:cards:1977\n학교\nhakgyo', [])],
    ['a message line that resembles a frame', createError('Failed\n  at 학교 (hakgyo:1977)')],
    ['a cause', Object.assign(createError('Failed'), { cause: { wordId: '1977' } })],
    ['a property', Object.assign(createError('Failed'), { code: '1977', url: '?wordId=1977' })],
    ['a thrown string', '학교'],
    ['a thrown object', { query: 'hakgyo' }],
    ['an error-like object', { name: 'hakgyo', message: '학교' }],
  ])('omits learner data in %s', async (_location, error) => {
    const event = await getSentEvent(error);

    expect(JSON.stringify(event)).not.toMatch(/1977|hakgyo|학교/);
  });

  it("omits the bundle's directory, which identifies an iOS installation", async () => {
    const frame = 'save (address at /var/Application/1F2E-3D4C/Moasori.app/main.jsbundle:1:9)';

    const event = await getSentEvent(createError('Failed', [frame]));

    expect(event.exceptions[0].stacktrace[0].file).toBe('address at main.jsbundle');
  });

  it("uses a native module's error code as the message", async () => {
    const error = Object.assign(createError('Failed'), { code: 'ERR_UNABLE_TO_WRITE' });

    expect((await getSentEvent(error)).exceptions[0].message).toBe('ERR_UNABLE_TO_WRITE');
  });

  it('names the installed version of the library', async () => {
    await getSentEvent(createError('Failed'));

    const { version } = jest.requireActual('@bugsnag/expo/package.json');
    expect(JSON.parse(getSentBody()).notifier.version).toBe(version);
  });
});

describe('delivery', () => {
  it.each([
    [API_KEY, 'https://notify.bugsnag.com'],
    [`00000${'a'.repeat(27)}`, 'https://notify.bugsnag.smartbear.com'],
  ])('posts a report with the key %s to %s', async (apiKey, expectedUrl) => {
    startReporter(apiKey).reportError(createError('Failed'));
    await jest.runAllTimersAsync();

    expect(fetchMock.mock.calls).toMatchObject([
      [expectedUrl, { method: 'POST', headers: { 'Bugsnag-Api-Key': apiKey } }],
    ]);
  });

  it('sends no session', async () => {
    startReporter();
    await jest.runAllTimersAsync();

    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('sends a fatal error at once, then passes it to the default handler', async () => {
    const error = createError('Failed');
    startReporter();

    ErrorUtils.getGlobalHandler()(error, true);
    await jest.runAllTimersAsync();

    expect(JSON.parse(getSentBody()).events).toMatchObject([{ unhandled: true }]);
    expect(defaultHandler.mock.calls).toEqual([[error, true]]);
    expect(listQueuedFiles()).toEqual([]);
  });

  it('sends an unhandled promise rejection', async () => {
    // The library also warns under `__DEV__`.
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    startReporter();

    enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, createError('Failed'));
    await jest.runAllTimersAsync();
    warn.mockRestore();

    expect(JSON.parse(getSentBody()).events).toMatchObject([{ unhandled: true }]);
  });

  it.each([
    ['is unreachable', () => Promise.reject(new TypeError('Network request failed'))],
    ['returns status 503', () => Promise.resolve({ ok: false, status: 503 })],
  ])('drops a report when the endpoint %s', async (_failure, sendRequest) => {
    fetchMock.mockImplementation(sendRequest);

    startReporter().reportError(createError('Failed'));
    await jest.runAllTimersAsync();

    expect(fetchMock).toHaveBeenCalledTimes(1);
    expect(listQueuedFiles()).toEqual([]);
  });

  it('passes a fatal error to the default handler when the request times out', async () => {
    fetchMock.mockImplementation(
      (_url, { signal }) =>
        new Promise((_resolve, reject) => signal!.addEventListener('abort', reject)),
    );
    startReporter();

    ErrorUtils.getGlobalHandler()(createError('Failed'), true);
    await jest.runAllTimersAsync();

    expect(defaultHandler).toHaveBeenCalledTimes(1);
  });
});

describe('startCrashReporter', () => {
  it('installs no handler and sends nothing without a key', async () => {
    startReporter('').reportError(createError('Failed'));
    await jest.runAllTimersAsync();

    expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('does not throw when the keychain is unreadable', () => {
    readKeychain.mockImplementation(() => {
      throw new Error('The keychain is locked.');
    });

    expect(() => startReporter()).not.toThrow();
    expect(readKeychain).toHaveBeenCalled();
  });

  it('returns a reportError that does not throw on an error that is its own cause', () => {
    const error = createError('Failed');
    error.cause = error;

    expect(() => startReporter().reportError(error)).not.toThrow();
  });
});
