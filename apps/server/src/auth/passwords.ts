import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { recordEvent } from '../audit/events.ts';
import type { Scope } from '../db/database.ts';

/** Argon2id at the library's defaults. Keyboards encode accents differently, hence the normal form. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

let decoy: Promise<string> | undefined;

/** Takes as long with no hash as with one, so that timing does not tell which accounts exist. */
export async function passwordMatches(password: string, passwordHash?: string | null): Promise<boolean> {
  decoy ??= hashPassword(randomUUID());
  return verify(passwordHash ?? (await decoy), password.normalize('NFKC'));
}

/** Also ends the person's sessions, but for `keptSessionId`. Their phones' credentials live on. */
export async function setPassword(
  scope: Scope,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  const { db, companyId } = scope;
  const user = await db
    .updateTable('users')
    .set({ passwordHash })
    .where((eb) => eb.and({ companyId, id: userId }))
    .returning('displayName')
    .executeTakeFirstOrThrow();
  await db
    .updateTable('sessions')
    .set({ ended: true })
    .where((eb) => eb.and({ companyId, userId }))
    .where('deviceId', 'is', null)
    .where('id', 'is distinct from', keptSessionId ?? null)
    .execute();
  await recordEvent(scope, {
    action: 'user.password_changed',
    targetId: userId,
    targetLabel: user.displayName,
  });
}
