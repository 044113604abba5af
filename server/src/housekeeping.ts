import type { AppContext } from './context';
import { writeAsCompany } from './db/transactions';
import { logError } from './log';
import { forgetUnusedImages } from './media/unusedImages';
import { eraseExpired } from './sync/deletion';
import { DAY, HOUR, timestamp } from './time';

const KEEP = {
  // A tablet can lose its signal between uploading an image and sending its drawing.
  unusedImage: 30 * DAY,
  pdf: DAY,
  export: 7 * DAY,
  partialFile: DAY,
};

/** Removes what nothing uses any more. Safe to run in several processes at once. */
export async function tidy({ db, files }: AppContext): Promise<void> {
  for (const table of ['verificationLinks', 'attempts'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', timestamp()).execute();
  }
  await db.deleteFrom('exportJobs').where('createdAt', '<', timestamp(-KEEP.export)).execute();
  for (const kind of ['pdf', 'export'] as const) {
    const expired = await db
      .deleteFrom('files')
      .where('kind', '=', kind)
      .where('createdAt', '<', timestamp(-KEEP[kind]))
      .returning('ref')
      .execute();
    await files.erase(expired.map(({ ref }) => ref));
  }
  for (const { id } of await db.selectFrom('companies').select('id').execute()) {
    await files.erase(await writeAsCompany(db, id, (tx) => eraseExpired(tx, id)));
    const before = timestamp(-KEEP.unusedImage);
    await files.erase(await writeAsCompany(db, id, (tx) => forgetUnusedImages(tx, id, { before })));
  }
  await files.erasePartials(KEEP.partialFile);
}

/** Tidies now and every hour. Returns the function that stops it. */
export function startHousekeeping(context: AppContext): () => Promise<void> {
  const run = () => tidy(context).catch((error) => logError('Tidying', error));
  let latest = run();
  const timer = setInterval(() => (latest = run()), HOUR);
  return () => {
    clearInterval(timer);
    return latest;
  };
}
