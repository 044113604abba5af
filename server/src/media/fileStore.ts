import { idField } from '@repair-record/core';
import { randomUUID } from 'node:crypto';
import { open, readdir, rm, stat, writeFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import * as v from 'valibot';
import type { Database, FileKind, Tables } from '../db/tables';
import { notFound } from '../http/apiError';
import { logError } from '../log';
import { timestamp } from '../time';
import { PARTIAL_SUFFIX, writeDurably, type FileContent } from './durableFile';

type FileRow = Tables['files'];
type NewFile = Pick<FileRow, 'companyId' | 'kind' | 'contentType'> & Partial<FileRow>;
export type StoredFile = FileRow & { path: string };

/** Files never change. Each is written before its row and erased after it. */
export class FileStore {
  readonly folder: string;

  constructor(
    private readonly db: Database,
    dataDir: string,
  ) {
    this.folder = join(dataDir, 'files');
  }

  pathOf(ref: string): string {
    return join(this.folder, ref);
  }

  async save({ ref = randomUUID(), ...file }: NewFile, content: FileContent): Promise<StoredFile> {
    const path = this.pathOf(ref);
    await writeDurably(path, content);
    const row = { name: null, widthPx: null, heightPx: null, createdAt: timestamp(), ...file, ref };
    await this.db
      .insertInto('files')
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .execute()
      .catch(async (error: unknown) => {
        await this.erase([ref]);
        throw error;
      });
    return { ...row, path };
  }

  /** Keeps content on the disk for as long as `use` runs. */
  async hold<Result>(
    content: FileContent,
    use: (path: string) => Promise<Result>,
  ): Promise<Result> {
    const name = randomUUID() + PARTIAL_SUFFIX;
    try {
      await writeFile(this.pathOf(name), content);
      return await use(this.pathOf(name));
    } finally {
      await this.erase([name]);
    }
  }

  /** Throws `not-found` unless the company has that file. */
  async get(companyId: string, ref: string, kinds: FileKind[]): Promise<StoredFile> {
    if (!v.is(idField, ref)) throw notFound();
    const row = await this.db
      .selectFrom('files')
      .selectAll()
      .where('ref', '=', ref)
      .where('companyId', '=', companyId)
      .where('kind', 'in', kinds)
      .executeTakeFirstOrThrow(notFound);
    return { ...row, path: this.pathOf(ref) };
  }

  /** Undefined if the file is not on the disk. */
  open(ref: string): Promise<FileHandle | undefined> {
    return open(this.pathOf(ref)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
      return undefined;
    });
  }

  async remove(ref: string): Promise<void> {
    await this.db.deleteFrom('files').where('ref', '=', ref).execute();
    await this.erase([ref]);
  }

  /** For files whose rows are gone. A failure is only logged, since the deletion stands. */
  async erase(refs: string[]): Promise<void> {
    for (const ref of refs) {
      await rm(this.pathOf(ref), { force: true }).catch((error) => logError('Erasing', error));
    }
  }

  /**
   * Erases the half-written files that a crash left. A whole file without a row is left alone:
   * with a wrong DATABASE_URL, that would be every drawing.
   */
  async erasePartials(olderThanMs: number): Promise<void> {
    for (const name of await readdir(this.folder)) {
      if (!name.endsWith(PARTIAL_SUFFIX)) continue;
      const stats = await stat(this.pathOf(name)).catch(() => undefined);
      if (stats && stats.mtimeMs < Date.now() - olderThanMs) await this.erase([name]);
    }
  }
}
