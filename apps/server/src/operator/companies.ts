import type { Selectable } from 'kysely';
import { recordEvent } from '../audit/events.ts';
import type { Db } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { asOperator, atomically, differences, operatorScope } from './scope.ts';

type Company = Selectable<Tables['companies']>;
type CompanyChanges = Partial<Omit<Company, 'id' | 'createdAt'>>;

export function addCompany(db: Db, name: string): Promise<string> {
  return atomically(db, async (db) => {
    const { id } = await db
      .insertInto('companies')
      .values({ name })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordEvent(operatorScope(db, id), {
      action: 'company.changed',
      targetId: id,
      targetLabel: name,
      detail: { field: 'name', from: null, to: name },
    });
    return id;
  });
}

export function listCompanies(db: Db): Promise<Company[]> {
  return db.selectFrom('companies').selectAll().orderBy('createdAt').execute();
}

export function changeCompany(db: Db, id: string, changes: CompanyChanges): Promise<void> {
  return asOperator(db, id, async (scope) => {
    const before = await scope.db
      .selectFrom('companies')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    await scope.db.updateTable('companies').set(changes).where('id', '=', id).execute();
    for (const detail of differences(before, changes)) {
      await recordEvent(scope, { action: 'company.changed', targetId: id, targetLabel: before.name, detail });
    }
  });
}
