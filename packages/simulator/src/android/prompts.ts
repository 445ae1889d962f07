import type { Permission, Prompts, Right } from '@fdm/agent';
import type { ProvisioningExtras } from '@fdm/contract';
import { nativeWake, type Machine } from './machine.ts';
import { readFacts } from './policy.ts';
import type { Settings } from './settings.ts';
import { freshInstall } from './state.ts';

/** In the location dialog, `allow` is "While using the app". On a Settings page it turns the setting on. */
export type Choice = 'allow' | 'approximate' | 'deny' | 'dont_ask_again' | 'back';

export interface Prompt {
  subject: Right | 'workProfile';
  kind: 'dialog' | 'settings';
  choices: Choice[];
}

/** Answers prompts at once, in place of a person. */
export type Holder = (prompt: Prompt) => Choice;

const PERMISSIONS: Partial<Record<Right, Permission>> = {
  location: 'coarseLocation',
  preciseLocation: 'fineLocation',
  backgroundLocation: 'backgroundLocation',
  notifications: 'notifications',
};
const NEW_PIN = '1234';
const BLOCKED = 2;

/** Android's dialogs and Settings pages. Each stays on the screen until it is answered. */
export class SystemPrompts implements Prompts {
  private open: { prompt: Prompt; close(choice: Choice): void } | null = null;

  constructor(
    private readonly machine: Machine,
    private readonly settings: Settings,
    private readonly holder?: Holder,
  ) {}

  get showing(): Prompt | null {
    return this.open?.prompt ?? null;
  }

  answer(choice: Choice): void {
    this.open?.close(choice);
  }

  readonly request = async (right: Right): Promise<'asked' | 'blocked'> => {
    const permission = PERMISSIONS[right];
    if (permission) return this.requestPermission(right, permission);
    const isDialog = right === 'admin' || right === 'battery';
    if (!isDialog) await this.openSettings(right);
    else if ((await this.ask(right, 'dialog', ['allow', 'deny'])) === 'allow') this.grant(right);
    return 'asked';
  };

  readonly openSettings = async (right: Right): Promise<void> => {
    if ((await this.ask(right, 'settings', ['allow', 'back'])) === 'allow') this.grant(right);
  };

  /** From here on the simulated phone is the copy of the app inside the profile, whose storage is empty. */
  readonly createWorkProfile = async (extras: ProvisioningExtras): Promise<boolean> => {
    const { machine } = this;
    if (!readFacts(machine.state).canCreateWorkProfile) return false;
    if ((await this.ask('workProfile', 'dialog', ['allow', 'deny'])) !== 'allow') return false;
    machine.kill();
    Object.assign(machine.state, freshInstall(machine.state.apiLevel), { mode: 'personal_profile', extras });
    machine.changed();
    nativeWake(machine);
    return true;
  };

  private async requestPermission(right: Right, permission: Permission): Promise<'asked' | 'blocked'> {
    const { apiLevel, granted, refusals } = this.machine.state;
    if (granted[permission]) return 'asked';
    const background = permission === 'backgroundLocation';
    const noPrompt = permission === 'notifications' ? apiLevel < 33 : background && !granted.coarseLocation;
    if (noPrompt || refusals[permission] >= BLOCKED) return 'blocked';

    const approximate: Choice[] = right === 'location' && apiLevel >= 31 ? ['approximate'] : [];
    const choice = await (background && apiLevel >= 30
      ? this.ask(right, 'settings', ['allow', 'back'])
      : this.ask(right, 'dialog', ['allow', ...approximate, 'deny', 'dont_ask_again']));
    if (choice === 'allow') this.grant(right);
    else if (choice === 'approximate') this.settings.setPermissions({ coarseLocation: true });
    else if (choice === 'dont_ask_again') refusals[permission] = BLOCKED;
    else if (apiLevel >= 30) refusals[permission]++;
    return refusals[permission] >= BLOCKED ? 'blocked' : 'asked';
  }

  private grant(right: Right): void {
    const { settings } = this;
    const foreground = { coarseLocation: true, fineLocation: true };
    const grants: Record<Right, () => boolean> = {
      admin: () => settings.setAdmin(true),
      location: () => settings.setPermissions(foreground),
      preciseLocation: () => settings.setPermissions(foreground),
      backgroundLocation: () => settings.setPermissions({ coarseLocation: true, backgroundLocation: true }),
      locationSwitch: () => settings.setLocationSwitch(true),
      notifications: () => settings.setPermissions({ notifications: true }),
      battery: () => settings.setBatteryUnrestricted(true),
      overlay: () => settings.setOverlayAllowed(true),
      screenLock: () => settings.setPin(NEW_PIN),
    };
    grants[right]();
  }

  private async ask(subject: Prompt['subject'], kind: Prompt['kind'], choices: Choice[]): Promise<Choice> {
    const prompt = { subject, kind, choices };
    if (this.holder) return this.holder(prompt);
    this.answer('back');
    return new Promise((resolve) => {
      const close = (choice: Choice): void => {
        this.open = null;
        this.machine.changed();
        resolve(choice);
      };
      this.open = { prompt, close };
      this.machine.changed();
    });
  }
}
