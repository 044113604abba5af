import {
  cursorOf,
  ENTITIES,
  fileOf,
  hasChildren,
  isDeleted,
  type Counted,
  type Entity,
  type Plot,
  type PullReply,
  type Row,
} from '@repair-record/core';
import { StorageError } from '../../storage/StorageError';
import type { Entry } from '../../storage/types';
import { changeFor } from './changeFor';
import { Holdings } from './Holdings';
import { Intake } from './Intake';
import { migrate, type Surroundings } from './migrations';
import { Outbox } from './Outbox';
import { Overlay } from './Overlay';
import { Refusals } from './Refusals';
import { ServerRows } from './ServerRows';
import { KEYS, parsed } from './storedFormat';
import type { Draft, Queued, Refusal } from './types';
import { Writer } from './Writer';

const NONE: readonly never[] = [];

interface Contents {
  rowKeys: string[];
  refused: Entry[];
  opened: Entry[];
  single: Map<string, string | null>;
}

/** One member's copy of the company's data: read and written in memory, and stored behind. */
export class Replica {
  readonly rows: ServerRows;
  readonly holdings: Holdings;
  readonly intake: Intake;
  lastSyncedAt: string | null;
  private authors: NonNullable<PullReply['authors']>;
  private readonly writer: Writer;
  private readonly outbox: Outbox;
  private readonly overlay: Overlay;
  private readonly refusals: Refusals;
  private readonly listeners = new Set<() => void>();

  static async open(surroundings: Surroundings): Promise<Replica> {
    const { store } = surroundings;
    try {
      const format = await migrate(surroundings);
      const [rowKeys, refused, opened, single] = await Promise.all([
        store.keys(KEYS.rows),
        store.readAll(KEYS.refused),
        store.readAll(KEYS.opened),
        store.read([KEYS.lastSyncedAt, KEYS.authors]),
      ]);
      const contents = { rowKeys, refused, opened, single: new Map(single) };
      const replica = new Replica(contents, surroundings);
      if (format) replica.writer.setText(...format);
      // The outbox first: a change that another tab retires meanwhile is then among the rows.
      await replica.outbox.adopt();
      await replica.overlay.load(replica.rows.company);
      await replica.holdings.loadInUse();
      replica.overlay.refreshUnsent();
      return replica;
    } catch (error) {
      throw error instanceof StorageError
        ? error
        : new StorageError('device-storage-unreadable', error);
    }
  }

  private constructor(
    { rowKeys, refused, opened, single }: Contents,
    readonly surroundings: Surroundings,
  ) {
    const { store, now, newId } = surroundings;
    const writer = (this.writer = new Writer(store));
    const rows = (this.rows = new ServerRows(rowKeys, writer, newId));
    const outbox = (this.outbox = new Outbox(store, writer));
    const overlay = (this.overlay = new Overlay(rows, outbox));
    const refusals = (this.refusals = new Refusals(refused, writer));
    this.holdings = new Holdings(opened, { rows, outbox, overlay, writer, now });
    this.intake = new Intake({ rows, outbox, overlay, refusals, now, newId });
    this.lastSyncedAt = parsed<string>(single.get(KEYS.lastSyncedAt)) ?? null;
    this.authors = parsed(single.get(KEYS.authors)) ?? {};
  }

  // Live rows only. Plots and items are those in memory: see `isReady`.
  types = () => this.overlay.view.list('repairType');
  properties = () => this.overlay.view.list('property');
  feedback = () => this.overlay.view.list('assignmentFeedback');
  property = (id: string) => this.overlay.liveRow('property', id);
  drawing = (id: string) => this.overlay.liveRow('drawing', id);
  drawingsOf = (id: string) => (this.property(id) ? this.overlay.view.list('drawing', id) : NONE);
  settlementItemsOf = (id: string) =>
    this.property(id) ? this.overlay.view.list('settlementItem', id) : NONE;
  /** Unchanged plots keep their identity and place, and new ones come last. */
  plotsOf = (id: string) => (this.drawing(id) ? this.overlay.view.list('plot', id) : NONE);
  plotOn = (drawingId: string, id: string): Plot | undefined => {
    const plot = this.overlay.view.row('plot', id);
    return plot?.drawingId === drawingId ? plot : undefined;
  };

  /** The newest version that this device has in memory, also of a deleted row. */
  latest = <E extends Entity>(entity: E, id: string) => this.overlay.latest(entity, id);
  propertyOf = (entity: Entity, row: Partial<Row> & { id: string }) =>
    this.overlay.propertyOf(entity, row);
  authorOf = (memberId: string): string | undefined => this.authors[memberId];
  refused = (): readonly Refusal[] => this.refusals.list();
  unsent = (): IterableIterator<Queued> => this.outbox.changes();
  isWaiting = (rowId: string) =>
    ENTITIES.some((entity) => this.outbox.changesTo(entity, rowId).length > 0);

  /** Whether all of a property's plots and items are in memory. */
  isReady = (propertyId: string): boolean =>
    this.rows.isComplete(propertyId) &&
    !!this.rows.find(propertyId)?.isLoaded &&
    !this.holdings.lacksDrawing(propertyId);

  /** Whether the company's types, properties and drawings are all here. */
  get downloaded(): boolean {
    return this.rows.company.position.complete;
  }

  get waiting(): number {
    return this.outbox.rowCount;
  }

  get damagedCount(): number {
    return this.outbox.damagedCount;
  }

  get writeFailed(): boolean {
    return this.writer.failed;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Keeps a property on the device, and in memory until it is released. */
  open(propertyId: string): { loaded: Promise<void>; release: () => void } {
    const release = this.holdings.use(propertyId);
    if (this.holdings.markOpened(propertyId)) void this.flush();
    if (this.isReady(propertyId)) return { loaded: Promise.resolve(), release };
    this.holdings.unloadUnused();
    return { loaded: this.holdings.load(propertyId).then(this.publish), release };
  }

  /** By type. Right also for a property that is not on the device. */
  plotCountsOf(drawingId: string): Record<string, number> {
    const propertyId = this.latest('drawing', drawingId)?.propertyId ?? '';
    const isWhole = this.isReady(propertyId) && this.drawing(drawingId);
    const counts = { ...(!isWhole && this.rows.summaryOf(propertyId)?.plots[drawingId]) };
    for (const { id, repairTypeId } of this.plotsOf(drawingId)) {
      if (isWhole || !this.rows.get('plot', id)) {
        counts[repairTypeId] = (counts[repairTypeId] ?? 0) + 1;
      }
    }
    return counts;
  }

  plotCountOf = (drawingId: string): number =>
    Object.values(this.plotCountsOf(drawingId)).reduce((sum, count) => sum + count, 0);

  /** What this device knows of a property or drawing that is to be deleted. */
  count(entity: Entity, id: string): Counted {
    const propertyId = this.propertyOf(entity, { id }) ?? '';
    const drawings = this.drawingsOf(propertyId).filter((row) => [row.id, propertyId].includes(id));
    const { epoch, seq } = this.rows.company.position;
    const lags = this.isReady(propertyId) && this.rows.isBehind(propertyId);
    return {
      plots: drawings.reduce((sum, drawing) => sum + this.plotCountOf(drawing.id), 0),
      cursor: cursorOf(epoch, lags ? this.rows.logOf(propertyId).position.seq : seq),
    };
  }

  /** The images that belong on this device. Undefined until that is known. */
  imageRefs(): Set<string> | undefined {
    if (!this.downloaded) return undefined;
    const drawings = this.holdings.wanted().flatMap((id) => this.overlay.view.list('drawing', id));
    const refs = [
      ...drawings.map((drawing) => fileOf('drawing', drawing)),
      ...this.refused().map(({ change }) => fileOf(change.entity, change.payload)),
    ];
    return new Set(refs.filter((ref) => ref !== undefined));
  }

  /** Only what differs from the known row is sent. */
  saveAll<E extends Entity>(entity: E, drafts: readonly Draft<E>[], counted?: Counted): void {
    const { newId, now } = this.surroundings;
    for (const draft of drafts) {
      const latest = this.latest(entity, draft.id);
      const drawn = entity === 'plot' && !latest && this.shapeOf(draft);
      const content = changeFor(entity, { ...draft, ...drawn }, latest, now());
      if (!content) continue;
      const change = {
        id: newId(),
        entity,
        ...content,
        order: this.outbox.nextOrder(now()),
      } as Queued;
      if (hasChildren(entity) && isDeleted(draft)) {
        change.counted = counted ?? this.count(entity, draft.id);
      }
      this.outbox.add([change]);
      this.overlay.refresh([change]);
      for (const propertyId of this.holdings.markEdited([change])) {
        // A failure to read shows in the next round of sync, which tries again.
        if (this.rows.find(propertyId)?.isLoaded) continue;
        this.holdings.load(propertyId).then(this.publish, () => undefined);
      }
    }
    this.publish();
  }

  dismiss(refusals: readonly Refusal[]): void {
    for (const refusal of refusals) this.refusals.dismiss(refusal);
    this.publish();
  }

  /** Takes over what other browser tabs have left unsent, in case they are closed. */
  async adoptForeignChanges(): Promise<void> {
    // Storage that cannot be read must not keep this tab's own changes from the server.
    await this.refusals.dropForeignDismissals().catch(() => undefined);
    const changes = await this.outbox.adopt().catch(() => []);
    if (changes.length === 0) return;
    this.overlay.refresh(changes);
    this.publish();
  }

  takeAuthors({ authors }: PullReply): void {
    if (!authors || JSON.stringify(authors) === JSON.stringify(this.authors)) return;
    this.authors = authors;
    this.writer.set(KEYS.authors, authors);
  }

  markSynced(): void {
    this.lastSyncedAt = new Date(this.surroundings.now()).toISOString();
    this.writer.set(KEYS.lastSyncedAt, this.lastSyncedAt);
  }

  /** Resolves once everything is stored, or `writeFailed` is set. */
  async flush(): Promise<void> {
    const failedBefore = this.writeFailed;
    await this.writer.flush();
    if (this.writeFailed !== failedBefore) this.listeners.forEach((listener) => listener());
  }

  /** Shows and stores what has changed. */
  publish = (): void => {
    void this.flush();
    this.listeners.forEach((listener) => listener());
  };

  private shapeOf({ shape, repairTypeId = '' }: Partial<Plot>): Pick<Plot, 'shape'> {
    return { shape: shape ?? this.latest('repairType', repairTypeId)?.shape };
  }
}
