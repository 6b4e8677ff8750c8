import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

/** First element of the key of every query that holds an account's data. */
export const ACCOUNT_QUERY_KEY = 'account';

/** Spread into the options of a query that must be readable offline, from a cold start. */
export const OFFLINE_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

const STORED_FORMAT_VERSION = '1';
const STALE_TIME_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Retries would multiply the 15-second timeout.
    queries: { retry: false, staleTime: STALE_TIME_MS },
    // A payment must fail while offline, not be sent later.
    mutations: { networkMode: 'always' },
  },
});

/** Stores each query as successful: a failed refetch keeps its data, and its error is transient. */
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

function isPersisted(query: Query): boolean {
  return query.meta?.isPersisted === true;
}

const persistenceOptions = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'salpa.queries',
    serialize: serializeCache,
    throttleTime: 250,
  }),
  buster: STORED_FORMAT_VERSION,
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: OFFLINE_QUERY_OPTIONS } },
  dehydrateOptions: {
    shouldDehydrateQuery: (query: Query) => isPersisted(query) && query.state.data !== undefined,
  },
};

/** Loads the stored queries as stale, so that each is shown at once and then refetched. */
export async function restoreQueryCache(): Promise<void> {
  await persistQueryClientRestore(persistenceOptions);
  await queryClient.invalidateQueries();
}

/** Removes every query except the account's, which a traveller may need offline. */
export function removePublicQueries(): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== ACCOUNT_QUERY_KEY });
}

/** Stores the offline queries after each change. Returns the function that stops doing so. */
export function startQueryCachePersistence(): () => void {
  // persistQueryClientSubscribe would also rewrite them for each search and quote.
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'updated' && isPersisted(query)) {
      void persistQueryClientSave(persistenceOptions);
    }
  });
}
