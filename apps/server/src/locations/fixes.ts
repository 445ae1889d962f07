import {
  FIX_RETENTION_MS,
  idSchema,
  isPositionFix,
  TRAIL_SPANS_MS,
  type Fix,
  type FixUpload,
  type Page,
  type trailQuery,
} from '@fdm/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database, Scope } from '../db/database.ts';
import type { DeviceRow, FixRow } from '../db/tables.ts';
import type { SignedIn } from '../http/api.ts';
import { cursorTime, mapPage, pageOf, readCursor } from '../http/paging.ts';

const TRAIL_PAGE = 2000;
const trailKey = z.tuple([cursorTime, idSchema]);

function toFix(row: FixRow): Fix {
  return { ...row, takenAt: row.takenAt.toISOString(), receivedAt: row.receivedAt.toISOString() };
}

/** In UTC, times compare as text, and hold no offset or precision that PostgreSQL would refuse. */
function inUtc(fix: FixUpload): FixUpload {
  return /\.\d{3}Z$/.test(fix.takenAt) ? fix : { ...fix, takenAt: new Date(fix.takenAt).toISOString() };
}

function newest(fixes: FixUpload[]): FixUpload | undefined {
  return fixes.reduce((best, fix) => (best && best.takenAt >= fix.takenAt ? best : fix), fixes.at(0));
}

/** What `store_fixes` takes after the company and the device. */
export function batchArguments(now: Date, batch: FixUpload[]): unknown[] {
  const fixes = batch.map(inUtc);
  const best = newest(fixes.filter(isPositionFix));
  const columns = (['id', 'takenAt', 'lat', 'lng', 'accuracyM', 'source', 'mocked'] as const).map(
    // The schema lets no quote, comma or brace through, so the values need no escaping.
    (column) => `{${fixes.map((fix) => fix[column] ?? false).join(',')}}`,
  );
  return [now, newest(fixes)?.takenAt, best?.takenAt, best?.id, ...columns];
}

/** Commits the batch in one round trip, and says what `store_fixes` says. */
export function storeFixes(
  database: Database,
  { principal, now }: SignedIn,
  deviceId: string,
  batch: FixUpload[],
): Promise<boolean | null> {
  return database.call('store_fixes', principal.companyId, deviceId, ...batchArguments(now, batch));
}

export async function findPosition({ db, companyId, now }: Scope, device: DeviceRow): Promise<Fix | null> {
  const { id: deviceId, positionId: id, positionAt: takenAt } = device;
  if (!id || !takenAt || now.getTime() - takenAt.getTime() > FIX_RETENTION_MS) return null;
  const row = await db
    .selectFrom('locationFixes')
    .selectAll()
    .where((eb) => eb.and({ companyId, deviceId, takenAt, id }))
    .executeTakeFirst();
  // A fix sent again with other values keeps its first ones, which may not qualify.
  return row && isPositionFix(row) ? toFix(row) : null;
}

export async function readTrail(
  { db, companyId, now }: Scope,
  deviceId: string,
  { since, cursor }: z.output<typeof trailQuery>,
): Promise<Page<Fix>> {
  const after = readCursor(cursor, trailKey);
  const rows = await db
    .selectFrom('locationFixes')
    .selectAll()
    .where((eb) => eb.and({ companyId, deviceId }))
    .where('takenAt', '>=', new Date(now.getTime() - TRAIL_SPANS_MS[since]))
    .where(after ? sql<boolean>`(taken_at, id) > (${new Date(after[0])}, ${after[1]})` : sql.lit(true))
    .orderBy('takenAt')
    .orderBy('id')
    .limit(TRAIL_PAGE + 1)
    .execute();
  return mapPage(
    pageOf(rows, TRAIL_PAGE, (row) => [row.takenAt.getTime(), row.id]),
    toFix,
  );
}
