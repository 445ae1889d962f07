import type { Prompts, Right } from '@fdm/agent';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { DeviceControl } from '../../modules/device-control';
import { withPlainReason } from './system';

type Answer = Awaited<ReturnType<Prompts['request']>>;

function answerOf({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): Answer {
  return granted || canAskAgain ? 'asked' : 'blocked';
}

const RUNTIME_PERMISSIONS: Partial<Record<Right, () => Promise<Answer>>> = {
  location: async () => answerOf(await Location.requestForegroundPermissionsAsync()),

  // Asking again offers the upgrade from approximate. Expo counts approximate as granted and does not say
  // whether Android would offer it once more, so after a refusal only Settings is sure to work.
  async preciseLocation() {
    const { android } = await Location.requestForegroundPermissionsAsync();
    return android?.accuracy === 'fine' ? 'asked' : 'blocked';
  },

  backgroundLocation: async () => answerOf(await Location.requestBackgroundPermissionsAsync()),

  notifications: async () => answerOf(await Notifications.requestPermissionsAsync()),
};

export const prompts: Prompts = {
  async request(right) {
    const ask = RUNTIME_PERMISSIONS[right];
    if (ask) return ask();
    await withPlainReason(DeviceControl.showPrompt(right));
    return 'asked';
  },
  openSettings: (right) => withPlainReason(DeviceControl.openSettings(right)),
  createWorkProfile: (extras) => withPlainReason(DeviceControl.createWorkProfile(extras)),
};
