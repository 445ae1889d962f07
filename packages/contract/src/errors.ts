import { z } from 'zod';
import { WORDING } from './wording.ts';

/** Every refusal, with its HTTP status and the sentence used when no more exact one is given. */
const ERRORS = {
  invalid_request: [400, 'The request is not valid'],
  unauthorized: [401, 'Sign in again'],
  invalid_credentials: [401, 'Wrong email or password'],
  forbidden: [403, WORDING.notAvailable],
  not_found: [404, WORDING.notAvailable],
  line_bound: [409, 'Line already enrolled on another device'],
  cannot_erase: [409, WORDING.cannotErase],
  device_erasing: [409, 'An erase was sent to this phone, so it takes no further commands'],
  device_retired: [409, 'This phone is retired, and its history is read-only'],
  not_fully_managed: [409, 'Installed apps are collected from fully managed phones only'],
  id_reused: [409, 'That id already belongs to a different command'],
  too_large: [413, 'The request is too large'],
  unsupported_media_type: [415, 'Send the body as application/json'],
  // 422 rather than 404: a 404 is shown as "Not available", which would hide the cause.
  line_not_registered: [422, 'Line not registered — contact your fleet manager'],
  code_expired: [422, 'Code expired'],
  code_invalid: [422, 'Wrong code — check it with your fleet manager'],
  label_mismatch: [422, 'The label typed does not match this phone'],
  wrong_password: [422, 'The current password is wrong'],
  rate_limited: [429, 'Too many attempts. Try again later'],
  cap_reached: [429, "The company's hourly limit for this action is reached"],
  internal: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The server cannot take this now. Try again shortly'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

export const errorSchema = z.object({
  error: z.enum(Object.keys(ERRORS) as [ErrorCode, ...ErrorCode[]]),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** A refusal by the API: thrown by the server to send one, and by clients on receiving one. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code][1],
    readonly retryAfterS?: number,
  ) {
    super(message);
    this.status = ERRORS[code][0];
  }
}
