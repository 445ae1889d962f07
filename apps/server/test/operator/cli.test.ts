import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { signIn } from '../support/installation.ts';
import { scratchFile, useFdm, UUID } from '../support/operator.ts';
import { queryOnce } from '../support/postgres.ts';
import { auditTrail, outcome, useServer } from '../support/suite.ts';

const program = await useFdm();
const suite = useServer();

const env = () => ({ DATABASE_URL: suite.server.databaseUrl });
const run = (args: string[], input?: string) => program.run(args, env(), input);
const fdm = (...args: string[]) => program.output(args, env());
const inCompany = () => ['--company', suite.company.id];
const newEmail = () => `${randomUUID()}@example.com`;
const details = async (action: Parameters<typeof auditTrail>[1]) =>
  (await auditTrail(suite.company, action)).map(({ actorId, detail }) => ({ actorId, ...detail }));

async function expectRefusal(args: string[], cause: RegExp, input?: string): Promise<void> {
  const { code, stdout, stderr } = await run(args, input);
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).toMatch(cause);
  expect(stderr).not.toMatch(/^\s+at /m);
}

describe('fdm', () => {
  it('has help for every command', async () => {
    const names = [...(await fdm('--help')).matchAll(/^ {2}([a-z]+) {2,}/gm)].map(([, name]) => name!);
    expect(names.join(' ')).toBe('serve demo company user line device release sql backup restore');
    for (const name of names) expect(await fdm(name, '--help')).toContain(`Usage: fdm ${name}`);
  });

  it('names the cause of a refusal, with no stack trace', async () => {
    const line = ['line', 'add', '--label', 'Sam', '--msisdn'];
    await Promise.all([
      expectRefusal(['compny'], /Did you mean company/),
      expectRefusal(['company', 'add', ' '], /Cannot be empty/),
      expectRefusal(['company', 'set', suite.company.id], /Say what to change/),
      expectRefusal(['company', 'set', suite.company.id, '--erase-cap', '0'], /whole number from 1/),
      expectRefusal([...line, '07400 123456', ...inCompany()], /country code/),
      expectRefusal([...line, '+447400123456', '--company', randomUUID()], /No company has the id/),
      expectRefusal(['line', 'import', ...inCompany(), 'missing.csv'], /missing.csv: no such file/),
      expectRefusal(['user', 'disable', 'nobody@example.com'], /No user has the id or email/),
      expectRefusal(
        ['user', 'password', suite.company.manager.id, '--password-stdin'],
        /at least 10/,
        'short',
      ),
      expectRefusal(['release', 'set', ...inCompany(), 'v8'], /numbers and dots/),
    ]);
  });

  it('adds, changes and lists companies', async () => {
    expect(await fdm('company', 'add', 'Bolt')).toMatch(UUID);
    await fdm('company', 'set', suite.company.id, '--name', "O'Neil; Sons", '--erase-cap', '3');
    expect(await fdm('company', 'list')).toContain(`${suite.company.id}\tO'Neil; Sons\t8.6\t3\t25`);
    expect(await details('company.changed')).toEqual([
      { actorId: null, field: 'name', from: 'Acme', to: "O'Neil; Sons" },
      { actorId: null, field: 'eraseCapPerHour', from: 25, to: 3 },
    ]);
  });

  it('records a release, which phones hear of', async () => {
    const phone = await suite.company.addPhone();
    expect((await run(['release', 'set', ...inCompany(), '8.10'])).stderr).toContain('Update the app');
    expect((await phone.checkIn()).platformRelease).toBe('8.10');
    expect(await fdm('release', 'list')).toContain(`${suite.company.id}\tAcme\t8.10`);
  });

  it('passes arguments, input and the exit code between the operator and psql', async () => {
    expect(await fdm('sql', '-At', '-c', 'SELECT 6 * 7')).toBe('42');
    const failed = await run(['sql', '-At'], 'SELECT 1; SELECT nonsense; SELECT 2;');
    expect(failed).toMatchObject({ code: 3, stdout: '1\n' });
  });
});

describe('fdm user', () => {
  const add = (email: string) => ['user', 'add', ...inCompany(), '--email', email, '--name', 'Kim', '--role'];

  it('prints the id alone, and shows a password that works', async () => {
    const email = newEmail();
    const { stdout, stderr } = await run([...add(email.toUpperCase()), 'fleet_manager']);
    const { user } = await signIn(suite.server.url, email, /: (\S+)$/m.exec(stderr)![1]);
    expect(stdout).toBe(`${user.id}\n`);
    expect(await details('user.added')).toEqual([{ actorId: null, role: 'fleet_manager' }]);
    await expectRefusal([...add(email), 'device_user'], /^error: \S+ already has an account.\n$/);
  });

  it('sets a new password, which ends the old sessions', async () => {
    const { manager } = suite.company;
    await program.output(
      ['user', 'password', manager.email, '--password-stdin'],
      env(),
      ' a new password \r\n',
    );
    expect(await outcome(manager.call('listDevices'))).toBe('unauthorized');
    expect(await outcome(signIn(suite.server.url, manager.email, ' a new password '))).toBe('ok');
  });

  it('changes and lists users', async () => {
    const [{ id }, email] = [suite.company.employee, newEmail()];
    await fdm('user', 'set', id, '--email', email, '--name', 'Sam Hill');
    expect(await fdm('user', 'list', ...inCompany())).toContain(`${id}\t${email}\tSam Hill\tdevice_user\t-`);
    expect(await details('user.changed')).toHaveLength(2);
  });

  it('disables a user, lists their phones, and leaves those phones reporting', async () => {
    const { employee } = suite.company;
    const phone = await suite.company.addPhone({ model: 'Pixel\u001b[2J 8' });
    const listed = await fdm('user', 'disable', employee.email);
    expect(listed).toContain(`${phone.id}\t${phone.line.msisdn}`);
    expect(listed).not.toContain('\u001b');
    expect(await outcome(signIn(suite.server.url, employee.email))).not.toBe('ok');
    expect((await phone.checkIn()).state).toBe('active');

    await fdm('user', 'enable', employee.email);
    expect(await outcome(signIn(suite.server.url, employee.email))).toBe('ok');
    expect([...(await details('user.disabled')), ...(await details('user.enabled'))]).toHaveLength(2);
  });

  it('imports users once, with first passwords in a private file', async () => {
    const email = newEmail();
    const file = scratchFile(
      'staff.csv',
      `email,name\n${email},=2+2\n${suite.company.employee.email},Other name`,
    );
    const passwords = file.replace('.csv', '-passwords.csv');
    const first = await run(['user', 'import', ...inCompany(), file]);
    expect(first.stdout).toBe('1 user added, 1 already there\n');
    expect(first.stderr).toContain('which was kept: 3.');

    const written = readFileSync(passwords, 'utf8');
    expect(statSync(passwords).mode & 0o777).toBe(0o600);
    const { user } = await signIn(suite.server.url, email, /"'=2\+2","(.+)"/.exec(written)![1]);
    expect(user).toMatchObject({ displayName: '=2+2', role: 'device_user' });

    expect(await fdm('user', 'import', ...inCompany(), file)).toBe('0 users added, 2 already there');
    const more = scratchFile('more.csv', `email,name\n${newEmail()},Lee`);
    await expectRefusal(['user', 'import', ...inCompany(), more, '--passwords', passwords], /exists/);
    expect(readFileSync(passwords, 'utf8')).toBe(written);
  });

  it("imports nobody when one address is another company's", async () => {
    const [email, other] = [newEmail(), await suite.server.addCompany()];
    const file = scratchFile('staff.csv', `email,name\n${email},Lee\n${other.manager.email},Kim`);
    await expectRefusal(['user', 'import', ...inCompany(), file], /row 3: .* in another company/);
    expect(await fdm('user', 'list')).not.toContain(email);
    expect(existsSync(file.replace('.csv', '-passwords.csv'))).toBe(false);
  });
});

describe('fdm line', () => {
  const total = async () => (await suite.company.manager.call('listLines')).total;

  it('registers a line once, and relabels it together with its phone', async () => {
    const add = ['line', 'add', ...inCompany(), '--label', 'Van', '--msisdn'];
    const id = await fdm(...add, '0044 7300 123456');
    await expectRefusal([...add, '+447300123456'], /already registered/);
    const phone = await suite.company.addPhone({}, { id, msisdn: '+447300123456', ownerLabel: 'Van' });

    await fdm('line', 'set', '+44 7300 123456', '--label', 'Van 2');
    expect((await phone.detail()).ownerLabel).toBe('Van 2');
    expect(await fdm('line', 'list', ...inCompany())).toContain(`${id}\t+447300123456\tVan 2\t${phone.id}`);
    expect(await details('line.changed')).toMatchObject([{ from: 'Van', to: 'Van 2' }]);
  });

  it('I2 imports nothing from a file with one bad row', async () => {
    const file = scratchFile('lines.csv', 'number,label\n+447400123456,Sam\n4.474E+11,Kim\n');
    await expectRefusal(['line', 'import', ...inCompany(), file], /row 3: number "4.474E\+11"/);
    expect(await total()).toBe(0);
  });

  it('I3 adds nothing from the same file twice, and keeps stored labels', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => `+447400${100_000 + index},Person ${index}`);
    const importing = (lines: string[]) =>
      run(['line', 'import', ...inCompany(), scratchFile('a.csv', lines.join('\n'))]);
    expect((await importing(rows)).stdout).toBe('5000 lines added, 0 already there\n');
    expect(await importing(rows)).toMatchObject({
      stdout: '0 lines added, 5000 already there\n',
      stderr: '',
    });
    expect((await importing(['+447400100000,Someone else'])).stderr).toContain('which was kept: 1.');
    expect(await total()).toBe(5000);
    expect(await details('line.added')).toEqual([{ actorId: null, count: 5000 }]);
  });
});

describe('fdm device', () => {
  it("purges a retired phone's fixes and apps, and nothing else", async () => {
    const { manager } = suite.company;
    const [phone, other] = [await suite.company.addPhone(), await suite.company.addPhone()];
    for (const each of [phone, other]) await each.upload(each.fix());
    await phone.call('uploadInventory', {
      id: phone.id,
      body: { takenAt: suite.server.clock.iso(), apps: [] },
    });
    await expectRefusal(['device', 'purge', phone.id], /retire the phone first/);

    await manager.call('retire', { id: phone.id });
    expect(await fdm('device', 'list', ...inCompany())).toContain(phone.id);
    expect(await fdm('device', 'purge', phone.id)).toBe('Fixes deleted: 1. App lists deleted: 1.');
    expect((await phone.detail()).position).toBeNull();
    const left = await queryOnce(suite.server.databaseUrl, 'SELECT device_id FROM location_fixes');
    expect(left).toEqual([{ device_id: other.id }]);
    expect(await details('device.purged')).toEqual([{ actorId: null, fixes: 1, appLists: 1 }]);
  });
});
