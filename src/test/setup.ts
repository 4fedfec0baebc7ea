import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { FakeWebSocket } from './FakeWebSocket';

// Native modules are replaced by their libraries' own mocks where those exist.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => jest.requireActual('node:crypto').randomFillSync(array),
}));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
  NotificationFeedbackType: {},
}));
jest.mock('expo-speech', () => ({
  speak: jest.fn((_text, options) => options?.onDone?.()),
  stop: jest.fn(async () => {}),
}));
jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(async () => {}) };
  return { useAudioPlayer: () => player, createAudioPlayer: () => player, setAudioModeAsync: jest.fn(async () => {}) };
});
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US', currencyCode: 'USD' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'America/New_York' }]),
}));

// Metro bundles this package's source. Its CommonJS build uses an outdated JSX transform, which React warns about.
jest.mock('react-native-draggable-flatlist', () => jest.requireActual('react-native-draggable-flatlist/src'));

// react-native-draggable-flatlist uses the deprecated InteractionManager. Every other warning is printed.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};

// React's development build captures a stack for each element. Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

globalThis.WebSocket = FakeWebSocket;

configure({ asyncUtilTimeout: 3000 });

beforeEach(async () => {
  jest.clearAllMocks();
  FakeWebSocket.instances = [];
  await AsyncStorage.clear();
});
