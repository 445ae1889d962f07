import { ApiError, DAY_MS, routes, SECOND_MS, type CheckInReply } from '@fdm/contract';
import { coalesce, reasonOf, tolerate, within } from './async.ts';
import { backOff } from './backoff.ts';
import { ForeignReply, isRefusal } from './http.ts';
import { syncClock } from './location/clock-sync.ts';
import type { SystemFacts } from './ports.ts';
import type { Session } from './session.ts';
import type { QueuedCheckIn, State } from './storage/schema.ts';

/** Each costs a request before the commands are pulled, so a long history of changes is cut short. */
const MAX_QUEUED = 20;
const PUSH_TOKEN_TIMEOUT_MS = 3 * SECOND_MS;

function saysTheSame(a: QueuedCheckIn, b: QueuedCheckIn): boolean {
  const fields = Object.keys({ ...a, ...b }) as (keyof QueuedCheckIn)[];
  return fields.every(
    (field) => field === 'takenAt' || field === 'batteryPct' || String(a[field]) === String(b[field]),
  );
}

function enqueue(queue: QueuedCheckIn[], checkIn: QueuedCheckIn): QueuedCheckIn[] {
  const last = queue.at(-1);
  return [...(last && saysTheSame(last, checkIn) ? queue.slice(0, -1) : queue), checkIn].slice(-MAX_QUEUED);
}

/** Whether the trouble may lie in the check-in alone, and not in the network, the credential or the load. */
function isFault(error: unknown): boolean {
  if (error instanceof ForeignReply) return error.status < 500 && error.retryAfterS === undefined;
  return error instanceof ApiError && !['unauthorized', 'rate_limited', 'unavailable'].includes(error.code);
}

function applyReply(state: State, reply: CheckInReply, phoneTime: number): Partial<State> {
  const serverTime = Date.parse(reply.serverTime);
  const retired = reply.state === 'retired';
  return {
    ...syncClock(state, serverTime, phoneTime),
    ...(retired && { fixes: [], recentReadings: [] }),
    ...(retired && !reply.released && state.standing === 'managed' && { standing: 'held' }),
    deviceState: reply.state,
    compliant: reply.compliant,
    platformRelease: reply.platformRelease,
    fixIntervalS: reply.fixIntervalS,
    lastCheckInAt: serverTime,
    offlineSince: null,
    credentialRefused: false,
    checkInBackoff: null,
  };
}

/** The durable queue of check-ins. They go one at a time, in order, ending with the freshest. */
export class CheckIns {
  /** The server was reached by the last check-in, and could not take it. */
  faulted = false;
  private lastReply: CheckInReply | null = null;

  constructor(private readonly session: Session) {}

  async add(facts: SystemFacts): Promise<void> {
    const checkIn: QueuedCheckIn = {
      ...(await this.session.phone.report(facts)),
      takenAt: new Date(this.session.now()).toISOString(),
      unlockedCommandId: facts.unlockedCommandId ?? undefined,
    };
    await this.session.note((state) => ({ checkIns: enqueue(state.checkIns, checkIn) }));
  }

  /** The reply to the freshest check-in, or null when the server could not be reached. */
  readonly send = coalesce(async (): Promise<CheckInReply | null> => {
    const { session } = this;
    const queue = session.state.checkIns;
    this.faulted = false;
    try {
      for (const checkIn of queue) await this.sendOne(checkIn, checkIn === queue.at(-1));
    } catch (error) {
      this.lastReply = null;
      this.faulted = isFault(error);
      await this.noteFailure(error);
    }
    return this.lastReply;
  });

  private async sendOne(checkIn: QueuedCheckIn, freshest: boolean): Promise<void> {
    const { session } = this;
    const { app, clock } = session.ports;
    const { deviceState, droppedFixes } = session.state;
    const pushToken = freshest ? await this.pushTokenIfDue() : undefined;
    const body = { ...checkIn, release: app.release, state: deviceState, droppedFixes, pushToken };
    const without = (state: State): QueuedCheckIn[] => state.checkIns.filter((other) => other !== checkIn);

    try {
      const reply = await session.api.call(routes.checkIn, { id: session.deviceId, body });
      const receivedAt = clock.now();
      this.lastReply = reply;
      await session.note((state) => ({
        ...applyReply(state, reply, receivedAt),
        ...(pushToken && { pushTokenSentAt: Date.parse(reply.serverTime) }),
        checkIns: without(state),
      }));
    } catch (error) {
      // An old check-in that the server will never take must not block the ones behind it.
      if (freshest || !isRefusal(error, 'invalid_request')) throw error;
      await session.note((state) => ({ checkIns: without(state) }));
    }
  }

  /** Asking for the token is a request to Expo, so it is done daily and never waited on for long. */
  private async pushTokenIfDue(): Promise<string | undefined> {
    const { ports, state } = this.session;
    if (state.pushTokenSentAt !== null && Math.abs(this.session.now() - state.pushTokenSentAt) < DAY_MS)
      return;
    const token = within(ports.clock, PUSH_TOKEN_TIMEOUT_MS, ports.notifier.pushToken());
    return (await tolerate(ports, 'push token', token)) ?? undefined;
  }

  private async noteFailure(error: unknown): Promise<void> {
    const { session } = this;
    session.ports.warn?.('check in', reasonOf(error));
    await session.note((state) => ({
      offlineSince: state.offlineSince ?? session.now(),
      credentialRefused: state.credentialRefused || isRefusal(error, 'unauthorized'),
      checkInBackoff: backOff(session.ports.clock, state.checkInBackoff, error),
    }));
  }
}
