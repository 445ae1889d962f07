import { ApiError, sortOutFixes, TRAIL_SPANS_MS } from '@fdm/contract';
import { openDevice } from './command-rules.ts';
import { findDevice, iso, whole, type DeviceRecord, type Handlers } from './records.ts';
import { trailOf } from './view.ts';

function inService(device: DeviceRecord): DeviceRecord {
  if (device.retiredAt !== null) throw new ApiError('device_retired');
  return device;
}

function fullyManaged(device: DeviceRecord): DeviceRecord {
  if (device.facts.activationMode !== 'fully_managed') throw new ApiError('not_fully_managed');
  return device;
}

export const uploadHandlers: Handlers = {
  uploadFixes(records, call) {
    const now = records.clock.now();
    const device = inService(openDevice(records, call));
    const { good, rejected } = sortOutFixes(call.body.fixes, now);
    for (const fix of good) {
      // As in the database, a fix is known by its id and its time together.
      const key = `${fix.id} ${Date.parse(fix.takenAt)}`;
      if (!device.fixes.has(key))
        device.fixes.set(key, {
          ...fix,
          mocked: fix.mocked ?? false,
          deviceId: device.id,
          receivedAt: iso(now),
        });
    }
    return { accepted: good.length, rejected };
  },

  getTrail(records, { principal, id, query }) {
    const since = records.clock.now() - TRAIL_SPANS_MS[query.since];
    return whole(
      trailOf(findDevice(records, principal, id)).filter(({ takenAt }) => Date.parse(takenAt) >= since),
    );
  },

  listLocationAccess: (records, call) => whole(openDevice(records, call).access),

  uploadInventory(records, call) {
    fullyManaged(inService(openDevice(records, call))).inventory = { ...call.body, requestedAt: null };
    return undefined;
  },

  getInventory: (records, call) => ({
    deviceId: call.id,
    ...fullyManaged(openDevice(records, call)).inventory,
  }),

  requestInventory(records, call) {
    fullyManaged(inService(openDevice(records, call))).inventory.requestedAt = iso(records.clock.now());
    return undefined;
  },
};
