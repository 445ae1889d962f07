import { randomUUID } from 'node:crypto';
import {
  COMMAND_STATES,
  DAY_MS,
  DEVICE_STATES,
  ERASE_SCOPES,
  HOUR_MS,
  LOCATION_OUTCOMES,
  type CommandState,
  type devicesQuery,
  type FleetDevice,
} from '@fdm/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { z } from 'zod';
import { HEALTHY_PHONE, type TestCompany } from '../support/callers.ts';
import { refusal, useServer } from '../support/suite.ts';

const suite = useServer();

type Query = z.input<typeof devicesQuery>;

const list = (query: Query = {}) => suite.company.manager.call('listDevices', { query });

async function everyPage(query: Query): Promise<FleetDevice[]> {
  const { items, nextCursor } = await list(query);
  return nextCursor ? [...items, ...(await everyPage({ ...query, cursor: nextCursor }))] : items;
}

async function addPhones(lines: Record<string, string>): Promise<void> {
  for (const [msisdn, ownerLabel] of Object.entries(lines)) {
    await suite.company.addPhone({}, await suite.company.addLine({ msisdn, ownerLabel }));
  }
}

const idsOf = (devices: { id: string }[]) => devices.map(({ id }) => id).sort();

describe('the fleet list', () => {
  test('is empty, with every count zero, for a new company beside a busy one', async () => {
    await (await suite.server.addCompany()).addPhone();
    const counts = Object.fromEntries(DEVICE_STATES.map((state) => [state, 0]));
    expect(await list()).toEqual({ items: [], nextCursor: null, counts, total: 0, attentionCount: 0 });
  });

  test('pages in dictionary order through equal labels, with figures on the first page only', async () => {
    const labels = [' padded ', 'adam', 'Émile', 'Eva', 'Van', 'Van', 'Van', 'Zoë', '李娜'];
    await addPhones(Object.fromEntries(labels.map((label, index) => [`+44740012345${8 - index}`, label])));
    const devices = await everyPage({ limit: 1 });
    expect(devices.map(({ ownerLabel }) => ownerLabel)).toEqual(labels);
    expect(new Set(idsOf(devices)).size).toBe(labels.length);

    const first = await list({ limit: 5 });
    expect(first).toMatchObject({ total: 9, counts: { active: 9 } });
    const second = await list({ limit: 4, cursor: first.nextCursor! });
    expect(second).toMatchObject({ items: devices.slice(5), nextCursor: null, counts: null, total: null });
    expect((await refusal(list({ cursor: 'abc' }))).message).toMatch(/^cursor/);
  });

  test('finds labels and numbers as people type them, and so does the list of lines', async () => {
    await addPhones({
      '+447400123456': 'Zoë O’Brien',
      '+33612345678': 'Van 12 (100%)',
      '+14155550123': 'ΟΔΥΣΣΕΥΣ 李娜',
    });
    const searches: [typed: string, found: string[]][] = [
      ["o'brien ZOE", ['+447400123456']],
      ['ｚｏｅ', ['+447400123456']],
      ['οδυσσευς', ['+14155550123']],
      ['娜', ['+14155550123']],
      ['%', ['+33612345678']],
      ['van 12', ['+33612345678']],
      ['+44 (0)7400 123456', ['+447400123456']],
      ['0044 7400', ['+447400123456']],
      ['07400 123', ['+447400123456']],
      ['(415) 555-0123', ['+14155550123']],
      ['2345', ['+33612345678', '+447400123456']],
      ['+1', ['+14155550123']],
      ...['_', '\\', '.*', "'; --", 'zoe van', '+7400'].map((typed): [string, string[]] => [typed, []]),
    ];
    for (const [q, found] of searches) {
      for (const page of [
        await list({ q }),
        await suite.company.manager.call('listLines', { query: { q } }),
      ]) {
        const numbers = page.items.map(({ msisdn }) => msisdn).sort();
        expect({ q, numbers, total: page.total }).toEqual({ q, numbers: found, total: found.length });
      }
    }
  });

  test('keeps a held phone, and shows a released one only under its filter', async () => {
    const { company } = suite;
    const [active, held, released] = [
      await company.addPhone(),
      await company.addPhone(),
      await company.addPhone(),
    ];
    await held.send('erase');
    await Promise.all([held.retire(), released.retire()]);
    const fleet = await list();
    expect(idsOf(fleet.items)).toEqual(idsOf([active, held]));
    expect(fleet).toMatchObject({ total: 2, attentionCount: 1, counts: { active: 1, retired: 2 } });
    expect(fleet.items).toContainEqual(
      expect.objectContaining({ state: 'retired', erase: expect.objectContaining({ status: 'waiting' }) }),
    );
    expect(idsOf((await list({ state: 'retired' })).items)).toEqual(idsOf([held, released]));
  });

  test('shows what time has done, with no job run', async () => {
    const { company, server } = suite;
    const [erased, unreached] = [await company.addPhone(), await company.addPhone()];
    await erased.report(await erased.send('erase'), 'executing');
    await unreached.send('erase');
    expect((await list()).counts).toMatchObject({ wiping: 2 });
    server.clock.advance(7 * DAY_MS);
    expect(await list({ attention: 'true' })).toMatchObject({
      items: [{ id: unreached.id, state: 'non_compliant', erase: { status: 'expired' } }],
      counts: { wiping: 0, wiped: 1, non_compliant: 1 },
    });
  });
});

/** Mostly the healthy value, so that each fault is often the only one. */
const seldom = <T>(usual: T, ...others: T[]) =>
  fc.oneof(
    { weight: 9, arbitrary: fc.constant(usual) },
    { weight: 1, arbitrary: fc.constantFrom(...others) },
  );

const storedPhone = fc.record({
  ages: fc.record({
    enrolled: fc.constantFrom(0, 2 * HOUR_MS, DAY_MS - 1, DAY_MS, 9 * DAY_MS),
    checkIn: seldom<number | null>(0, null, null, DAY_MS - 1, DAY_MS),
    position: seldom<number | null>(0, null, 2 * HOUR_MS - 1, 2 * HOUR_MS, 3 * DAY_MS),
  }),
  facts: fc.record({
    adminActive: seldom(true, false),
    locationGranted: seldom(true, false),
    locationEnabled: seldom<boolean | null>(true, false, null),
    locationPrecise: seldom<boolean | null>(true, false, null),
    screenLockSet: seldom<boolean | null>(true, false, null),
    batteryUnrestricted: seldom<boolean | null>(true, false, null),
    locationPolicy: fc.option(seldom('granted', ...LOCATION_OUTCOMES)),
    eraseScope: seldom('device', ...ERASE_SCOPES),
  }),
  lost: seldom(false, true),
  locked: seldom(false, true),
  retirement: seldom('none', 'released', 'held'),
  erase: fc.option(fc.constantFrom(...COMMAND_STATES), { freq: 2 }),
});
type StoredPhone = typeof storedPhone extends fc.Arbitrary<infer Value> ? Value : never;

async function store(company: TestCompany, phone: StoredPhone): Promise<void> {
  const { ages, facts, retirement } = phone;
  const { database, clock } = company.server;
  const before = (ms: number | null) => (ms === null ? null : new Date(clock.time - ms));
  const [companyId, id, now] = [company.id, randomUUID(), clock.now()];
  const { id: lineId, ...line } = await company.addLine();
  await database.owner
    .insertInto('devices')
    .values({
      ...{ ...HEALTHY_PHONE, ...facts, ...line, companyId, id, lineId, userId: company.employee.id },
      enrolledAt: before(ages.enrolled) ?? now,
      lastCheckInAt: before(ages.checkIn),
      positionAt: before(ages.position),
      positionId: ages.position === null ? null : randomUUID(),
      lostAt: phone.lost ? now : null,
      retiredAt: retirement === 'none' ? null : now,
      held: retirement === 'held',
    })
    .execute();

  const addCommand = async (type: 'lock' | 'erase', state: CommandState): Promise<string> => {
    const times = { issuedAt: now, updatedAt: now, expiresAt: new Date(clock.time + DAY_MS), timeline: '[]' };
    const command = { id: randomUUID(), companyId, deviceId: id, type, state, payload: {}, ...times };
    await database.owner
      .insertInto('commands')
      .values({ ...command, issuedBy: company.manager.id })
      .execute();
    return command.id;
  };
  const lockCommandId = phone.locked ? await addCommand('lock', 'done') : null;
  const eraseCommandId = phone.erase && (await addCommand('erase', phone.erase));
  await database.owner
    .updateTable('devices')
    .set({ lockCommandId, eraseCommandId, eraseState: phone.erase })
    .where((eb) => eb.and({ companyId, id }))
    .execute();
}

test("the database's filters and counts agree with the contract's rules, which label each row", async () => {
  const phones = fc.sample(storedPhone, { seed: 2027, numRuns: 900 });
  for (const phone of phones) await store(suite.company, phone);

  const { counts, total, attentionCount } = await list();
  const all: FleetDevice[] = [];
  for (const state of DEVICE_STATES) {
    const devices = await everyPage({ state, limit: 200 });
    expect([...new Set(devices.map((device) => device.state))]).toEqual([state]);
    expect(counts?.[state]).toBe(devices.length);
    all.push(...devices);
  }
  expect(all).toHaveLength(phones.length);

  const listed = all.filter((device) => !device.retiredAt || device.held);
  expect(idsOf(await everyPage({ limit: 200 }))).toEqual(idsOf(listed));
  expect(total).toBe(listed.length);

  const needy = all.filter((device) => device.needsAttention);
  expect(idsOf(await everyPage({ attention: 'true', limit: 200 }))).toEqual(idsOf(needy));
  expect(attentionCount).toBe(needy.length);
  expect(listed.length - needy.length).toBeGreaterThan(200);
  expect(needy.length).toBeGreaterThan(200);
});
