// Stand-ins for Expo's libraries and the Kotlin module, answered by a simulated phone. Each keeps the habits of
// the real one that an adapter could get wrong.
import type { Ports, Reading } from '@fdm/agent';
import { create, type AxiosAdapter, type CreateAxiosDefaults } from 'axios';
import type { LocationObject, LocationOptions, LocationTaskOptions } from 'expo-location';
import { LocationAccuracy } from 'expo-location/build/Location.types';
import type { NotificationRequestInput } from 'expo-notifications';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';

export function toLocation({ lat, lng, accuracyM, timestamp, mocked }: Reading): LocationObject {
  const unknown = { altitude: 0, altitudeAccuracy: 0, heading: 0, speed: 0 };
  return {
    coords: { latitude: lat, longitude: lng, accuracy: accuracyM ?? 0, ...unknown },
    timestamp,
    mocked,
  };
}

export function expoLocation({ locator }: Ports) {
  return {
    Accuracy: LocationAccuracy,
    async getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog = true }: LocationOptions) {
      if (mayShowUserSettingsDialog) throw new Error('The current activity is no longer available');
      return toLocation(await locator.current(accuracy === LocationAccuracy.High ? 'high' : 'balanced'));
    },
    async getLastKnownPositionAsync({ maxAge = Infinity }) {
      const reading = await locator.lastKnown(maxAge);
      return reading && toLocation(reading);
    },
    async startLocationUpdatesAsync(_task: string, options: LocationTaskOptions) {
      if (options.foregroundService)
        throw new Error('Foreground service cannot be started from the background');
      await locator.watchMovement(options.distanceInterval ?? 100);
    },
    hasStartedLocationUpdatesAsync: async () => true,
    stopLocationUpdatesAsync: () => locator.stopWatching(),
  };
}

export function expoNotifications({ notifier }: Ports) {
  return {
    AndroidImportance,
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async (_id: string, channel: object) => channel,
    scheduleNotificationAsync: ({ identifier, content }: NotificationRequestInput) =>
      notifier.show({ id: identifier!, title: content.title!, body: content.body! }),
    registerTaskAsync: async () => null,
    async getExpoPushTokenAsync() {
      const data = await notifier.pushToken();
      if (!data) throw new Error('E_REGISTRATION_FAILED');
      return { type: 'expo', data };
    },
  };
}

export function asyncStorage({ store }: Ports) {
  return {
    getItem: store.get,
    multiSet: (entries: [string, string][]) => store.set(Object.fromEntries(entries)),
    multiRemove: store.remove,
  };
}

export function expoSecureStore({ secrets }: Ports) {
  const checked = (key: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    return key;
  };
  return {
    getItemAsync: async (key: string) => secrets.get(checked(key)),
    setItemAsync: async (key: string, value: string) => secrets.set(checked(key), value),
    deleteItemAsync: async (key: string) => secrets.remove(checked(key)),
  };
}

/** Expo wraps whatever Kotlin throws. */
export function kotlinSystem({ system }: Ports) {
  return Object.fromEntries(
    Object.entries(system).map(([name, call]: [string, (...args: unknown[]) => Promise<unknown>]) => [
      name,
      (...args: unknown[]) =>
        call(...args).catch(({ message }: Error) => {
          const cause = message.includes('Exception') ? `java.lang.${message}` : message;
          throw new Error(
            `Call to function 'DeviceControl.${name}' has been rejected.\n→ Caused by: ${cause}`,
          );
        }),
    ]),
  );
}

/** The real axios, with the phone's radio in place of XMLHttpRequest. */
export function axiosOver({ transport }: Ports) {
  const adapter: AxiosAdapter = async (config) => {
    const { status, body, retryAfterS } = await transport({
      method: config.method === 'get' ? 'GET' : 'POST',
      url: config.url!,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      body: config.data && JSON.parse(config.data),
      timeoutMs: config.timeout || Infinity,
      signal: config.signal as AbortSignal | undefined,
    });
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    return { status, statusText: '', data, headers: { 'retry-after': retryAfterS?.toString() }, config };
  };
  return { create: (defaults: CreateAxiosDefaults) => create({ ...defaults, adapter }) };
}
