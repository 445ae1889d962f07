import type { Clock } from '@fdm/agent';
import { randomUUID } from 'expo-crypto';

/** Never settles while React Native has its timers paused. A delay of 0 would not be a timer. */
export function timersRunning(): Promise<void> {
  return clock.sleep(1);
}

export const clock: Clock = {
  now: () => Date.now(),
  random: () => Math.random(),
  uuid: () => randomUUID(),
  sleep: (ms, signal) =>
    new Promise((resolve) => {
      if (signal?.aborted) return resolve();
      const finish = (): void => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', finish);
        resolve();
      };
      const timer = setTimeout(finish, ms);
      signal?.addEventListener('abort', finish);
    }),
};
