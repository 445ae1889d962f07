import {
  CHECK_IN_INTERVAL_S,
  distanceM,
  isPositionFix,
  MAX_FIX_BATCH,
  MINUTE_MS,
  MOVEMENT_M,
  SECOND_MS,
} from '@fdm/contract';
import type { Reading } from '../ports.ts';
import type { Session } from '../session.ts';
import type { BufferedFix, State } from '../storage/schema.ts';
import { likelyTime } from './clock-sync.ts';

/** `fresh` is a reading that Android made on request, and so at this moment. */
export type Sample = Reading & { fresh?: true };

type Recent = State['recentReadings'][number];

/** Covers an hour of movement delivered a second time. */
const RECENT_READINGS = 64;

function isWellFormed({ lat, lng, accuracyM, timestamp }: Reading): boolean {
  return [lat, lng, accuracyM ?? 0, new Date(timestamp).getTime()].every(Number.isFinite);
}

function summarise({ lat, lng, timestamp, accuracyM, mocked }: Reading): Recent {
  return { lat, lng, timestamp, usable: isPositionFix({ accuracyM: accuracyM ?? 0, mocked }) };
}

function isRepeat(reading: Recent, recent: Recent[]): boolean {
  return recent.some(
    ({ timestamp, lat, lng }) =>
      timestamp === reading.timestamp && lat === reading.lat && lng === reading.lng,
  );
}

/** A watch that has lost its options reports every few seconds, and would flush real history from the buffer. */
function addsNothing(reading: Recent, recent: Recent[]): boolean {
  const gap = (other: Recent): number => Math.abs(other.timestamp - reading.timestamp);
  const nearest = recent.reduce<Recent | null>(
    (best, other) => (best && gap(best) < gap(other) ? best : other),
    null,
  );
  if (!nearest || gap(nearest) >= CHECK_IN_INTERVAL_S * SECOND_MS) return false;
  return distanceM(nearest, reading) < MOVEMENT_M / 2 && (nearest.usable || !reading.usable);
}

/** Android can hand over a reading that it cached before this phone was enrolled. */
function predatesEnrolment(takenAt: number, now: number, { enrolledAt }: State): boolean {
  return now >= enrolledAt && takenAt < enrolledAt - MINUTE_MS;
}

function stamp(id: string, reading: Reading, takenAt: number, now: number): BufferedFix {
  const { lat, lng, accuracyM, mocked } = reading;
  const fix = { id, lat, lng, accuracyM: accuracyM ?? 0, takenAt: new Date(takenAt).toISOString() };
  return { fix: { ...fix, source: 'fused', ...(mocked && { mocked }) }, stampedAt: now };
}

/** Keeps the readings that are news, and returns them. Past 500 fixes the oldest are dropped and counted. */
export async function bufferReadings(
  session: Session,
  readings: Sample[],
  origin: 'asked' | 'watch',
): Promise<BufferedFix['fix'][]> {
  const added: BufferedFix[] = [];
  await session.note((state) => {
    if (!session.collecting) return {};
    const now = session.now();
    const recent = [...state.recentReadings];
    let lastFixAt = state.lastFixAt !== null && state.lastFixAt <= now ? state.lastFixAt : null;

    for (const reading of readings.filter(isWellFormed).sort((a, b) => a.timestamp - b.timestamp)) {
      const summary = summarise(reading);
      const otherwise = reading.fresh ? now : reading.timestamp;
      const takenAt = Math.round(likelyTime(reading.timestamp + state.clockOffsetMs, otherwise, now));
      if (isRepeat(summary, recent) || predatesEnrolment(takenAt, now, state)) continue;
      if (origin === 'watch' && addsNothing(summary, recent)) continue;
      recent.push(summary);
      added.push(stamp(session.ports.clock.uuid(), reading, takenAt, now));
      lastFixAt = Math.max(lastFixAt ?? -Infinity, Math.min(takenAt, now));
    }
    if (added.length === 0) return {};

    const fixes = [...state.fixes, ...added];
    return {
      fixes: fixes.slice(-MAX_FIX_BATCH),
      droppedFixes: state.droppedFixes + Math.max(0, fixes.length - MAX_FIX_BATCH),
      recentReadings: recent.slice(-RECENT_READINGS),
      lastFixAt,
    };
  });
  return added.map(({ fix }) => fix);
}
