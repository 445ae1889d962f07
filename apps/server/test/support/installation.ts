// A company with phones, made through `fdm` and the API alone. Free of vitest, like fdm.ts.
import { randomUUID } from 'node:crypto';
import {
  ApiError,
  CURRENT_RELEASE,
  REQUEST_TIMEOUT_MS,
  routes,
  routeUrl,
  type ErrorBody,
  type FixUpload,
  type Role,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type Routes,
  type Tokens,
} from '@fdm/contract';
import type { Env, Fdm } from './fdm.ts';

export const PASSWORD = 'correct horse battery';
export const MANAGER = 'morgan@example.com';
export const EMPLOYEE = 'sam@example.com';
export const CHECK_IN = { adminActive: true, locationGranted: true, release: CURRENT_RELEASE };

export interface Phone extends Tokens {
  id: string;
}

export interface Installation {
  companyId: string;
  manager: Tokens;
  phones: [Phone, ...Phone[]];
}

/** Calls a route as `caller`, with no refresh and no retry. A refusal rejects with its `ApiError`. */
export async function call<Name extends RouteName>(
  url: string,
  caller: Tokens | null,
  name: Name,
  input: RouteInput<Routes[Name]>,
): Promise<RouteReply<Routes[Name]>> {
  const route: Route = routes[name];
  const { body, ...target } = input as { id?: string; query?: object; body?: unknown };
  const reply = await fetch(url + routeUrl(route, target), {
    method: route.method,
    headers: {
      'content-type': 'application/json',
      ...(caller && { authorization: `Bearer ${caller.accessToken}` }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(6 * REQUEST_TIMEOUT_MS),
  });
  if (reply.ok) return route.reply?.parse(await reply.json()) as RouteReply<Routes[Name]>;
  const { error, message } = (await reply.json()) as ErrorBody;
  throw new ApiError(error, message, Number(reply.headers.get('retry-after')) || undefined);
}

export function signIn(
  url: string,
  email: string,
  password = PASSWORD,
): Promise<RouteReply<Routes['login']>> {
  return call(url, null, 'login', { body: { email, password } });
}

export function newFix(takenAt = new Date()): FixUpload {
  return {
    id: randomUUID(),
    lat: 51.5,
    lng: -0.12,
    accuracyM: 10,
    source: 'gps',
    takenAt: takenAt.toISOString(),
  };
}

/** `url` is a server on the database that `env` names. */
export async function install(fdm: Fdm, env: Env, url: string, phoneCount = 1): Promise<Installation> {
  const companyId = await fdm.output(['company', 'add', 'Acme'], env);
  const addUser = async (email: string, role: Role): Promise<Tokens> => {
    const options = ['--company', companyId, '--email', email, '--name', email, '--role', role];
    await fdm.output(['user', 'add', ...options, '--password-stdin'], env, PASSWORD);
    const { accessToken, refreshToken } = await signIn(url, email);
    return { accessToken, refreshToken };
  };
  const [manager, employee] = await Promise.all([
    addUser(MANAGER, 'fleet_manager'),
    addUser(EMPLOYEE, 'device_user'),
  ]);

  const enrol = async (_: unknown, index: number): Promise<Phone> => {
    const msisdn = `+447400${100_000 + index}`;
    const options = ['--company', companyId, '--msisdn', msisdn, '--label', `Phone ${index}`];
    const lineId = await fdm.output(['line', 'add', ...options], env);
    const { code } = await call(url, manager, 'createCode', { body: { lineId } });
    const facts = { model: 'Pixel 8', osVersion: '15', appVersion: '0.1.0', ...CHECK_IN };
    const { device, ...tokens } = await call(url, employee, 'enrol', {
      body: { ...facts, msisdn, code, activationMode: 'fully_managed', eraseScope: 'device' },
    });
    return { id: device.id, ...tokens };
  };
  const phones = await Promise.all(Array.from({ length: phoneCount }, enrol));
  return { companyId, manager, phones: phones as Installation['phones'] };
}
