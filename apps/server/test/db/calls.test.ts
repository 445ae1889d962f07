import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { groupedCaller } from '../../src/db/calls.ts';
import { openDatabase, type Database } from '../../src/db/database.ts';
import { freshDatabaseUrl } from '../support/postgres.ts';

// `bump` reports what it saw, and counts its calls in rows that row-level security guards.
const SCHEMA = `
  CREATE TABLE counters (company_id uuid, id int PRIMARY KEY, bumps int NOT NULL DEFAULT 0);
  ALTER TABLE counters ENABLE ROW LEVEL SECURITY;
  CREATE POLICY own_company ON counters USING (company_id = (SELECT current_company()));
  GRANT SELECT, UPDATE ON counters TO pg_database_owner;
  CREATE FUNCTION bump(company uuid, counter int, note text) RETURNS jsonb LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE counters SET bumps = bumps + 1 WHERE id = counter;
    IF note = 'fail' THEN RAISE EXCEPTION 'Refused'; END IF;
    RETURN jsonb_build_object('counter', counter, 'found', FOUND, 'commit', txid_current());
  END $$;`;

const companies = [randomUUID(), randomUUID()];
const counters = Array.from({ length: 100 }, (_, id) => id);
const ownerOf = (counter: number) => companies[counter % 2];

let database: Database;
let pool: pg.Pool;
let slowPool: pg.Pool;
let call: (values: unknown[]) => Promise<unknown>;

function bump(counter: number, { company = ownerOf(counter), note = '' } = {}) {
  return call([company, counter, note]) as Promise<{ counter: number; found: boolean; commit: number }>;
}

async function bumps(): Promise<number[]> {
  const { rows } = await database.ownerPool.query('SELECT bumps FROM counters ORDER BY id');
  return rows.map((row) => row.bumps);
}

beforeAll(async () => {
  const connectionString = await freshDatabaseUrl();
  database = await openDatabase(connectionString);
  await database.ownerPool.query(SCHEMA);
  await database.ownerPool.query('INSERT INTO counters SELECT * FROM unnest($1::uuid[], $2::int[])', [
    counters.map(ownerOf),
    counters,
  ]);
  const restricted = { connectionString, options: '-c role=pg_database_owner' };
  pool = new pg.Pool({ ...restricted, max: 1 });
  slowPool = new pg.Pool(restricted);
  call = groupedCaller('bump', pool, slowPool);
});
beforeEach(() => database.ownerPool.query('UPDATE counters SET bumps = 0'));
afterAll(() => Promise.all([pool.end(), slowPool.end(), database.close()]));

test('calls made together share commits, and each gets its own answer once it is stored', async () => {
  const answers = await Promise.all(counters.map((counter) => bump(counter)));
  expect(answers.map(({ counter }) => counter)).toEqual(counters);
  expect(new Set(answers.map(({ commit }) => commit)).size).toBe(4);
  expect(await bumps()).toEqual(counters.map(() => 1));
});

test("within one commit, each call sees its own company's rows alone", async () => {
  const askers = [0, 0, 1, 0, 1, 1];
  const answers = await Promise.all(askers.map((asker) => bump(0, { company: companies[asker] })));
  expect(new Set(answers.map(({ commit }) => commit)).size).toBe(1);
  expect(answers.map(({ found }) => found)).toEqual(askers.map((asker) => asker === 0));
  expect((await pool.query('SELECT FROM counters')).rowCount).toBe(0);
});

test('a call that fails takes no other with it, and none is applied twice', async () => {
  const outcomes = await Promise.allSettled([
    bump(0),
    bump(1, { note: 'fail' }),
    bump(2, { company: 'not an id' as never }),
    bump(3),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
  expect((await bumps()).slice(0, 4)).toEqual([1, 0, 0, 1]);
});

test('a row that someone holds delays only the call that needs it', async () => {
  const holder = await database.ownerPool.connect();
  await holder.query('BEGIN; SELECT FROM counters WHERE id = 1 FOR UPDATE');
  const [before, held, after] = [bump(0), bump(1), bump(2)];
  await Promise.all([before, after]);
  await bump(3);
  expect((await bumps()).slice(0, 4)).toEqual([1, 0, 1, 1]);

  await holder.query('COMMIT').finally(() => holder.release());
  await held;
  expect((await bumps()).slice(0, 3)).toEqual([1, 1, 1]);
});

test('a large call has a commit to itself', async () => {
  const answers = await Promise.all([bump(0), bump(1, { note: 'x'.repeat(20_000) }), bump(2)]);
  expect(answers.filter(({ commit }) => commit === answers[1].commit)).toHaveLength(1);
});

test('with no database, every call fails and later ones try afresh', async () => {
  const nowhere = new pg.Pool({ host: `/${randomUUID()}` });
  const callNowhere = groupedCaller('bump', nowhere, nowhere);
  const failureOf = () => callNowhere([]).catch((error: unknown) => error);
  const [first, second] = await Promise.all([failureOf(), failureOf()]);
  expect([first, second]).toMatchObject([{ code: 'ENOENT' }, { code: 'ENOENT' }]);
  expect(await failureOf()).not.toBe(first);
  await nowhere.end();
});
