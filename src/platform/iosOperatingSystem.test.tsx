import {AppState, Linking, Settings} from 'react-native';
import {createIosOperatingSystem} from './iosOperatingSystem';

// The React Native preset mocks AppState and Linking, but not Settings.
jest.mock('react-native/Libraries/Settings/Settings', () => ({default: {get: jest.fn()}}));

const LOG_URL = 'flexiblefitness://log';

const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
const addUrlListener = jest.spyOn(Linking, 'addEventListener');

function setUserDefaults(values: Record<string, unknown>) {
  jest.mocked(Settings).get.mockImplementation(key => values[key]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking).getInitialURL.mockResolvedValue(LOG_URL);
  setUserDefaults({isInitialUrlStale: false});
});

describe('getLaunchUrl', () => {
  test('resolves with the initial URL', async () => {
    expect(await createIosOperatingSystem().getLaunchUrl()).toBe(LOG_URL);
  });

  test('resolves with null on the second call', async () => {
    const operatingSystem = createIosOperatingSystem();
    await operatingSystem.getLaunchUrl();

    expect(await operatingSystem.getLaunchUrl()).toBeNull();
  });

  test('resolves with null after SceneDelegate reloads JavaScript', async () => {
    setUserDefaults({isInitialUrlStale: true});

    expect(await createIosOperatingSystem().getLaunchUrl()).toBeNull();
  });
});

describe('subscribeToForeground', () => {
  test.each([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
  ] as const)('maps the app state %s to %i listener calls', (state, expectedCallCount) => {
    const listener = jest.fn();
    createIosOperatingSystem().subscribeToForeground(listener);
    const [, emitState] = addAppStateListener.mock.lastCall ?? [];

    emitState?.(state);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('removes the AppState subscription on unsubscribe', () => {
    const unsubscribe = createIosOperatingSystem().subscribeToForeground(jest.fn());

    unsubscribe();

    expect(addAppStateListener.mock.results[0]?.value.remove).toHaveBeenCalled();
  });
});

describe('subscribeToUrls', () => {
  test('passes an opened URL to the listener', () => {
    const listener = jest.fn();
    createIosOperatingSystem().subscribeToUrls(listener);
    const [, emitUrl] = addUrlListener.mock.lastCall ?? [];

    emitUrl?.({url: LOG_URL});

    expect(listener).toHaveBeenCalledWith(LOG_URL);
  });

  test('removes the Linking subscription on unsubscribe', () => {
    const unsubscribe = createIosOperatingSystem().subscribeToUrls(jest.fn());

    unsubscribe();

    expect(addUrlListener.mock.results[0]?.value.remove).toHaveBeenCalled();
  });
});
