import { DAY_MS, HOUR_MS, MINUTE_MS, type Fix, type TrailSpan } from '@fdm/contract';
import { describe, expect, test } from 'vitest';
import { rollPartitions } from '../../src/locations/retention.ts';
import type { TestPhone } from '../support/callers.ts';
import { auditTrail, outcome, refusal, useServer } from '../support/suite.ts';

const suite = useServer();

const ago = (ms: number) => ({ takenAt: suite.server.clock.iso(-ms) });

async function trailOf(phone: TestPhone, since?: TrailSpan): Promise<Fix[]> {
  const fixes: Fix[] = [];
  let cursor: string | undefined;
  do {
    const page = await phone.company.manager.call('getTrail', { id: phone.id, query: { since, cursor } });
    fixes.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return fixes;
}

describe('a batch of fixes', () => {
  test('is stored as it was sent', async () => {
    const phone = await suite.company.addPhone();
    expect(await phone.detail()).toMatchObject({ position: null, lastFixAt: null });
    const sent = [
      phone.fix({ ...ago(3), lat: -90, lng: 180, accuracyM: 0.1, source: 'gps' }),
      phone.fix({ ...ago(2), lat: 5e-324, lng: -1e-7, accuracyM: 1e7, source: 'network', mocked: true }),
      phone.fix({ ...ago(1), lat: 0, lng: 32.123456789012345 }),
    ];
    expect(await phone.upload(...sent)).toEqual({ accepted: 3, rejected: [] });
    const receivedAt = suite.server.clock.iso();
    const stored = sent.map((fix) => ({ mocked: false, ...fix, deviceId: phone.id, receivedAt }));
    expect(await trailOf(phone)).toEqual(stored);
    expect(await phone.detail()).toMatchObject({ position: stored[2], lastFixAt: sent[2]?.takenAt });
  });

  test('L1: loses only its bad fixes, each with a reason', async () => {
    const phone = await suite.company.addPhone();
    const [first, last] = [phone.fix(ago(2)), phone.fix(ago(1))];
    const bad = [
      [phone.fix({ lat: 999 }), /^lat/],
      [phone.fix({ accuracyM: -1 }), /^accuracyM/],
      [phone.fix({ id: '1,2}' }), /^id/],
      [phone.fix({ takenAt: '2027-02-30T00:00:00Z' }), /^takenAt/],
      [phone.fix(ago(30 * DAY_MS + 1)), /30 days old/],
      [phone.fix(ago(-5 * MINUTE_MS - 1)), /5 minutes ahead/],
      [{ ...phone.fix(), lng: '1' }, /^lng/],
      [{ ...phone.fix(), source: 'gps\0' }, /^source/],
      [null, /^fix/],
    ] as const;
    expect(await phone.upload(first, ...bad.map(([fix]) => fix), last)).toEqual({
      accepted: 2,
      rejected: bad.map(([, reason], index) => ({ index: index + 1, reason: expect.stringMatching(reason) })),
    });
    expect(await trailOf(phone)).toMatchObject([first, last]);
  });

  test('may be empty, or all bad', async () => {
    const phone = await suite.company.addPhone();
    const fix = phone.fix();
    await phone.upload(fix);
    expect(await phone.upload()).toEqual({ accepted: 0, rejected: [] });
    expect((await phone.upload({})).accepted).toBe(0);
    expect(await phone.detail()).toMatchObject({ position: fix, lastFixAt: fix.takenAt });
  });

  test('L2: holds up to 500, and a long trail comes whole and in order', async () => {
    const phone = await suite.company.addPhone();
    // In threes with one time, so that a page ends between equal times.
    const fixes = Array.from({ length: 2500 }, (_, index) => phone.fix(ago(Math.floor(index / 3) * 1000)));
    expect((await refusal(phone.upload(...fixes.slice(0, 501)))).message).toMatch(/^fixes: .*500/);
    expect(await trailOf(phone)).toEqual([]);
    for (let start = 0; start < fixes.length; start += 500) {
      expect((await phone.upload(...fixes.slice(start, start + 500))).accepted).toBe(500);
    }
    const trail = await trailOf(phone);
    expect(trail.map(({ id }) => id).sort()).toEqual(fixes.map(({ id }) => id).sort());
    expect(trail.map(({ takenAt }) => takenAt)).toEqual(fixes.map(({ takenAt }) => takenAt).reverse());
  });

  test('L3: may come twice, at once or late', async () => {
    const phone = await suite.company.addPhone();
    const [early, middle, late] = [30, 15, 0].map((minutes) => phone.fix(ago(minutes * MINUTE_MS)));
    const replies = await Promise.all([phone.upload(middle, late), phone.upload(late, middle)]);
    expect(replies).toMatchObject([{ accepted: 2 }, { accepted: 2 }]);
    await phone.upload(middle, late, late);
    await phone.upload(early);
    expect(await trailOf(phone)).toMatchObject([early, middle, late]);
    expect(await phone.detail()).toMatchObject({ position: late, lastFixAt: late?.takenAt });
  });

  test('is ordered by the instant, whatever offset and precision it is written in', async () => {
    const phone = await suite.company.addPhone();
    const { clock } = suite.server;
    const older = phone.fix({ takenAt: clock.iso(22 * HOUR_MS).replace('Z', '+23:00') });
    const newer = phone.fix({ takenAt: clock.iso(-8 * HOUR_MS).replace('Z', '999999-08:00') });
    await phone.upload(newer, older);
    expect(await trailOf(phone)).toMatchObject([
      { id: older.id, ...ago(HOUR_MS) },
      { id: newer.id, ...ago(0) },
    ]);
    expect((await phone.detail()).position?.id).toBe(newer.id);
  });

  test("stays with its phone when many upload at once, even under another's fix id", async () => {
    const other = await suite.server.addCompany();
    const phones = await Promise.all(
      Array.from({ length: 8 }, (_, index) => (index % 2 ? other : suite.company).addPhone()),
    );
    const fix = phones[0]!.fix();
    await phones[3]!.retire();
    const outcomes = await Promise.all(phones.map((phone, lat) => outcome(phone.upload({ ...fix, lat }))));
    for (const [lat, phone] of phones.entries()) {
      expect(outcomes[lat]).toBe(lat === 3 ? 'device_retired' : 'ok');
      expect(await trailOf(phone)).toMatchObject(lat === 3 ? [] : [{ lat, deviceId: phone.id }]);
    }
  });
});

describe('the position', () => {
  test('L4: is not taken over by a fix dated next year', async () => {
    const phone = await suite.company.addPhone();
    await phone.upload(phone.fix(ago(-365 * DAY_MS)));
    const right = phone.fix();
    await phone.upload(right);
    expect(await phone.detail()).toMatchObject({ position: right, lastFixAt: right.takenAt });
  });

  test('L5: is the newest unmocked fix of 500 m or better', async () => {
    const phone = await suite.company.addPhone();
    const good = phone.fix({ ...ago(HOUR_MS), accuracyM: 500 });
    await phone.upload(good, phone.fix({ ...ago(3), accuracyM: 500.1 }));
    await phone.upload(phone.fix({ ...ago(2), mocked: true }), phone.fix({ ...ago(1), accuracyM: 0 }));
    expect((await phone.upload(phone.fix({ lat: 0, lng: 0, accuracyM: 5 }))).accepted).toBe(0);
    expect(await phone.detail()).toMatchObject({ position: good, lastFixAt: ago(1).takenAt });
    expect(await trailOf(phone)).toHaveLength(4);
  });

  test('L6: is kept, with a warning, when check-ins go on for 2 h with no fix', async () => {
    const phone = await suite.company.addPhone();
    const fix = phone.fix();
    await phone.upload(fix);
    suite.server.clock.advance(2 * HOUR_MS);
    await phone.checkIn();
    expect(await phone.detail()).toMatchObject({
      position: fix,
      protection: { locate: { ok: false, reason: expect.stringContaining('no usable location') } },
    });
    await phone.checkIn({ locationEnabled: false });
    expect((await phone.detail()).protection.locate.reason).toBe('Location disabled by user');
  });
});

describe("a phone's list of who looked", () => {
  const accessOf = async (phone: TestPhone) =>
    (await phone.call('listLocationAccess', { id: phone.id })).items;

  test('has each request, and each manager once an hour for views', async () => {
    const { company, server } = suite;
    const [phone, other] = [await company.addPhone(), await company.addPhone()];
    const second = await company.addUser('fleet_manager', 'Robin Vale');
    await phone.upload(phone.fix());
    await Promise.all([phone.detail(), trailOf(phone), phone.detail()]);
    server.clock.advance(HOUR_MS - 1);
    await phone.detail();
    await second.call('getTrail', { id: phone.id });
    await phone.send('locate');
    await phone.send('ring');
    await other.send('locate');
    server.clock.advance(1);
    await phone.markLost();
    expect((await accessOf(phone)).reverse()).toEqual([
      { kind: 'viewed', managerName: 'Morgan Lee', at: server.clock.iso(-HOUR_MS) },
      { kind: 'viewed', managerName: 'Robin Vale', at: server.clock.iso(-1) },
      { kind: 'requested', managerName: 'Morgan Lee', at: server.clock.iso(-1) },
      { kind: 'marked_lost', managerName: 'Morgan Lee', at: server.clock.iso() },
      { kind: 'viewed', managerName: 'Morgan Lee', at: server.clock.iso() },
    ]);
  });

  test('has nothing for replies that show a manager no coordinates', async () => {
    const phone = await suite.company.addPhone();
    await Promise.all([phone.detail(), trailOf(phone)]);
    await phone.upload(phone.fix());
    expect((await phone.call('getDevice', { id: phone.id })).position).not.toBeNull();
    const list = await suite.server.fetch('/devices', { token: suite.company.manager.tokens.accessToken });
    expect(await list.text()).not.toMatch(/"(lat|position)"|51\.5073/);
    expect(await accessOf(phone)).toEqual([]);
    expect(await auditTrail(suite.company, 'location.viewed')).toEqual([]);
  });
});

describe('retention', () => {
  test('shows 24 h, 7 days or 30 days, and nothing older, with no job run', async () => {
    const { company, server } = suite;
    const phone = await company.addPhone();
    await phone.upload(...[0.5, 6, 29].map((days) => phone.fix(ago(days * DAY_MS))));
    const lengths = () =>
      Promise.all(
        ([undefined, '7d', '30d'] as const).map(async (span) => (await trailOf(phone, span)).length),
      );
    expect(await lengths()).toEqual([1, 2, 3]);
    server.clock.advance(29.5 * DAY_MS);
    expect(await lengths()).toEqual([0, 0, 1]);
    expect((await phone.detail()).position).not.toBeNull();
    server.clock.advance(1);
    expect(await lengths()).toEqual([0, 0, 0]);
    expect((await phone.detail()).position).toBeNull();
  });

  test('stores a day that has no partition yet, moves it into one, and drops that when it is old', async () => {
    const { company, server } = suite;
    const roll = () => rollPartitions(server.database.owner, server.clock.time);
    const phone = await company.addPhone();
    const homes = () =>
      server.sql(
        'SELECT tableoid::regclass::text AS home FROM location_fixes WHERE device_id = $1',
        phone.id,
      );
    server.clock.advance(20 * DAY_MS);
    const fix = phone.fix();
    const home = `location_fixes_${fix.takenAt.slice(0, 10).replaceAll('-', '_')}`;
    await phone.upload(fix);
    await Promise.all([roll(), roll(), phone.upload(fix)]);
    expect(await homes()).toEqual([{ home }]);
    expect(await trailOf(phone)).toMatchObject([fix]);

    server.clock.advance(30 * DAY_MS);
    await roll();
    expect(await homes()).toEqual([{ home }]);
    server.clock.advance(DAY_MS);
    await roll();
    expect(await homes()).toEqual([]);
    expect(await server.sql('SELECT to_regclass($1) AS found', home)).toEqual([{ found: null }]);
  });
});
