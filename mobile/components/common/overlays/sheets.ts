import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createObservable } from '@/services/observable';

export interface OpenSheet {
  key: number;
  title: string;
  content: ReactNode;
  /** A form: it closes by its own buttons, so a stray touch cannot lose what was typed. */
  holdsInput: boolean;
  dismiss: () => void;
}

/** The last one is on top. */
export const openSheets = createObservable<readonly OpenSheet[]>([]);

let sheetCount = 0;

/** Resolves with what the content passes to `close`, or undefined if the sheet is dismissed. */
export function presentSheet<Result = void>(
  title: string,
  render: (close: (result?: Result) => void) => ReactNode,
  { holdsInput = false } = {},
): Promise<Result | undefined> {
  // A sheet makes room only for a keyboard that opens after it.
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const key = sheetCount++;
    const close = (result?: Result) => {
      openSheets.set(openSheets.get().filter((sheet) => sheet.key !== key));
      resolve(result);
    };
    const sheet = { key, title, holdsInput, content: render(close), dismiss: () => close() };
    openSheets.set([...openSheets.get(), sheet]);
  });
}
