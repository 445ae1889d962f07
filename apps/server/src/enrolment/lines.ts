import type { linesQuery, RouteReply, Routes } from '@fdm/contract';
import type { Selectable } from 'kysely';
import type { z } from 'zod';
import type { Scope } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { followsLabel, labelKeyOf, matchesSearch } from '../devices/search.ts';
import { mapPage, pageOf } from '../http/paging.ts';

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
  { db, companyId }: Scope,
  { q, enrolled, cursor, limit }: z.output<typeof linesQuery>,
): Promise<RouteReply<Routes['listLines']>> {
  const matching = db
    .selectFrom('lines')
    .where('companyId', '=', companyId)
    .where(matchesSearch(q))
    .$if(enrolled !== undefined, (query) =>
      query.where('deviceId', enrolled === 'true' ? 'is not' : 'is', null),
    );
  const rows = await matching
    .selectAll()
    .where(followsLabel(cursor))
    .orderBy('ownerLabel')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const counted = cursor
    ? null
    : await matching.select(({ fn }) => fn.countAll().as('total')).executeTakeFirstOrThrow();
  return {
    ...mapPage(pageOf(rows, limit, labelKeyOf), (row) => ({
      ...row,
      registeredAt: row.registeredAt.toISOString(),
    })),
    total: counted && Number(counted.total),
  };
}
