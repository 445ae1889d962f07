import { ApiError, FIX_FUTURE_SLACK_MS, FIX_RETENTION_MS } from '@fdm/contract';
import type { onRequestHookHandler } from 'fastify';
import { about, recordEvent } from '../audit/events.ts';
import { openCallingDevice } from '../commands/contact.ts';
import { openDevice } from '../commands/settle.ts';
import { wakePhone } from '../commands/wake.ts';
import type { DeviceRow } from '../db/tables.ts';
import { findDevice, isErasing, updateDevice } from '../devices/store.ts';
import type { Api } from '../http/api.ts';

const SNAPSHOT_LIMIT_BYTES = 4 * 1024 * 1024;

function refuseCollection(device: DeviceRow): ApiError | null {
  if (device.activationMode !== 'fully_managed') return new ApiError('not_fully_managed');
  return device.retiredAt ? new ApiError('device_retired') : null;
}

function readSnapshotTime(takenAt: string, now: Date): Date {
  const age = now.getTime() - Date.parse(takenAt);
  if (age >= -FIX_FUTURE_SLACK_MS && age <= FIX_RETENTION_MS) return new Date(takenAt);
  throw new ApiError('invalid_request', 'takenAt: more than 5 minutes ahead or 30 days old');
}

export function inventoryRoutes(api: Api, uploadGate: onRequestHookHandler): void {
  api.route(
    'uploadInventory',
    ({ id, body, now, transact }) =>
      transact(async (scope) => {
        const snapshot = { takenAt: readSnapshotTime(body.takenAt, now), apps: JSON.stringify(body.apps) };
        const opened = await openCallingDevice(scope, id);
        const refusal = refuseCollection(opened.device);
        if (refusal) return refusal;
        await scope.db
          .insertInto('appInventories')
          .values({ companyId: scope.companyId, deviceId: id, ...snapshot })
          .onConflict((conflict) => conflict.columns(['companyId', 'deviceId']).doUpdateSet(snapshot))
          .execute();
        return updateDevice(opened, { inventoryAt: now, inventoryRequestedAt: null });
      }, 'uploads'),
    { bodyLimit: SNAPSHOT_LIMIT_BYTES, onRequest: uploadGate },
  );

  api.route('getInventory', ({ id: deviceId, transact }) =>
    transact(async (scope) => {
      const device = await findDevice(scope, deviceId);
      if (device.activationMode !== 'fully_managed') throw new ApiError('not_fully_managed');
      const snapshot = await scope.db
        .selectFrom('appInventories')
        .select(['takenAt', 'apps'])
        .where((eb) => eb.and({ companyId: scope.companyId, deviceId }))
        .executeTakeFirst();
      return {
        deviceId,
        takenAt: snapshot?.takenAt.toISOString() ?? null,
        apps: snapshot?.apps ?? [],
        requestedAt: device.inventoryRequestedAt?.toISOString() ?? null,
      };
    }),
  );

  api.route('requestInventory', ({ id, now, transact }) =>
    transact(async (scope) => {
      const opened = await openDevice(scope, id);
      const { device } = opened;
      const refusal = refuseCollection(device) ?? (isErasing(device) ? new ApiError('device_erasing') : null);
      if (refusal) return refusal;
      if (!device.inventoryRequestedAt) {
        await updateDevice(opened, { inventoryRequestedAt: now });
        await recordEvent(scope, { action: 'inventory.requested', ...about(device) });
      }
      return wakePhone(opened);
    }),
  );
}
