import { about, recordEvent } from '../audit/events.ts';
import type { Db } from '../db/database.ts';
import type { DeviceRow } from '../db/tables.ts';
import { atomically, operatorScope, requireCompany } from './scope.ts';

type Summary = Pick<DeviceRow, 'id' | 'msisdn' | 'ownerLabel' | 'model' | 'lastCheckInAt' | 'retiredAt'>;

export async function listDevices(
  db: Db,
  filter: { companyId: string; userId?: string },
): Promise<Summary[]> {
  await requireCompany(db, filter.companyId);
  return db
    .selectFrom('devices')
    .select(['id', 'msisdn', 'ownerLabel', 'model', 'lastCheckInAt', 'retiredAt'])
    .where((eb) => eb.and(filter))
    .orderBy('ownerLabel')
    .execute();
}

/** Deletes a retired phone's fixes and app list. Its commands and audit events stay. */
export function purgeDevice(db: Db, id: string): Promise<{ fixes: number; appLists: number }> {
  return atomically(db, async (db) => {
    const device = await db
      .selectFrom('devices')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!device) throw new Error(`No device has the id ${id}. "fdm device list" shows them.`);
    if (!device.retiredAt) {
      throw new Error(`${device.ownerLabel} is still enrolled. A fleet manager must retire the phone first.`);
    }

    const { companyId } = device;
    const deleteFrom = async (table: 'locationFixes' | 'appInventories'): Promise<number> => {
      const { numDeletedRows } = await db
        .deleteFrom(table)
        .where((eb) => eb.and({ companyId, deviceId: id }))
        .executeTakeFirstOrThrow();
      return Number(numDeletedRows);
    };
    const deleted = {
      fixes: await deleteFrom('locationFixes'),
      appLists: await deleteFrom('appInventories'),
    };
    await db
      .updateTable('devices')
      .set({ positionAt: null, positionId: null, inventoryAt: null })
      .where((eb) => eb.and({ companyId, id }))
      .execute();
    await recordEvent(operatorScope(db, companyId), {
      action: 'device.purged',
      ...about(device),
      detail: deleted,
    });
    return deleted;
  });
}
