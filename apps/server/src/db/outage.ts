import pg from 'pg';

// Connection faults, shortage of resources, shutdown or cancellation, a standby, and a lost race for locks.
const SQL_STATES = /^(08|53|57|25006|25P03|40P01|55P03)/;
const SOCKET_CODES = /^E(CONN|NOENT|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;
// node-postgres gives its own failures no code.
const DRIVER_MESSAGES = /^(Connection terminated|timeout e|Query read timeout)|is not queryable$/;

/** Whether the database failed, rather than the query, so that the same request may succeed later. */
export function isOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return SQL_STATES.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return ('code' in error && SOCKET_CODES.test(String(error.code))) || DRIVER_MESSAGES.test(error.message);
}
