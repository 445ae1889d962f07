// Lets any screen be imported. A test that cares what one of these does gives it answers of its own.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: require('./app-config').appConfig() },
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: require('expo-notifications/build/NotificationChannelManager.types').AndroidImportance,
  getExpoPushTokenAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock('../../modules/device-control', () => ({
  DeviceControl: {
    provisioningExtras: jest.fn(async () => ({})),
    showPrompt: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
    createWorkProfile: jest.fn(async () => true),
  },
}));
