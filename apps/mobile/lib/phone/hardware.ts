import type { Hardware } from '@fdm/agent';
import { getBatteryLevelAsync } from 'expo-battery';
import { modelName, osVersion } from 'expo-device';

export const hardware: Hardware = {
  model: modelName || 'Android phone',
  osVersion: osVersion || 'unknown',
  async batteryPct() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
};
