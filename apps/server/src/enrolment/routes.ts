import { ApiError } from '@fdm/contract';
import { startSession } from '../auth/sessions.ts';
import { throttled } from '../auth/throttle.ts';
import { toDevice } from '../devices/view.ts';
import type { Api, Services } from '../http/api.ts';
import { createCode } from './codes.ts';
import { enrol } from './enrol.ts';
import { listLines, lockLine } from './lines.ts';
import { setupQr } from './setup-qr.ts';

export function enrolmentRoutes(api: Api, { database, settings, accessTokens }: Services): void {
  api.route('listLines', ({ query, transact }) => transact((scope) => listLines(scope, query)));

  api.route('createCode', ({ body, principal, transact }) =>
    transact(async (scope) => {
      const line = await lockLine(scope, { id: body.lineId });
      if (!line) throw new ApiError('not_found');
      if (line.deviceId) throw new ApiError('line_bound', 'This line has an enrolled phone. Retire it first');
      const { code, expiresAt } = await createCode(scope, line, principal.userId);
      return {
        code,
        expiresAt: expiresAt.toISOString(),
        appUrl: settings.appUrl,
        setupQr: setupQr(settings, line.msisdn, code),
      };
    }),
  );

  // Five wrong tries spend one line's code. This limit stops one account from trying line after line.
  api.route('enrol', ({ body, principal: { userId }, now, transact }) =>
    throttled(database.owner, [{ key: `enrol ${userId}`, failures: 30 }], now, () =>
      transact(async (scope) => {
        const device = await enrol(scope, userId, body);
        if (device instanceof ApiError) return device;
        const tokens = await startSession(scope, accessTokens, {
          userId,
          role: 'device_user',
          deviceId: device.id,
        });
        return { ...tokens, device: await toDevice(scope, device, settings.push) };
      }),
    ),
  );
}
