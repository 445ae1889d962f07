import { REQUEST_TIMEOUT_MS, routes, SECOND_MS, WORDING, type Command } from '@fdm/contract';
import { reasonOf, tolerate, within } from '../async.ts';
import { eraseScope, isAdminActive, wipeCall } from '../phone/mode.ts';
import type { SystemFacts } from '../ports.ts';
import type { Session } from '../session.ts';
import { failed, type Outcome } from './outcome.ts';

/** With the notification's 2 s, these keep an erase within 10 s when the network has gone. */
const SAVE_MS = SECOND_MS;
const LAST_FIXES_MS = 3 * SECOND_MS;
const REPORT_MS = 3 * SECOND_MS;

const EXPIRED = 'The erase expired before the phone could carry it out';

/**
 * Whether the phone's clock cannot show that the erase is in date. Whoever holds the phone can move that clock,
 * so it may put an erase off until the server is heard again, but only the server's time can end one.
 */
export function isClockInDoubt(session: Session, command: Command): boolean {
  if (hasExpired(session, command)) return false;
  const now = session.now();
  return (
    now < (session.state.clockSyncedAt ?? 0) - REQUEST_TIMEOUT_MS || now >= Date.parse(command.expiresAt)
  );
}

function hasExpired({ state }: Session, command: Command): boolean {
  return (state.clockSyncedAt ?? 0) >= Date.parse(command.expiresAt);
}

function objection(session: Session, command: Command, facts: SystemFacts): string | null {
  if (command.type !== 'erase' || command.deviceId !== session.deviceId || !session.bound)
    return 'This erase is not addressed to this enrolment';
  if (hasExpired(session, command)) return EXPIRED;
  if (!isAdminActive(facts)) return WORDING.adminNotActive;
  const scope = eraseScope(facts);
  if (scope !== 'none' && scope !== command.payload.eraseScope)
    return 'The phone would erase something other than what was confirmed. Review it and send the erase again';
  return null;
}

/**
 * The only path to `DeviceSystem.wipe`. Success ends the process, so there is no outcome but failure; null
 * means that the erase still stands, and will be tried again.
 */
export async function erase(
  session: Session,
  command: Command,
  uploadFixes: () => Promise<void>,
): Promise<Outcome | null> {
  const { ports } = session;
  const briefly = <T>(step: string, ms: number, work: Promise<T>): Promise<T | undefined> =>
    tolerate(ports, step, within(ports.clock, ms, work));

  const facts = await session.phone.read();
  const early = objection(session, command, facts);
  if (early) return failed(early);
  const call = wipeCall(facts);
  if (!call) return failed(WORDING.cannotErase);
  if (isClockInDoubt(session, command)) return null;

  // Saved first: once the server has heard `executing`, it takes silence to mean that the phone is erased.
  await briefly(
    'save the erase',
    SAVE_MS,
    session.note(() => ({ pendingErase: command })),
  );
  await briefly('last fixes', LAST_FIXES_MS, uploadFixes());
  const report = session.api.call(routes.reportCommand, { id: command.id, body: { state: 'executing' } });
  const onServer = await briefly('report the erase', REPORT_MS, report);
  if (onServer?.state === 'failed' || onServer?.state === 'expired') return failed(onServer.error ?? EXPIRED);

  const late = objection(session, command, facts);
  if (late) return failed(late);
  if (isClockInDoubt(session, command)) return null;
  try {
    await ports.system.wipe({
      call,
      notAfter: ports.clock.now() + Date.parse(command.expiresAt) - session.now(),
    });
    return null;
  } catch (error) {
    return failed(`Android did not erase the phone: ${reasonOf(error)}`);
  }
}
