import { ApiError } from '@fdm/contract';
import type { Scope } from '../db/database.ts';
import type { DeviceRow } from '../db/tables.ts';

/** A transaction that holds one device's row, so that nothing else changes it or its commands. */
export interface DeviceScope extends Scope {
  device: DeviceRow;
}

export async function findDevice({ db, companyId }: Scope, id: string, lock = false): Promise<DeviceRow> {
  return db
    .selectFrom('devices')
    .selectAll()
    .where((eb) => eb.and({ companyId, id }))
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

export type DeviceChanges = Partial<
  Omit<DeviceRow, 'companyId' | 'id' | 'labelKey' | 'standing' | 'impaired'>
>;

/** Writes the row and keeps `device` in step with it. An undefined value changes nothing. */
export async function updateDevice(
  { db, companyId, device }: DeviceScope,
  changes: DeviceChanges,
): Promise<void> {
  const row = await db
    .updateTable('devices')
    .set(changes)
    .where((eb) => eb.and({ companyId, id: device.id }))
    .returningAll()
    .executeTakeFirstOrThrow();
  Object.assign(device, row);
}

export function isReleased(device: DeviceRow): boolean {
  return device.retiredAt !== null && !device.held;
}

export function eraseMissed(device: DeviceRow): boolean {
  return device.eraseState === 'failed' || device.eraseState === 'expired';
}

/** Wiping or wiped, whether or not it is also retired. */
export function isErasing(device: DeviceRow): boolean {
  return device.eraseState !== null && !eraseMissed(device);
}
