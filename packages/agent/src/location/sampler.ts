import { CHECK_IN_INTERVAL_S, MINUTE_MS, MOVEMENT_M, SECOND_MS } from '@fdm/contract';
import { SYSTEM_CALL_MS, tolerate, within } from '../async.ts';
import { canLocateInBackground, hasLocationPermission } from '../phone/policy.ts';
import type { SystemFacts } from '../ports.ts';
import type { Session } from '../session.ts';
import type { WakeReason } from '../types.ts';
import { bufferReadings, type Sample } from './buffer.ts';

const FIX_TIMEOUT_MS = 25 * SECOND_MS;

/** A fresh reading or, failing that, Android's last one with its own time. Null when there is neither. */
export async function takeReading({ ports }: Session, accuracy: 'balanced' | 'high'): Promise<Sample | null> {
  const { clock, locator } = ports;
  const fresh = await tolerate(ports, 'fix', within(clock, FIX_TIMEOUT_MS, locator.current(accuracy)));
  if (fresh) return { ...fresh, fresh: true };
  const cached = within(clock, SYSTEM_CALL_MS, locator.lastKnown(CHECK_IN_INTERVAL_S * SECOND_MS));
  return (await tolerate(ports, 'last known fix', cached)) ?? null;
}

/** The next tick is a whole interval away, so a tick skips its fix only when there has just been one. */
function isFixDue(session: Session, reason: WakeReason): boolean {
  const { lastFixAt, fixIntervalS } = session.state;
  if (lastFixAt === null) return true;
  const age = session.now() - lastFixAt;
  return age < 0 || age >= (reason === 'tick' || reason === 'manual' ? MINUTE_MS : fixIntervalS * SECOND_MS);
}

/** The timed half of sampling: every 15 minutes, or every 2 when lost. */
export async function sampleIfDue(session: Session, facts: SystemFacts, reason: WakeReason): Promise<void> {
  const inFront = reason === 'foreground' || reason === 'manual';
  const allowed = inFront ? hasLocationPermission(facts) : canLocateInBackground(facts);
  if (!session.collecting || !allowed || !facts.locationEnabled || !isFixDue(session, reason)) return;
  const lost = session.state.fixIntervalS < CHECK_IN_INTERVAL_S;
  const reading = await takeReading(session, lost ? 'high' : 'balanced');
  if (reading) await bufferReadings(session, [reading], 'asked');
}

/**
 * The 200 m half. A watch loses its options when the process restarts, and is never placed if location is off
 * at that moment, so it is issued again in each process and when location comes back. No more often than
 * that: issuing it can yield a reading, which wakes the agent, which would issue it again.
 */
export async function keepWatching(session: Session, facts: SystemFacts): Promise<void> {
  const { clock, locator } = session.ports;
  const possible = session.collecting && canLocateInBackground(facts) && facts.locationEnabled;
  const watchedIn = possible ? facts.processId : null;
  if (session.state.watchedIn === watchedIn) return;
  if (!possible) {
    await tolerate(session.ports, 'stop watching', within(clock, SYSTEM_CALL_MS, locator.stopWatching()));
    return session.save(() => ({ watchedIn }));
  }
  await session.save(() => ({ watchedIn }));
  try {
    await within(clock, SYSTEM_CALL_MS, locator.watchMovement(MOVEMENT_M));
  } catch (error) {
    await session.save(() => ({ watchedIn: null }));
    throw error;
  }
}
