import { setTimeout as sleep } from 'node:timers/promises';
import { CHECK_IN_INTERVAL_S, MINUTE_MS, REQUEST_TIMEOUT_MS } from '@fdm/contract';
import type { ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { FastifyBaseLogger } from 'fastify';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { Services } from '../http/api.ts';

/** How long Expo advises waiting before asking for a receipt. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

const pushJob = z.object({ companyId: z.string(), deviceId: z.string() });
const receiptJob = pushJob.extend({ token: z.string(), ticketId: z.string() });
type Target = z.infer<typeof pushJob> & { token: string };

/** The SDK sets no timeout, and its errors can quote the phone's token, so neither is passed on. */
async function ask<T>(request: Promise<T>, log: FastifyBaseLogger): Promise<T | undefined> {
  const late = sleep(REQUEST_TIMEOUT_MS, undefined, { ref: false }).then(() => Promise.reject(new Error()));
  const outcome = await Promise.race([request, late]).then(
    (reply) => ({ reply }),
    ({ statusCode }: { statusCode?: number }) => ({ status: statusCode }),
  );
  if ('reply' in outcome) return outcome.reply;
  const { status } = outcome;
  if (!status || status === 429 || status >= 500)
    throw new Error(`Expo's push service: ${status ?? 'no reply'}`);
  log.error({ status }, "Expo's push service refused the request. Check FDM_PUSH_ACCESS_TOKEN");
  return undefined;
}

/** A push only says "check in". A task that throws is retried with backoff; no command depends on one. */
export async function pushTasks({ database, settings }: Services, log: FastifyBaseLogger): Promise<TaskList> {
  if (!settings.push) return { send_push: () => undefined, check_receipt: () => undefined };
  const { Expo } = await import('expo-server-sdk');
  const expo = new Expo({ accessToken: settings.pushAccessToken ?? undefined });

  /** Returns whether sending again could help. */
  async function noteFailure(
    { companyId, deviceId, token }: Target,
    failure: ExpoPushErrorReceipt,
  ): Promise<boolean> {
    const reason = failure.details?.error;
    if (reason === 'MessageRateExceeded') return true;
    log.warn({ deviceId, reason }, 'A push was not delivered');
    if (reason === 'DeviceNotRegistered') {
      await database.inCompany(companyId, (db) =>
        db
          .updateTable('devices')
          .set({ pushToken: null })
          .where((eb) => eb.and({ companyId, id: deviceId, pushToken: token }))
          .execute(),
      );
    }
    return false;
  }

  return {
    async send_push(payload, { addJob }) {
      const { companyId, deviceId } = pushJob.parse(payload);
      const device = await database.inCompany(companyId, (db) =>
        db
          .selectFrom('devices')
          .select('pushToken')
          .where((eb) => eb.and({ companyId, id: deviceId }))
          .executeTakeFirst(),
      );
      if (!device?.pushToken) return;
      const target = { companyId, deviceId, token: device.pushToken };
      // With no title or body it is silent. After its ttl the phone's own poll has done the work.
      const message = { to: target.token, data: { type: 'checkin' }, ttl: CHECK_IN_INTERVAL_S };
      const sending = expo.sendPushNotificationsAsync([
        { ...message, priority: 'high', _contentAvailable: true },
      ]);
      const [ticket] = (await ask(sending, log)) ?? [];
      if (ticket?.status === 'ok') {
        // The queue runs on the database's clock, not ours.
        const runAt = new Date(Date.now() + RECEIPT_DELAY_MS);
        await addJob('check_receipt', { ...target, ticketId: ticket.id }, { runAt, maxAttempts: 7 });
      } else if (ticket && (await noteFailure(target, ticket))) {
        throw new Error("Expo's push service: too many messages to one phone");
      }
    },

    async check_receipt(payload) {
      const { ticketId, ...target } = receiptJob.parse(payload);
      const receipt = (await ask(expo.getPushNotificationReceiptsAsync([ticketId]), log))?.[ticketId];
      if (receipt?.status === 'error') await noteFailure(target, receipt);
    },
  };
}
