import { SECOND_MS } from '@fdm/contract';
import { useSyncExternalStore } from 'react';
import { useConnection } from '@/lib/stores/connection';

const TICK_MS = 10 * SECOND_MS;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let now = 0;

/** One timer for all, so that a long list is drawn again once for each tick and not once for each row. */
function subscribe(listener: () => void): () => void {
  timer ??= setInterval(() => {
    now = Date.now();
    listeners.forEach((notify) => notify());
  }, TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

/** Timers stop while the app is in the background, so an old reading is taken again. */
function read(): number {
  if (Math.abs(Date.now() - now) > TICK_MS) now = Date.now();
  return now;
}

/** The server's time, as last heard, so that a wrong clock here cannot make an old position look fresh. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, read) + useConnection((connection) => connection.skewMs);
}
