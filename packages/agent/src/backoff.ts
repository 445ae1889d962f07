import { CHECK_IN_INTERVAL_S, SECOND_MS } from '@fdm/contract';
import { retryAfterS } from './http.ts';
import type { Clock } from './ports.ts';
import type { Backoff } from './storage/schema.ts';

const MAX_DELAY_S = CHECK_IN_INTERVAL_S;

/** Doubles with each failure. The jitter keeps a fleet that failed together from retrying together. */
export function retryDelayMs(
  clock: Clock,
  error: unknown,
  failures: number,
  firstS: number,
  maxS: number,
): number {
  const askedS = retryAfterS(error);
  const delayS =
    askedS === undefined
      ? Math.min(firstS * 2 ** (failures - 1), maxS) * (0.5 + clock.random() / 2)
      : Math.min(Math.max(askedS, 1) * (1 + clock.random() / 2), MAX_DELAY_S);
  return Math.round(delayS * SECOND_MS);
}

export function backOff(clock: Clock, previous: Backoff | null, error: unknown): Backoff {
  const failures = (previous?.failures ?? 0) + 1;
  const from = clock.now();
  const until = from + retryDelayMs(clock, error, failures, 60, MAX_DELAY_S);
  return { failures, from, until, asked: retryAfterS(error) !== undefined };
}

/**
 * `urgent` is a person or a command waiting. A `routine` wake may be the network's return, so it waits only
 * when the server asked it to. A `frequent` one comes every minute on a moving phone.
 */
export type Urgency = 'urgent' | 'routine' | 'frequent';

export function mustWait(clock: Clock, backoff: Backoff | null, urgency: Urgency): boolean {
  if (!backoff || urgency === 'urgent') return false;
  const now = clock.now();
  return (backoff.asked || urgency === 'frequent') && backoff.from <= now && now < backoff.until;
}
