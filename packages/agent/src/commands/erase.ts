import { routes, SECOND_MS, WORDING, type Command } from '@fdm/contract';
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

export interface EraseOrder {
  command: Command;
  /** The server's time. */
  now(): number;
  uploadFixes(): Promise<void>;
}

function objection(session: Session, { command, now }: EraseOrder, facts: SystemFacts): string | null {
  if (command.type !== 'erase' || command.deviceId !== session.deviceId || !session.bound)
    return 'This erase is not addressed to this enrolment';
  if (now() >= Date.parse(command.expiresAt)) return EXPIRED;
  if (!isAdminActive(facts)) return WORDING.adminNotActive;
  const scope = eraseScope(facts);
  if (scope !== 'none' && scope !== command.payload.eraseScope)
    return 'The phone would erase something other than what was confirmed. Review it and send the erase again';
  return null;
}

/**
 * The only path to `DeviceSystem.wipe`. Success ends the process, so there is no outcome but failure; null
 * means that Android took the call and has yet to act on it.
 */
export async function erase(session: Session, order: EraseOrder): Promise<Outcome | null> {
  const { ports } = session;
  const { command } = order;
  const briefly = <T>(step: string, ms: number, work: Promise<T>): Promise<T | undefined> =>
    tolerate(ports, step, within(ports.clock, ms, work));

  const facts = await session.phone.read();
  const early = objection(session, order, facts);
  if (early) return failed(early);
  const call = wipeCall(facts);
  if (!call) return failed('From Android 14, a device admin app cannot erase the phone');

  // Saved first: once the server has heard `executing`, it takes silence to mean that the phone is erased.
  await briefly(
    'save the erase',
    SAVE_MS,
    session.update(() => ({ pendingErase: command })),
  );
  await briefly('last fixes', LAST_FIXES_MS, order.uploadFixes());
  const report = session.api.call(routes.reportCommand, { id: command.id, body: { state: 'executing' } });
  const onServer = await briefly('report the erase', REPORT_MS, report);
  if (onServer?.state === 'failed' || onServer?.state === 'expired') return failed(onServer.error ?? EXPIRED);

  const late = objection(session, order, facts);
  if (late) return failed(late);
  try {
    await ports.system.wipe({
      call,
      notAfter: ports.clock.now() + Date.parse(command.expiresAt) - order.now(),
    });
    return null;
  } catch (error) {
    return failed(`Android did not erase the phone: ${reasonOf(error)}`);
  }
}
