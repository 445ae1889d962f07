import type { ChildProcess } from 'node:child_process';
import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { lock } from 'proper-lockfile';
import type { Settings } from '../settings.ts';
import {
  clusterFolder,
  createCluster,
  failure,
  SOCKET_PORT,
  startPostmaster,
  stopPostmaster,
  SUPERUSER,
} from './postmaster.ts';

/** The name of both the database and its owner. */
const NAME = 'fdm';
const LEASE_KEY = 1;
const MAX_SOCKET_FOLDER_BYTES = 88;
/** After a kill, PostgreSQL refuses to start until the last of its old processes has gone. */
const START_PATIENCE_MS = 15_000;
const STARTING_UP = '57P03';

export interface Postgres {
  url: string;
  release(): Promise<void>;
}

/** The database that the settings name: `DATABASE_URL`, or else the private cluster. */
export async function acquirePostgres({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Postgres> {
  return databaseUrl ? { url: databaseUrl, release: async () => {} } : joinCluster(dataDir);
}

/**
 * Shares the private cluster among processes. Each holds a lease, which is a connection with a shared advisory
 * lock, so that a killed process gives its lease up by itself. The first one in starts PostgreSQL, the last one
 * out stops it, and one whose lease breaks starts it again.
 */
async function joinCluster(dataDir: string): Promise<Postgres> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  await exclusively(dataDir, async () => {
    if (!existsSync(clusterFolder(dataDir))) await createCluster(dataDir);
  });
  const socket = socketFolder(clusterFolder(dataDir));
  const urlFor = (name: string): string =>
    `postgresql://${name}@localhost:${SOCKET_PORT}/${name}?host=${encodeURIComponent(socket.path)}&sslmode=disable`;

  let releasing = false;
  const takeLease = (): Promise<pg.Client> =>
    exclusively(dataDir, async () => {
      const client = await connectOrStart(dataDir, urlFor(SUPERUSER));
      try {
        await client.query('SELECT pg_advisory_lock_shared($1)', [LEASE_KEY]);
        await createDatabase(client);
      } catch (error) {
        await client.end();
        throw error;
      }
      client.once('end', () => {
        if (!releasing) lease = renewLease();
      });
      return client;
    });
  const renewLease = async (): Promise<pg.Client | null> => {
    console.error('PostgreSQL stopped. Starting it again.');
    while (!releasing) {
      try {
        return await takeLease();
      } catch (error) {
        console.error((error as Error).message);
        await sleep(1000);
      }
    }
    return null;
  };
  let lease: Promise<pg.Client | null> = takeLease();
  await lease;

  return {
    url: urlFor(NAME),
    async release() {
      releasing = true;
      const client = await lease;
      if (client) await exclusively(dataDir, () => giveUpLease(client, dataDir));
      socket.close();
    },
  };
}

async function giveUpLease(client: pg.Client, dataDir: string): Promise<void> {
  const wasLast = await client
    .query<{ alone: boolean }>('SELECT pg_try_advisory_lock($1) AS alone, pg_advisory_unlock_all()', [
      LEASE_KEY,
    ])
    .then(
      ({ rows }) => rows[0]?.alone,
      // PostgreSQL has gone already.
      () => false,
    );
  await client.end();
  if (wasLast) await stopPostmaster(dataDir);
}

/** One process at a time may create, start, join or stop the cluster. */
async function exclusively<Result>(dataDir: string, work: () => Promise<Result>): Promise<Result> {
  const unlock = await lock(dataDir, {
    lockfilePath: join(dataDir, 'postgres.lock'),
    retries: { retries: 2400, factor: 1, minTimeout: 50 },
    // Installing PostgreSQL can hold the lock up for minutes; its own pid file still keeps out a second postmaster.
    onCompromised: () => {},
  });
  try {
    return await work();
  } finally {
    await unlock().catch(() => {});
  }
}

async function connectOrStart(dataDir: string, url: string): Promise<pg.Client> {
  const deadline = Date.now() + START_PATIENCE_MS;
  let postmaster: ChildProcess | undefined;
  for (;;) {
    const client = new pg.Client(url).on('error', () => {});
    try {
      await client.connect();
      return client;
    } catch (error) {
      const starting = postmaster?.exitCode === null && postmaster.signalCode === null;
      // Replaying the log after a crash takes as long as it takes.
      if ((error as pg.DatabaseError).code !== STARTING_UP) {
        if (Date.now() > deadline)
          throw failure(`PostgreSQL does not answer (${(error as Error).message})`, dataDir);
        if (!starting) postmaster = await startPostmaster(dataDir);
      }
      await sleep(postmaster && !starting ? 100 : 20);
    }
  }
}

/** The owner is no superuser, so the private cluster behaves as a managed database does. */
async function createDatabase(client: pg.Client): Promise<void> {
  const role = await client.query('SELECT FROM pg_roles WHERE rolname = $1', [NAME]);
  if (!role.rowCount) await client.query(`CREATE ROLE ${NAME} LOGIN CREATEDB CREATEROLE`);
  const database = await client.query('SELECT FROM pg_database WHERE datname = $1', [NAME]);
  if (!database.rowCount) await client.query(`CREATE DATABASE ${NAME} OWNER ${NAME}`);
}

/** A socket's path is limited to about 100 bytes, and psql splits it at commas. Linux can name any folder briefly. */
function socketFolder(folder: string): { path: string; close(): void } {
  if (Buffer.byteLength(folder) <= MAX_SOCKET_FOLDER_BYTES && !folder.includes(',')) {
    return { path: folder, close() {} };
  }
  if (process.platform !== 'linux') {
    throw new Error(`${folder} cannot hold a socket. Set FDM_DATA_DIR to a shorter path with no comma.`);
  }
  const handle = openSync(folder, 'r');
  return { path: `/proc/${process.pid}/fd/${handle}`, close: () => closeSync(handle) };
}
