import type { Entity, ExportJob, Language, Role } from '@repair-record/core';
import type { Kysely } from 'kysely';

/** SQLite has no booleans. */
type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export type FileKind = 'image' | 'pdf' | 'export';

/** Names are snake_case in the database. Times are ISO 8601 text in UTC, which sorts rightly. */
export interface Tables {
  companies: {
    id: string;
    name: string;
    language: Language;
    createdAt: string;
    /** Renewed by a restore, which voids every device's cursor. */
    epoch: string;
    lastSeq: number;
  };
  members: {
    id: string;
    companyId: string;
    email: string;
    passwordHash: string;
    role: Role;
    disabled: Flag;
    emailVerified: Flag;
    createdAt: string;
  };
  sessions: { tokenHash: string; memberId: string; client: 'web' | 'tablet'; createdAt: string };
  verificationLinks: { tokenHash: string; memberId: string; expiresAt: string };
  attempts: { key: string; count: number; expiresAt: string };
  /** Every synced row. `body` is its JSON as devices receive it; the other columns index it. */
  records: {
    id: string;
    companyId: string;
    entity: Entity;
    seq: number;
    /** A plot's drawing, a drawing's or item's property, or else the company. */
    parentId: string;
    /** What a device pulls it with: a plot's or item's property, or else the company. */
    scope: string;
    /** A live plot's type, a drawing's image, or the hash of a feedback entry's text. */
    lookup: string | null;
    updatedAt: string;
    /** The member who last changed it. */
    writtenBy: string;
    deleted: Flag;
    /** The property or drawing whose deletion took it along, and whose restoring returns it. */
    deletedWith: string | null;
    /** Set on that property or drawing, until it is restored or erased. */
    deletedAt: string | null;
    bytes: number;
    body: string;
  };
  /** `outcome` is the JSON of an answer other than a plain `applied`, in case that was lost. */
  appliedChanges: { key: string; companyId: string; rowId: string; outcome: string | null };
  files: {
    ref: string;
    companyId: string;
    kind: FileKind;
    contentType: string;
    /** The name to save a download under. */
    name: string | null;
    /** The upright original's size. The stored copy may be smaller. */
    widthPx: number | null;
    heightPx: number | null;
    createdAt: string;
  };
  exportJobs: ExportJob & {
    companyId: string;
    /** The ExportRequest, as JSON. */
    request: string;
    attempts: number;
    /** When the process that runs the job last showed that it is alive. */
    heartbeatAt: string | null;
  };
}

export type Table = keyof Tables;
export type Database = Kysely<Tables>;

/** Keeps a statement well under both databases' limits on parameters. */
export const ROWS_PER_STATEMENT = 1000;
