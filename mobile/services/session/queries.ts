import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { KEPT_UNDER } from '../storage/keys';
import { itemsOf } from '../storage/scoped';
import type { KeyValueStore } from '../storage/types';

/** For what lives on the server alone. Our own requests decide whether it can be reached. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Keeps the small queries marked `meta: {persist: true}` for one member. Returns a way to stop. */
export function persistQueries(store: KeyValueStore): () => void {
  const items = itemsOf(store);
  let stopped = false;
  queryClient.clear();
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      // The persister writes a second late, when a disabled member's data may have been dropped.
      storage: { ...items, setItem: async (key, value) => stopped || items.setItem(key, value) },
      key: KEPT_UNDER.member.queries,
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
    stopped = true;
    stop();
  };
}
