import { FIX_FUTURE_SLACK_MS, MINUTE_MS, SECOND_MS } from '@fdm/contract';
import type { BufferedFix, State } from '../storage/schema.ts';

/** Smaller differences are the network's delay, not the clock's error. */
const TOLERANCE_MS = 2 * SECOND_MS;

/** Whether a reading of the corrected clock can have been made between two readings of the server's. */
function isBetween(time: number, from: number, to: number): boolean {
  return time >= from - MINUTE_MS && time <= to + FIX_FUTURE_SLACK_MS - MINUTE_MS;
}

/** Whether a time is so close to the server's last word that no change of the phone's clock can matter. */
export function isVouchedFor(state: State, time: number | null): boolean {
  if (time === null) return true;
  return state.clockSyncedAt !== null && isBetween(time, state.clockSyncedAt, state.clockSyncedAt);
}

/**
 * Takes the server's time. Every fix stamped since the last time must have been stamped between the two; if
 * not, the phone's clock was changed meanwhile, and the server would refuse or misplace the fix. Such a fix
 * has never been sent, so moving it cannot make a duplicate.
 */
export function syncClock(state: State, serverTime: number, phoneTime: number): Partial<State> {
  const error = serverTime - (phoneTime + state.clockOffsetMs);
  const from = state.clockSyncedAt ?? state.enrolledAt;
  const to = Math.max(from, serverTime);
  let { lastFixAt } = state;
  let previous = from;

  const settle = ({ fix, stampedAt }: BufferedFix): BufferedFix => {
    if (stampedAt === null) return { fix, stampedAt };
    // After several changes the true time is lost. The earliest possible one never makes a fix look fresh.
    previous = [stampedAt, stampedAt + error].find((time) => isBetween(time, from, to)) ?? previous;
    if (previous === stampedAt) return { fix, stampedAt: null };
    lastFixAt = Date.parse(fix.takenAt) + previous - stampedAt;
    return { fix: { ...fix, takenAt: new Date(lastFixAt).toISOString() }, stampedAt: null };
  };
  const fixes = state.fixes.some(({ stampedAt }) => stampedAt !== null)
    ? state.fixes.map(settle)
    : state.fixes;

  return {
    fixes,
    lastFixAt,
    clockSyncedAt: serverTime,
    clockOffsetMs: state.clockOffsetMs + (Math.abs(error) > TOLERANCE_MS ? error : 0),
  };
}
