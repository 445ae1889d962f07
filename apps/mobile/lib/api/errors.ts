import { ApiError } from '@fdm/contract';

/** No reply came from our server. The request may still have reached it. */
export class NoAnswerError extends Error {
  constructor() {
    super('The server did not answer. Check your connection and try again.');
  }
}

export function isNotAvailable(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Whether a request that failed may have taken effect all the same. */
export function isOutcomeUnknown(error: unknown): boolean {
  return error instanceof NoAnswerError || (error instanceof ApiError && error.status >= 500);
}
