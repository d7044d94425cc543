import { configure } from '@testing-library/react-native';

Object.assign(globalThis, globalThis.nodeGlobals);

configure({ asyncUtilTimeout: 30_000 });

// Live data arrives when the emulator sends it, which no `act` can wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Nothing is laid out under Jest, so FlashList would find room for no row.
jest.mock('@shopify/flash-list', () => jest.requireActual('./mocks/flashList'));
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./mocks/netInfo'));
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('./mocks/datePicker'));
jest.mock('expo-audio', () => jest.requireActual('./mocks/audio'));
jest.mock('expo-speech', () => jest.requireActual('./mocks/speech'));
jest.mock('expo-video', () => jest.requireActual('./mocks/video'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
