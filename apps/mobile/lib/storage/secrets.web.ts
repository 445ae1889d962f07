import type { Secrets } from '@fdm/agent';
import { store } from './store';

/** A browser has no keystore, so secrets share the storage that ends with the tab. */
export const secrets: Secrets = {
  get: (key) => store.get(key),
  set: (key, value) => store.set({ [key]: value }),
  remove: (key) => store.remove([key]),
};
