import { ApiError, type Command, type CommandProgress } from '@fdm/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Scope } from '../db/database.ts';
import type { CommandRow, Tables } from '../db/tables.ts';
import type { DeviceScope } from '../devices/store.ts';

export type NamedCommand = CommandRow & { issuedByName: string };

export function selectCommands({
  db,
  companyId,
}: Scope): SelectQueryBuilder<Tables, 'commands', NamedCommand> {
  return db
    .selectFrom('commands')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('users')
        .select('displayName')
        .where('users.companyId', '=', companyId)
        .whereRef('users.id', '=', 'commands.issuedBy')
        .$asScalar()
        .$notNull()
        .as('issuedByName'),
    )
    .where('companyId', '=', companyId);
}

export function findCommand(scope: Scope, id: string): Promise<NamedCommand> {
  return selectCommands(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

/** Oldest first. */
export function unfinishedCommands(scope: DeviceScope): Promise<NamedCommand[]> {
  return selectCommands(scope)
    .where('deviceId', '=', scope.device.id)
    .where('reviewAt', 'is not', null)
    .orderBy('seq')
    .execute();
}

export function progressOf({ type, state, error, updatedAt, expiresAt }: CommandRow): CommandProgress {
  return { type, state, error, updatedAt: updatedAt.getTime(), expiresAt: expiresAt.getTime() };
}

export function toCommand(row: NamedCommand): Command {
  const { id, deviceId, type, payload, state, issuedBy, issuedByName, error, result, timeline } = row;
  return {
    ...{ id, deviceId, type, payload, state, issuedBy, issuedByName, error, result, timeline },
    issuedAt: row.issuedAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}
