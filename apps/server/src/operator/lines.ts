import { idSchema, toE164 } from '@fdm/contract';
import type { Selectable } from 'kysely';
import { recordEvent } from '../audit/events.ts';
import type { Db } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { asOperator, atomically, differences, ifTaken, operatorScope, requireCompany } from './scope.ts';

type LineRow = Selectable<Tables['lines']>;

export function addLine(db: Db, line: Pick<LineRow, 'companyId' | 'msisdn' | 'ownerLabel'>): Promise<string> {
  const { companyId, msisdn, ownerLabel } = line;
  return asOperator(db, companyId, async (scope) => {
    const { id } = await scope.db
      .insertInto('lines')
      .values({ companyId, msisdn, ownerLabel })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(ifTaken(`${msisdn} is already registered for this company.`));
    await recordEvent(scope, {
      action: 'line.added',
      targetId: id,
      targetLabel: ownerLabel,
      detail: { msisdn },
    });
    return id;
  });
}

export async function listLines(db: Db, companyId: string): Promise<LineRow[]> {
  await requireCompany(db, companyId);
  return db
    .selectFrom('lines')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('ownerLabel')
    .execute();
}

/** `which` is the line's id or its number. A phone enrolled on the line takes the new label too. */
export function relabelLine(db: Db, which: string, ownerLabel: string): Promise<void> {
  return atomically(db, async (db) => {
    const [line, another] = await db
      .selectFrom('lines')
      .selectAll()
      .where(idSchema.safeParse(which).success ? 'id' : 'msisdn', '=', toE164(which) ?? which)
      .forNoKeyUpdate()
      .execute();
    if (!line) throw new Error(`No line has the id or number ${which}. "fdm line list" shows them.`);
    if (another)
      throw new Error(`More than one company has registered ${which}. Give the line's id instead.`);

    const { companyId, id } = line;
    await db
      .updateTable('lines')
      .set({ ownerLabel })
      .where((eb) => eb.and({ companyId, id }))
      .execute();
    for (const detail of differences(line, { ownerLabel })) {
      await recordEvent(operatorScope(db, companyId), {
        action: 'line.changed',
        targetId: id,
        targetLabel: ownerLabel,
        detail,
      });
    }
  });
}
