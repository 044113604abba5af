import type { Entity, PulledRow, Row } from '@repair-record/core';
import { mapsByEntity } from './byEntity';

/** In characters of JSON, roughly. */
const CHUNK_SIZE = 64_000;

export interface Chunk {
  number: number;
  rows: PulledRow[];
}

interface SizedChunk extends Chunk {
  size: number;
}

const sizeOf = (row: PulledRow): number =>
  row.entity === 'plot'
    ? 350 + 48 * row.payload.points.length + row.payload.note.length
    : JSON.stringify(row).length;

/** The rows as the server last gave them, packed in chunks so that a change rewrites only one. */
export class ServerRows {
  readonly changedChunks = new Set<Chunk>();
  count = 0;
  private readonly places = mapsByEntity<{ row: PulledRow; chunk: SizedChunk }>();
  private last: SizedChunk = { number: 0, rows: [], size: 0 };

  constructor(stored: readonly Chunk[]) {
    for (const { number, rows } of [...stored].sort((a, b) => a.number - b.number)) {
      this.last = { number, rows: [], size: 0 };
      for (const row of rows) {
        // A write that stopped halfway can leave a moved row in its older chunk too.
        this.remove(row.entity, row.payload.id);
        this.append(row, this.last);
      }
    }
  }

  get<E extends Entity>(entity: E, id: string): Row<E> | undefined {
    return this.places[entity].get(id)?.row.payload as Row<E> | undefined;
  }

  all<E extends Entity>(entity: E): Row<E>[] {
    return Array.from(this.places[entity].values(), ({ row }) => row.payload as Row<E>);
  }

  put(row: PulledRow): void {
    const place = this.places[row.entity].get(row.payload.id);
    if (place && JSON.stringify(place.row.payload) === JSON.stringify(row.payload)) return;
    const growth = place ? sizeOf(row) - sizeOf(place.row) : 0;
    if (place && place.chunk.size + growth <= 4 * CHUNK_SIZE) {
      place.chunk.rows[place.chunk.rows.indexOf(place.row)] = row;
      place.chunk.size += growth;
      place.row = row;
      this.changedChunks.add(place.chunk);
      return;
    }
    this.remove(row.entity, row.payload.id);
    if (this.last.size >= CHUNK_SIZE)
      this.last = { number: this.last.number + 1, rows: [], size: 0 };
    this.append(row, this.last);
    this.changedChunks.add(this.last);
  }

  remove(entity: Entity, id: string): void {
    const place = this.places[entity].get(id);
    if (!place) return;
    place.chunk.rows.splice(place.chunk.rows.indexOf(place.row), 1);
    place.chunk.size -= sizeOf(place.row);
    this.places[entity].delete(id);
    this.count--;
    this.changedChunks.add(place.chunk);
  }

  private append(row: PulledRow, chunk: SizedChunk): void {
    chunk.rows.push(row);
    chunk.size += sizeOf(row);
    this.places[row.entity].set(row.payload.id, { row, chunk });
    this.count++;
  }
}
