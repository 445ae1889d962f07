import type { LocationOutcome, PolicyControl } from '@fdm/contract';
import type { LocationAccess, PhoneMode } from '@fdm/simulator';
import { describe, expect, test } from 'vitest';
import { fakeWorld } from './support/world.ts';

const LEVELS = [26, 29, 30, 31, 33, 34, 36];

/** What Android allows each role, as the API levels at which it does. */
const ANDROID: Record<
  Exclude<PhoneMode, 'unmanaged'>,
  Record<'grant' | 'switchOn' | 'freeze' | 'notify', number[]>
> = {
  fully_managed: { grant: LEVELS, switchOn: LEVELS, freeze: [29, 30, 31, 33, 34, 36], notify: [33, 34, 36] },
  company_profile: { grant: [30], switchOn: [], freeze: [30, 31, 33, 34, 36], notify: [33, 34, 36] },
  personal_profile: { grant: [26, 29, 30], switchOn: [], freeze: [], notify: [33, 34, 36] },
  admin: { grant: [], switchOn: [], freeze: [], notify: [] },
};

/** What the user may have chosen, from which API level, and how it is reported if policy cannot overrule it. */
const CHOICES: [LocationAccess, fromApi: number, LocationOutcome][] = [
  ['denied', 26, 'denied'],
  ['while_in_use', 29, 'while_in_use'],
  ['approximate', 31, 'approximate'],
  ['always', 26, 'granted'],
];

const cases = (Object.keys(ANDROID) as (keyof typeof ANDROID)[]).flatMap((mode) =>
  LEVELS.filter((level) => mode !== 'company_profile' || level >= 30).map((level) => [mode, level] as const),
);

describe.each(cases)('%s on API %i', (mode, apiLevel) => {
  const can = (power: keyof (typeof ANDROID)['admin']) => ANDROID[mode][power].includes(apiLevel);
  const starts = CHOICES.filter(([, fromApi]) => apiLevel >= fromApi).flatMap(([access, , outcome]) =>
    [true, false].map((locationOn) => ({ access, outcome, locationOn })),
  );

  test.each(starts)(
    'from $access, with the switch on: $locationOn',
    async ({ access, outcome, locationOn }) => {
      const world = await fakeWorld();
      const phone = world.newPhone({ mode, apiLevel, locationOn, allowed: false });
      expect(phone.settings.setLocationAccess(access)).toBe(true);
      await phone.enrol(await world.addLine());

      const on = locationOn || can('switchOn');
      const permission = can('grant') ? 'enforced' : outcome;
      const expected = on || permission === 'denied' ? permission : 'switched_off';
      expect(await phone.detail()).toMatchObject({ locationPolicy: expected, policyRefusals: [] });
      expect(phone.state.granted.notifications).toBe(apiLevel < 33 || can('notify'));
      expect(phone.warnings).toEqual([]);

      const { missingRights } = (await phone.agent.refresh()).phone;
      expect(missingRights.includes('location')).toBe(permission === 'denied');
      expect(missingRights.includes('preciseLocation')).toBe(permission === 'approximate');
      expect(missingRights.includes('locationSwitch')).toBe(!on);

      phone.forgetCalls();
      await world.clock.advance(15 * 60_000);
      expect(phone.callsTo('system.setControl')).toEqual([]);
      const { position } = await phone.detail();
      const located = position !== null && Date.parse(position.takenAt) === world.clock.now();
      expect(located).toBe(expected === 'enforced' || expected === 'granted');

      expect(phone.settings.setLocationAccess('denied')).toBe(!can('grant'));
      expect(phone.settings.setLocationSwitch(!on)).toBe(!(on && can('freeze')));
    },
  );
});

test.each<[PhoneMode, number, PolicyControl[]]>([
  ['fully_managed', 29, ['uninstallBlocked']],
  ['fully_managed', 30, ['uninstallBlocked', 'userControlDisabled']],
  ['company_profile', 30, ['uninstallBlocked', 'pauseLimited']],
  ['company_profile', 34, ['uninstallBlocked', 'userControlDisabled', 'pauseLimited']],
  ['personal_profile', 34, []],
])('%s on API %i keeps the agent running with %j', async (mode, apiLevel, controls) => {
  const { state } = await (await fakeWorld()).addPhone({ mode, apiLevel });
  const all = ['uninstallBlocked', 'userControlDisabled', 'pauseLimited'] as const;
  expect(all.filter((control) => state.enforced[control])).toEqual(controls);
});
