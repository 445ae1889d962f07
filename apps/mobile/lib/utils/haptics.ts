import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

export function confirmByTouch(): void {
  // A phone with no vibrator rejects.
  if (Platform.OS !== 'web') notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
