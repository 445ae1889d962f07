import type { Store } from '@fdm/agent';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const store: Store = {
  get: (key) => AsyncStorage.getItem(key),
  // Android runs each `multiSet` as one transaction.
  set: (entries) => AsyncStorage.multiSet(Object.entries(entries)),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
