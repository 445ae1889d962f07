import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request, type Reply } from '@/lib/api/request';

export function useClientConfig(): UseQueryResult<Reply<'clientConfig'>> {
  return useQuery({
    queryKey: ['client-config'],
    queryFn: () => request('clientConfig', {}),
    staleTime: Infinity,
  });
}
