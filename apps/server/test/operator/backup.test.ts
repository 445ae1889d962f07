import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Env } from '../support/fdm.ts';
import {
  call,
  CHECK_IN,
  install,
  MANAGER,
  newFix,
  signIn,
  type Installation,
} from '../support/installation.ts';
import { scratchFile, scratchFolder, useFdm } from '../support/operator.ts';
import { freshDatabaseUrl, queryOnce } from '../support/postgres.ts';

const fdm = await useFdm();

const file = join(scratchFolder(), 'fleet backup.dump');
const source = { FDM_DATA_DIR: scratchFolder() };
const fix = newFix();
let installation: Installation;
let lockId: string;

const companies = (env: Env) => fdm.output(['sql', '-XAtc', 'SELECT name FROM companies ORDER BY 1'], env);

/** As a managed service hands one out: a plain login, with a password, that owns its database and no more. */
async function managedDatabaseUrl(): Promise<string> {
  const url = new URL(await freshDatabaseUrl());
  const [name, password] = [`tenant_${randomUUID().slice(0, 8)}`, 'p@ss/word'];
  await queryOnce(url.href, `CREATE ROLE ${name} LOGIN PASSWORD '${password}' ROLE CURRENT_USER`);
  await queryOnce(url.href, `CREATE DATABASE ${name} OWNER ${name}`);
  return Object.assign(url, { username: name, password, pathname: name }).href;
}

beforeAll(async () => {
  const server = await fdm.serve(source);
  installation = await install(fdm, source, server.url);
  const {
    manager,
    phones: [phone],
  } = installation;
  await call(server.url, phone, 'uploadFixes', { id: phone.id, body: { fixes: [fix] } });
  lockId = (await call(server.url, manager, 'sendCommand', { id: phone.id, body: { type: 'lock' } })).id;
  await fdm.output(['backup', file], source);
  await server.stop();
});

describe('fdm backup', () => {
  it('writes one private file, and overwrites only when told to', async () => {
    const before = readFileSync(file);
    expect((await fdm.run(['backup', file], source)).stderr).toMatch(/exists.*--overwrite/);
    expect(readFileSync(file).equals(before)).toBe(true);

    await fdm.output(['backup', file, '--overwrite'], source);
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect(readdirSync(dirname(file))).toEqual(['fleet backup.dump']);
  });

  it('leaves the last backup, and no fragment, when a new one fails', async () => {
    const env = { DATABASE_URL: await freshDatabaseUrl() };
    const last = scratchFile('last.dump', 'the last good backup');
    expect((await fdm.run(['backup', last, '--overwrite'], env)).stderr).toContain('nothing to back up');

    await fdm.output(['company', 'add', 'Acme'], env);
    await queryOnce(env.DATABASE_URL, 'REVOKE SELECT ON signing_key FROM CURRENT_USER');
    expect(await fdm.run(['backup', last, '--overwrite'], env)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No backup was written'),
    });
    expect(readFileSync(last, 'utf8')).toBe('the last good backup');
    expect(readdirSync(dirname(last))).toEqual(['last.dump']);
  });
});

describe('fdm restore', () => {
  it('moves to a managed database, where phones carry on without enrolling again', async () => {
    const env = { DATABASE_URL: await managedDatabaseUrl() };
    await fdm.output(['restore', file], env);
    const { url, stop } = await fdm.serve(env);
    const {
      manager,
      phones: [phone],
    } = installation;
    const { id } = phone;

    // The old access tokens work only because the signing key came too.
    expect((await call(url, manager, 'getDevice', { id })).position?.id).toBe(fix.id);
    expect((await call(url, phone, 'pullCommands', { id })).items).toMatchObject([{ id: lockId }]);
    const renewed = await call(url, null, 'refresh', { body: phone });
    expect((await call(url, renewed, 'checkIn', { id, body: CHECK_IN })).state).toBe('active');
    expect((await call(url, renewed, 'uploadFixes', { id, body: { fixes: [newFix()] } })).accepted).toBe(1);
    await signIn(url, MANAGER);
    await stop();

    const asRequests = 'SET ROLE pg_database_owner; SELECT count(*) FROM devices';
    expect(await fdm.output(['sql', '-XqAtc', asRequests], env)).toBe('0');
    await expect(queryOnce(env.DATABASE_URL, 'DELETE FROM audit_events')).rejects.toThrow('append-only');
  });

  it('deletes records only with --replace, and never for a damaged file', async () => {
    const env = { DATABASE_URL: await freshDatabaseUrl() };
    await fdm.output(['company', 'add', 'Precious'], env);
    const whole = readFileSync(file);
    const refusals: [args: string[], cause: RegExp][] = [
      [[file], /already holds records/],
      [['--replace', scratchFile('cut.dump', whole.subarray(0, -200))], /Nothing was restored/],
      [['--replace', scratchFile('notes.txt', 'not a backup')], /not a backup made by/],
      [['--replace', `${file}.missing`], /does not exist/],
    ];
    for (const [args, cause] of refusals) {
      expect(await fdm.run(['restore', ...args], env)).toMatchObject({
        code: 1,
        stderr: expect.stringMatching(cause),
      });
    }
    expect(await companies(env)).toBe('Precious');

    await fdm.output(['restore', '--replace', file], env);
    expect(await companies(env)).toBe(await companies(source));
  });

  it('takes a database that has been migrated but holds no records', async () => {
    const env = { DATABASE_URL: await freshDatabaseUrl() };
    await fdm.output(['company', 'list'], env);
    await fdm.output(['restore', file], env);
    expect(await companies(env)).toContain('Acme');
  });
});

describe('a managed database', () => {
  it('serves from empty, and backs up, with a user who is no superuser', async () => {
    const env = { DATABASE_URL: await managedDatabaseUrl(), FDM_DATA_DIR: scratchFolder() };
    const rights =
      'SELECT rolsuper OR rolcreaterole OR rolbypassrls FROM pg_roles WHERE rolname = current_user';
    expect(await fdm.output(['sql', '-XAtc', rights], env)).toBe('f');

    const { url, stop } = await fdm.serve(env);
    const { manager } = await install(fdm, env, url);
    expect((await call(url, manager, 'listDevices', {})).total).toBe(1);
    await stop();
    await fdm.output(['backup', join(scratchFolder(), 'managed.dump')], env);
    expect(readdirSync(env.FDM_DATA_DIR)).toEqual([]);
  });

  it('is named as the cause when it cannot be reached', async () => {
    const DATABASE_URL = `postgresql://op:secret@localhost/fdm?host=${scratchFolder()}`;
    const { code, stderr } = await fdm.run(['serve'], { DATABASE_URL });
    expect(code).toBe(1);
    expect(stderr).toContain('The database cannot be reached');
    expect(stderr).not.toContain('secret');
  });
});
