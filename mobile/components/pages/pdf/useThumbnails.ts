import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { hasCode } from '@/services/api/ApiError';
import { fetchPreview } from '@/services/api/pdfs';

export interface Thumbnail {
  page: number;
  uri?: string;
  /** Infinite for a page that can never be drawn. */
  failures: number;
}

const PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 8000;

const isHopeless = (error: unknown) =>
  hasCode(error, 'pdf-damaged', 'pdf-too-complex', 'not-found');

/**
 * Fetches previews one by one, so that they hold up neither sync nor the chosen pages. Chosen
 * pages go first, and one that failed goes to the back of the line.
 */
export function useThumbnails(pdfRef: string, count: number, chosen: number[], paused: boolean) {
  const [{ thumbnails, failedInARow }, setState] = useState(() => ({
    thumbnails: Array.from({ length: count }, (_, index): Thumbnail => ({
      page: index + 1,
      failures: 0,
    })),
    failedInARow: 0,
  }));
  const nextInLine = useEffectEvent(() => {
    const rank = ({ page, failures }: Thumbnail) => 2 * failures + Number(!chosen.includes(page));
    const missing = thumbnails.filter(({ uri, failures }) => !uri && failures < Infinity);
    return missing.sort((a, b) => rank(a) - rank(b)).at(0);
  });

  useEffect(() => {
    const next = nextInLine();
    if (paused || !next) return;
    const { page } = next;
    const abort = new AbortController();
    const fetchNext = async () => {
      const outcome: Thumbnail = await fetchPreview(pdfRef, page, 'small', abort.signal).then(
        (uri) => ({ page, uri, failures: 0 }),
        (error) => ({ page, failures: isHopeless(error) ? Infinity : next.failures + 1 }),
      );
      if (abort.signal.aborted) return;
      setState({
        thumbnails: thumbnails.map((other) => (other === next ? outcome : other)),
        failedInARow: outcome.uri ? 0 : failedInARow + 1,
      });
    };
    const timer = setTimeout(fetchNext, Math.min(LONGEST_PAUSE_MS, failedInARow * PAUSE_MS));
    return () => {
      clearTimeout(timer);
      abort.abort();
    };
  }, [pdfRef, paused, thumbnails, failedInARow]);

  return thumbnails;
}

/** Sharp enough to crop by. */
export const useLargePreview = (pdfRef: string, page: number | undefined): string | undefined =>
  useQuery({
    queryKey: ['preview', pdfRef, page],
    queryFn: page ? ({ signal }) => fetchPreview(pdfRef, page, 'large', signal) : skipToken,
    staleTime: Infinity,
    retry: (_, error) => !isHopeless(error),
  }).data;
