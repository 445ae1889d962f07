import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { ROOT } from '../../../../scripts/run.ts';
import { useFdm } from '../support/operator.ts';
import { useServer } from '../support/suite.ts';

const fdm = await useFdm();
const suite = useServer();

it('the SQL in docs/operator.md does what the page says', async () => {
  const { id, manager } = suite.company;
  const phone = await suite.company.addPhone();
  await phone.checkIn();
  await phone.send('lock');
  await (await suite.server.addCompany()).addPhone();

  const manual = readFileSync(join(ROOT, 'docs/operator.md'), 'utf8');
  const results: string[] = [];
  for (const [, statement] of manual.matchAll(/```sql\n(.*?)```/gs)) {
    const args = ['sql', '-XAt', '-v', `company=${id}`, '-v', `email=${manager.email}`];
    results.push(await fdm.output(args, { DATABASE_URL: suite.server.databaseUrl }, statement));
  }

  expect(results).toEqual([
    'INSERT 0 1',
    '+447400123456|Sam Reed',
    'UPDATE 1',
    '8.6|1',
    expect.stringMatching(/^.*\|command\.issued\|Sam Field\|.*"lock".*\n.*\|code\.created\|.*$/),
  ]);
  expect((await phone.checkIn()).platformRelease).toBe('8.7');
  expect((await manager.call('listLines', { query: { q: 'reed' } })).total).toBe(1);
});
