import type { devicesQuery, RouteReply, Routes } from '@fdm/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import { settleDue } from '../commands/settle.ts';
import { selectCommands } from '../commands/store.ts';
import type { Scope } from '../db/database.ts';
import { mapPage } from '../http/paging.ts';
import { listByLabel } from './by-label.ts';
import { attentionSql, inStateSql, listedSql, tallySql, toFigures } from './standing.ts';
import { summariseErase, toFleetDevice } from './view.ts';

export async function listFleet(
  scope: Scope,
  { state, attention, ...paging }: z.output<typeof devicesQuery>,
  pushEnabled: boolean,
): Promise<RouteReply<Routes['listDevices']>> {
  const { now } = scope;
  await settleDue(scope);
  const inState = state ? inStateSql(state, now) : listedSql;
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
