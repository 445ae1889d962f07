import { MINUTE_MS, WORDING, type Command, type LockMeans } from '@fdm/contract';
import { SYSTEM_CALL_MS, within } from '../async.ts';
import { isAdminActive, isCompanyOwned } from '../phone/mode.ts';
import { canShowOverlay } from '../phone/rights.ts';
import type { LockPlan, SystemFacts } from '../ports.ts';
import type { Session } from '../session.ts';
import { done, failed, type Outcome } from './outcome.ts';

const DEFAULT_MESSAGE = 'This phone has been locked by your company.';
const SCREEN_LOCK_UNKNOWN =
  'The screen was turned off, but this work profile has its own PIN and cannot tell whether the phone has one';

export const LOCK_WITHDRAWN = 'A later lock or unlock replaced this before it took effect';

function lockPlan({ id, payload }: Command, facts: SystemFacts): LockPlan {
  const means: LockMeans[] = [];
  // Before Android 9 lock task mode hides the lock screen, and emergency calls with it.
  if (facts.role === 'device_owner' && facts.apiLevel >= 28) means.push('held_overlay');
  else if (canShowOverlay(facts)) means.push('overlay');
  if (isCompanyOwned(facts)) means.push('lock_screen_text');
  means.push('notification');
  return {
    commandId: id,
    message: payload.message || DEFAULT_MESSAGE,
    viaParent: facts.role === 'profile_owner',
    means,
    dismissible: payload.lockPinRequired === false,
  };
}

/** Done only if something holds the phone. An overlay that its holder may close does not. */
function judge(plan: LockPlan, facts: SystemFacts, shownAs?: LockMeans[]): Outcome {
  if (facts.screenLockSet) return done({ heldBy: 'pin', shownAs });
  if (shownAs?.includes('held_overlay') && !plan.dismissible) return done({ heldBy: 'lock_task', shownAs });
  return failed(facts.screenLockSet === null ? SCREEN_LOCK_UNKNOWN : WORDING.noScreenLock, { shownAs });
}

/**
 * A lock or unlock acts only if no later one has: replies can overtake each other, and a full disk forgets what
 * has run. `later` is what followed this command in its pull.
 */
async function isLatest(
  session: Session,
  command: Command,
  later: Command[],
  facts: SystemFacts,
): Promise<boolean> {
  if (later.some(({ id }) => id === facts.lockCommandId || id === facts.unlockedCommandId)) return false;
  const issuedAt = Date.parse(command.issuedAt);
  const last = session.state.lockChangeIssuedAt ?? -Infinity;
  // One dated in the future came from a server whose clock was wrong, and must not block those after it.
  if (issuedAt < last && last < session.now() + MINUTE_MS) return false;
  await session.note(() => ({ lockChangeIssuedAt: issuedAt }));
  return true;
}

export async function lock(session: Session, command: Command, later: Command[]): Promise<Outcome> {
  const { clock, system } = session.ports;
  const facts = await session.phone.read();
  if (!isAdminActive(facts)) return failed(WORDING.adminNotActive);
  const plan = lockPlan(command, facts);
  // Applied before the process died, and since cleared on the phone: it must not take hold twice.
  if (facts.unlockedCommandId === command.id) return judge(plan, facts);
  if (!(await isLatest(session, command, later, facts))) return failed(LOCK_WITHDRAWN);
  return judge(plan, facts, await within(clock, SYSTEM_CALL_MS, system.lock(plan)));
}

export async function unlock(session: Session, command: Command, later: Command[]): Promise<Outcome> {
  const { clock, system } = session.ports;
  const facts = await session.phone.read();
  if (!(await isLatest(session, command, later, facts))) return failed(LOCK_WITHDRAWN);
  await within(clock, SYSTEM_CALL_MS, system.clearLock());
  return done();
}
