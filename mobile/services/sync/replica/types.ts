import type { Change, Entity, Payload, RejectionReason } from '@repair-record/core';

/** What a screen saves. The replica adds the time. */
export type Draft<E extends Entity> = Omit<Payload<E>, 'updatedAt'> & {
  id: string;
  updatedAt?: string;
};

/** A change in the outbox. Lower `order` is sent first. */
export type Queued = Change & { order: number };

export type RefusalReason = RejectionReason | 'too-large';

export interface Refusal {
  change: Change;
  reason: RefusalReason;
}

/** How far the rows on this device have followed the server. */
export interface Position {
  cursor: string;
  epoch: string | null;
  /** False until a download has finished, and again while a later one is part done. */
  downloaded: boolean;
}
