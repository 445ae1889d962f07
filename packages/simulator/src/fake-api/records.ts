import {
  ApiError,
  type Caller,
  type Command,
  type EnrolRequest,
  type Fix,
  type Inventory,
  type Line,
  type LocationAccess,
  type PhoneReport,
  type RouteName,
  type RouteReply,
  type Routes,
  type User,
} from '@fdm/contract';
import type { z } from 'zod';
import type { SimClock } from '../clock.ts';
import type { Random } from '../random.ts';

export interface Principal {
  caller: Exclude<Caller, 'anyone'>;
  user: User;
  deviceId?: string;
}

export interface Code {
  code: string;
  expiresAt: number;
  wrongTries: number;
  spent: boolean;
}

export interface DeviceRecord {
  id: string;
  line: Line;
  userId: string;
  facts: PhoneReport &
    Pick<EnrolRequest, 'model' | 'osVersion' | 'appVersion' | 'activationMode' | 'eraseScope'>;
  /** Identifies the enrolment request until the first check-in, so that a repeat gets the same device. */
  attempt: string | null;
  enrolledAt: number;
  lastCheckInAt: number | null;
  lastHeardAt: number;
  droppedFixes: number;
  lost: { at: number; by: User; message?: string } | null;
  /** The last lock of a lost phone ran out of time, found no admin rights, or could not be sent. */
  relockDue: boolean;
  lock: Command | null;
  unlockedCommandId?: string;
  pinUnlockedAt: number | null;
  erase: Command | null;
  retiredAt: number | null;
  held: boolean;
  commands: Command[];
  fixes: Map<string, Fix>;
  inventory: Omit<Inventory, 'deviceId'>;
  access: LocationAccess[];
  /** Held requests for commands. */
  waiting: Set<AbortController>;
}

export interface Records {
  clock: SimClock;
  random: Random;
  releases: Map<string, string>;
  accounts: { user: User; password: string }[];
  lines: Line[];
  /** By line, newest last. */
  codes: Map<string, Code[]>;
  devices: Map<string, DeviceRecord>;
  accessTokens: Map<string, Principal & { expiresAt: number }>;
  refreshTokens: Map<string, Principal>;
}

type Parsed<R, Part extends string> = R extends Record<Part, z.ZodType> ? z.output<R[Part]> : undefined;

export interface Call<Name extends RouteName> {
  id: string;
  query: Parsed<Routes[Name], 'query'>;
  body: Parsed<Routes[Name], 'body'>;
  principal: Principal;
  signal?: AbortSignal;
}

export type Handlers = {
  [Name in RouteName]?: (
    records: Records,
    call: Call<Name>,
  ) => RouteReply<Routes[Name]> | Promise<RouteReply<Routes[Name]>>;
};

export function iso(time: number): string {
  return new Date(time).toISOString();
}

export function isoOrNull(time: number | null | undefined): string | null {
  return typeof time === 'number' ? iso(time) : null;
}

/** The fake does not page: every list is whole. */
export function whole<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

/** Another company's device, or another phone, is the same as none. */
export function findDevice(records: Records, { user, deviceId }: Principal, id: string): DeviceRecord {
  const device = records.devices.get(id);
  if (device?.line.companyId !== user.companyId || (deviceId && deviceId !== id))
    throw new ApiError('not_found');
  return device;
}
