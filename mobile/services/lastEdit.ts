import type { Property } from '@repair-record/core';
import { useReplica } from './sync/hooks';

/** When the property, or anything in it, last changed. */
export const useLastEdit = ({ id, updatedAt }: Property): string =>
  useReplica((replica) => replica.holdings.lastEditOf(id)) || updatedAt;
