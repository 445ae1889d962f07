import { tell } from './output.ts';

export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Under the 30 s after which common supervisors kill. */
const DRAIN_LIMIT_MS = 25_000;

/**
 * Keeps a service up until a signal, then closes it. A signal that comes while it is starting waits for that.
 * Repeats are ignored, because one Ctrl-C arrives from both the terminal and npm.
 */
export async function runUntilSignal(start: () => Promise<{ close(): Promise<void> }>): Promise<void> {
  const signalled = new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
  void signalled.then(() => setTimeout(giveUp, DRAIN_LIMIT_MS).unref());
  const service = await start();
  await signalled;
  await service.close();
}

function giveUp(): void {
  tell('error: The server did not stop in time, so what was still open is cut off.');
  process.exit(1);
}
