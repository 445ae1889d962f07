import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { build } from '../../lib/phone/build';
import { clock } from '../../lib/phone/clock';
import { hardware } from '../../lib/phone/hardware';
import { locator } from '../../lib/phone/locator';
import { notifier, showNoticesWhileOpen } from '../../lib/phone/notifier';
import { prompts } from '../../lib/phone/prompts';
import { serverUrl } from '../../lib/phone/server-url';
import { DeviceControl } from '../../modules/device-control';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
}));

const answerOnce = (call: unknown, value: unknown) => (call as jest.Mock).mockResolvedValueOnce(value);

beforeEach(() => jest.clearAllMocks());

describe('prompts', () => {
  describe.each([
    ['location', Location.requestForegroundPermissionsAsync],
    ['backgroundLocation', Location.requestBackgroundPermissionsAsync],
    ['notifications', Notifications.requestPermissionsAsync],
  ] as const)('%s', (right, ask) => {
    test.each([
      [{ granted: true, canAskAgain: false }, 'asked'],
      [{ granted: false, canAskAgain: true }, 'asked'],
      [{ granted: false, canAskAgain: false }, 'blocked'],
    ])('%j is %s', async (permission, answer) => {
      answerOnce(ask, permission);
      expect(await prompts.request(right)).toBe(answer);
    });
  });

  test.each([
    ['fine', 'asked'],
    ['coarse', 'blocked'],
  ])('precise location answered with %s is %s, though Expo calls both granted', async (accuracy, answer) => {
    answerOnce(Location.requestForegroundPermissionsAsync, {
      granted: true,
      canAskAgain: true,
      android: { accuracy },
    });
    expect(await prompts.request('preciseLocation')).toBe(answer);
  });

  test.each(['admin', 'battery', 'overlay', 'locationSwitch', 'screenLock'] as const)(
    '%s is asked for by the Kotlin module',
    async (right) => {
      expect(await prompts.request(right)).toBe('asked');
      expect(DeviceControl.showPrompt).toHaveBeenCalledWith(right);
    },
  );

  test('a phone with no such Settings page says so in Android’s words', async () => {
    const wrapped =
      "Call to function 'DeviceControl.openSettings' has been rejected.\n→ Caused by: android.content.ActivityNotFoundException: No Activity found";
    jest.mocked(DeviceControl.openSettings).mockRejectedValueOnce(new Error(wrapped));
    await expect(prompts.openSettings('overlay')).rejects.toThrow(
      /^ActivityNotFoundException: No Activity found$/,
    );
  });
});

test.each([
  [undefined, 'https://fake-api.invalid'],
  ['https://fleet.example.com/', 'https://fleet.example.com'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['http://fleet.example.com', 'https://fake-api.invalid'],
  ['not an address', 'https://fake-api.invalid'],
])('provisioned with %s, the server is %s', async (given, expected) => {
  answerOnce(DeviceControl.provisioningExtras, { serverUrl: given });
  expect(await serverUrl()).toBe(expected);
});

test('with no address from the build or from set-up, there is no server', async () => {
  const unset = jest.replaceProperty(build, 'serverUrl', undefined);
  expect(await serverUrl()).toBeNull();
  unset.restore();
});

describe('notifications', () => {
  test('one on a channel that the user turned off is not counted as shown', async () => {
    answerOnce(Notifications.setNotificationChannelAsync, {
      importance: Notifications.AndroidImportance.NONE,
    });
    await expect(notifier.show({ id: '1', title: 'Message', body: 'Hello' })).rejects.toThrow('turned off');
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('an open app shows our notices, and nothing for a silent push', async () => {
    showNoticesWhileOpen();
    const handler = jest.mocked(Notifications.setNotificationHandler).mock.calls[0]![0]!;
    const handle = (title: string | null) =>
      handler.handleNotification({ request: { content: { title } } } as Notifications.Notification);
    expect(await handle('Message')).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
    expect(await handle(null)).toMatchObject({ shouldShowBanner: false, shouldShowList: false });
  });

  test('a push token comes only once its task is registered', async () => {
    jest.mocked(Notifications.registerTaskAsync).mockRejectedValueOnce(new Error('NullPointerException'));
    await expect(notifier.pushToken()).rejects.toThrow();

    answerOnce(Notifications.getExpoPushTokenAsync, { data: 'ExponentPushToken[a]' });
    expect(await notifier.pushToken()).toBe('ExponentPushToken[a]');
    expect(Notifications.registerTaskAsync).toHaveBeenLastCalledWith('fdm.push');
  });

  test('a build with no push never calls Expo’s service', async () => {
    const unset = jest.replaceProperty(build, 'eas', {});
    expect(await notifier.pushToken()).toBeNull();
    expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
    unset.restore();
  });
});

test('a watch that was never started is not stopped, which Expo would refuse', async () => {
  answerOnce(Location.hasStartedLocationUpdatesAsync, false);
  await locator.stopWatching();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test.each([
  [0, 0],
  [0.574, 57],
  [-1, null],
])('a battery level of %d is reported as %s', async (level, percent) => {
  answerOnce(Battery.getBatteryLevelAsync, level);
  expect(await hardware.batteryPct()).toBe(percent);
});

test('a sleep ends on time or when aborted, and leaves no timer', async () => {
  jest.useFakeTimers();
  const stop = new AbortController();
  const ended: string[] = [];
  void clock.sleep(1000).then(() => ended.push('on time'));
  void clock.sleep(9000, stop.signal).then(() => ended.push('aborted'));

  await jest.advanceTimersByTimeAsync(999);
  expect(ended).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  stop.abort();
  await clock.sleep(9000, stop.signal);
  expect(ended).toEqual(['on time', 'aborted']);
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});
