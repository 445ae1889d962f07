import type { AuditAction, AuditEvent } from '@fdm/contract';
import type { Scope } from '../db/database.ts';
import type { DeviceRow } from '../db/tables.ts';

export interface NewEvent {
  action: AuditAction;
  targetId: string;
  targetLabel?: string;
  deviceId?: string;
  detail?: AuditEvent['detail'];
}

/** Written in the action's own transaction, so that both commit or neither does. */
export async function recordEvent({ db, companyId, actorId, now }: Scope, event: NewEvent): Promise<void> {
  await db
    .insertInto('auditEvents')
    .values({ ...event, companyId, actorId, at: now })
    .execute();
}

export function about(device: DeviceRow): Pick<NewEvent, 'targetId' | 'targetLabel' | 'deviceId'> {
  return { targetId: device.id, targetLabel: device.ownerLabel, deviceId: device.id };
}
