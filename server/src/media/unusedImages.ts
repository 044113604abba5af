import type { Database } from '../db/tables';

/**
 * Drops the rows of images that no drawing shows, and returns their refs, to be erased after the
 * commit. Needs the company's write lock, so that no drawing takes one up meanwhile.
 */
export async function forgetUnusedImages(
  tx: Database,
  companyId: string,
  among: { ref: string } | { before: string },
): Promise<string[]> {
  const forgotten = await tx
    .deleteFrom('files')
    .where('companyId', '=', companyId)
    .where('kind', '=', 'image')
    .where((eb) =>
      'ref' in among ? eb('ref', '=', among.ref) : eb('createdAt', '<', among.before),
    )
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('records').select('id').whereRef('lookup', '=', 'files.ref'))),
    )
    .returning('ref')
    .execute();
  return forgotten.map(({ ref }) => ref);
}
