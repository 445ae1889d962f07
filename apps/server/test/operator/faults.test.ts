import { once } from 'node:events';
import { renameSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { clusterFolder, postmasterPid } from '../../src/cluster/postmaster.ts';
import { call, CHECK_IN, install, MANAGER, newFix, signIn } from '../support/installation.ts';
import { killDrill } from '../support/kill-drill.ts';
import { scratchFolder, useFdm } from '../support/operator.ts';
import { outcome } from '../support/suite.ts';

const fdm = await useFdm();
const PATIENTLY = { timeout: 60_000 };

async function serveWithPhone() {
  const dataDir = scratchFolder();
  const env = { FDM_DATA_DIR: dataDir };
  const server = await fdm.serve(env);
  const { manager, phones } = await install(fdm, env, server.url);
  return { dataDir, server, url: server.url, manager, phone: phones[0], id: phones[0].id };
}

describe('faults', () => {
  it('loses nothing acknowledged when the server and PostgreSQL are killed under load', async () => {
    const { acknowledged, lost, unexpected, recoveryMs } = await killDrill(fdm, scratchFolder(), 3);
    expect(lost).toEqual({ fixes: [], commands: [], auditEvents: [] });
    expect(unexpected).toEqual([]);
    expect(Math.min(...Object.values(acknowledged))).toBeGreaterThan(0);
    expect(recoveryMs.postgres).toHaveLength(3);
  }, 300_000);

  it('answers 503 while the database stays down, and recovers when it can start', async () => {
    const { dataDir, server, url, manager, phone, id } = await serveWithPhone();
    const needed = join(clusterFolder(dataDir), 'postgresql.conf');
    renameSync(needed, `${needed}.away`);
    process.kill(postmasterPid(dataDir)!, 'SIGQUIT');
    await server.printed(/PostgreSQL stopped/);

    const requests = () =>
      Promise.all(
        [
          call(url, null, 'health', {}),
          signIn(url, MANAGER),
          call(url, manager, 'listDevices', {}),
          call(url, phone, 'checkIn', { id, body: CHECK_IN }),
          call(url, phone, 'uploadFixes', { id, body: { fixes: [newFix()] } }),
        ].map(outcome),
      );
    await expect.poll(() => postmasterPid(dataDir), PATIENTLY).toBeNull();
    expect(await requests()).toEqual(Array(5).fill('unavailable'));

    renameSync(`${needed}.away`, needed);
    await expect.poll(requests, PATIENTLY).toEqual(Array(5).fill('ok'));
    expect((await server.stop()).code).toBe(0);
  });

  it('answers held requests on SIGTERM, then stops with its database', async () => {
    const { dataDir, server, url, phone, id } = await serveWithPhone();
    // A phone may hold four, and a fifth releases the oldest. So the first answer shows that the rest are held.
    const held = Array.from({ length: 5 }, () =>
      call(url, phone, 'pullCommands', { id, query: { wait: 50 } }),
    );
    await Promise.race(held);

    expect((await server.stop('SIGTERM')).code).toBe(0);
    expect((await Promise.all(held)).map(({ items }) => items)).toEqual(Array(5).fill([]));
    expect(postmasterPid(dataDir)).toBeNull();
  });

  it('stops with its database even when a client stalls in mid-request', async () => {
    const dataDir = scratchFolder();
    const server = await fdm.serve({ FDM_DATA_DIR: dataDir });
    const headers = { 'content-type': 'application/json', 'content-length': 100, expect: '100-continue' };
    const stalled = request(`${server.url}/auth/login`, { method: 'POST', headers }).on('error', () => {});
    await once(stalled, 'continue');

    expect((await server.stop('SIGTERM')).code).toBe(0);
    expect(postmasterPid(dataDir)).toBeNull();
  });
});
