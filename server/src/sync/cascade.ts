import { stampAfter, type Entity } from '@repair-record/core';
import type { Database } from '../db/tables';
import { forgetUnusedImages } from '../media/unusedImages';
import { liveChildren, writeRows, type StoredRow } from './records';

async function forgetExports(tx: Database, propertyId: string): Promise<string[]> {
  const results = tx
    .selectFrom('exportJobs')
    .select('fileRef')
    .where('propertyId', '=', propertyId);
  const files = await tx.deleteFrom('files').where('ref', 'in', results).returning('ref').execute();
  await tx.deleteFrom('exportJobs').where('propertyId', '=', propertyId).execute();
  return files.map(({ ref }) => ref);
}

/** Removes what a deleted row takes with it. Returns the files to erase after the commit. */
export async function cascade(tx: Database, entity: Entity, row: StoredRow): Promise<string[]> {
  if ('imageRef' in row) {
    // Plots go without markers: a device drops them when it meets the drawing's.
    await tx.deleteFrom('records').where('parentId', '=', row.id).execute();
    return forgetUnusedImages(tx, row.companyId, { ref: row.imageRef });
  }
  if (entity !== 'property') return [];

  const unusedFiles = await forgetExports(tx, row.id);
  for (const childEntity of ['drawing', 'settlementItem'] as const) {
    const markers = (await liveChildren(tx, row.id, childEntity)).map((child) => ({
      ...child,
      deleted: true,
      updatedAt: stampAfter(child.updatedAt, Date.now()),
    }));
    await writeRows(tx, row.companyId, childEntity, markers);
    for (const marker of markers) unusedFiles.push(...(await cascade(tx, childEntity, marker)));
  }
  return unusedFiles;
}
