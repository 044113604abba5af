import { useEffect, useRef } from 'react';
import { confirm } from '@/components/common/overlays/confirm';
import { i18n } from '@/locales';
import { keptDrafts } from '@/services/store/keptDrafts';
import { currentReplica } from '@/services/sync/current';
import { useUploads } from '@/services/sync/uploads';

/** Asks before exporting while this device holds work that the file would lack. */
export function useAcceptOmissions(propertyId: string): () => Promise<boolean> {
  const uploads = useUploads(propertyId);
  const latestUploads = useRef(uploads);
  useEffect(() => {
    latestUploads.current = uploads;
  }, [uploads]);

  return async () => {
    const replica = currentReplica();
    const unfinished = (await keptDrafts())
      .map(({ drawingId }) => replica.drawing(drawingId))
      .flatMap((drawing) => (drawing?.propertyId === propertyId ? drawing.name : []));
    const refused = replica.refused().length;
    const omissions = [
      ...unfinished.map((name) => i18n.t('exporting.unfinished', { name })),
      ...latestUploads.current.map(({ name }) => i18n.t('exporting.uploading', { name })),
      ...(refused > 0 ? [i18n.t('exporting.refused', { count: refused })] : []),
    ];
    return (
      omissions.length === 0 ||
      confirm({
        title: i18n.t('exporting.leftOut'),
        message: omissions.join('\n'),
        action: i18n.t('exporting.exportAnyway'),
      })
    );
  };
}
