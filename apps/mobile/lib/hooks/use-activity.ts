import { call } from '@/lib/api/call';
import type { Reply } from '@/lib/api/request';
import { usePaged, type Paged } from './use-paged';

export function useActivity(): Paged<Reply<'listAuditEvents'>> {
  return usePaged({
    key: ['activity', 'all'],
    fetchPage: (cursor, signal) => call('listAuditEvents', { query: { cursor } }, signal),
  });
}
