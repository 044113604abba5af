import { useEffect, useState } from 'react';
import { fetchThumbnail } from '@/services/api/pdfs';

/**
 * The previews so far, with null for a page that has none. They are fetched one by one, so that
 * they hold up neither sync nor the chosen pages.
 */
export function useThumbnails(pdfRef: string, count: number, paused: boolean): (string | null)[] {
  const [uris, setUris] = useState<(string | null)[]>([]);
  useEffect(() => {
    if (paused || uris.length === count) return;
    let wanted = true;
    void fetchThumbnail(pdfRef, uris.length + 1)
      .catch(() => null)
      .then((uri) => wanted && setUris([...uris, uri]));
    return () => {
      wanted = false;
    };
  }, [pdfRef, count, paused, uris]);
  return uris;
}
