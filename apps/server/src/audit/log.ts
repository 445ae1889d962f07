import type { AuditEvent, Page, pageQuery } from '@fdm/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Scope } from '../db/database.ts';
import { cursorSeq, cursorTime, mapPage, pageOf, readCursor } from '../http/paging.ts';

export type PageQuery = z.output<typeof pageQuery>;

const eventKey = z.tuple([cursorTime, cursorSeq]);

const actorName = sql<string | null>`coalesce(
  (SELECT display_name FROM users WHERE company_id = e.company_id AND id = e.actor_id),
  (SELECT owner_label FROM devices WHERE company_id = e.company_id AND id = e.actor_id))`;

/** Newest first. `filter` knows the table as `e`. */
export async function readEvents(
  { db, companyId }: Scope,
  { cursor, limit }: PageQuery,
  filter: Expression<SqlBool> = sql.lit(true),
): Promise<Page<AuditEvent>> {
  const before = readCursor(cursor, eventKey);
  const rows = await db
    .selectFrom('auditEvents as e')
    .selectAll()
    .select(actorName.as('actorName'))
    .where('companyId', '=', companyId)
    .where(filter)
    .where(before ? sql<boolean>`(at, seq) < (${new Date(before[0])}, ${before[1]})` : sql.lit(true))
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const page = pageOf(rows, limit, (row) => [row.at.getTime(), row.seq]);
  return mapPage(page, (row) => ({ ...row, at: row.at.toISOString() }));
}
