import type { linesQuery, RouteReply, Routes } from '@fdm/contract';
import { sql, type Selectable } from 'kysely';
import type { z } from 'zod';
import type { Scope } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { listByLabel } from '../devices/by-label.ts';
import { mapPage } from '../http/paging.ts';

export type LineRow = Selectable<Tables['lines']>;

/** Whatever touches a line's codes or binding holds the line first, which settles every race. */
export function lockLine(
  { db, companyId }: Scope,
  key: { id: string } | { msisdn: string },
): Promise<LineRow | undefined> {
  return db
    .selectFrom('lines')
    .selectAll()
    .where((eb) => eb.and({ companyId, ...key }))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function listLines(
  scope: Scope,
  { enrolled, ...paging }: z.output<typeof linesQuery>,
): Promise<RouteReply<Routes['listLines']>> {
  const filter = enrolled ? sql<boolean>`(device_id IS NOT NULL) = ${enrolled}` : sql.lit(true);
  const figures = sql<number>`count(*) FILTER (WHERE ${filter})::int`;
  const page = await listByLabel(scope, 'lines', { ...paging, filter, figures });
  return {
    ...mapPage(page, (row) => ({ ...row, registeredAt: row.registeredAt.toISOString() })),
    total: page.figures,
  };
}
