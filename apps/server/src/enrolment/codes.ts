import { randomInt } from 'node:crypto';
import { ApiError, CODE_LIFETIME_MS, CODE_MAX_WRONG_TRIES } from '@fdm/contract';
import type { Selectable } from 'kysely';
import { recordEvent } from '../audit/events.ts';
import { holdUser } from '../auth/users.ts';
import type { Scope } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import type { LineRow } from './lines.ts';

export type CodeRow = Selectable<Tables['enrolmentCodes']>;

/** Every code that the line has had. The caller holds the line. */
export function codesOf({ db, companyId }: Scope, line: LineRow): Promise<CodeRow[]> {
  return db
    .selectFrom('enrolmentCodes')
    .selectAll()
    .where((eb) => eb.and({ companyId, lineId: line.id }))
    .execute();
}

export async function updateCode(
  { db, companyId }: Scope,
  { id }: CodeRow,
  changes: Partial<CodeRow>,
): Promise<void> {
  await db
    .updateTable('enrolmentCodes')
    .set(changes)
    .where((eb) => eb.and({ companyId, id }))
    .execute();
}

/** Replaces the line's last code. */
export async function createCode(scope: Scope, line: LineRow, createdBy: string): Promise<CodeRow> {
  const { db, companyId, now } = scope;
  await holdUser(scope, { id: createdBy, role: 'fleet_manager' }, new ApiError('unauthorized'));
  const earlier = await codesOf(scope, line);
  for (const old of earlier) if (!old.voided && !old.usedAt) await updateCode(scope, old, { voided: true });

  await recordEvent(scope, { action: 'code.created', targetId: line.id, targetLabel: line.ownerLabel });
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MS);
  return db
    .insertInto('enrolmentCodes')
    .values({ companyId, lineId: line.id, code, createdBy, expiresAt })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The line's live code if `typed` is it. Otherwise the refusal, which counts against that code. */
export async function checkCode(scope: Scope, line: LineRow, typed: string): Promise<CodeRow | ApiError> {
  const codes = await codesOf(scope, line);
  const live = codes.filter(
    (code) =>
      !code.voided && !code.usedAt && code.expiresAt > scope.now && code.wrongTries < CODE_MAX_WRONG_TRIES,
  );
  const match = live.find(({ code }) => code === typed);
  if (match) return match;

  const error = codes.some(({ code }) => code === typed) ? 'code_expired' : 'code_invalid';
  if (error === 'code_invalid') {
    for (const code of live) await updateCode(scope, code, { wrongTries: code.wrongTries + 1 });
  }
  const refusal = new ApiError(error);
  const detail = { error: refusal.message };
  await recordEvent(scope, {
    action: 'code.refused',
    targetId: line.id,
    targetLabel: line.ownerLabel,
    detail,
  });
  return refusal;
}
