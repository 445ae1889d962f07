import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import pg from 'pg';
import { postgresProgram } from '../cluster/binaries.ts';

/** Runs statements on one connection, without migrating: backups and the SQL console take a database as it is. */
export async function withClient<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 }).on(
    'error',
    () => {},
  );
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export interface PgTools {
  /** The argument that names the database. It holds no password, since other users can list arguments. */
  dbname: string;
  start(program: 'psql' | 'pg_dump' | 'pg_restore', args: string[], stdio: StdioOptions): ChildProcess;
}

/** PostgreSQL's own programs, in the server's version where that is installed. */
export async function pgTools(url: string): Promise<PgTools> {
  const { rows } = await withClient(url, (client) => client.query('SHOW server_version_num'));
  const major = Math.floor(rows[0].server_version_num / 10_000);
  const address = new URL(url);
  const env = {
    ...process.env,
    ...(address.password && { PGPASSWORD: decodeURIComponent(address.password) }),
  };
  address.password = '';
  return {
    dbname: `--dbname=${address.href}`,
    start(program, args, stdio) {
      const child = spawn(postgresProgram(program, major), args, { env, stdio });
      process.once('exit', () => child.kill());
      return child;
    },
  };
}

/** Waits for a program whose standard error is piped. Resolves with that output if it failed, or else null. */
export async function complaintOf(child: ChildProcess): Promise<string | null> {
  const [complaint, [code, signal]] = await Promise.all([
    child.stderr && text(child.stderr),
    once(child, 'exit'),
  ]);
  return code === 0 ? null : complaint?.trim() || `${child.spawnfile} ended with ${code ?? signal}`;
}
