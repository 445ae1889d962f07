import { statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { clusterFolder, postmasterPid } from '../../src/cluster/postmaster.ts';
import { signIn } from '../support/installation.ts';
import { scratchFolder, useFdm } from '../support/operator.ts';

const fdm = await useFdm();

describe('the private cluster', () => {
  // A scratch folder's parents can be entered by their owner alone.
  const dataDir = join(scratchFolder(), `with spaces, 100% ${'long '.repeat(25)}`, 'data');
  const env = { FDM_DATA_DIR: dataDir };

  it('is shared by commands that start together, and stops after the last', async () => {
    const names = ['A', 'B', 'C'];
    await Promise.all(names.map((name) => fdm.output(['company', 'add', name], env)));
    expect(postmasterPid(dataDir)).toBeNull();
    expect(await fdm.output(['sql', '-XAtc', 'SELECT name FROM companies ORDER BY 1'], env)).toBe(
      names.join('\n'),
    );
  });

  it('is durable, private, and on no network', async () => {
    const settings = ['fsync', 'synchronous_commit', 'listen_addresses'].map(
      (name) => `current_setting('${name}')`,
    );
    expect(await fdm.output(['sql', '-XAtc', `SELECT ${settings.join()}`], env)).toBe('on|on|');
    for (const folder of [dataDir, clusterFolder(dataDir)]) expect(statSync(folder).mode & 0o777).toBe(0o700);
  });

  it('outlives a command while the server runs, and the server while a command runs', async () => {
    const server = await fdm.serve(env);
    const pid = postmasterPid(dataDir);
    await fdm.output(['company', 'list'], env);
    expect(postmasterPid(dataDir)).toBe(pid);

    const psql = fdm.start(['sql', '-X', '-c', '\\echo connected', '-c', 'SELECT pg_sleep(100)'], env);
    await psql.printed(/connected/);
    expect((await server.stop()).code).toBe(0);
    expect(postmasterPid(dataDir)).toBe(pid);

    psql.child.kill('SIGTERM');
    await psql.ended;
    expect(postmasterPid(dataDir)).toBeNull();
  });

  it('is stopped by the next command after the server is killed', async () => {
    await (await fdm.serve(env)).stop('SIGKILL');
    await fdm.output(['company', 'list'], env);
    expect(postmasterPid(dataDir)).toBeNull();
  });
});

describe('fdm serve', () => {
  it('makes the first manager once, and not on a start that fails', async () => {
    const [env, otherEnv] = [{ FDM_DATA_DIR: scratchFolder() }, { FDM_DATA_DIR: scratchFolder() }];
    const first = await fdm.serve(env);
    const [, email, password] = await first.printed(/Email: +(\S+)\s+Password: (\S+)\n/);
    expect((await signIn(first.url, email!, password)).user.role).toBe('fleet_manager');

    const refused = await fdm.run(['serve'], { ...otherEnv, PORT: new URL(first.url).port });
    expect(refused).toMatchObject({ code: 1, stderr: expect.stringMatching(/Port \d+ is in use/) });
    expect(postmasterPid(otherEnv.FDM_DATA_DIR)).toBeNull();
    expect(await fdm.output(['sql', '-XAtc', 'SELECT count(*) FROM users'], otherEnv)).toBe('0');

    const { code, stdout } = await first.stop('SIGINT');
    expect(code).toBe(0);
    expect(postmasterPid(env.FDM_DATA_DIR)).toBeNull();

    const second = await fdm.serve(env);
    for (const [, command] of stdout.matchAll(/^ {2}fdm (.*)$/gm)) {
      const args = [...command!.matchAll(/"(.*?)"|(\S+)/g)].map(([, quoted, word]) => (quoted ?? word)!);
      await fdm.output(args, env);
    }
    expect((await signIn(second.url, email!, password)).user.companyName).toBe('Your company');
    expect((await second.stop()).stdout).not.toContain('Password');
  });
});
