import { randomInt } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ApiError } from '@fdm/contract';
import type { onRequestHookHandler } from 'fastify';

const BUDGET_BYTES = 16 * 1024 * 1024;
/** So that no one phone, by sending slowly, can keep the others out. */
const PHONE_SHARE_BYTES = BUDGET_BYTES / 32;
/** A request costs memory and a place in the database's queue however small its body. */
const OVERHEAD_BYTES = 16 * 1024;
/** Up to this, some 40 fixes, it is a phone keeping up rather than a backlog. It may be a stolen one. */
const SMALL_BYTES = 8 * 1024;

/**
 * Node accepts one connection, and moves each transaction on by one step, in a turn of its event loop, and a backlog
 * takes milliseconds to parse. So backlogs get one turn in this many. Idle turns pass in microseconds.
 */
const TURNS_PER_BACKLOG = 20;
const PATIENCE_MS = 2000;

const busy = (): ApiError => new ApiError('unavailable', 'The server is busy with uploads', randomInt(5, 30));

/** Resolves with whether the turn came in time. */
async function awaitTurn(ahead: Promise<unknown>): Promise<boolean> {
  const deadline = performance.now() + PATIENCE_MS;
  await ahead;
  for (let turn = 0; turn < TURNS_PER_BACKLOG; turn++) {
    if (performance.now() > deadline) return false;
    await nextTurn();
  }
  return true;
}

/**
 * Bounds the uploads in progress on this node, and gives large ones only the time that other requests leave. The
 * rest are refused before their bodies are read: the phones keep their data and come back.
 */
export function createUploadGate(): onRequestHookHandler {
  let total = 0;
  let queue = Promise.resolve(true);
  const byPhone = new Map<string | undefined, number>();

  function charge(phone: string | undefined, bytes: number): void {
    total += bytes;
    const held = (byPhone.get(phone) ?? 0) + bytes;
    if (held > 0) byPhone.set(phone, held);
    else byPhone.delete(phone);
  }

  return (request, reply, done) => {
    const phone = request.principal?.deviceId;
    const { bodyLimit } = request.routeOptions;
    const size = Math.min(Number(request.headers['content-length'] ?? bodyLimit), bodyLimit);
    const small = size <= SMALL_BYTES;
    // Small uploads have room that backlogs cannot fill.
    const budget = small ? 2 * BUDGET_BYTES : BUDGET_BYTES;
    if (total >= budget || (byPhone.get(phone) ?? 0) >= PHONE_SHARE_BYTES) return done(busy());
    // Its close event has passed, so a charge would never be returned.
    if (reply.raw.closed) return done(new ApiError('invalid_request', 'The connection closed'));

    charge(phone, OVERHEAD_BYTES + size);
    reply.raw.once('close', () => charge(phone, -OVERHEAD_BYTES - size));
    if (small) return done();
    queue = awaitTurn(queue);
    void queue.then((inTime) => done(inTime ? undefined : busy()));
  };
}
