import type { Row } from '@repair-record/core';
import { useMember } from '../session/hooks';

/** Who made a row, by e-mail address, and when. The author is undefined if unknown. */
export function useOrigin({ createdBy, createdAt, updatedAt }: Row) {
  const member = useMember();
  const isOwn = (createdBy ?? member.id) === member.id;
  return { author: isOwn ? member.email : undefined, madeAt: createdAt ?? updatedAt };
}
