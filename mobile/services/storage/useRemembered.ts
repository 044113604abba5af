import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { queryClient } from '../session/queries';
import { currentWorkspace } from '../sync/current';
import { KEPT_UNDER, type RememberedName } from './keys';
import { itemsOf, scoped } from './scoped';
import { StorageError } from './StorageError';

const store = () => scoped(currentWorkspace().store, KEPT_UNDER.member.remembered);

export async function remember<Value>(name: RememberedName, value: Value | null): Promise<void> {
  queryClient.setQueryData(['remembered', name], value);
  try {
    await store().write([[name, value === null ? null : JSON.stringify(value)]]);
  } catch (error) {
    throw new StorageError('device-storage-failed', error);
  }
}

/** The values whose names start with `prefix`, each with the rest of its name. */
export async function allRemembered<Value>(prefix: RememberedName): Promise<[string, Value][]> {
  const entries = await store().readAll(prefix);
  return entries.map(([name, text]) => [name.slice(prefix.length), JSON.parse(text ?? 'null')]);
}

/** A small value that this member keeps on this device. It is null when there is none. */
export function useRemembered<Value>(name: RememberedName) {
  const { data, isPending } = useQuery(
    {
      queryKey: ['remembered', name],
      queryFn: async (): Promise<Value | null> =>
        JSON.parse((await itemsOf(store()).getItem(name)) ?? 'null'),
      staleTime: Infinity,
    },
    queryClient,
  );
  const set = useCallback((value: Value | null) => remember(name, value), [name]);
  return { loaded: !isPending, value: data ?? null, remember: set };
}
