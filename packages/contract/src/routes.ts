import { z } from 'zod';
import { auditEventSchema } from './schemas/audit.ts';
import { loginReply, loginRequest, passwordRequest, refreshRequest, tokensSchema } from './schemas/auth.ts';
import {
  commandReport,
  commandRequest,
  commandSchema,
  pendingQuery,
  pendingReply,
} from './schemas/commands.ts';
import { listOf, pageQuery } from './schemas/common.ts';
import {
  checkInReply,
  checkInRequest,
  deviceSchema,
  devicesQuery,
  devicesReply,
  lostRequest,
} from './schemas/devices.ts';
import {
  codeReply,
  codeRequest,
  enrolReply,
  enrolRequest,
  linesQuery,
  linesReply,
} from './schemas/enrolment.ts';
import { inventoryReply, inventoryRequest } from './schemas/inventory.ts';
import {
  fixesReply,
  fixesRequest,
  locationAccessSchema,
  trailQuery,
  trailReply,
} from './schemas/locations.ts';

/** `device_user` is a signed-in employee; `phone` is the credential that enrolment gave to one device. */
export type Caller = 'anyone' | 'manager' | 'device_user' | 'phone';

export interface Route {
  method: 'GET' | 'POST';
  /** May hold one `:id`, a UUID. */
  path: string;
  summary: string;
  who: readonly [Caller, ...Caller[]];
  query?: z.ZodType;
  body?: z.ZodType;
  /** Sent with 200. A route without one answers 204. */
  reply?: z.ZodType;
}

const clientConfig = z.object({ demo: z.boolean(), webMapsKey: z.string().nullable() });

/** The whole API. The server, its in-memory fake and every client are built from this table. */
export const routes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer',
    who: ['anyone'],
    reply: z.object({ status: z.literal('ok') }),
  },
  clientConfig: {
    method: 'GET',
    path: '/client-config',
    summary: 'Settings that the web console needs',
    who: ['anyone'],
    reply: clientConfig,
  },

  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    who: ['anyone'],
    body: loginRequest,
    reply: loginReply,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Get a new access token',
    who: ['anyone'],
    body: refreshRequest,
    reply: tokensSchema,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: "End a person's session",
    who: ['anyone'],
    body: refreshRequest,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    summary: 'Change your password and end your other sessions',
    who: ['manager', 'device_user'],
    body: passwordRequest,
  },

  listLines: {
    method: 'GET',
    path: '/lines',
    summary: 'Registered lines',
    who: ['manager'],
    query: linesQuery,
    reply: linesReply,
  },
  createCode: {
    method: 'POST',
    path: '/enrolment-codes',
    summary: "Make a code, replacing the line's last one",
    who: ['manager'],
    body: codeRequest,
    reply: codeReply,
  },
  enrol: {
    method: 'POST',
    path: '/enrol',
    summary: 'Enrol this phone',
    who: ['device_user'],
    body: enrolRequest,
    reply: enrolReply,
  },

  listDevices: {
    method: 'GET',
    path: '/devices',
    summary: 'The fleet, by label',
    who: ['manager'],
    query: devicesQuery,
    reply: devicesReply,
  },
  getDevice: {
    method: 'GET',
    path: '/devices/:id',
    summary: 'One device',
    who: ['manager', 'phone'],
    reply: deviceSchema,
  },
  checkIn: {
    method: 'POST',
    path: '/devices/:id/checkin',
    summary: 'Check in',
    who: ['phone'],
    body: checkInRequest,
    reply: checkInReply,
  },
  markLost: {
    method: 'POST',
    path: '/devices/:id/lost',
    summary: 'Lock, locate and follow a lost phone',
    who: ['manager'],
    body: lostRequest,
    reply: deviceSchema,
  },
  markFound: {
    method: 'POST',
    path: '/devices/:id/found',
    summary: 'End lost mode and unlock',
    who: ['manager'],
    reply: deviceSchema,
  },
  retire: {
    method: 'POST',
    path: '/devices/:id/retire',
    summary: 'Retire a phone and free its line',
    who: ['manager'],
    reply: deviceSchema,
  },

  uploadFixes: {
    method: 'POST',
    path: '/devices/:id/fixes',
    summary: 'Store a batch of fixes',
    who: ['phone'],
    body: fixesRequest,
    reply: fixesReply,
  },
  getTrail: {
    method: 'GET',
    path: '/devices/:id/fixes',
    summary: 'The trail, oldest first',
    who: ['manager'],
    query: trailQuery,
    reply: trailReply,
  },
  listLocationAccess: {
    method: 'GET',
    path: '/devices/:id/location-access',
    summary: "Who asked for or viewed this phone's location, newest first",
    who: ['phone'],
    query: pageQuery,
    reply: listOf(locationAccessSchema),
  },

  uploadInventory: {
    method: 'POST',
    path: '/devices/:id/inventory',
    summary: 'Store the installed apps',
    who: ['phone'],
    body: inventoryRequest,
  },
  getInventory: {
    method: 'GET',
    path: '/devices/:id/inventory',
    summary: 'The latest installed apps',
    who: ['manager'],
    reply: inventoryReply,
  },
  requestInventory: {
    method: 'POST',
    path: '/devices/:id/inventory/request',
    summary: 'Ask for a new snapshot',
    who: ['manager'],
  },

  sendCommand: {
    method: 'POST',
    path: '/devices/:id/commands',
    summary: 'Send a command',
    who: ['manager'],
    body: commandRequest,
    reply: commandSchema,
  },
  listCommands: {
    method: 'GET',
    path: '/devices/:id/commands',
    summary: 'Command history, newest first',
    who: ['manager'],
    query: pageQuery,
    reply: listOf(commandSchema),
  },
  pullCommands: {
    method: 'GET',
    path: '/devices/:id/commands/pending',
    summary: 'Unfinished commands, marked delivered',
    who: ['phone'],
    query: pendingQuery,
    reply: pendingReply,
  },
  getCommand: {
    method: 'GET',
    path: '/commands/:id',
    summary: 'One command, with its timeline',
    who: ['manager'],
    reply: commandSchema,
  },
  reportCommand: {
    method: 'POST',
    path: '/commands/:id/state',
    summary: 'Report progress; a repeat changes nothing',
    who: ['phone'],
    body: commandReport,
    reply: commandSchema,
  },

  listAuditEvents: {
    method: 'GET',
    path: '/audit-events',
    summary: 'The audit log, newest first',
    who: ['manager'],
    query: pageQuery,
    reply: listOf(auditEventSchema),
  },
} as const satisfies Record<string, Route>;

export type Routes = typeof routes;
export type RouteName = keyof Routes;

/** What a client passes to call a route. */
export type RouteInput<R extends Route> = (R['path'] extends `${string}:id${string}`
  ? { id: string }
  : unknown) &
  (R extends { query: z.ZodType } ? { query?: z.input<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : unknown);

export type RouteReply<R extends Route> = R extends { reply: z.ZodType } ? z.output<R['reply']> : undefined;

/** The path and query string of one call. */
export function routeUrl(route: Route, { id = '', query = {} }: { id?: string; query?: object }): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(
    given.map(([name, value]): [string, string] => [name, String(value)]),
  ).toString();
  return route.path.replace(':id', encodeURIComponent(id)) + (search && `?${search}`);
}
