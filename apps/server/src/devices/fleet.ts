import {
  DEVICE_STATES,
  NO_FIX_LIMIT_MS,
  SILENCE_LIMIT_MS,
  type DeviceState,
  type devicesQuery,
  type RouteReply,
  type Routes,
} from '@fdm/contract';
import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import { settleDue } from '../commands/settle.ts';
import { selectCommands } from '../commands/store.ts';
import type { Scope } from '../db/database.ts';
import { mapPage, pageOf } from '../http/paging.ts';
import { followsLabel, labelKeyOf, matchesSearch } from './search.ts';
import { summariseErase, toFleetDevice } from './view.ts';

type Fleet = RouteReply<Routes['listDevices']>;
type Figures = Pick<Fleet, 'counts' | 'total' | 'attentionCount'>;

// These restate `deviceState` and `needsAttention`, so that the database can filter and count.
// A property test holds them to the contract's rules.

const listedSql = sql<boolean>`(retired_at IS NULL OR held)`;

function silentSql(now: Date): RawBuilder<boolean> {
  return sql`coalesce(last_check_in_at, enrolled_at) <= ${new Date(now.getTime() - SILENCE_LIMIT_MS)}`;
}

function stateSql(now: Date): RawBuilder<DeviceState> {
  return sql`CASE
    WHEN retired_at IS NOT NULL THEN 'retired'
    WHEN erase_state = 'done' THEN 'wiped'
    WHEN erase_state IN ('queued', 'delivered', 'executing') THEN 'wiping'
    WHEN lost_at IS NOT NULL THEN 'lost'
    WHEN lock_command_id IS NOT NULL THEN 'locked'
    WHEN ${silentSql(now)} THEN 'non_compliant'
    WHEN last_check_in_at IS NULL THEN 'pending'
    WHEN admin_active THEN 'active'
    ELSE 'non_compliant' END`;
}

function attentionSql(now: Date): RawBuilder<boolean> {
  return sql`(${listedSql} AND erase_state IS DISTINCT FROM 'done' AND (
    held OR NOT admin_active OR NOT location_granted OR NOT location_enabled OR NOT location_precise
    OR NOT screen_lock_set OR erase_scope = 'none' OR location_policy = 'while_in_use'
    OR erase_state IN ('failed', 'expired') OR ${silentSql(now)}
    OR last_check_in_at - coalesce(position_at, enrolled_at) >= ${`${NO_FIX_LIMIT_MS} ms`}::interval))`;
}

/** All the figures, in one scan. */
async function countFleet({ db, companyId, now }: Scope, q?: string): Promise<Figures> {
  const groups = await db
    .selectFrom('devices')
    .select(({ fn }) => [
      stateSql(now).as('state'),
      fn.countAll().as('all'),
      fn.countAll().filterWhere(listedSql).as('listed'),
      fn.countAll().filterWhere(attentionSql(now)).as('attention'),
    ])
    .where('companyId', '=', companyId)
    .where(matchesSearch(q))
    .groupBy('state')
    .execute();
  const counts = Object.fromEntries(DEVICE_STATES.map((state) => [state, 0])) as Record<DeviceState, number>;
  const figures = { counts, total: 0, attentionCount: 0 };
  for (const { state, all, listed, attention } of groups) {
    counts[state] = Number(all);
    figures.total += Number(listed);
    figures.attentionCount += Number(attention);
  }
  return figures;
}

export async function listFleet(
  scope: Scope,
  { state, attention, q, cursor, limit }: z.output<typeof devicesQuery>,
  pushEnabled: boolean,
): Promise<Fleet> {
  const { db, companyId, now } = scope;
  await settleDue(scope);
  const rows = await db
    .selectFrom('devices')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(state ? sql<boolean>`${stateSql(now)} = ${state}` : listedSql)
    .$if(attention === 'true', (query) => query.where(attentionSql(now)))
    .where(matchesSearch(q))
    .where(followsLabel(cursor))
    .orderBy('ownerLabel')
    .orderBy('id')
    .limit(limit + 1)
    .execute();

  const eraseIds = rows.flatMap((row) => row.eraseCommandId ?? []);
  const erases = eraseIds.length > 0 ? await selectCommands(scope).where('id', 'in', eraseIds).execute() : [];
  const page = mapPage(pageOf(rows, limit, labelKeyOf), (row) => {
    const erase = erases.find(({ id }) => id === row.eraseCommandId);
    return toFleetDevice(row, erase ? summariseErase(erase, row, now) : null, pushEnabled, now);
  });
  return {
    ...page,
    ...(cursor ? { counts: null, total: null, attentionCount: null } : await countFleet(scope, q)),
  };
}
