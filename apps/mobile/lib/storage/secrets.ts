import type { Secrets } from '@fdm/agent';
import * as SecureStore from 'expo-secure-store';

/** Asks for no authentication, so that the agent can read its credential while the screen is locked. */
export const secrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key),
  set: (key, value) => SecureStore.setItemAsync(key, value),
  remove: (key) => SecureStore.deleteItemAsync(key),
};
