import { routes, type ProvisioningExtras } from '@fdm/contract';
import { Mutex } from 'async-mutex';
import { tolerate } from './async.ts';
import { CurrentEnrolment } from './current.ts';
import { enrol } from './enrol.ts';
import { listen } from './listen.ts';
import { PhoneReader } from './phone/reader.ts';
import type { Ports, SystemFacts } from './ports.ts';
import type { Routine } from './routine.ts';
import type { Shared } from './session.ts';
import { enrolmentStatus, phoneStatus, standingOf } from './status.ts';
import { Vault } from './storage/vault.ts';
import type { Agent, AgentStatus, WakeReason } from './types.ts';

/** Make one for each JavaScript context, and share it between the screens and the background tasks. */
export function createAgent(ports: Ports): Agent {
  const phone = new PhoneReader(ports);
  const shared: Shared = { ports, phone, vault: new Vault(ports.secrets), handover: new Mutex(), publish };
  const current = new CurrentEnrolment(shared);
  const listeners = new Set<(status: AgentStatus) => void>();
  let provisioned: ProvisioningExtras | undefined;
  let wakes = 0;

  function statusOf(facts: SystemFacts): AgentStatus {
    const session = current.routine?.session;
    return {
      phone: phoneStatus(phone, facts, provisioned ?? {}),
      enrolment: session ? enrolmentStatus(session) : null,
      syncing: wakes > 0,
      now: session?.now() ?? ports.clock.now(),
    };
  }

  function publish(): void {
    // Until `refresh` has run, a status would be missing parts, and could show an enrolled phone as new.
    if (listeners.size === 0 || !phone.lastFacts || !provisioned) return;
    const status = statusOf(phone.lastFacts);
    // In a later turn, so that a screen that throws cannot fail the write that it is being told about.
    for (const listener of listeners) void tolerate(ports, 'publish', Promise.resolve(status).then(listener));
  }

  async function refresh(): Promise<AgentStatus> {
    await current.open();
    const facts = await phone.read();
    provisioned = (await tolerate(ports, 'read provisioning', ports.system.provisioningExtras())) ?? {};
    publish();
    return statusOf(facts);
  }

  async function whileSyncing(work: (routine: Routine | null) => Promise<unknown>): Promise<void> {
    wakes++;
    publish();
    await tolerate(ports, 'wake', current.open().then(work));
    wakes--;
    await (listeners.size > 0 && !provisioned ? tolerate(ports, 'refresh', refresh()) : publish());
  }

  /** A provisioned phone that is not enrolled yet gets its policy, and nothing is collected from it. */
  function wake(reason: WakeReason): Promise<void> {
    return whileSyncing((routine) => (routine ? routine.wake(reason) : phone.applyPolicy('enforce')));
  }

  return {
    refresh,
    wake,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    enrol: (form, submit) =>
      shared.handover.runExclusive(async () => {
        const previous = (await current.open())?.session;
        const standing = previous && standingOf(previous);
        if (standing === 'managed' || standing === 'held')
          throw new Error('This phone is already enrolled — ask your fleet manager to retire it first');
        // A released phone gets its restrictions back only once the server has taken it.
        const facts = await (previous ? phone.read() : phone.applyPolicy('enforce'));
        await current.replace(await enrol(shared, facts, form, submit));
        void wake('manual');
      }),

    recordMovement: (readings) =>
      whileSyncing((routine) => (routine ? routine.recordMovement(readings) : ports.locator.stopWatching())),

    listen: (signal) => listen({ ports, current: () => current.open(), wake }, signal),

    async stopRinging() {
      await ports.system.stopRinging();
      await (await current.open())?.session.note(() => ({ ringingUntil: null }));
    },

    async locationAccess(cursor) {
      const session = (await current.open())?.session;
      if (!session) return { items: [], nextCursor: null };
      return session.api.call(routes.listLocationAccess, { id: session.deviceId, query: { cursor } });
    },
  };
}
