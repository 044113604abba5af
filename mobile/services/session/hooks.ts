import type { Member } from '@repair-record/core';
import { useObservable } from '../observable';
import { sessionState } from './session';

export const useSession = () => useObservable(sessionState);

export function useMember(): Member {
  const { member } = useSession();
  if (!member) throw new Error('No member has signed in.');
  return member;
}
