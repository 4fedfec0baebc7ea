const listeners: (() => void)[] = [];

document.addEventListener('keyup', (event) => {
  if (event.key === 'Escape') {
    listeners.at(-1)?.();
  }
});

export function subscribeToDismissKey(listener: () => void): () => void {
  listeners.push(listener);
  return () => void listeners.splice(listeners.indexOf(listener), 1);
}
