import { randomUUID } from 'node:crypto';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

export const PARTIAL_SUFFIX = '.partial';

async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and journals the rename itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** The file is whole and on the disk when this resolves. If it fails, nothing is left behind. */
export async function writeDurably(path: string, content: FileContent): Promise<void> {
  const partial = `${path}.${randomUUID()}${PARTIAL_SUFFIX}`;
  try {
    const file = await open(partial, 'wx');
    await writeFile(file, content)
      .then(() => file.sync())
      .finally(() => file.close());
    await rename(partial, path);
    await syncFolder(dirname(path));
  } finally {
    await rm(partial, { force: true });
  }
}
