import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  DAY_MS,
  deviceState,
  ERASE_SCOPES,
  ERASE_STATUSES,
  HOUR_MS,
  isInventoryWanted,
  needsAttention,
  protectionOf,
  type DeviceState,
  type ProtectionFacts,
} from '../src/index.ts';

const NOW = 100 * DAY_MS;
const HEALTHY: ProtectionFacts = {
  ...{ retired: false, held: false, eraseStatus: null, lost: false, locked: false },
  ...{ enrolledAt: 0, lastCheckInAt: NOW, positionAt: NOW },
  ...{ activationMode: 'fully_managed', adminActive: true, screenLockSet: true, eraseScope: 'device' },
  ...{ locationGranted: true, locationEnabled: true, locationPrecise: true, locationPolicy: 'enforced' },
  batteryUnrestricted: true,
};

test('each state gives way to those before it: retired, wiped, wiping, lost, locked, pending', () => {
  const ladder: [DeviceState, Partial<ProtectionFacts>][] = [
    ['active', {}],
    ['non_compliant', { adminActive: false }],
    ['pending', { lastCheckInAt: null, enrolledAt: NOW - DAY_MS + 1 }],
    ['locked', { locked: true }],
    ['lost', { lost: true }],
    ['wiping', { eraseStatus: 'maybe_erased' }],
    ['wiped', { eraseStatus: 'started' }],
    ['retired', { retired: true }],
  ];
  const facts = { ...HEALTHY };
  for (const [state, more] of ladder) expect(deviceState(Object.assign(facts, more), NOW)).toBe(state);
});

test.each<[Partial<ProtectionFacts>, DeviceState]>([
  [{ lastCheckInAt: NOW - DAY_MS + 1 }, 'active'],
  [{ lastCheckInAt: NOW - DAY_MS }, 'non_compliant'],
  [{ lastCheckInAt: null, enrolledAt: NOW - DAY_MS }, 'non_compliant'],
  [{ eraseStatus: 'failed' }, 'active'],
  [{ eraseStatus: 'expired', lost: true }, 'lost'],
])('%o is %s', (facts, state) => expect(deviceState({ ...HEALTHY, ...facts }, NOW)).toBe(state));

describe('protection', () => {
  test.each<[Partial<ProtectionFacts>, failing: string, reason: RegExp]>([
    [{ adminActive: false }, 'lock erase', /^Device admin not active$/],
    [{ screenLockSet: false }, 'lock', /^No screen lock set$/],
    [{ eraseScope: 'none' }, 'erase', /Android 14/],
    [{ locationGranted: false }, 'locate', /^Location disabled by user$/],
    [{ locationEnabled: false }, 'locate', /^Location disabled by user$/],
    [{ locationGranted: false, locationPolicy: 'while_in_use' }, 'locate', /while the app is open/],
    [{ locationPrecise: false }, 'locate', /approximate/],
    [{ positionAt: NOW - 2 * HOUR_MS }, 'locate', /no usable location/],
    [{ lastCheckInAt: NOW - DAY_MS }, 'locate lock erase', /24 h$/],
    [{ lastCheckInAt: NOW - DAY_MS, activationMode: 'work_profile' }, 'locate lock erase', /paused/],
    [{ retired: true, held: true }, 'locate lock', /retired/],
    [{ retired: true }, 'locate lock erase', /retired/],
    [{ eraseStatus: 'started' }, 'locate lock erase', /erase has started/],
  ])('with %o fails to %s', (facts, failing, reason) => {
    const failures = Object.entries(protectionOf({ ...HEALTHY, ...facts }, NOW)).filter(([, { ok }]) => !ok);
    expect(failures.map(([name]) => name).join(' ')).toBe(failing);
    for (const [, failure] of failures) expect(failure.reason).toMatch(reason);
  });

  test.each<Partial<ProtectionFacts>>([
    { batteryUnrestricted: false },
    { eraseScope: 'work_profile' },
    { screenLockSet: null },
  ])('with %o works, and names its limit', (change) => {
    const facts = { ...HEALTHY, ...change };
    const protection = protectionOf(facts, NOW);
    expect(Object.values(protection).filter(({ reason }) => reason)).toMatchObject([{ ok: true }]);
    expect(needsAttention(facts, protection)).toBe(false);
  });

  test('does not ask for device admin where even that would not allow an erase', () => {
    const { erase } = protectionOf({ ...HEALTHY, adminActive: false, eraseScope: 'none' }, NOW);
    expect(erase.reason).toMatch(/Android 14/);
  });

  test('never promises what the facts rule out, and always says why not', () => {
    const maybe = fc.option(fc.boolean());
    const changes = fc.record(
      {
        ...{
          adminActive: fc.boolean(),
          locationGranted: fc.boolean(),
          retired: fc.boolean(),
          held: fc.boolean(),
        },
        ...{ locationEnabled: maybe, screenLockSet: maybe, batteryUnrestricted: maybe },
        eraseScope: fc.constantFrom(...ERASE_SCOPES),
        eraseStatus: fc.constantFrom(...ERASE_STATUSES),
      },
      { requiredKeys: [] },
    );
    const property = fc.property(changes, (change) => {
      const facts = { ...HEALTHY, ...change };
      const { locate, lock, erase } = protectionOf(facts, NOW);
      if (locate.ok)
        expect(facts.locationGranted && facts.locationEnabled !== false && !facts.retired).toBe(true);
      if (lock.ok) expect(facts.adminActive && facts.screenLockSet !== false && !facts.retired).toBe(true);
      if (erase.ok) expect(facts.adminActive && facts.eraseScope !== 'none').toBe(true);
      for (const { ok, reason } of [locate, lock, erase]) expect(ok || reason).toBeTruthy();
    });
    fc.assert(property, { seed: 2027, numRuns: 2000 });
  });
});

test('installed apps are wanted daily and on request, from an enrolled, fully managed phone', () => {
  const fresh = { ...HEALTHY, inventoryAt: NOW - DAY_MS + 1, inventoryRequested: false };
  expect(isInventoryWanted(fresh, NOW)).toBe(false);
  for (const due of [{ inventoryAt: null }, { inventoryAt: NOW - DAY_MS }, { inventoryRequested: true }]) {
    expect(isInventoryWanted({ ...fresh, ...due }, NOW)).toBe(true);
    expect(isInventoryWanted({ ...fresh, ...due, retired: true }, NOW)).toBe(false);
    expect(isInventoryWanted({ ...fresh, ...due, activationMode: 'work_profile' }, NOW)).toBe(false);
  }
});
