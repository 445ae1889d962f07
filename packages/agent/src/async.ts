import { SECOND_MS } from '@fdm/contract';
import type { Clock, Ports } from './ports.ts';

/** A system call that takes this long is not going to answer. */
export const SYSTEM_CALL_MS = 10 * SECOND_MS;

export function reasonOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Stops waiting after `ms`. The work itself goes on, since Android's calls cannot be cancelled. */
export async function within<T>(clock: Clock, ms: number, work: Promise<T>): Promise<T> {
  const timer = new AbortController();
  const timeout = clock.sleep(ms, timer.signal).then(() => {
    if (timer.signal.aborted) return work;
    throw new Error(`No answer within ${ms / SECOND_MS} s`);
  });
  try {
    return await Promise.race([work, timeout]);
  } finally {
    timer.abort();
  }
}

/** For a step whose failure must not stop the steps after it. Gives undefined when it failed. */
export async function tolerate<T>(ports: Ports, step: string, work: Promise<T>): Promise<T | undefined> {
  try {
    return await work;
  } catch (error) {
    ports.warn?.(step, reasonOf(error));
    return undefined;
  }
}

/** `tolerate`, for a step that gives no value. */
export async function succeeds(ports: Ports, step: string, work: Promise<void>): Promise<boolean> {
  return (
    (await tolerate(
      ports,
      step,
      work.then(() => true),
    )) ?? false
  );
}

/**
 * Runs `work` one call at a time. Callers that arrive during a run share the single run that follows it,
 * because the one under way may have started before their news.
 */
export function coalesce<T>(work: () => Promise<T>): () => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<T> | null = null;
  return () => {
    if (waiting) return waiting;
    const run = last.then(() => {
      waiting = null;
      return work();
    });
    waiting = run;
    last = run.catch(() => undefined);
    return run;
  };
}
