import { isDeleted, RESTORE_DAYS, type Change, type Row } from '@repair-record/core';
import type { Entry } from '../../storage/types';
import type { Outbox } from './Outbox';
import type { Overlay } from './Overlay';
import type { ServerRows } from './ServerRows';
import { KEYS } from './storedFormat';
import type { Writer } from './Writer';

const DAY = 24 * 60 * 60 * 1000;
const RECENT_PROPERTIES = 20;
const KEPT_AFTER_OPENING = 90 * DAY;

export const isRestorable = (row: Row | undefined, now: number): boolean =>
  !!row && isDeleted(row) && now - Date.parse(row.updatedAt) < RESTORE_DAYS * DAY;

interface Parts {
  rows: ServerRows;
  outbox: Outbox;
  overlay: Overlay;
  writer: Writer;
  now: () => number;
}

/** Decides which properties' plots and items are on the device, and which in memory. */
export class Holdings {
  private readonly openedAt: Map<string, number>;
  private readonly users = new Map<string, number>();
  /** This run's own edits, which no summary may tell of yet. */
  private readonly editedAt = new Map<string, string>();

  constructor(
    stored: readonly Entry[],
    private readonly parts: Parts,
  ) {
    this.openedAt = new Map(stored.map(([key, at]) => [key.slice(KEYS.opened.length), Number(at)]));
  }

  /** Keeps a property in memory until the returned function is called. */
  use(propertyId: string): () => void {
    const count = (step: number) => {
      const users = (this.users.get(propertyId) ?? 0) + step;
      if (users > 0) this.users.set(propertyId, users);
      else this.users.delete(propertyId);
    };
    count(1);
    return () => count(-1);
  }

  /** Returns false if it has been marked within a day. */
  markOpened(propertyId: string): boolean {
    const { writer, now } = this.parts;
    if (now() - (this.openedAt.get(propertyId) ?? 0) < DAY) return false;
    this.openedAt.set(propertyId, now());
    writer.set(KEYS.opened + propertyId, now());
    return true;
  }

  /** Returns the properties that the changes touch. */
  markEdited(changes: Iterable<Change>): Set<string> {
    const touched = new Set<string>();
    for (const { entity, payload } of changes) {
      const id = this.parts.overlay.propertyOf(entity, payload);
      const { updatedAt = '' } = payload;
      if (id) touched.add(id);
      if (id && updatedAt > (this.editedAt.get(id) ?? '')) this.editedAt.set(id, updatedAt);
    }
    return touched;
  }

  /** When the property, or anything in it, last changed. */
  lastEditOf(propertyId: string): string {
    const { rows, overlay } = this.parts;
    const drawings = overlay.view.list('drawing', propertyId);
    return [overlay.view.row('property', propertyId), rows.summaryOf(propertyId), ...drawings]
      .map((row) => row?.updatedAt ?? '')
      .reduce((a, b) => (a > b ? a : b), this.editedAt.get(propertyId) ?? '');
  }

  /** The properties that belong in memory: the last to be opened first, then those with unsent work. */
  inUse(): string[] {
    const unsent = this.markEdited(this.parts.outbox.changes());
    return [...new Set([...[...this.users.keys()].reverse(), ...unsent])];
  }

  /** The properties that belong on the device, the most urgent first. */
  wanted(): string[] {
    const { overlay, now } = this.parts;
    const byLastEdit = overlay.view
      .list('property')
      .map(({ id }) => ({ id, at: this.lastEditOf(id) }))
      .sort((a, b) => (a.at === b.at ? 0 : a.at < b.at ? 1 : -1))
      .map(({ id }) => id);
    const opened = byLastEdit.filter(
      (id) => now() - (this.openedAt.get(id) ?? -Infinity) < KEPT_AFTER_OPENING,
    );
    return [...new Set([...this.inUse(), ...opened, ...byLastEdit.slice(0, RECENT_PROPERTIES)])];
  }

  /** The wanted properties that have something to download. */
  behind(): string[] {
    const { rows } = this.parts;
    return this.wanted().filter((id) => (rows.find(id) || rows.summaryOf(id)) && rows.isBehind(id));
  }

  /** Whether a drawing is known to have plots, of which none has arrived. Needs them in memory. */
  lacksDrawing(propertyId: string): boolean {
    const { rows, overlay } = this.parts;
    if (!rows.isBehind(propertyId)) return false;
    return Object.keys(rows.summaryOf(propertyId)?.plots ?? {}).some(
      (drawingId) =>
        overlay.liveRow('drawing', drawingId) &&
        !overlay.view.list('plot', drawingId).some(({ id }) => rows.get('plot', id)),
    );
  }

  async load(propertyId: string): Promise<void> {
    const { rows, overlay } = this.parts;
    const log = rows.logOf(propertyId);
    const { epoch, complete } = rows.company.position;
    const isEmpty = !rows.summaryOf(propertyId) && (complete || !rows.get('property', propertyId));
    // Nothing needs downloading, so it is whole with no connection too.
    if (isEmpty && !log.position.complete && overlay.latest('property', propertyId)) {
      log.append([], epoch, { from: 0, to: 0, done: true });
    }
    await overlay.load(log);
  }

  async loadInUse(): Promise<void> {
    for (const id of this.inUse()) await this.load(id);
  }

  unloadUnused(): void {
    const { rows, overlay } = this.parts;
    const inUse = this.inUse();
    for (const log of rows.propertyLogs()) if (!inUse.includes(log.scope)) overlay.unload(log);
  }

  /** Removes what has fallen out, and packs what has grown in many small steps. */
  async tidy(): Promise<void> {
    const { rows, overlay, writer, now } = this.parts;
    for (const log of [rows.company, ...rows.propertyLogs()].filter((each) => each.isFragmented)) {
      await overlay.load(log);
      log.compact();
    }
    this.unloadUnused();
    if (!rows.company.position.complete) return;
    const wanted = new Set(this.wanted());
    // A deleted property may be restored, from the server or, after a backup, from here.
    const isKept = (id: string) => wanted.has(id) || isRestorable(rows.get('property', id), now());
    for (const log of rows.propertyLogs()) if (!isKept(log.scope)) rows.remove(log);
    for (const id of this.openedAt.keys()) {
      if (isKept(id)) continue;
      this.openedAt.delete(id);
      writer.set(KEYS.opened + id, undefined);
    }
  }
}
