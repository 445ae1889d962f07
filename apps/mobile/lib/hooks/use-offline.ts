import { isNotAvailable } from '@/lib/api/errors';
import { useConnection } from '@/lib/stores/connection';

/** Whether what a query shows may be out of date, so that nothing should be done on the strength of it. */
export function useOffline({ error }: { error: Error | null }): boolean {
  const offline = useConnection((connection) => connection.offline);
  return offline || (error !== null && !isNotAvailable(error));
}
