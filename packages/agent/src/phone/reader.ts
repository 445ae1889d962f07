import type { PhoneReport, PolicyControl } from '@fdm/contract';
import { Mutex } from 'async-mutex';
import { SYSTEM_CALL_MS, tolerate, within } from '../async.ts';
import type { Ports, SystemFacts } from '../ports.ts';
import { fitText } from '../text.ts';
import { activationMode, eraseScope, isAdminActive, isCompanyOwned } from './mode.ts';
import { canLocateInBackground, locationOutcome, policySteps, type PolicyGoal } from './policy.ts';

export type FullReport = PhoneReport &
  Required<Pick<PhoneReport, 'activationMode' | 'eraseScope' | 'osVersion' | 'appVersion'>>;

/** Reads the phone, and brings it into line with the policy. */
export class PhoneReader {
  /** The last reading, for the screens. Decisions take a fresh one. */
  lastFacts: SystemFacts | null = null;
  private tried: PolicyControl[] = [];
  private readonly turns = new Mutex();

  constructor(private readonly ports: Ports) {}

  async read(): Promise<SystemFacts> {
    this.lastFacts = await within(this.ports.clock, SYSTEM_CALL_MS, this.ports.system.readFacts());
    return this.lastFacts;
  }

  /** Tries each step once, and reads the phone after each: only what is read back is believed. */
  applyPolicy(goal: PolicyGoal): Promise<SystemFacts> {
    return this.turns.runExclusive(async () => {
      const { clock, system } = this.ports;
      const tried: PolicyControl[] = [];
      for (;;) {
        const facts = await this.read();
        const step = policySteps(facts, goal).find(({ control }) => !tried.includes(control));
        if (!step) {
          this.tried = goal === 'enforce' ? tried : [];
          return facts;
        }
        tried.push(step.control);
        const call = within(clock, SYSTEM_CALL_MS, system.setControl(step.control, step.on));
        await tolerate(this.ports, `set ${step.control}`, call);
      }
    });
  }

  /** Controls that were last asked for and are still not as the policy wants them. */
  refused(facts: SystemFacts): PolicyControl[] {
    return policySteps(facts, 'enforce')
      .map(({ control }) => control)
      .filter((control) => this.tried.includes(control));
  }

  async report(facts: SystemFacts): Promise<FullReport> {
    const { app, clock, hardware } = this.ports;
    const battery = await tolerate(
      this.ports,
      'battery',
      within(clock, SYSTEM_CALL_MS, hardware.batteryPct()),
    );
    return {
      adminActive: isAdminActive(facts),
      activationMode: activationMode(facts),
      companyOwned: isCompanyOwned(facts),
      eraseScope: eraseScope(facts),
      screenLockSet: facts.screenLockSet,
      locationGranted: canLocateInBackground(facts),
      locationEnabled: facts.locationEnabled,
      locationPrecise: facts.granted.fineLocation,
      locationPolicy: locationOutcome(facts),
      policyRefusals: this.refused(facts),
      batteryUnrestricted: facts.batteryUnrestricted,
      batteryPct: typeof battery === 'number' && battery >= 0 && battery <= 100 ? Math.round(battery) : null,
      osVersion: fitText(hardware.osVersion, 40) || `API ${facts.apiLevel}`,
      appVersion: app.version,
    };
  }
}
