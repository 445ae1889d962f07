import type { ApiError, Role } from '@fdm/contract';
import type { Scope } from '../db/database.ts';

/**
 * Holds the user's row to the end of the transaction, if it is still enabled and as `expected`.
 * Otherwise a session, code or password made as the operator shuts an account would outlive that.
 */
export async function holdUser(
  { db, companyId }: Scope,
  expected: { id: string; role?: Role; passwordHash?: string | null },
  refusal: ApiError,
): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ companyId, ...expected }))
    .where('disabledAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => refusal);
}
