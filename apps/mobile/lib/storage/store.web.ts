import type { Store } from '@fdm/agent';

/** Ends with the tab, so that a shared computer keeps nothing of the fleet. */
export const store: Store = {
  get: async (key) => sessionStorage.getItem(key),
  set: async (entries) =>
    Object.entries(entries).forEach(([key, value]) => sessionStorage.setItem(key, value)),
  remove: async (keys) => keys.forEach((key) => sessionStorage.removeItem(key)),
};
