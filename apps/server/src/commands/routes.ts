import { ApiError, SECOND_MS, type Command } from '@fdm/contract';
import type { Principal } from '../auth/tokens.ts';
import { findDevice } from '../devices/store.ts';
import { signedIn, type Api, type Services } from '../http/api.ts';
import { cursorSeq, mapPage, pageOf, readCursor } from '../http/paging.ts';
import { openCallingDevice } from './contact.ts';
import { sendCommand } from './issue.ts';
import { reportCommand } from './reports.ts';
import { openDevice, settleDue } from './settle.ts';
import { findCommand, selectCommands, toCommand, unfinishedCommands } from './store.ts';
import { moveCommand } from './transitions.ts';
import type { WaitingRoom } from './waiting-room.ts';

async function deliver(services: Services, phone: Principal, deviceId: string): Promise<Command[]> {
  if (await services.database.call<boolean>('nothing_to_pull', phone.companyId, deviceId)) return [];
  return signedIn(services, phone).transact(async (scope) => {
    const opened = await openCallingDevice(scope, deviceId);
    const commands = await unfinishedCommands(opened);
    for (const command of commands) {
      if (command.state === 'queued') await moveCommand(opened, command, { state: 'delivered' });
    }
    return commands.map(toCommand);
  });
}

export function commandRoutes(api: Api, services: Services, room: WaitingRoom): void {
  api.route('sendCommand', async ({ id, body, principal, transact }) =>
    toCommand(
      await transact(async (scope) => sendCommand(await openDevice(scope, id), body, principal.userId)),
    ),
  );

  api.route('listCommands', ({ id, query: { cursor, limit }, transact }) =>
    transact(async (scope) => {
      const before = readCursor(cursor, cursorSeq);
      await findDevice(scope, id);
      await settleDue(scope, id);
      const rows = await selectCommands(scope)
        .where('deviceId', '=', id)
        .where((eb) => eb.and(before ? [eb('seq', '<', before)] : []))
        .orderBy('seq', 'desc')
        .limit(limit + 1)
        .execute();
      return mapPage(
        pageOf(rows, limit, (row) => row.seq),
        toCommand,
      );
    }),
  );

  api.route('getCommand', ({ id, transact }) =>
    transact(async (scope) => {
      await settleDue(scope, (await findCommand(scope, id)).deviceId);
      return toCommand(await findCommand(scope, id));
    }),
  );

  api.route('pullCommands', async ({ id, query, principal, reply }) => {
    const items = await room.hold(id, query.wait * SECOND_MS, reply.raw, () =>
      deliver(services, principal, id),
    );
    return { items, nextCursor: null, serverTime: services.now().toISOString() };
  });

  api.route('reportCommand', async ({ id, body, principal: { deviceId }, transact }) => {
    if (!deviceId) throw new ApiError('forbidden');
    return toCommand(await transact((scope) => reportCommand(scope, deviceId, id, body)));
  });
}
