import {
  LIMITS,
  nameField,
  WHOLE_PICTURE,
  type DrawingKind,
  type Framing,
} from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

/** One drawing to be made from a page. An image is a file of one page. */
export interface Part {
  page: number;
  /** Among the page's parts, from 1. */
  number: number;
  /** Until a name is typed, it follows the file's. */
  typed?: string;
  kind: DrawingKind;
  framing: Framing;
}

export interface NamedPart extends Part {
  name: string;
  /** Why the name will not do. */
  problem?: string;
}

const ROOM_FOR_NUMBERS = 16;

export const keyOf = ({ page, number }: Part): string => `${page}.${number}`;

export const baseName = (fileName: string): string =>
  fileName.replace(/\.\w+$/, '').slice(0, LIMITS.nameLength - ROOM_FOR_NUMBERS);

export type Parts = ReturnType<typeof useParts>;

/** The drawings that are about to be added. A page keeps its parts while it is unticked. */
export function useParts(initialPages: number[], nameOfPage: (page: number) => string) {
  const { t } = useTranslation();
  const [pages, setPages] = useState(initialPages);
  const [edited, setEdited] = useState<Part[]>([]);
  const [inFrame, setInFrame] = useState<Part>();
  const [refusals, setRefusals] = useState(0);

  function partsOf(page: number): Part[] {
    const parts = edited.filter((part) => part.page === page).sort((a, b) => a.number - b.number);
    return parts.length > 0
      ? parts
      : [{ page, number: 1, kind: 'elevation', framing: WHOLE_PICTURE }];
  }

  function named(part: Part): NamedPart {
    const { page, number, typed } = part;
    const ofPage = nameOfPage(page);
    const name = typed ?? (number > 1 ? t('drawings.numbered', { name: ofPage, number }) : ofPage);
    return { ...part, name, problem: v.safeParse(nameField, name).issues?.[0].message };
  }

  const list = pages.flatMap(partsOf).map(named);
  const without = (parts: Part[]) =>
    [...new Set([...edited, ...parts.flatMap(({ page }) => partsOf(page))])].filter(
      (other) => !parts.some((part) => keyOf(part) === keyOf(other)),
    );
  const put = (part: Part) => setEdited([...without([part]), part]);

  return {
    pages,
    list,
    /** The part that is being turned and cropped. */
    inFrame: inFrame && named(inFrame),
    /** How often a name has stopped the form from being sent. */
    refusals,
    put,
    remove: (parts: Part[]) => setEdited(without(parts)),
    toggle: (page: number) =>
      setPages(
        pages.includes(page)
          ? pages.filter((other) => other !== page)
          : [...pages, page].sort((a, b) => a - b),
      ),
    frame: setInFrame,
    frameAnother({ page, kind, framing: { turn } }: Part) {
      const number = Math.max(...partsOf(page).map((part) => part.number)) + 1;
      setInFrame({ page, number, kind, framing: { ...WHOLE_PICTURE, turn } });
    },
    closeFrame(framing?: Framing) {
      if (inFrame && framing) put({ ...inFrame, framing });
      setInFrame(undefined);
    },
    submit(add: (parts: NamedPart[]) => void) {
      if (list.some(({ problem }) => problem)) setRefusals(refusals + 1);
      else add(list.map((part) => ({ ...part, name: part.name.trim() })));
    },
  };
}
