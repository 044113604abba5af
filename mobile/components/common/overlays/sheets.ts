import { createContext, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createObservable } from '@/services/observable';
import { shieldLastTap } from './tapShield';

export interface OpenSheet {
  key: number;
  title: string;
  content: ReactNode;
  /** Only its own button closes it. */
  pinned: boolean;
  /** Something has been typed into it, which must not be lost without a question. */
  typed: boolean;
  dismiss: () => void;
}

/** The last one is on top. */
export const openSheets = createObservable<readonly OpenSheet[]>([]);

/** A text field calls this to tell the sheet around it. */
export const TypingListener = createContext(() => {});

const change = (edit: (sheets: readonly OpenSheet[]) => readonly OpenSheet[]) =>
  openSheets.set(edit(openSheets.get()));

export function markTyped(key: number): void {
  if (openSheets.get().some((sheet) => sheet.key === key && !sheet.typed)) {
    change((sheets) =>
      sheets.map((sheet) => (sheet.key === key ? { ...sheet, typed: true } : sheet)),
    );
  }
}

export const holdsNothing = ({ pinned, typed }: Pick<OpenSheet, 'pinned' | 'typed'>): boolean =>
  !pinned && !typed;

export function dismissSheets(which: (sheet: OpenSheet) => boolean = () => true): void {
  for (const sheet of openSheets.get().filter(which)) sheet.dismiss();
}

let sheetCount = 0;

/** Resolves with what the content passes to `close`, or undefined if the sheet is dismissed. */
export function presentSheet<Result = void>(
  title: string,
  render: (close: (result?: Result) => void) => ReactNode,
  { pinned = false } = {},
): Promise<Result | undefined> {
  dismissSheets((sheet) => sheet.title === title && holdsNothing(sheet));
  // A sheet makes room only for a keyboard that opens after it.
  Keyboard.dismiss();
  shieldLastTap();
  return new Promise((resolve) => {
    const key = sheetCount++;
    const close = (result?: Result) => {
      shieldLastTap();
      change((sheets) => sheets.filter((sheet) => sheet.key !== key));
      resolve(result);
    };
    const sheet = {
      key,
      title,
      pinned,
      typed: false,
      content: render(close),
      dismiss: () => close(),
    };
    change((sheets) => [...sheets, sheet]);
  });
}
