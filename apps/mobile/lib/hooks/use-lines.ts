import type { EnrolmentCode } from '@fdm/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { call } from '@/lib/api/call';
import type { Reply } from '@/lib/api/request';
import { usePaged, type Paged } from './use-paged';

export function useLines(which: 'all' | 'unenrolled', q: string | undefined): Paged<Reply<'listLines'>> {
  const enrolled = which === 'unenrolled' ? 'false' : undefined;
  return usePaged({
    key: ['lines', which, q],
    fetchPage: (cursor, signal) => call('listLines', { query: { enrolled, q, cursor } }, signal),
    searching: q !== undefined,
  });
}

export function useNewCode(): UseMutationResult<EnrolmentCode, Error, string> {
  return useMutation({ mutationFn: (lineId) => call('createCode', { body: { lineId } }), gcTime: 0 });
}
