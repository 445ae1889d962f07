// Kills the server, then PostgreSQL, under write load. The tests run a few rounds and the benchmark runs more.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@fdm/contract';
import { postmasterPid } from '../../src/cluster/postmaster.ts';
import type { Fdm } from './fdm.ts';
import { call, install, newFix, type Phone } from './installation.ts';

const PHONES = 3;
const WRITES_BETWEEN_KILLS = 40;
const GIVE_UP_MS = 60_000;

type Kind = 'fixes' | 'commands' | 'auditEvents';

export interface DrillReport {
  acknowledged: Record<Kind, number>;
  /** The ids that were acknowledged and are not in the database. */
  lost: Record<Kind, string[]>;
  /** Replies that were neither a success nor a 503. */
  unexpected: string[];
  /** From each kill to the next acknowledged write. A killed server is started again at once; PostgreSQL is not. */
  recoveryMs: { server: number[]; postgres: number[] };
}

/** `dataDir` is an empty folder. Each round is one kill of each, with SIGKILL. */
export async function killDrill(fdm: Fdm, dataDir: string, rounds: number): Promise<DrillReport> {
  const env = { FDM_DATA_DIR: dataDir, FDM_LOG_LEVEL: 'error' };
  let server = await fdm.serve(env);
  const { manager, phones } = await install(fdm, env, server.url, PHONES);

  const fixes: string[] = [];
  const commands: string[] = [];
  const unexpected: string[] = [];
  /** When each acknowledged write was sent, and when it was answered. */
  let writes: { sentAt: number; answeredAt: number }[] = [];
  let writing = true;

  const keepWriting = async (write: () => Promise<unknown>): Promise<void> => {
    while (writing) {
      const sentAt = performance.now();
      try {
        await write();
        writes.push({ sentAt, answeredAt: performance.now() });
      } catch (error) {
        if (error instanceof ApiError && error.code !== 'unavailable') unexpected.push(error.code);
        await sleep(20);
      }
    }
  };
  const uploadFixes = async (phone: Phone): Promise<void> => {
    const batch = [newFix(), newFix()];
    const { rejected } = await call(server.url, phone, 'uploadFixes', {
      id: phone.id,
      body: { fixes: batch },
    });
    unexpected.push(...rejected.map(({ reason }) => reason));
    fixes.push(...batch.map(({ id }) => id));
  };
  const sendCommand = async (phone: Phone): Promise<void> => {
    const body = { id: randomUUID(), type: 'ring' as const };
    const { id } = await call(server.url, manager, 'sendCommand', { id: phone.id, body });
    commands.push(id);
    await call(server.url, phone, 'reportCommand', { id, body: { state: 'done' } });
  };
  const load = phones.flatMap((phone) =>
    [uploadFixes, sendCommand].map((write) => keepWriting(() => write(phone))),
  );

  /** Waits until writes flow again, and returns how long the first took to come. */
  const recovery = async (since: number): Promise<number> => {
    for (;;) {
      writes = writes.filter(({ sentAt }) => sentAt > since);
      if (writes[0] && writes.length >= WRITES_BETWEEN_KILLS) return writes[0].answeredAt - since;
      if (performance.now() - since > GIVE_UP_MS)
        throw new Error(`Writes did not resume: ${unexpected[0] ?? ''}`);
      await sleep(10);
    }
  };

  const recoveryMs: DrillReport['recoveryMs'] = { server: [], postgres: [] };
  try {
    await recovery(performance.now());
    for (let round = 0; round < rounds; round++) {
      await server.stop('SIGKILL');
      const serverKilledAt = performance.now();
      server = await fdm.serve(env);
      recoveryMs.server.push(await recovery(serverKilledAt));

      const pid = postmasterPid(dataDir);
      if (pid === null) throw new Error('PostgreSQL is not running');
      const postgresKilledAt = performance.now();
      process.kill(pid, 'SIGKILL');
      // Its children can still commit for a moment, which is no recovery.
      while (
        [pid, null].includes(postmasterPid(dataDir)) &&
        performance.now() - postgresKilledAt < GIVE_UP_MS
      ) {
        await sleep(5);
      }
      const restartedAt = performance.now();
      recoveryMs.postgres.push(restartedAt - postgresKilledAt + (await recovery(restartedAt)));
    }
  } finally {
    writing = false;
    await Promise.all(load);
    await server.stop();
  }

  const missing = async (ids: string[], query: string): Promise<string[]> => {
    const stored = new Set((await fdm.output(['sql', '-XAtc', query], env)).split('\n'));
    return ids.filter((id) => !stored.has(id));
  };
  return {
    acknowledged: { fixes: fixes.length, commands: commands.length, auditEvents: commands.length },
    lost: {
      fixes: await missing(fixes, 'SELECT id FROM location_fixes'),
      commands: await missing(commands, 'SELECT id FROM commands'),
      auditEvents: await missing(
        commands,
        `SELECT target_id FROM audit_events WHERE action = 'command.issued'`,
      ),
    },
    unexpected,
    recoveryMs,
  };
}
