import type { Database } from '../db/tables';
import { writeDurably } from '../media/durableFile';
import type { FileStore } from '../media/fileStore';

/** Copies the files that `listing` has rows for. Returns the refs of those that are not there. */
export async function copyFiles(
  listing: Database,
  source: FileStore,
  target: FileStore,
): Promise<string[]> {
  const missing: string[] = [];
  for (const { ref } of await listing.selectFrom('files').select('ref').execute()) {
    const file = await source.open(ref);
    if (!file) missing.push(ref);
    else await writeDurably(target.pathOf(ref), file.createReadStream());
  }
  return missing;
}
