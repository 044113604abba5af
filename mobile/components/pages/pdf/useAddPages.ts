import { nextSortOrder, type StoredPage } from '@repair-record/core';
import { useEffect, useRef, useState } from 'react';
import type { NamedPart } from '@/components/pages/drawings/useParts';
import { renderPdfPage } from '@/services/api/pdfs';
import { newId } from '@/services/newId';
import { currentReplica, saveAll } from '@/services/sync/current';

interface State {
  /** How many drawings are ready, while they are being made. */
  step?: number;
  failure?: { page: number; error: unknown };
}

/** Adds all of the parts as drawings, or none. A retry renders only those still missing. */
export function useAddPages(propertyId: string, pdfRef: string, onAdded: (ids: string[]) => void) {
  const [rendered] = useState(() => new Map<string, StoredPage>());
  const [state, setState] = useState<State>({});
  const inHand = useRef<AbortController>(undefined);
  useEffect(() => () => inHand.current?.abort(), []);

  async function start(parts: NamedPart[]) {
    const { signal } = (inHand.current = new AbortController());
    const drawings = [];
    for (const [step, { page, number, name, kind, framing }] of parts.entries()) {
      setState({ step });
      const key = JSON.stringify([page, number, framing]);
      try {
        const image = rendered.get(key) ?? (await renderPdfPage(pdfRef, page, framing, signal));
        rendered.set(key, image);
        drawings.push({ id: newId(), propertyId, name, kind, sourcePage: page, ...image });
      } catch (error) {
        if (!signal.aborted) setState({ failure: { page, error } });
        return;
      }
      if (signal.aborted) return;
    }
    const first = nextSortOrder(currentReplica().drawingsOf(propertyId));
    saveAll(
      'drawing',
      drawings.map((drawing, index) => ({ ...drawing, sortOrder: first + index })),
    );
    onAdded(drawings.map(({ id }) => id));
  }

  function cancel() {
    inHand.current?.abort();
    setState({});
  }

  return { ...state, start, cancel };
}
