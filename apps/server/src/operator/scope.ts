import pg from 'pg';
import type { Db, Scope } from '../db/database.ts';

const UNIQUE_VIOLATION = '23505';

export async function requireCompany(db: Db, companyId: string): Promise<void> {
  const company = await db
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .executeTakeFirst();
  if (!company) throw new Error(`No company has the id ${companyId}. "fdm company list" shows them.`);
}

/** Runs in a transaction of its own, or as part of the one that `db` already is. */
export function atomically<Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> {
  return db.isTransaction ? work(db) : db.transaction().execute(work);
}

export function operatorScope(db: Db, companyId: string): Scope {
  return { db, companyId, actorId: null, now: new Date() };
}

/** A change to one company's records, which commits together with its audit events. */
export function asOperator<Result>(
  db: Db,
  companyId: string,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return atomically(db, async (db) => {
    await requireCompany(db, companyId);
    return work(operatorScope(db, companyId));
  });
}

/** For `.catch`: says in the operator's words what exists already. */
export function ifTaken(message: string): (error: unknown) => never {
  return (cause) => {
    throw cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION
      ? new Error(message, { cause })
      : cause;
  };
}

type Value = string | number;

/** The audit detail of each field that `changes` gives a new value. */
export function differences<Field extends string>(
  before: Record<NoInfer<Field>, Value>,
  changes: Partial<Record<Field, Value>>,
): { field: Field; from: Value; to: Value }[] {
  return (Object.entries(changes) as [Field, Value | undefined][]).flatMap(([field, to]) =>
    to === undefined || to === before[field] ? [] : [{ field, from: before[field], to }],
  );
}
