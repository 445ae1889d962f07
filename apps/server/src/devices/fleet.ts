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
import { mapPage } from '../http/paging.ts';
import { listByLabel } from './by-label.ts';
import { summariseErase, toFleetDevice } from './view.ts';

type Fleet = RouteReply<Routes['listDevices']>;
type Figures = Pick<Fleet, 'counts' | 'total' | 'attentionCount'>;
type Tally = { states: string; total: number; attentionCount: number };

// These restate `deviceState` and `needsAttention`, so that the database can filter and count.
// A property test holds them to the contract's rules.

const listedSql = sql<boolean>`(retired_at IS NULL OR held)`;

function silentSql(now: Date): RawBuilder<boolean> {
  return sql`coalesce(last_check_in_at, enrolled_at) <= ${new Date(now.getTime() - SILENCE_LIMIT_MS)}`;
}

/** A state is one digit here, because gathering a fleet's digits costs half as much as grouping it by name. */
function digit(state: DeviceState): RawBuilder<string> {
  return sql.lit(String(DEVICE_STATES.indexOf(state)));
}

function stateSql(now: Date): RawBuilder<string> {
  return sql`CASE
    WHEN retired_at IS NOT NULL THEN ${digit('retired')}
    WHEN erase_state = 'done' THEN ${digit('wiped')}
    WHEN erase_state IN ('queued', 'delivered', 'executing') THEN ${digit('wiping')}
    WHEN lost_at IS NOT NULL THEN ${digit('lost')}
    WHEN lock_command_id IS NOT NULL THEN ${digit('locked')}
    WHEN ${silentSql(now)} THEN ${digit('non_compliant')}
    WHEN last_check_in_at IS NULL THEN ${digit('pending')}
    WHEN admin_active THEN ${digit('active')}
    ELSE ${digit('non_compliant')} END`;
}

function attentionSql(now: Date): RawBuilder<boolean> {
  return sql`(${listedSql} AND erase_state IS DISTINCT FROM 'done' AND (
    held OR NOT admin_active OR NOT location_granted OR NOT location_enabled OR NOT location_precise
    OR NOT screen_lock_set OR erase_scope = 'none' OR location_policy = 'while_in_use'
    OR erase_state IN ('failed', 'expired') OR ${silentSql(now)}
    OR last_check_in_at - coalesce(position_at, enrolled_at) >= ${`${NO_FIX_LIMIT_MS} ms`}::interval))`;
}

function tallySql(now: Date): RawBuilder<Tally> {
  return sql`json_build_object(
    'states', coalesce(string_agg(${stateSql(now)}, ''), ''),
    'total', count(*) FILTER (WHERE ${listedSql}),
    'attentionCount', count(*) FILTER (WHERE ${attentionSql(now)}))`;
}

function toFigures(tally: Tally | null): Figures {
  if (!tally) return { counts: null, total: null, attentionCount: null };
  const { states, ...totals } = tally;
  const byDigit = DEVICE_STATES.map(() => 0);
  for (const state of states) (byDigit[Number(state)] as number)++;
  const counts = Object.fromEntries(DEVICE_STATES.map((state, index) => [state, byDigit[index]]));
  return { ...totals, counts: counts as Figures['counts'] };
}

export async function listFleet(
  scope: Scope,
  { state, attention, ...paging }: z.output<typeof devicesQuery>,
  pushEnabled: boolean,
): Promise<Fleet> {
  const { now } = scope;
  await settleDue(scope);
  const inState = state ? sql<boolean>`${stateSql(now)} = ${digit(state)}` : listedSql;
  const { figures, ...rows } = await listByLabel(scope, 'devices', {
    ...paging,
    filter: attention ? sql`(${inState} AND ${attentionSql(now)})` : inState,
    figures: tallySql(now),
  });

  const eraseIds = rows.items.flatMap((row) => row.eraseCommandId ?? []);
  const erases = eraseIds.length > 0 ? await selectCommands(scope).where('id', 'in', eraseIds).execute() : [];
  const page = mapPage(rows, (row) => {
    const erase = erases.find(({ id }) => id === row.eraseCommandId);
    return toFleetDevice(row, erase ? summariseErase(erase, row, now) : null, pushEnabled, now);
  });
  return { ...page, ...toFigures(figures) };
}
