import type { Entity, Fields, Row } from './entities';
import type { TypeTotal } from '../quantities/totals';

/** Raise it when an older app would misread the server's rows. Such an app is then turned away. */
export const DATA_FORMAT = 1;

/** How long a deleted property or drawing can be restored. */
export const RESTORE_DAYS = 30;

/** A row travels as its id and the fields that changed. */
export type Payload<E extends Entity> = Partial<Row<E>> & { id: string };

/** What the question before a deletion knew. */
export interface Counted {
  plots: number;
  cursor: string;
}

interface ChangeOf<E extends Entity> {
  id: string;
  entity: E;
  payload: Payload<E>;
  /** The values that its author saw, of the fields that it relies on. */
  base?: Fields;
  counted?: Counted;
  /** A whole row sent again after a backup was restored. Its fields keep their own times. */
  resent?: boolean;
}

export type Change = { [E in Entity]: ChangeOf<E> }[Entity];

export interface PushRequest {
  changes: Change[];
  /** The epoch last pulled. If the server's differs, nothing applies and it answers `new-epoch`. */
  epoch?: string;
  format?: number;
}

export type RejectionReason =
  | 'invalid'
  | 'not-found'
  | 'admin-only'
  | 'parent-deleted'
  | 'work-arrived'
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
  /** The fields for which the row has another value than the change gave. */
  lost?: string[];
  /** The values that the change met, where they were not its `base`. */
  unseen?: Fields;
  reason?: RejectionReason;
  /** For `invalid`: the field and the rule that it broke. */
  detail?: string;
}

export interface PushReply {
  results: PushResult[];
}

export type PulledRow = { [E in Entity]: { entity: E; payload: Row<E> } }[Entity];

/** The scope of the rows that every device holds. Any other scope is a property's id. */
export const COMPANY = 'company';

/** What every device knows of a property's plots and items, without holding them. */
export interface Summary {
  /** The property's. */
  id: string;
  /** The sequence number of the last change among them. */
  seq: number;
  updatedAt: string;
  /** The number of plots by drawing, then by type. It includes restorable drawings. */
  plots: Record<string, Record<string, number>>;
}

export interface PullReply {
  changes: PulledRow[];
  cursor: string;
  more: boolean;
  /** Renewed by restoring a backup. A cursor from another epoch pulls from the start. */
  epoch: string;
  /** In the company's scope: those that changed. */
  summaries?: Summary[];
  /** With summaries: each member's e-mail address, by id. */
  authors?: Record<string, string>;
}

export const cursorOf = (epoch: string, seq: number): string => `${epoch}.${seq}`;

/** How far a cursor has come in this epoch. */
export function seqOf(cursor: string, epoch: string): number {
  const [, cursorEpoch, seq] = /^(.+)\.(\d{1,15})$/.exec(cursor) ?? [];
  return cursorEpoch === epoch ? Number(seq) : 0;
}

export interface Deletion {
  id: string;
  entity: 'property' | 'drawing';
  name: string;
  /** A drawing's. */
  propertyName?: string;
  plotCount: number;
  deletedAt: string;
  /** An e-mail address. */
  deletedBy: string;
}

/** One property's total of a type, before and after a change of unit. */
export interface UnitChange {
  propertyId: string;
  before: TypeTotal;
  after: TypeTotal;
}
