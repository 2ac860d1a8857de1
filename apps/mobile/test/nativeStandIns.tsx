// Stand-ins for the native halves of libraries, so that the app's own phone code runs under Jest.
import { act, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// Animations, lists and Redux's batches update the screen from timers, which React must be told of in a test.
const startTimer = setTimeout;
globalThis.setTimeout = (task, ms, ...args) => startTimer(() => void act(() => void task(...args)), ms);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-sqlite/kv-store', () => require('./memoryStore').memoryStore());
jest.mock('expo-image-picker', () => require('./imagePicker').imagePicker);
jest.mock('expo-image-manipulator', () => require('./imagePicker').imageManipulator);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { serverUrl: 'http://127.0.0.1:1', hasAndroidMapsKey: true } },
}));
jest.mock('lottie-react-native', () => 'Lottie');
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');
jest.mock('react-content-loader/native', () => ({
  __esModule: true,
  default: 'Shimmer',
  Circle: 'Circle',
  Rect: 'Rect',
}));

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { jsx } = require('react/jsx-runtime');
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return jsx('MapView', this.props);
    }
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polygon: 'Polygon', Circle: 'Circle' };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

jest.mock('expo-secure-store', () => {
  const held = new Map();
  return {
    getItemAsync: jest.fn(async (key) => held.get(key) ?? null),
    setItemAsync: async (key, value) => void held.set(key, value),
    deleteItemAsync: async (key) => void held.delete(key),
  };
});
jest.mock('expo-crypto', () => ({
  getRandomBytes: (count) => new Uint8Array(require('node:crypto').randomBytes(count)),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true, hide: () => {} }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-IE', decimalSeparator: '.' }],
  getCalendars: () => [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }],
}));
jest.mock('expo-location', () => ({
  Accuracy: { Low: 2, High: 4 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  enableNetworkProviderAsync: jest.fn(async () => {}),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  scheduleNotificationAsync: jest.fn(async () => ''),
  cancelScheduledNotificationAsync: jest.fn(async () => {}),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  setNotificationChannelAsync: jest.fn(async () => {}),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => false),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
