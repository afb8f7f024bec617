import { device, realFetch } from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@legendapp/list/react-native', () => jest.requireActual('./laid-out-list'));
jest.mock('expo-calendar/legacy', () => jest.requireActual('./device').calendar);
jest.mock('expo-crypto', () => jest.requireActual('./device').expoCrypto);
jest.mock('expo-file-system', () => jest.requireActual('./photo-device').fileSystem);
jest.mock('expo-image-manipulator', () => jest.requireActual('./photo-device').manipulator);
jest.mock('expo-image-picker', () => jest.requireActual('./photo-device').picker);
jest.mock('expo-network', () => jest.requireActual('./device').network);
jest.mock('expo-notifications', () => jest.requireActual('./device').notifications);
jest.mock('expo-secure-store', () => jest.requireActual('./device').secureStore);

// The wording is that of Expo's fetch on a phone without a signal.
globalThis.fetch = (...request) =>
  device.connected ? realFetch(...request) : Promise.reject(new Error('fetch failed: offline'));
