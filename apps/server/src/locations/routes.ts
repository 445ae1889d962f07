import { ApiError, fixUploadSchema, sortOutFixes } from '@fdm/contract';
import type { onRequestHookHandler } from 'fastify';
import { z } from 'zod';
import { openCallingDevice } from '../commands/contact.ts';
import { findDevice } from '../devices/store.ts';
import type { Api, Services } from '../http/api.ts';
import { readLocationAccess, recordView } from './access.ts';
import { readTrail, storeFixes } from './fixes.ts';

const BATCH_LIMIT_BYTES = 256 * 1024;
/** Three times as fast. It takes `eval`, so the contract cannot do this for the app too. */
const compiledFixSchema = z.compile(fixUploadSchema);

export function locationRoutes(api: Api, { database }: Services, uploadGate: onRequestHookHandler): void {
  api.route(
    'uploadFixes',
    async (call) => {
      const { good, rejected } = sortOutFixes(call.body.fixes, call.now.getTime(), compiledFixSchema);
      const routine = await storeFixes(database, call, call.id, good);
      if (!routine) await call.transact((scope) => openCallingDevice(scope, call.id));
      if (routine === null) throw new ApiError('device_retired');
      return { accepted: good.length, rejected };
    },
    { bodyLimit: BATCH_LIMIT_BYTES, onRequest: uploadGate },
  );

  api.route('getTrail', ({ id, query, transact }) =>
    transact(async (scope) => {
      const device = await findDevice(scope, id);
      const trail = await readTrail(scope, id, query);
      if (trail.items.length > 0) await recordView(scope, device);
      return trail;
    }),
  );

  api.route('listLocationAccess', ({ id, query, transact }) =>
    transact(async (scope) => readLocationAccess(await openCallingDevice(scope, id), id, query)),
  );
}
