import { once } from 'node:events';
import type { Command } from 'commander';
import { openDatabase } from '../db/database.ts';
import { pgTools, withClient } from '../operator/pg-tools.ts';
import { withPostgres } from './shared.ts';

export function define(command: Command): void {
  command
    .argument('[psql arguments...]', 'passed to psql as they are, such as -c "SELECT name FROM companies"')
    .helpOption('--help')
    .allowUnknownOption()
    .passThroughOptions()
    .action(async (args: string[]) => {
      // Ctrl-C belongs to psql, where it cancels a query.
      process.on('SIGINT', () => {});
      process.exitCode = await withPostgres((url) => psql(url, args), ['SIGTERM', 'SIGHUP']);
    });
}

async function psql(url: string, args: string[]): Promise<number> {
  // Only a new database is migrated, so that one whose migration fails can still be mended from here.
  const { rows } = await withClient(url, (client) =>
    client.query(`SELECT to_regclass('companies') AS found`),
  );
  if (!rows[0].found) await (await openDatabase(url)).close();

  const { dbname, start } = await pgTools(url);
  // In a script, a failed statement must fail the command.
  const strict = process.stdin.isTTY && args.length === 0 ? [] : ['-v', 'ON_ERROR_STOP=1'];
  const [code] = await once(start('psql', [dbname, ...strict, ...args], 'inherit'), 'exit');
  return code ?? 1;
}
