jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's testing library installs Reanimated's own mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// On Android the picker requires its native modules on import, and jest-expo does not provide them.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// react-native-modal uses InteractionManager, whose deprecation notice would print for each dialog.
const printWarning = console.warn;
console.warn = (...parts: unknown[]) => {
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...parts);
  }
};
