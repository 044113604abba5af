import { nextSortOrder, type DrawingKind, type StoredImage } from '@repair-record/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useLeaveSignal } from '@/components/common/useLeaveSignal';
import { renderPdfPage } from '@/services/api/pdfs';
import { newId } from '@/services/newId';
import { currentReplica, saveAll } from '@/services/sync/current';

export interface ChosenPage {
  sourcePage: number;
  name: string;
  kind: DrawingKind;
}

/** Adds all of the pages as drawings, or none. A retry renders only the pages still missing. */
export function useAddPages(propertyId: string, pdfRef: string) {
  const [rendered] = useState(() => new Map<number, StoredImage>());
  const [current, setCurrent] = useState({ index: 0, page: 0 });
  const leaveSignal = useLeaveSignal();

  async function add(pages: ChosenPage[]): Promise<string[]> {
    const signal = leaveSignal();
    const drawings = [];
    for (const [index, chosen] of pages.entries()) {
      const page = chosen.sourcePage;
      setCurrent({ index, page });
      const image = rendered.get(page) ?? (await renderPdfPage(pdfRef, page));
      if (signal.aborted) return [];
      rendered.set(page, image);
      drawings.push({ id: newId(), propertyId, ...chosen, ...image });
    }
    const first = nextSortOrder(currentReplica().drawingsOf(propertyId));
    saveAll(
      'drawing',
      drawings.map((drawing, index) => ({ ...drawing, sortOrder: first + index })),
    );
    return drawings.map(({ id }) => id);
  }

  return { ...useMutation({ mutationFn: add }), current };
}
