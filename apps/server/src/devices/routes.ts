import type { Device } from '@fdm/contract';
import { openCallingDevice } from '../commands/contact.ts';
import { openDevice, settleDue } from '../commands/settle.ts';
import type { Scope } from '../db/database.ts';
import type { DeviceRow } from '../db/tables.ts';
import type { Api, Services, SignedIn } from '../http/api.ts';
import { recordView } from '../locations/access.ts';
import { checkIn } from './check-in.ts';
import { listFleet } from './fleet.ts';
import { markFound, markLost, retire, type Refusal } from './lifecycle.ts';
import { findDevice, type DeviceScope } from './store.ts';
import { toDevice } from './view.ts';

export function deviceRoutes(api: Api, { database, settings }: Services): void {
  async function showManager(scope: Scope, row: DeviceRow): Promise<Device> {
    const device = await toDevice(scope, row, settings.push);
    if (device.position) await recordView(scope, row);
    return device;
  }

  function change(
    { id, transact }: SignedIn & { id: string },
    action: (scope: DeviceScope) => Promise<Refusal>,
  ): Promise<Device> {
    return transact(async (scope) => {
      const opened = await openDevice(scope, id);
      return (await action(opened)) ?? showManager(scope, opened.device);
    });
  }

  api.route('listDevices', ({ query, transact }) =>
    transact((scope) => listFleet(scope, query, settings.push)),
  );

  api.route('getDevice', ({ id, principal, transact }) =>
    transact(async (scope) => {
      if (principal.deviceId)
        return toDevice(scope, (await openCallingDevice(scope, id)).device, settings.push);
      await settleDue(scope, id);
      return showManager(scope, await findDevice(scope, id));
    }),
  );

  api.route('checkIn', (call) => checkIn(database, call, call.id, call.body));

  api.route('markLost', (call) =>
    change(call, (scope) => markLost(scope, call.principal.userId, call.body.message)),
  );

  api.route('markFound', (call) => change(call, (scope) => markFound(scope, call.principal.userId)));

  api.route('retire', (call) => change(call, retire));
}
