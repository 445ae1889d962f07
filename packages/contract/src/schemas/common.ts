import { z } from 'zod';

export const idSchema = z.guid('Expected a UUID').toLowerCase();
export const timeSchema = z.iso.datetime({ offset: true, error: 'Expected an ISO 8601 time' });
export const idParams = z.object({ id: idSchema });
export const cursorSchema = z.string().max(1000).optional();

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\u0000\p{Surrogate}]/u;

/** Trimmed text of at most `max` characters, counted as people count them: an emoji is one. */
export function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (value) => value.length <= max || (value.length <= max * 2 && [...value].length <= max),
      `At most ${max} characters`,
    )
    .refine((value) => !UNSTORABLE.test(value), 'Holds a character that cannot be stored')
    .meta({ maxLength: max });
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuery = z.object({
  cursor: cursorSchema,
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});
