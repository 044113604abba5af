import { useEffect } from 'react';
import type { UseSheetFocus } from './useSheetFocus';

/** A field focused while its sheet is still rising makes the browser scroll the sheet's frame. */
function keepFrameStill({ target }: Event) {
  const box = target as HTMLElement;
  if (getComputedStyle(box).overflowY === 'hidden') box.scrollTop = 0;
}

/** Keeps the keyboard inside the sheet while it is open. */
export const useSheetFocus: UseSheetFocus = (sheet) => {
  useEffect(() => {
    const dialog = sheet.current as unknown as HTMLElement;
    const opener = document.activeElement as HTMLElement | null;
    const stops = () => [
      ...dialog.querySelectorAll<HTMLElement>('input, textarea, [tabindex="0"]'),
    ];
    const cycle = (event: KeyboardEvent) => {
      if (event.key !== 'Tab') return;
      event.preventDefault();
      const all = stops();
      const at = all.indexOf(document.activeElement as HTMLElement);
      all.at(event.shiftKey ? Math.max(at, 0) - 1 : (at + 1) % all.length)?.focus();
    };

    // On a touch screen, a focused field would raise the keyboard unasked.
    const field =
      matchMedia('(pointer: fine)').matches && dialog.querySelector<HTMLElement>('input, textarea');
    if (!dialog.contains(document.activeElement)) (field || dialog).focus({ preventScroll: true });
    dialog.addEventListener('keydown', cycle, { capture: true });
    dialog.addEventListener('scroll', keepFrameStill, { capture: true });
    return () => opener?.focus({ preventScroll: true });
  }, [sheet]);
};
