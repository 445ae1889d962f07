import {
  ApiError,
  CURRENT_RELEASE,
  fixIntervalS,
  isInventoryWanted,
  mustHold,
  phoneReportSchema,
} from '@fdm/contract';
import {
  isErasing,
  isReleased,
  issue,
  issueLostLock,
  noticePinUnlock,
  openDevice,
  settle,
  unfinished,
  withdraw,
} from './command-rules.ts';
import { findDevice, iso, whole, type DeviceRecord, type Handlers } from './records.ts';
import { toDevice } from './view.ts';

function wantsInventory({ facts, retiredAt, inventory }: DeviceRecord, now: number): boolean {
  const inventoryAt = inventory.takenAt === null ? null : Date.parse(inventory.takenAt);
  const inventoryRequested = inventory.requestedAt !== null;
  return isInventoryWanted({ ...facts, retired: retiredAt !== null, inventoryAt, inventoryRequested }, now);
}

export const deviceHandlers: Handlers = {
  listDevices({ clock, devices }, { principal, query }) {
    const wanted = query.q?.toLowerCase() ?? '';
    const items = [...devices.values()]
      .filter(({ line }) => line.companyId === principal.user.companyId)
      .filter(({ line }) => `${line.ownerLabel} ${line.msisdn}`.toLowerCase().includes(wanted))
      .filter((device) => query.state || !isReleased(device))
      .map((device) => toDevice(settle(device, clock.now()), clock.now()))
      .filter(
        (device) =>
          (query.state ?? device.state) === device.state && (!query.attention || device.needsAttention),
      )
      .sort((a, b) => a.ownerLabel.localeCompare(b.ownerLabel));
    return { ...whole(items), counts: null, total: null, attentionCount: null };
  },

  getDevice: (records, call) => toDevice(openDevice(records, call), records.clock.now()),

  checkIn(records, call) {
    const now = records.clock.now();
    const { body } = call;
    const device = settle(findDevice(records, call.principal, call.id), now);
    if (!isReleased(device)) {
      Object.assign(device.facts, phoneReportSchema.parse(body));
      Object.assign(device, { lastCheckInAt: now, attempt: null });
      device.droppedFixes = body.droppedFixes ?? device.droppedFixes;
      device.unlockedCommandId = body.unlockedCommandId ?? device.unlockedCommandId;
      noticePinUnlock(device, now);
    }
    const released = isReleased(openDevice(records, call));
    if (released) device.lock = null;
    const { state, compliant, lost } = toDevice(device, now);
    return {
      state,
      compliant,
      platformRelease: records.releases.get(device.line.companyId) ?? CURRENT_RELEASE,
      serverTime: iso(now),
      fixIntervalS: fixIntervalS(lost),
      pendingCommands: unfinished(device).length,
      inventoryWanted: wantsInventory(device, now),
      released,
    };
  },

  markLost(records, call) {
    const now = records.clock.now();
    const device = openDevice(records, call);
    const { user } = call.principal;
    const message = call.body.message || undefined;
    if (device.retiredAt !== null) throw new ApiError('device_retired');
    if (device.lost && device.lost.message === message) return toDevice(device, now);

    device.lost = { at: device.lost?.at ?? now, by: user, message };
    device.relockDue = isErasing(device);
    device.pinUnlockedAt = null;
    device.access.unshift({ at: iso(now), managerName: user.displayName, kind: 'marked_lost' });
    if (!device.relockDue) {
      issueLostLock(records, device);
      issue(records, device, user, { type: 'locate' });
    }
    return toDevice(device, now);
  },

  markFound(records, call) {
    const now = records.clock.now();
    const device = openDevice(records, call);
    const erasing = isErasing(device);
    if (erasing && device.erase?.state !== 'done') throw new ApiError('device_erasing');
    const eraseMissed = device.erase !== null && !erasing;
    if (isReleased(device) || !(device.lost || device.held || eraseMissed)) return toDevice(device, now);

    Object.assign(device, { lost: null, relockDue: false, pinUnlockedAt: null, held: false });
    if (eraseMissed) device.erase = null;
    withdraw(
      device,
      unfinished(device).filter(({ type }) => type === 'lock'),
      now,
      'it was marked found',
    );
    if (!erasing && device.retiredAt === null)
      issue(records, device, call.principal.user, { type: 'unlock' });
    return toDevice(device, now);
  },

  retire(records, call) {
    const now = records.clock.now();
    const device = openDevice(records, call);
    if (device.retiredAt !== null) return toDevice(device, now);
    const held = mustHold(device.lost !== null, device.erase?.state ?? null);
    Object.assign(device, { retiredAt: now, held, attempt: null });
    device.line.deviceId = null;
    withdraw(
      device,
      unfinished(device).filter(({ type }) => !(held && (type === 'lock' || type === 'erase'))),
      now,
      'it was retired',
    );
    return toDevice(device, now);
  },
};
