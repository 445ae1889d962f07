import { HOUR_MS } from '@fdm/contract';
import type { PhoneMode } from '@fdm/simulator';
import { describe, expect, test } from 'vitest';
import { north, reading } from './support/readings.ts';
import { fakeWorld, TICK_MS } from './support/world.ts';

describe('the location policy', () => {
  test('applies on a provisioned phone that is not enrolled, which collects and sends nothing', async () => {
    const world = await fakeWorld();
    const phone = world.newPhone({ allowed: false, locationOn: false });
    await phone.agent.wake('tick');
    await phone.agent.recordMovement([reading(world.clock.now(), 500)]);

    expect(await phone.agent.refresh()).toMatchObject({ enrolment: null, phone: { location: 'enforced' } });
    expect([phone.callsTo('locator.current'), phone.traffic, phone.state.store]).toEqual([[], [], {}]);
  });

  test('asks the user when provisioning opted out of sensor grants', async () => {
    const phone = await (await fakeWorld()).addPhone({ allowed: false, sensorOptOut: true });
    expect((await phone.agent.refresh()).phone).toMatchObject({
      location: 'denied',
      missingRights: ['location', 'backgroundLocation', 'battery'],
    });
  });

  test('reports a step that the system refuses, and goes on with the others', async () => {
    const world = await fakeWorld();
    const phone = world.newPhone({ allowed: false, locationOn: false });
    phone.faults.refusedControls = ['locationOn'];
    await phone.enrol(await world.addLine());

    expect(await phone.detail()).toMatchObject({
      locationPolicy: 'switched_off',
      policyRefusals: ['locationOn'],
    });
    expect(phone.state.enforced).toMatchObject({ uninstallBlocked: true, locationSwitchFrozen: false });
    phone.openApp();
    await phone.agent.wake('foreground');
    expect((await phone.agent.refresh()).phone.missingRights).toContain('locationSwitch');
  });

  test('mends drift at the next wake, and touches only what drifted', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone({ allowed: false });
    phone.state.locationOn = phone.state.granted.fineLocation = false;
    await world.clock.advance(TICK_MS);

    expect(phone.callsTo('system.setControl')).toEqual([
      ['fineLocation', true],
      ['locationOn', true],
    ]);
    expect((await phone.detail()).locationPolicy).toBe('enforced');
  });

  test('frees a frozen switch that it cannot turn back on', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone({ mode: 'company_profile' });
    phone.state.locationOn = false;
    await world.clock.advance(TICK_MS);

    expect((await phone.detail()).locationPolicy).toBe('switched_off');
    expect(phone.settings.setLocationSwitch(true)).toBe(true);
  });

  test('asks the user once a work profile has gone from Android 11 to 12', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone({ mode: 'personal_profile', apiLevel: 30, allowed: false });
    phone.settings.upgradeAndroid(31);
    phone.enterPin('1234');
    await world.clock.settle();

    expect(await phone.detail()).toMatchObject({
      osVersion: '12',
      locationPolicy: 'denied',
      policyRefusals: [],
    });
    expect((await phone.agent.refresh()).phone.missingRights).toContain('location');
    expect(phone.callsTo('system.setControl')).toEqual([]);
  });

  test('goes on using grants that outlast the move to Android 12, and can still lift them', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone({ mode: 'personal_profile', apiLevel: 30, allowed: false });
    phone.state.apiLevel = 31;
    await world.clock.advance(TICK_MS);
    expect(await phone.detail()).toMatchObject({ locationPolicy: 'enforced', policyRefusals: [] });
    expect(phone.callsTo('system.setControl')).toEqual([]);

    await phone.retire();
    await world.clock.advance(TICK_MS);
    expect(phone.settings.setLocationAccess('denied')).toBe(true);
  });

  test.each<[PhoneMode, string[]]>([
    ['fully_managed', ['battery']],
    ['company_profile', ['location', 'backgroundLocation', 'battery', 'overlay']],
    ['personal_profile', ['location', 'backgroundLocation', 'battery', 'overlay']],
    ['unmanaged', ['admin', 'location', 'backgroundLocation', 'notifications', 'battery', 'overlay']],
  ])('a new %s phone on Android 14 is asked for %j, and then for nothing', async (mode, rights) => {
    const phone = (await fakeWorld()).newPhone({ mode, allowed: false, holder: () => 'allow' });
    const { missingRights } = (await phone.agent.refresh()).phone;
    expect(missingRights).toEqual(rights);
    for (const right of missingRights) await phone.prompts.request(right);
    expect((await phone.agent.refresh()).phone.missingRights).toEqual([]);
  });
});

describe('retirement', () => {
  test('lifts everything, forgets the credential and stops collecting', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    await phone.command('lock');
    await phone.retire();
    await world.clock.advance(TICK_MS);
    expect(Object.values(phone.state.enforced)).not.toContain(true);
    expect(phone.state).toMatchObject({ lock: null, tick: null, watch: null });
    expect(phone.state.secrets).toEqual({});
    expect(JSON.stringify(phone.state.store)).not.toContain('"lat"');

    phone.forgetCalls();
    phone.moveTo(north(900));
    await phone.agent.wake('foreground');
    await world.clock.advance(HOUR_MS);
    expect([phone.traffic, phone.callsTo('locator.current'), phone.callsTo('system.setControl')]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test('gives up plain admin once, so that it can be granted for a new enrolment', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone({ mode: 'admin' });
    await phone.retire();
    await world.clock.advance(TICK_MS);
    expect(phone.state.mode).toBe('unmanaged');

    phone.settings.setAdmin(true);
    await phone.agent.wake('tick');
    expect(phone.state.mode).toBe('admin');
  });

  test('that is still being tried does not undo a new enrolment', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.faults.refusedControls = ['uninstallBlocked'];
    await phone.retire();
    await world.clock.advance(TICK_MS);
    phone.faults.refusedControls = [];

    phone.openApp();
    await phone.agent.enrol(
      { msisdn: phone.line.msisdn, code: await world.newCode(phone.line) },
      async (body) => {
        const reply = await world.employee('enrol', { body });
        void phone.agent.wake('tick');
        return reply;
      },
    );
    await world.clock.settle();
    expect([phone.state.tick?.intervalS, phone.state.enforced.uninstallBlocked]).toEqual([900, true]);
  });

  test('of a phone that has lost its credential, and cannot hear of it, finds it collecting nothing', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.state.secrets = {};
    await phone.retire();
    await world.clock.advance(HOUR_MS);
    expect([phone.callsTo('locator.current'), phone.state.watch]).toEqual([[], null]);
  });

  test('keeps trying to lift a control that the system refused to lift', async () => {
    const world = await fakeWorld();
    const phone = await world.addPhone();
    phone.faults.refusedControls = ['uninstallBlocked'];
    await phone.retire();
    await world.clock.advance(TICK_MS);
    expect(phone.state.enforced).toMatchObject({ uninstallBlocked: true, locationSwitchFrozen: false });

    phone.faults.refusedControls = [];
    await world.clock.advance(TICK_MS);
    expect([phone.state.enforced.uninstallBlocked, phone.state.tick]).toEqual([false, null]);
  });
});
