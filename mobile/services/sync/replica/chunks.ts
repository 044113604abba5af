import { KEYS } from './storedFormat';
import type { Stored, Stretch } from './types';

/** In characters of JSON. */
const CHUNK_SIZE = 256_000;

export const NO_STRETCH: Stretch = { from: 0, to: 0, done: false };

/** What a chunk's key says of it, so that a scope's position is known without reading its rows. */
export interface Chunk extends Stretch {
  key: string;
  scope: string;
  /** Empty if it was written before the first pull. */
  epoch: string;
  isLarge: boolean;
}

export const prefixOf = (scope: string): string => `${KEYS.rows}${scope}/`;

export function chunkOf(key: string): Chunk {
  const [, scope, epoch, from, to, done, size] = key.split('/');
  const stretch = { from: Number(from), to: Number(to), done: done === 'done' };
  return { key, scope, epoch, ...stretch, isLarge: size === 'large' };
}

/** Keys and values. The last chunk carries the stretch, as all are stored together. */
export function pack(
  rows: readonly Stored[],
  { scope, epoch, ...stretch }: Stretch & Pick<Chunk, 'scope' | 'epoch'>,
  newId: () => string,
): [string, string][] {
  const groups = [{ texts: [] as string[], size: 0 }];
  for (const row of rows) {
    if (groups[groups.length - 1].size >= CHUNK_SIZE) groups.push({ texts: [], size: 0 });
    const group = groups[groups.length - 1];
    const text = JSON.stringify(row);
    group.texts.push(text);
    group.size += text.length;
  }
  return groups.map(({ texts, size }, index) => {
    const { from, to, done } = index === groups.length - 1 ? stretch : NO_STRETCH;
    const sizeName = size > CHUNK_SIZE / 4 ? 'large' : 'small';
    const name = [epoch, from, to, done ? 'done' : 'part', sizeName, newId()].join('/');
    return [prefixOf(scope) + name, `[${texts.join()}]`];
  });
}

export interface Position {
  /** Empty if unknown. Chunks from two epochs give one that no server has. */
  epoch: string;
  seq: number;
  /** False until a download has finished, and again while a later one is part done. */
  complete: boolean;
}

/** How far the chunks follow the server without a gap. */
export function positionOf(chunks: readonly Chunk[]): Position {
  const epochs = new Set(chunks.map(({ epoch }) => epoch).filter(Boolean));
  const position = { epoch: [...epochs].join('+'), seq: 0, complete: false };
  for (const { from, to, done } of [...chunks].sort((a, b) => a.from - b.from)) {
    if (from > position.seq || to < position.seq) continue;
    position.complete = done || (to === position.seq && position.complete);
    position.seq = to;
  }
  return position;
}
