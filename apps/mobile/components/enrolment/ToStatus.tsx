import { router, useFocusEffect } from 'expo-router';

/** Returns to the Status that is already open, if one is. A redirect would stack a second on top of it. */
export function toStatus(): void {
  router.dismissTo('/status');
}

export function ToStatus(): null {
  useFocusEffect(toStatus);
  return null;
}
