import { ApiError } from '@fdm/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage.ts';
import { describeFault } from './faults.ts';

const ISSUES_NAMED = 3;
const OUTAGE_RETRY_S = 5;

function refusalFor(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const issues = error.validation.slice(0, ISSUES_NAMED).map(({ instancePath, message }) => {
      const field = instancePath.split('/').filter(Boolean).join('.');
      return `${field || error.validationContext}: ${message}`;
    });
    return new ApiError('invalid_request', issues.join('; '));
  }
  switch (error.statusCode) {
    case 403:
      return new ApiError('forbidden');
    case 404:
      return new ApiError('not_found');
    case 413:
      return new ApiError('too_large', `The body is over ${request.routeOptions.bodyLimit} bytes`);
    case 415:
      return new ApiError('unsupported_media_type');
  }
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid_request', error.message);

  const outage = isOutage(error);
  request.log[outage ? 'warn' : 'error']({ fault: describeFault(error) }, 'Request failed');
  return outage ? new ApiError('unavailable', undefined, OUTAGE_RETRY_S) : new ApiError('internal');
}

/** Gives every failure the shape `{ error, message }`. */
export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, retryAfterS } = refusalFor(error as FastifyError, request);
  if (retryAfterS !== undefined) reply.header('retry-after', retryAfterS);
  void reply.code(status).header('cache-control', 'no-store').send({ error: code, message });
}
