import type { Entity, Row } from './entities';

/** A plot travels whole; any other row as its id and the fields that changed. */
export type Payload<E extends Entity> = E extends 'plot'
  ? Row<E>
  : Partial<Row<E>> & { id: string };

interface ChangeOf<E extends Entity> {
  id: string;
  entity: E;
  payload: Payload<E>;
  /** A whole row sent again after a restore. It applies only if newer than the server's. */
  resent?: boolean;
}

export type Change = { [E in Entity]: ChangeOf<E> }[Entity];

export interface PushRequest {
  changes: Change[];
  /** The epoch last pulled. If the server's differs, nothing applies and it answers `new-epoch`. */
  epoch?: string;
}

export type PulledRow = { [E in Entity]: { entity: E; payload: Row<E> } }[Entity];

export type RejectionReason =
  | 'invalid'
  | 'not-found'
  | 'admin-only'
  | 'parent-deleted'
  | 'shape-changed'
  | 'shape-in-use'
  | 'name-taken'
  | 'look-taken'
  | 'too-few-points'
  | 'edges-cross';

export interface PushResult {
  id: string;
  status: 'applied' | 'superseded' | 'rejected';
  /** The row as the server now holds it. */
  row?: Row;
  reason?: RejectionReason;
  /** For `invalid`: the field and the rule that it broke. */
  detail?: string;
}

export interface PushReply {
  results: PushResult[];
}

export interface PullReply {
  changes: PulledRow[];
  cursor: string;
  more: boolean;
  /** Renewed by restoring a backup. A cursor from another epoch pulls from the start. */
  epoch: string;
}
