let listeners: (() => void)[] = [];

window.addEventListener('keydown', (event) => {
  if (event.key === 'Escape' && !event.isComposing) listeners.at(-1)?.();
});

export function onBackKey(listener: () => void): () => void {
  listeners.push(listener);
  return () => {
    listeners = listeners.filter((other) => other !== listener);
  };
}
