import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { currentWorkspace } from '../sync/current';
import { keyValue } from './keyValue';
import { itemsOf, scoped } from './scoped';
import { StorageError } from './StorageError';

const items = () => itemsOf(scoped(keyValue, `${currentWorkspace().scope}/remembered`));

/** A small value that this member keeps on this device. It is null when there is none. */
export function useRemembered<Value>(name: string) {
  const client = useQueryClient();
  const { data, isPending } = useQuery({
    queryKey: ['remembered', name],
    queryFn: async (): Promise<Value | null> => JSON.parse((await items().getItem(name)) ?? 'null'),
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
  const remember = useCallback(
    async (value: Value | null) => {
      client.setQueryData(['remembered', name], value);
      try {
        await (value === null
          ? items().removeItem(name)
          : items().setItem(name, JSON.stringify(value)));
      } catch (error) {
        throw new StorageError('device-storage-failed', error);
      }
    },
    [client, name],
  );
  return { loaded: !isPending, value: data ?? null, remember };
}
