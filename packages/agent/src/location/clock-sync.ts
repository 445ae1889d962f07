import { DAY_MS, FIX_FUTURE_SLACK_MS, MINUTE_MS, SECOND_MS } from '@fdm/contract';
import type { BufferedFix, State } from '../storage/schema.ts';

/** Smaller differences are the network's delay, not the clock's error. */
const TOLERANCE_MS = 2 * SECOND_MS;

/** Whether a reading of the corrected clock can have been made between two readings of the server's. */
function isBetween(time: number, from: number, to: number): boolean {
  return time >= from - MINUTE_MS && time <= to + FIX_FUTURE_SLACK_MS - MINUTE_MS;
}

/** Whether a stamp is so close to the server's last word that its fix may be sent without asking the time. */
export function isVouchedFor({ clockSyncedAt }: State, stamp: number | null): boolean {
  return stamp === null || (clockSyncedAt !== null && isBetween(stamp, clockSyncedAt, clockSyncedAt));
}

/**
 * Android dates a reading by the phone's clock or by the satellites', and does not say which. Only the first
 * needs correcting, so a reading that is current just as it stands, and not once corrected, is left alone.
 */
export function likelyTime(corrected: number, uncorrected: number, now: number): number {
  const isCurrent = (time: number): boolean => Math.abs(now - time) <= MINUTE_MS;
  return isCurrent(uncorrected) && !isCurrent(corrected) ? uncorrected : corrected;
}

/** A clock that was put forward leaves the widest gap between its readings; one put back, the narrowest. */
function gapOfChange(readings: number[], error: number): number {
  const gaps = readings.slice(1).map((time, index) => (time - (readings[index] ?? time)) * -Math.sign(error));
  return gaps.indexOf(Math.max(...gaps));
}

/**
 * Mends the fixes stamped since the server last gave its time, in case the phone's clock was changed meanwhile.
 * Otherwise the server would refuse them, or show an old one as the newest. Only fixes that cannot have been
 * sent are moved, so this never makes a duplicate.
 */
function settleFixes(state: State, serverTime: number, error: number): BufferedFix[] {
  const stamps = state.fixes.flatMap(({ stampedAt }) => stampedAt ?? []);
  if (stamps.length === 0) return state.fixes;
  let previous = state.clockSyncedAt ?? state.enrolledAt;
  const latest = Math.max(previous, serverTime);
  let beforeChange =
    Math.abs(error) > MINUTE_MS ? gapOfChange([previous, ...stamps, serverTime - error], error) : Infinity;

  return state.fixes.map(({ fix, stampedAt }) => {
    if (stampedAt === null) return { fix, stampedAt };
    const guesses = beforeChange-- > 0 ? [stampedAt, stampedAt + error] : [stampedAt + error, stampedAt];
    if (isVouchedFor(state, stampedAt)) return { fix, stampedAt: null };
    // After several changes neither guess may fit, and the earliest time that does is the safest.
    previous = guesses.find((time) => isBetween(time, previous, latest)) ?? previous;
    const corrected = Date.parse(fix.takenAt) + previous - stampedAt;
    const asRead = Date.parse(fix.takenAt) - state.clockOffsetMs;
    const possible = isBetween(corrected, previous - DAY_MS, latest);
    const takenAt = new Date(possible ? likelyTime(corrected, asRead, previous) : asRead).toISOString();
    return { fix: { ...fix, takenAt }, stampedAt: null };
  });
}

/** Takes the time from a reply that arrived at `phoneTime`. */
export function syncClock(state: State, serverTime: number, phoneTime: number): Partial<State> {
  const error = serverTime - (phoneTime + state.clockOffsetMs);
  const fixes = settleFixes(state, serverTime, error);
  const [stamped, settled] = [state.fixes.at(-1)?.fix.takenAt, fixes.at(-1)?.fix.takenAt];
  return {
    fixes,
    lastFixAt: settled && settled !== stamped ? Date.parse(settled) : state.lastFixAt,
    clockSyncedAt: serverTime,
    clockOffsetMs: state.clockOffsetMs + (Math.abs(error) > TOLERANCE_MS ? error : 0),
  };
}
