import { randomInt } from 'node:crypto';
import { idSchema, type Role } from '@fdm/contract';
import type { Selectable } from 'kysely';
import { recordEvent } from '../audit/events.ts';
import { hashPassword, setPassword } from '../auth/passwords.ts';
import type { Db, Scope } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { asOperator, atomically, differences, ifTaken, operatorScope, requireCompany } from './scope.ts';

export type UserRow = Selectable<Tables['users']>;

export interface Person {
  email: string;
  displayName: string;
  role: Role;
}

/** Letters that are not mistaken for each other or for digits. */
const LETTERS = 'abcdefghjkmnpqrstuvwxyz';

/** 72 bits that are easy to read out and to type on a phone, and that a spreadsheet leaves alone. */
export function randomPassword(): string {
  const group = (): string => Array.from({ length: 4 }, () => LETTERS[randomInt(LETTERS.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}

function emailTaken(email?: string): (error: unknown) => never {
  return ifTaken(`${email} already has an account.`);
}

export async function insertUser(scope: Scope, person: Person, passwordHash: string): Promise<string> {
  const { email, displayName, role } = person;
  const { id } = await scope.db
    .insertInto('users')
    .values({ companyId: scope.companyId, email, displayName, role, passwordHash })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(emailTaken(email));
  await recordEvent(scope, {
    action: 'user.added',
    targetId: id,
    targetLabel: displayName,
    detail: { role },
  });
  return id;
}

export async function addUser(
  db: Db,
  user: Person & { companyId: string; password: string },
): Promise<string> {
  const passwordHash = await hashPassword(user.password);
  return asOperator(db, user.companyId, (scope) => insertUser(scope, user, passwordHash));
}

export async function listUsers(db: Db, companyId?: string): Promise<UserRow[]> {
  const users = db.selectFrom('users').selectAll().orderBy('companyId').orderBy('email');
  if (!companyId) return users.execute();
  await requireCompany(db, companyId);
  return users.where('companyId', '=', companyId).execute();
}

/** Finds a user by id or email, and holds the row while `work` changes it. */
function withUser<Result>(
  db: Db,
  who: string,
  work: (scope: Scope, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return atomically(db, async (db) => {
    const user = await db
      .selectFrom('users')
      .selectAll()
      .where(idSchema.safeParse(who).success ? 'id' : 'email', '=', who.trim().toLowerCase())
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user) throw new Error(`No user has the id or email ${who}. "fdm user list" shows them.`);
    return work(operatorScope(db, user.companyId), user);
  });
}

async function update({ db, companyId }: Scope, id: string, changes: Partial<UserRow>): Promise<void> {
  await db
    .updateTable('users')
    .set(changes)
    .where((eb) => eb.and({ companyId, id }))
    .execute()
    .catch(emailTaken(changes.email));
}

export function changeUser(db: Db, who: string, changes: Partial<Person>): Promise<void> {
  return withUser(db, who, async (scope, user) => {
    await update(scope, user.id, changes);
    for (const detail of differences(user, changes)) {
      await recordEvent(scope, {
        action: 'user.changed',
        targetId: user.id,
        targetLabel: user.displayName,
        detail,
      });
    }
  });
}

export async function resetPassword(db: Db, who: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await withUser(db, who, (scope, user) => setPassword(scope, user.id, passwordHash));
}

/** The database itself ends a disabled user's sessions and voids their unused codes. */
export function setDisabled(db: Db, who: string, disabled: boolean): Promise<UserRow> {
  return withUser(db, who, async (scope, user) => {
    if (disabled === (user.disabledAt !== null)) return user;
    await update(scope, user.id, { disabledAt: disabled ? scope.now : null });
    const action = disabled ? 'user.disabled' : 'user.enabled';
    await recordEvent(scope, { action, targetId: user.id, targetLabel: user.displayName });
    return user;
  });
}
