import { ApiError, type Page } from '@fdm/contract';
import { z } from 'zod';

/** The parts that cursors are made of. A cursor comes from the caller, so it is checked like any input. */
export const cursorTime = z.int().min(0).max(Date.UTC(9999, 0));
export const cursorSeq = z.string().regex(/^\d{1,18}$/);

function decode(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

/** The sort key of the last row of the page before, if there was one. */
export function readCursor<Key>(cursor: string | undefined, shape: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  const { data } = shape.safeParse(decode(cursor));
  if (data === undefined) throw new ApiError('invalid_request', 'cursor: Not one that this list gave out');
  return data;
}

/** `rows` are fetched with a limit of one more than the page, which shows whether another follows. */
export function pageOf<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
