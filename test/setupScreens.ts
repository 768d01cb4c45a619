jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.useFakeTimers();

// The app logs each failure that it reports to the user, and many tests inject one.
jest.spyOn(console, 'warn').mockReturnValue();
