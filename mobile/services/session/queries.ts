import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { keyValue } from '../storage/keyValue';
import { itemsOf, scoped } from '../storage/scoped';

/** For what lives on the server alone. Our own requests decide whether it can be reached. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Keeps the small queries marked `meta: {persist: true}` for one member. Returns a way to stop. */
export function persistQueries(scope: string): () => void {
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: itemsOf(scoped(keyValue, scope)),
      key: 'queries',
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
  // An unreadable cache is fetched again.
  restored.catch(() => null);
  return () => {
    stop();
    queryClient.clear();
  };
}
