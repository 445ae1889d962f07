import { HOUR_MS, type AuditAction, type LocationAccess, type Page } from '@fdm/contract';
import { sql } from 'kysely';
import { about, recordEvent } from '../audit/events.ts';
import { readEvents, type PageQuery } from '../audit/log.ts';
import type { Scope } from '../db/database.ts';
import type { DeviceRow } from '../db/tables.ts';
import { takeTurn } from '../db/turns.ts';
import { mapPage } from '../http/paging.ts';

/** Goes with every reply that shows a manager coordinates. Views by one manager within an hour count once. */
export async function recordView(scope: Scope, device: DeviceRow): Promise<void> {
  const { db, companyId, actorId, now } = scope;
  // Device detail asks for the position and the trail at the same moment.
  await takeTurn(db, `view ${device.id} ${actorId}`);
  const recent = await db
    .selectFrom('auditEvents')
    .select('id')
    .where((eb) => eb.and({ companyId, deviceId: device.id, actorId, action: 'location.viewed' }))
    .where('at', '>', new Date(now.getTime() - HOUR_MS))
    .executeTakeFirst();
  if (!recent) await recordEvent(scope, { action: 'location.viewed', ...about(device) });
}

const KINDS: Partial<Record<AuditAction, LocationAccess['kind']>> = {
  'location.viewed': 'viewed',
  'device.lost': 'marked_lost',
};

export async function readLocationAccess(
  scope: Scope,
  deviceId: string,
  query: PageQuery,
): Promise<Page<LocationAccess>> {
  // The locate that lost mode sends is already told as `marked_lost`.
  const concernsLocation = sql<boolean>`e.device_id = ${deviceId} AND (action IN (${sql.join(Object.keys(KINDS))})
    OR (action = 'command.issued' AND detail = '{"type": "locate"}'))`;
  return mapPage(await readEvents(scope, query, concernsLocation), ({ at, actorName, action }) => ({
    at,
    managerName: actorName ?? 'The platform operator',
    kind: KINDS[action] ?? 'requested',
  }));
}
