import { SECOND_MS, type Command, type CommandType } from '@fdm/contract';
import { succeeds, within } from '../async.ts';
import type { Ports } from '../ports.ts';

const TITLES: Record<CommandType, string> = {
  locate: 'Location requested',
  ring: 'Ring requested',
  lock: 'Lock requested',
  unlock: 'Unlock requested',
  erase: 'Erase requested',
  message: 'Message from your fleet manager',
};

/** The agent never acts unseen, and Android demotes pushes that show nothing. Says whether Android took it. */
export function announce(ports: Ports, { id, type, payload, issuedByName }: Command): Promise<boolean> {
  const body = type === 'message' ? (payload.message ?? '') : `Sent by ${issuedByName}, your fleet manager`;
  const shown = within(ports.clock, 2 * SECOND_MS, ports.notifier.show({ id, title: TITLES[type], body }));
  return succeeds(ports, 'notify', shown);
}
