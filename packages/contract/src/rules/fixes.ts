import { FIX_FUTURE_SLACK_MS, FIX_RETENTION_MS, POSITION_ACCURACY_M, SECOND_MS } from '../constants.ts';
import { fixUploadSchema, type FixesReply, type FixUpload } from '../schemas/locations.ts';
import { fixIntervalS } from './state.ts';

function faultOf(fix: FixUpload, now: number): string | null {
  const age = now - Date.parse(fix.takenAt);
  if (age < -FIX_FUTURE_SLACK_MS) return 'takenAt: more than 5 minutes ahead';
  if (age > FIX_RETENTION_MS) return 'takenAt: more than 30 days old';
  if (fix.lat === 0 && fix.lng === 0) return 'lat, lng: 0,0 is what a receiver with no fix reports';
  return null;
}

/** Splits an uploaded batch into the fixes to store and the reasons for refusing the rest. */
export function sortOutFixes(
  batch: readonly unknown[],
  now: number,
  schema = fixUploadSchema,
): { good: FixUpload[]; rejected: FixesReply['rejected'] } {
  const good: FixUpload[] = [];
  const rejected: FixesReply['rejected'] = [];
  batch.forEach((item, index) => {
    const { data, error } = schema.safeParse(item);
    const reason = data
      ? faultOf(data, now)
      : error.issues.map((issue) => `${issue.path.join('.') || 'fix'}: ${issue.message}`).join('; ');
    if (reason) rejected.push({ index, reason });
    else if (data) good.push(data);
  });
  return { good, rejected };
}

/** Whether a fix may be shown as where the phone is. Android gives 0 for an unknown accuracy. */
export function isPositionFix(fix: Pick<FixUpload, 'accuracyM' | 'mocked'>): boolean {
  return !fix.mocked && fix.accuracyM > 0 && fix.accuracyM <= POSITION_ACCURACY_M;
}

/** Three missed fixes: one or two are ordinary on a dozing phone. */
export function isPositionStale(takenAt: number, lost: boolean, now: number): boolean {
  return now - takenAt > 3 * fixIntervalS(lost) * SECOND_MS;
}

export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

export function distanceM(from: Point, to: Point): number {
  const radians = Math.PI / 180;
  const haversine =
    Math.sin(((to.lat - from.lat) * radians) / 2) ** 2 +
    Math.cos(from.lat * radians) *
      Math.cos(to.lat * radians) *
      Math.sin(((to.lng - from.lng) * radians) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
