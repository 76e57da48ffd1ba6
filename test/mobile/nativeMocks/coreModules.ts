import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 30_000});
globalThis.WebSocket = require('ws');
// Node's global agent would reuse a socket of the previous test file, which the server closes while Jest transforms this one.
require('axios').defaults.httpAgent = new (require('node:http').Agent)({keepAlive: false});

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/datetimepicker', () => ({__esModule: true, default: 'DateTimePicker', DateTimePickerAndroid: {open: jest.fn()}}));
jest.mock('expo-sqlite', () => require('../support/memorySqlite'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-font', () => ({useFonts: () => [true, null], isLoaded: () => true, loadAsync: async () => {}}));
jest.mock('expo-localization', () => ({getCalendars: () => [{timeZone: 'America/Chicago'}]}));
jest.mock('expo-linking', () => ({createURL: () => 'repside://', openURL: jest.fn(), openSettings: jest.fn()}));
jest.mock('react-native-nitro-image', () => ({NitroImage: 'NitroImage'}));

// TanStack Form polls for its devtools for five seconds, which keeps a Jest worker from exiting.
jest.mock('@tanstack/devtools-event-client', () => ({
  EventClient: class {
    emit = () => {};
    on = () => () => {};
  },
}));

// FlashList draws no rows without native layout.
jest.mock('@shopify/flash-list', () => ({FlashList: require('react-native').FlatList}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: {HIGH: 6},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({remove: jest.fn()})),
}));
