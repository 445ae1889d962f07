import { idSchema, MAX_LABEL_CHARS, type Page } from '@fdm/contract';
import { sql, type Expression, type Selectable } from 'kysely';
import { z } from 'zod';
import type { Scope } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { pageOf, readCursor } from '../http/paging.ts';
import { matchesSearch, type Condition } from './search.ts';

/** How far to follow the label index for a page. It visits rows out of order, at several times the cost of a scan. */
const NEARBY_ROWS = 1000;

// Not `text()`, which trims: the key must be the label exactly.
const labelKey = z.tuple([
  z
    .string()
    .max(MAX_LABEL_CHARS * 2)
    .refine((label) => !label.includes('\0')),
  idSchema,
]);

export function labelKeyOf({ ownerLabel, id }: { ownerLabel: string; id: string }): z.infer<typeof labelKey> {
  return [ownerLabel, id];
}

interface Listing<Figures> {
  q?: string;
  cursor?: string;
  limit: number;
  filter: Condition;
  /** Aggregates over all that `q` finds, whatever the filter. */
  figures: Expression<Figures>;
}

/** A page of devices or lines in label order, with the figures if it is the first, for at most one scan. */
export async function listByLabel<Table extends 'devices' | 'lines', Figures>(
  { db, companyId }: Scope,
  table: Table,
  { q, cursor, limit, filter, figures }: Listing<Figures>,
): Promise<Page<Selectable<Tables[Table]>> & { figures: Figures | null }> {
  type Row = Selectable<Tables[Table]> & Parameters<typeof labelKeyOf>[0];
  const after = readCursor(cursor, labelKey);
  const searched = matchesSearch(q);
  const ours = sql`FROM ${sql.table(table)} WHERE company_id = ${companyId}`;
  const remaining = after ? sql`${ours} AND (owner_label, id) > (${after[0]}, ${after[1]})` : ours;
  const onePage = sql`ORDER BY owner_label, id LIMIT ${limit + 1}`;

  let { rows } = await sql<Row>`
    SELECT * FROM (SELECT * ${remaining} ORDER BY owner_label, id LIMIT ${NEARBY_ROWS}) nearby
    WHERE ${searched} AND ${filter} ${onePage}`.execute(db);
  const filled = rows.length > limit;
  if (filled && after) return { ...pageOf(rows, limit, labelKeyOf), figures: null };

  // The scan that makes the figures also notes where the matches lie, if the nearby rows held too few.
  const scan = await sql<{ figures: Figures | null; ids: string[] }>`
    SELECT figures, ARRAY(SELECT id FROM ${sql.table(table)} WHERE ctid = ANY (places) ${onePage}) AS ids
    FROM (
      SELECT ${after ? sql`NULL` : figures} AS figures,
        ${filled ? sql`'{}'::tid[]` : sql`array_agg(ctid) FILTER (WHERE ${filter})`} AS places
      ${remaining} AND ${searched}
    ) scan`.execute(db);
  const [found] = scan.rows;
  if (!filled)
    ({ rows } = await sql<Row>`SELECT * ${ours} AND id = ANY (${found?.ids}) ${onePage}`.execute(db));
  return { ...pageOf(rows, limit, labelKeyOf), figures: found?.figures ?? null };
}
