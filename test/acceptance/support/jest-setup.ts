import 'react-native-gesture-handler/jestSetup';
import http from 'node:http';
import { clearInterval, clearTimeout, setInterval, setTimeout } from 'node:timers';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import axios from 'axios';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// A kept-alive socket can close unnoticed while Jest blocks the event loop to load modules.
axios.defaults.httpAgent = new http.Agent({ keepAlive: false });

configure({ asyncUtilTimeout: 30_000 });

// Cache expiry timers of React Query must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// Responses of a real server arrive at any time, so they cannot be wrapped in act().
const logError = console.error;
console.error = (...values: unknown[]) => {
  if (!String(values[0]).includes('not wrapped in act')) logError(...values);
};
