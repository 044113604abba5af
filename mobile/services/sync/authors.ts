import type { Row } from '@repair-record/core';
import { useMember } from '../session/hooks';
import { useReplica } from './hooks';

/** Who made a row, by e-mail address, and when. The author is undefined if unknown. */
export function useOrigin({ createdBy, createdAt, updatedAt }: Row) {
  const member = useMember();
  // Only the server names the author, so a row that has none was made here.
  const id = createdBy ?? member.id;
  const author = useReplica((replica) => (id === member.id ? member.email : replica.authorOf(id)));
  return { author, madeAt: createdAt ?? updatedAt };
}
