let listeners: (() => void)[] = [];

// Captured, since a text field keeps its keys to itself.
window.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape' && !event.isComposing) listeners.at(-1)?.();
  },
  { capture: true },
);

export function onBackKey(listener: () => void): () => void {
  listeners.push(listener);
  return () => {
    listeners = listeners.filter((other) => other !== listener);
  };
}
