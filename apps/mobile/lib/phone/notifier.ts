import type { Notifier } from '@fdm/agent';
import * as Notifications from 'expo-notifications';
import { build } from './build';

/** Phones hold this name across updates, so it cannot change. */
export const PUSH_TASK = 'fdm.push';

const CHANNEL = 'commands';

export const notifier: Notifier = {
  async show({ id, title, body }) {
    const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Messages and actions from your company',
      importance: Notifications.AndroidImportance.HIGH,
    });
    // Android would drop the notification without a word, and the manager would be told that it was shown.
    if (channel?.importance === Notifications.AndroidImportance.NONE) {
      throw new Error('These notifications are turned off');
    }
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { channelId: CHANNEL },
    });
  },

  async pushToken() {
    const { projectId } = build.eas;
    if (!projectId) return null;
    // First, so that the server never holds a token whose pushes would wake nothing.
    await Notifications.registerTaskAsync(PUSH_TASK);
    return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
  },
};

/** Expo hides notifications while the app is open. Ours are shown; a silent push has nothing to show. */
export function showNoticesWhileOpen(): void {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      const show = Boolean(request.content.title);
      return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false };
    },
  });
}
