import { sql } from 'kysely';
import type { DeviceScope } from '../devices/store.ts';

export const WAKE_CHANNEL = 'fdm_wake';

/** At commit, answers the phone's held request on whichever node has it, and queues a push. */
export async function wakePhone({ db, device }: DeviceScope): Promise<void> {
  await sql`
    SELECT pg_notify(${WAKE_CHANNEL}, ${device.id})
    ${device.pushToken ? sql`, queue_push(${device.id})` : sql``}
  `.execute(db);
}
