import type {
  Change,
  Entity,
  Payload,
  PushResult,
  RejectionReason,
  Row,
} from '@repair-record/core';

/** What a screen saves: a whole row, or its id and some fields. The replica adds the time. */
export type Draft<E extends Entity> = Payload<E>;

/** A change in the outbox. Lower `order` is sent first. */
export type Queued = Change & { order: number };

export interface Answer extends Omit<PushResult, 'id' | 'reason'> {
  change: Queued;
  reason?: RejectionReason | 'too-large';
}

/**
 * `overruled`: this member's value lost to a colleague's. `replaced`: it won over one that they had
 * not seen. `adjusted`: the server gave a new row another value.
 */
export type Conflict = 'overruled' | 'replaced' | 'adjusted' | 'edited-deleted' | 'deleted-edited';

export type RefusalReason = RejectionReason | 'too-large' | Conflict;

/** Work that is not on the server, kept for the member to see and to choose. */
export interface Refusal {
  /** Its payload holds the values that were not kept. */
  change: Change;
  reason: RefusalReason;
  /** The whole row at the time, where it is known. */
  row?: Row;
}

/** A stored row. Its entity may be one that this release does not know. */
export interface Stored {
  entity: string;
  payload: { id: string; updatedAt: string; seq?: number };
}

/** The stretch of the server's sequence that a pulled page covers. */
export interface Stretch {
  from: number;
  to: number;
  /** The server had nothing more. */
  done: boolean;
}
