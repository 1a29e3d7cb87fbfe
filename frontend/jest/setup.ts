// Stands in for the phone's native modules.
/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory runs before any import */
import 'react-native-gesture-handler/jestSetup';
import http from 'node:http';
import { runInThisContext } from 'node:vm';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// Expo replaces Node's fetch with one that needs a phone.
// No connection is reused: compiling can block this process for longer than the server keeps one open.
const nodeFetch = runInThisContext('fetch');
Object.defineProperty(globalThis, 'fetch', {
  value: (url, init) => nodeFetch(url, { ...init, headers: { ...init?.headers, Connection: 'close' } }),
});
http.globalAgent.keepAlive = false;

// The cache's expiry timers run for minutes or days, and must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delayMs) => setTimeout(run, delayMs).unref(),
  setInterval: (run, delayMs) => setInterval(run, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

configure({ asyncUtilTimeout: 15_000 });
// Replies from a real server arrive when they will, outside any `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ createURL: () => 'carpool://' }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined', granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(async () => false),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
// jest-expo passes for Expo Go, which has no location task.
jest.mock('expo/src/environment/ExpoGo', () => ({
  ...jest.requireActual('expo/src/environment/ExpoGo'),
  isRunningInExpoGo: () => false,
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: () => undefined })),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => undefined })),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK: 'after first unlock',
    getItem: (name: string) => keychain.get(name) ?? null,
    setItem: jest.fn((name: string, value: string) => keychain.set(name, value)),
    deleteItemAsync: async (name: string) => keychain.delete(name),
  };
});
