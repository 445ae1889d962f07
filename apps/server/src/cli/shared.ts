import { constants } from 'node:os';
import { idSchema } from '@fdm/contract';
import { InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';
import { acquirePostgres } from '../cluster/index.ts';
import { openDatabase, type Db } from '../db/database.ts';
import type { ImportResult } from '../operator/line-import.ts';
import { readSettings } from '../settings.ts';
import { tell } from './output.ts';
import { STOP_SIGNALS } from './signals.ts';

/** A parser for commander, so that a bad argument is refused before the database is started. */
export function checked<Value>(schema: z.ZodType<Value>): (typed: string) => Value {
  return (typed) => {
    const result = schema.safeParse(typed);
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    return result.data;
  };
}

export const parseId = checked(idSchema);

export function companyOption(): Option {
  return new Option('--company <id>', 'the id shown by "fdm company list"')
    .argParser(parseId)
    .makeOptionMandatory();
}

export function requireSome<Changes extends object>(changes: Changes): Changes {
  if (Object.values(changes).every((value) => value === undefined)) {
    throw new Error('Say what to change. --help lists the options.');
  }
  return changes;
}

/** Holds the database for the length of `work`, and lets go of it even when a signal cuts that short. */
export async function withPostgres<Result>(
  work: (url: string) => Promise<Result>,
  stopOn: readonly NodeJS.Signals[] = STOP_SIGNALS,
): Promise<Result> {
  const acquiring = acquirePostgres(readSettings(process.env));
  let releasing: Promise<void> | undefined;
  const release = (): Promise<void> => (releasing ??= acquiring.then((postgres) => postgres.release()));
  for (const signal of stopOn) {
    process.on(signal, () => void release().finally(() => process.exit(128 + constants.signals[signal])));
  }
  const { url } = await acquiring;
  return work(url).finally(release);
}

export function withDb<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
  return withPostgres(async (url) => {
    const database = await openDatabase(url);
    return work(database.owner).finally(() => database.close());
  });
}

export function tellImported(
  noun: 'line' | 'user',
  rows: number,
  { added, differingRows }: ImportResult,
): void {
  console.log(`${added} ${noun}${added === 1 ? '' : 's'} added, ${rows - added} already there`);
  if (differingRows.length === 0) return;
  const shown = differingRows.slice(0, 20).join(', ') + (differingRows.length > 20 ? ', …' : '');
  tell(
    `These rows differ from what is stored, which was kept: ${shown}. "fdm ${noun} set" changes a ${noun}.`,
  );
}
