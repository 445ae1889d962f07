import { MAX_WAIT_S, SECOND_MS } from '@fdm/contract';
import { reasonOf } from './async.ts';
import { retryDelayMs } from './backoff.ts';
import { pullCommands } from './commands/pull.ts';
import type { Ports } from './ports.ts';
import type { Routine } from './routine.ts';
import type { WakeReason } from './types.ts';

/** The server answers at once while any command is unfinished, so such replies are not asked for in a spin. */
const PAUSE_MS = 2 * SECOND_MS;
const FIRST_RETRY_S = 2;
const MAX_RETRY_S = 60;

export interface Listener {
  ports: Ports;
  current(): Promise<Routine | null>;
  wake(reason: WakeReason): Promise<void>;
}

/** The held request for commands. It never waits for a slow command, since an erase may be next. */
export async function listen({ ports, current, wake }: Listener, signal: AbortSignal): Promise<void> {
  const { clock } = ports;
  let failures = 0;
  let seen: string[] = [];

  while (!signal.aborted) {
    try {
      const routine = await current();
      if (!routine?.session.bound) {
        await clock.sleep(PAUSE_MS, signal);
        continue;
      }
      const askedAt = clock.now();
      // After a failure the request is not held, so that the network's return is noticed at once.
      const offer = await pullCommands(routine.session, failures > 0 ? 0 : MAX_WAIT_S, signal);
      const isNews = offer.some(({ id }) => !seen.includes(id));
      const handled = routine.commands.run(offer);
      if (isNews) void handled.then(() => wake('push'));
      else if (failures > 0) void wake('network');

      const hurried = Math.abs(clock.now() - askedAt) < PAUSE_MS;
      if (isNews) await Promise.race([handled, clock.sleep(PAUSE_MS, signal)]);
      else if (hurried && failures === 0) await clock.sleep(PAUSE_MS, signal);
      seen = offer.map(({ id }) => id);
      failures = 0;
    } catch (error) {
      if (signal.aborted) return;
      ports.warn?.('listen', reasonOf(error));
      // A check-in settles whether the phone is offline or has been retired, and queues itself if it must.
      if (++failures === 1) void wake('network');
      await clock.sleep(retryDelayMs(clock, error, failures, FIRST_RETRY_S, MAX_RETRY_S), signal);
    }
  }
}
