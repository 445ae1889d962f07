import { randomInt } from 'node:crypto';
import { ApiError } from '@fdm/contract';
import type { onRequestHookHandler } from 'fastify';

const BUDGET_BYTES = 16 * 1024 * 1024;
/** So that no one phone, by sending slowly, can keep the others out. */
const PHONE_SHARE_BYTES = BUDGET_BYTES / 32;
/** A request costs memory and a place in the database's queue however small its body. */
const OVERHEAD_BYTES = 16 * 1024;

/**
 * Bounds the uploads in progress on this node. Past the bound they are refused before their bodies
 * are read: the phones keep their data and come back, and commands meanwhile have the server.
 */
export function createUploadGate(): onRequestHookHandler {
  let total = 0;
  const byPhone = new Map<string | undefined, number>();

  function charge(phone: string | undefined, bytes: number): void {
    total += bytes;
    const held = (byPhone.get(phone) ?? 0) + bytes;
    if (held > 0) byPhone.set(phone, held);
    else byPhone.delete(phone);
  }

  return (request, reply, done) => {
    const phone = request.principal?.deviceId;
    if (total >= BUDGET_BYTES || (byPhone.get(phone) ?? 0) >= PHONE_SHARE_BYTES) {
      return done(new ApiError('unavailable', 'The server is busy with uploads', randomInt(5, 30)));
    }
    // Its close event has passed, so a charge would never be returned.
    if (reply.raw.closed) return done(new ApiError('invalid_request', 'The connection closed'));

    const { bodyLimit } = request.routeOptions;
    const bytes =
      OVERHEAD_BYTES + Math.min(Number(request.headers['content-length'] ?? bodyLimit), bodyLimit);
    charge(phone, bytes);
    reply.raw.once('close', () => charge(phone, -bytes));
    done();
  };
}
