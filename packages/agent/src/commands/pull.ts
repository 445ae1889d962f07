import {
  commandSchema,
  idParams,
  pendingReply,
  REQUEST_TIMEOUT_MS,
  routes,
  SECOND_MS,
  type Command,
} from '@fdm/contract';
import { z } from 'zod';
import { tolerate } from '../async.ts';
import { syncClock } from '../location/clock-sync.ts';
import type { Session } from '../session.ts';
import { failed } from './outcome.ts';

/** Commands are read one by one, so that a kind from a newer release cannot hide a lock or an erase. */
const pullRoute = {
  ...routes.pullCommands,
  reply: pendingReply.extend({ items: z.array(idParams.loose()) }),
};

async function declineUnknown({ api, ports }: Session, id: string): Promise<void> {
  const { report } = failed('This version of the app does not know this command. Update the app');
  await tolerate(
    ports,
    'decline',
    api.call({ ...routes.reportCommand, reply: idParams }, { id, body: report }),
  );
}

/** Oldest first. With `waitS`, the server holds the request until there is a command. */
export async function pullCommands(session: Session, waitS = 0, signal?: AbortSignal): Promise<Command[]> {
  const { clock } = session.ports;
  const reply = await session.api.call(
    pullRoute,
    { id: session.deviceId, query: { wait: waitS || undefined } },
    { timeoutMs: waitS * SECOND_MS + REQUEST_TIMEOUT_MS, signal },
  );
  const [serverTime, receivedAt] = [Date.parse(reply.serverTime), clock.now()];

  const commands: Command[] = [];
  for (const item of reply.items) {
    const command = commandSchema.safeParse(item).data;
    if (!command) void declineUnknown(session, item.id);
    else if (command.deviceId === session.deviceId) commands.push(command);
  }
  if (commands.length > 0) await session.note((state) => syncClock(state, serverTime, receivedAt));
  return commands;
}
