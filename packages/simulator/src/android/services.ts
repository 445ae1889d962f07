import type { Hardware, Notifier, Secrets, Store } from '@fdm/agent';
import { forever, type Machine } from './machine.ts';
import { ANDROID_VERSIONS } from './state.ts';

const MAX_VALUE_CHARS = 2 * 1024 * 1024;
const MAX_STORE_CHARS = 6 * 1024 * 1024;
const MAX_NOTIFICATIONS = 24;
const BROKEN = 'unable to open database file';

export function store({ state, faults }: Machine): Store {
  return {
    async get(key) {
      if (faults.storageBroken) throw new Error(BROKEN);
      const value = state.store[key] ?? null;
      if (value && value.length > MAX_VALUE_CHARS) throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    async set(entries) {
      if (faults.storageBroken) throw new Error(BROKEN);
      const next = { ...state.store, ...entries };
      const size = Object.values(next).reduce((sum, value) => sum + value.length, 0);
      if (faults.storageFull || size > MAX_STORE_CHARS) throw new Error('database or disk is full');
      state.store = next;
    },
    async remove(keys) {
      state.store = Object.fromEntries(Object.entries(state.store).filter(([key]) => !keys.includes(key)));
    },
  };
}

export function secrets({ state, faults }: Machine): Secrets {
  return {
    async get(key) {
      if (!faults.secretReadFailures) return state.secrets[key] ?? null;
      faults.secretReadFailures--;
      throw new Error('Keystore operation failed');
    },
    async set(key, value) {
      if (faults.storageFull) throw new Error('Could not write the value to SecureStore');
      state.secrets[key] = value;
    },
    async remove(key) {
      Reflect.deleteProperty(state.secrets, key);
    },
  };
}

export function notifier({ state, faults }: Machine): Notifier {
  return {
    // Without the permission Android takes the notification and shows nothing.
    async show(notice) {
      if (!state.granted.notifications) return;
      const others = state.notifications.filter(({ id }) => id !== notice.id);
      state.notifications = [notice, ...others].slice(0, MAX_NOTIFICATIONS);
    },
    pushToken: async () => (faults.pushTokenHangs ? forever<null>() : state.pushToken),
  };
}

export function hardware({ state }: Machine): Hardware {
  return {
    model: state.model,
    osVersion: ANDROID_VERSIONS[state.apiLevel] ?? String(state.apiLevel),
    batteryPct: async () => state.batteryPct,
  };
}
