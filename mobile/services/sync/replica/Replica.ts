import {
  stampAfter,
  type Change,
  type Entity,
  type Plot,
  type PulledRow,
  type PullReply,
  type PushResult,
} from '@repair-record/core';
import { StorageError } from '../../storage/StorageError';
import type { KeyValueStore } from '../../storage/types';
import { isDeleted, lostRows } from './lostRows';
import { Overlay } from './Overlay';
import { KEYS, readContents, type Contents } from './storedFormat';
import type { Draft, Position, Queued, Refusal, RefusalReason } from './types';
import { Writer } from './Writer';

interface Surroundings {
  store: KeyValueStore;
  now: () => number;
  newId: () => string;
}

export interface Answer extends Pick<PushResult, 'status' | 'row'> {
  change: Queued;
  reason?: RefusalReason;
}

/** Of a row that travels whole, only the last refused version matters. */
const refusalKey = ({ id, entity, payload, resent }: Change) =>
  entity === 'plot' || resent ? payload.id : id;

/** A deletion holds no work to give back, and a lost type is for an administrator to resend. */
const isWorthListing = ({ change, reason }: Refusal) =>
  !isDeleted(change.payload) && !(change.resent && reason === 'admin-only');

/** One member's copy of the company's data: read and written in memory, and stored behind. */
export class Replica extends Overlay {
  position: Position;
  lastSyncedAt: string | null;
  readonly damagedCount: number;
  private readonly refusals: Map<string, Refusal>;
  private refusalList: readonly Refusal[] | undefined;
  private readonly writer: Writer;
  private readonly listeners = new Set<() => void>();

  static async open(surroundings: Surroundings): Promise<Replica> {
    try {
      return new Replica(await readContents(surroundings.store), surroundings);
    } catch (error) {
      throw error instanceof StorageError
        ? error
        : new StorageError('device-storage-unreadable', error);
    }
  }

  private constructor(
    contents: Contents,
    private readonly surroundings: Surroundings,
  ) {
    super(contents);
    const { position } = contents;
    // Rows that cannot be read are downloaded again.
    const whole = position !== undefined && this.serverRows.count >= position.rowCount;
    this.position = whole
      ? position
      : { cursor: '', epoch: position?.epoch ?? null, downloaded: false };
    this.lastSyncedAt = contents.lastSyncedAt;
    this.damagedCount = contents.damagedCount;
    this.refusals = new Map(
      contents.refused.map((refusal) => [refusalKey(refusal.change), refusal]),
    );
    this.writer = new Writer(surroundings.store, this.serverRows, contents, surroundings.newId);
  }

  get waiting(): number {
    return this.outbox.rowCount;
  }

  get writeFailed(): boolean {
    return this.writer.failed;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  refused(): readonly Refusal[] {
    return (this.refusalList ??= [...this.refusals.values()]);
  }

  unsent(): IterableIterator<Queued> {
    return this.outbox.changes();
  }

  saveAll<E extends Entity>(entity: E, drafts: readonly Draft<E>[]): void {
    const { newId, now } = this.surroundings;
    for (const draft of drafts) {
      const updatedAt = stampAfter(this.latest(entity, draft.id)?.updatedAt, now());
      const payload = {
        ...draft,
        ...(entity === 'plot' && this.shapeOf(draft)),
        updatedAt,
      };
      const change = {
        id: newId(),
        entity,
        payload,
        order: this.outbox.nextOrder(now()),
      } as Queued;
      this.outbox.append(change);
      this.writer.addChange(change);
      this.refresh(entity, draft.id);
    }
    this.publish();
  }

  dismiss(refusals: readonly Refusal[]): void {
    for (const { change } of refusals) this.setRefusal(change, undefined);
    this.publish();
  }

  takeAnswers(answers: readonly Answer[]): void {
    for (const { change, status, reason = 'invalid' } of answers) {
      this.outbox.remove(change);
      const refused = status === 'rejected' && isWorthListing({ change, reason });
      this.setRefusal(change, refused ? { change, reason } : undefined);
      if (status === 'rejected') this.writer.setRecord(KEYS.outbox + change.id, undefined);
      else this.writer.retireChange(change);
    }
    this.takeRows(
      answers.flatMap(({ change, row }) =>
        row ? ({ entity: change.entity, payload: row } as PulledRow) : [],
      ),
    );
    for (const { change } of answers) {
      if (change.entity === 'plot' && !this.latest('plot', change.payload.id))
        this.hidePlot(change.payload);
      else this.refresh(change.entity, change.payload.id);
    }
    this.writer.setPosition(this.position);
    this.publish();
  }

  takePage({ changes, cursor, epoch, more }: PullReply): void {
    const downloaded = !more;
    if (
      changes.length === 0 &&
      cursor === this.position.cursor &&
      downloaded === this.position.downloaded
    ) {
      return;
    }
    this.takeRows(changes);
    for (const { payload } of changes) {
      // Another device has resent what this one could not.
      const refused = this.refusals.get(payload.id)?.change;
      if (refused?.resent && payload.updatedAt >= (refused.payload.updatedAt ?? '')) {
        this.setRefusal(refused, undefined);
      }
    }
    this.position = { cursor, epoch, downloaded };
    this.writer.setPosition(this.position);
    this.publish();
  }

  /** Takes all that a restored server holds, and queues what it lost ahead of other changes. */
  takeRestored(everything: PullReply): void {
    const lost = lostRows(this.serverRows, everything.changes);
    const [first] = this.outbox.changes();
    const start = (first?.order ?? 0) - lost.length;
    const changes = lost.map((row, index): Queued => ({
      ...row,
      id: this.surroundings.newId(),
      resent: true,
      order: start + index,
    }));
    this.outbox.merge(changes);
    for (const change of changes) this.writer.addChange(change);
    for (const { entity, payload } of lost) this.dropRow(entity, payload);
    this.takePage(everything);
  }

  /** Takes over what other browser tabs have left unsent, in case they are closed. */
  async adoptForeignChanges(): Promise<void> {
    // Storage that cannot be read must not keep this tab's own changes from the server.
    const changes = await this.writer.foreignChanges().catch(() => []);
    if (changes.length === 0) return;
    this.outbox.merge(changes);
    for (const { entity, payload } of changes) this.refresh(entity, payload.id);
    this.publish();
  }

  markSynced(): void {
    this.lastSyncedAt = new Date(this.surroundings.now()).toISOString();
    this.writer.setRecord(KEYS.lastSyncedAt, this.lastSyncedAt);
  }

  /** Resolves once everything is stored, or `writeFailed` is set. */
  async flush(): Promise<void> {
    const failedBefore = this.writeFailed;
    await this.writer.flush();
    if (this.writeFailed !== failedBefore) this.listeners.forEach((listener) => listener());
  }

  private shapeOf({ shape, repairTypeId = '' }: Partial<Plot>): Pick<Plot, 'shape'> {
    return { shape: shape ?? this.latest('repairType', repairTypeId)?.shape };
  }

  private setRefusal(change: Change, refusal: Refusal | undefined): void {
    const key = refusalKey(change);
    if (refusal) this.refusals.set(key, refusal);
    else if (!this.refusals.delete(key)) return;
    this.refusalList = undefined;
    this.writer.setRecord(KEYS.refused + key, refusal);
  }

  private publish(): void {
    void this.flush();
    this.listeners.forEach((listener) => listener());
  }
}
