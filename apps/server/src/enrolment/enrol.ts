import { ApiError, type enrolRequest } from '@fdm/contract';
import type { z } from 'zod';
import { about, recordEvent } from '../audit/events.ts';
import type { Scope } from '../db/database.ts';
import type { DeviceRow } from '../db/tables.ts';
import { findDevice } from '../devices/store.ts';
import { checkCode, codesOf, updateCode } from './codes.ts';
import { lockLine, type LineRow } from './lines.ts';

type Request = z.output<typeof enrolRequest>;

/** The device that this very request made before its reply was lost. */
async function repeatOf(
  scope: Scope,
  line: LineRow,
  userId: string,
  request: Request,
): Promise<DeviceRow | null> {
  const code = (await codesOf(scope, line)).find(({ deviceId }) => deviceId === line.deviceId);
  if (!code?.deviceId || code.code !== request.code) return null;
  // Not locked: a retirement holds the device while it waits for this line.
  const device = await findDevice(scope, code.deviceId);
  return device.attemptId === request.attemptId && device.userId === userId ? device : null;
}

export async function enrol(scope: Scope, userId: string, request: Request): Promise<DeviceRow | ApiError> {
  const { db, companyId, now } = scope;
  const { code: typed, ...facts } = request;
  const line = await lockLine(scope, { msisdn: facts.msisdn });
  if (!line) return new ApiError('line_not_registered');
  if (line.deviceId) return (await repeatOf(scope, line, userId, request)) ?? new ApiError('line_bound');
  const code = await checkCode(scope, line, typed);
  if (code instanceof ApiError) return code;

  const device = await db
    .insertInto('devices')
    .values({
      ...facts,
      companyId,
      userId,
      lineId: line.id,
      ownerLabel: line.ownerLabel,
      enrolledAt: now,
      lastCheckInAt: facts.adminActive ? now : null,
    })
    // An operator may have unbound the line by hand without retiring its phone.
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('line_bound'));
  await db
    .updateTable('lines')
    .set({ deviceId: device.id })
    .where((eb) => eb.and({ companyId, id: line.id }))
    .execute();
  await updateCode(scope, code, { usedAt: now, deviceId: device.id });
  const detail = { activationMode: device.activationMode };
  await recordEvent(scope, { action: 'device.enrolled', ...about(device), detail });
  return device;
}
