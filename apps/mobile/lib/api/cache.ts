import { ApiError, DAY_MS } from '@fdm/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { build } from '@/lib/phone/build';
import { store } from '@/lib/storage/store';
import { isNotAvailable } from './errors';

const CACHE_KEY = 'console-cache';
const MAX_AGE_MS = 7 * DAY_MS;
/** Android cannot read back a value over 2 MB, and its 6 MB in all also hold the agent's fixes. */
const MAX_CHARS = 500_000;

/** Spread into the options of a query whose data may be saved for the offline console. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: MAX_AGE_MS };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      // Silence shows the offline banner at once; `useReconnection` goes on trying.
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.code === 'internal',
    },
    // Never paused and never retried: a command must not fire later, when nobody is watching.
    mutations: { networkMode: 'always', retry: false },
  },
});

function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

/** Keeps the most recently fetched queries that fit. */
function serializeBounded(client: PersistedClient): string {
  let room = MAX_CHARS;
  const queries = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt < MAX_AGE_MS)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: firstPageOnly(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

let stopSaving: (() => void) | undefined;

/** Loads what this version saved for this account, discards anything else, and keeps saving. */
export async function openCache(userId: string): Promise<void> {
  let open = true;
  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    serialize: serializeBounded,
    storage: {
      getItem: store.get,
      // Saves are throttled, so one can come due after sign-out.
      setItem: (key, value) => (open ? store.set({ [key]: value }) : undefined),
      removeItem: (key) => store.remove([key]),
    },
  });
  const options = { queryClient, persister, buster: `${userId} ${build.version}` };

  stopSaving?.();
  queryClient.clear();
  await persistQueryClientRestore({
    ...options,
    maxAge: MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_AGE_MS } } },
    // An unreadable cache has been discarded, and the console starts without it.
  }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keptOffline === true && state.data !== undefined && !isNotAvailable(state.error),
    },
  });
  stopSaving = () => {
    open = false;
    unsubscribe();
  };
}

export async function closeCache(): Promise<void> {
  stopSaving?.();
  queryClient.clear();
  await store.remove([CACHE_KEY]);
}

/** After an action, whatever its outcome. Does not wait, so that the action's own result shows at once. */
export function refreshScreen(): void {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'client-config' });
}
