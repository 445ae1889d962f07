import { sql } from 'kysely';
import type { Db } from './database.ts';

/** Waits until no other transaction, on any node, holds this name, and holds it to the end of this one. */
export async function takeTurn(db: Db, name: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
