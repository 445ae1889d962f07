import { rmSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { z } from 'zod';
import { hashPassword } from '../auth/passwords.ts';
import type { Db } from '../db/database.ts';
import { readCsv, refusal, toSpreadsheetCsv, type Numbered } from './csv.ts';
import { nameSchema, newEmailSchema, roleSchema } from './fields.ts';
import type { ImportResult } from './line-import.ts';
import { holdsData, writePrivateFile } from './private-file.ts';
import { asOperator, requireCompany } from './scope.ts';
import { insertUser, randomPassword, type Person } from './users.ts';

const HASHED_TOGETHER = 200;

interface UserImport {
  companyId: string;
  file: string;
  people: Numbered<Person>[];
  passwordsFile: string;
  onProgress(done: number, total: number): void;
}

export function readPeople(file: string): Numbered<Person>[] {
  return readCsv<Person>(file, {
    email: { headings: ['email', 'email address', 'work email', 'mail'], schema: newEmailSchema },
    displayName: { headings: ['name', 'display name', 'full name', 'employee'], schema: nameSchema },
    role: {
      headings: ['role'],
      optional: true,
      schema: z
        .string()
        .overwrite((role) => role || 'device_user')
        .pipe(roleSchema),
    },
  });
}

/** Adds those who have no account yet. Their passwords are on disk before their accounts exist. */
export async function importUsers(db: Db, job: UserImport): Promise<ImportResult> {
  const { companyId, passwordsFile } = job;
  const { newcomers, differingRows } = await sortOut(db, job);
  if (newcomers.length === 0) return { added: 0, differingRows };
  if (holdsData(passwordsFile)) {
    throw new Error(`${passwordsFile} exists, and may hold passwords. Name another file with --passwords.`);
  }

  const accounts = newcomers.map((person) => ({ ...person, password: randomPassword() }));
  const csv = toSpreadsheetCsv([
    ['email', 'name', 'password'],
    ...accounts.map(({ email, displayName, password }) => [email, displayName, password]),
  ]);
  await writePrivateFile(passwordsFile, async (handle) => writeFileSync(handle, csv));
  await asOperator(db, companyId, async (scope) => {
    const discard = (): void => rmSync(passwordsFile);
    process.once('exit', discard);
    for (let done = 0; done < accounts.length; done += HASHED_TOGETHER) {
      if (done > 0) job.onProgress(done, accounts.length);
      const batch = accounts.slice(done, done + HASHED_TOGETHER);
      const hashed = batch.map(async (account) => [account, await hashPassword(account.password)] as const);
      for await (const [account, passwordHash] of hashed) await insertUser(scope, account, passwordHash);
    }
    // A commit whose reply is lost may have happened, so from here the file stays.
    process.off('exit', discard);
  });
  return { added: accounts.length, differingRows };
}

async function sortOut(
  db: Db,
  { companyId, file, people }: UserImport,
): Promise<{ newcomers: Person[]; differingRows: number[] }> {
  await requireCompany(db, companyId);
  const found = await db
    .selectFrom('users')
    .select(['companyId', 'email', 'displayName', 'role'])
    .where('email', '=', sql<string>`ANY(${people.map(({ email }) => email)})`)
    .execute();
  const accounts = new Map(found.map((user) => [user.email, user]));

  const newcomers: Person[] = [];
  const differingRows: number[] = [];
  const faults: string[] = [];
  for (const person of people) {
    const account = accounts.get(person.email);
    if (!account) newcomers.push(person);
    else if (account.companyId !== companyId) {
      faults.push(`row ${person.row}: ${person.email} has an account in another company`);
    } else if (account.displayName !== person.displayName || account.role !== person.role) {
      differingRows.push(person.row);
    }
  }
  if (faults.length > 0) throw refusal(file, faults);
  return { newcomers, differingRows };
}
