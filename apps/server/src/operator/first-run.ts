import type { Db } from '../db/database.ts';
import { takeTurn } from '../db/turns.ts';
import { addCompany } from './companies.ts';
import { atomically } from './scope.ts';
import { addUser, randomPassword } from './users.ts';

export interface FirstManager {
  companyId: string;
  email: string;
  password: string;
}

/** On an empty database, makes a company and its manager. Of nodes that start together, only one does. */
export function addFirstManager(db: Db): Promise<FirstManager | null> {
  return atomically(db, async (db) => {
    await takeTurn(db, 'first run');
    if (await db.selectFrom('companies').select('id').limit(1).executeTakeFirst()) return null;
    const manager = {
      companyId: await addCompany(db, 'My company'),
      email: 'manager@example.com',
      password: randomPassword(),
    };
    await addUser(db, { ...manager, displayName: 'Fleet manager', role: 'fleet_manager' });
    return manager;
  });
}
