import { useDeferredValue, type ReactNode } from 'react';

/** Mounts once the drawing and its marks are painted. The parent keeps the room for it meanwhile. */
export const AfterDrawing = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
