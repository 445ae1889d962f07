import { routes, type FixesReply } from '@fdm/contract';
import { backOff, retryDelayMs } from '../backoff.ts';
import { retryAfterS } from '../http.ts';
import type { Session } from '../session.ts';
import type { BufferedFix, State } from '../storage/schema.ts';
import { isVouchedFor } from './clock-sync.ts';

/** A busy server's short Retry-After is waited out within the wake, since the next one may be 15 minutes off. */
const SHORT_WAIT_S = 10;

async function send(session: Session, fixes: BufferedFix['fix'][]): Promise<FixesReply> {
  const { clock } = session.ports;
  const post = (): Promise<FixesReply> =>
    session.api.call(routes.uploadFixes, { id: session.deviceId, body: { fixes } });
  const reply = await post().catch(async (error: unknown) => {
    if ((retryAfterS(error) ?? Infinity) > SHORT_WAIT_S) throw error;
    await clock.sleep(retryDelayMs(clock, error, 1, SHORT_WAIT_S, SHORT_WAIT_S));
    return post();
  });
  if (reply.accepted + reply.rejected.length !== fixes.length)
    throw new Error('The server did not account for every fix');
  return reply;
}

function awaitingCorrection(state: State | null): string[] {
  return state?.fixes.flatMap(({ fix, stampedAt }) => (isVouchedFor(state, stampedAt) ? [] : fix.id)) ?? [];
}

/** Sends the buffer in time order. A fix leaves it only once the server has stored or rejected that fix. */
export async function uploadFixes(session: Session): Promise<void> {
  // A correction that is not stored would be made again, differently, and the server would keep both.
  const withheld = new Set([session.state, session.stored].flatMap(awaitingCorrection));
  const batch = session.state.fixes
    .filter(({ fix }) => !withheld.has(fix.id))
    .map(({ fix }) => fix)
    .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
  if (batch.length === 0 || !session.collecting) return;

  const reply = await send(session, batch).catch(async (error: unknown) => {
    await session.note((state) => ({
      uploadBackoff: backOff(session.ports.clock, state.uploadBackoff, error),
    }));
    throw error;
  });

  const sent = new Set(batch.map(({ id }) => id));
  const rejected = new Set(reply.rejected.map(({ index }) => index));
  const newest = batch.filter((_, index) => !rejected.has(index)).at(-1);
  await session.note((state) => {
    const fixes = state.fixes.filter(({ fix }) => !sent.has(fix.id));
    const pushedOutMeanwhile = sent.size - (state.fixes.length - fixes.length);
    const isNewer = newest && newest.takenAt >= (state.lastSentFix?.takenAt ?? '');
    return {
      fixes,
      droppedFixes: Math.max(0, state.droppedFixes - pushedOutMeanwhile),
      lastSentFix: isNewer ? newest : state.lastSentFix,
      uploadBackoff: null,
    };
  });
}
