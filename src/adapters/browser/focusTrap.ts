function listFocusableElements(container: HTMLElement): HTMLElement[] {
  return Array.from(
    container.querySelectorAll<HTMLElement>('a[href], button, input, select, textarea, [tabindex]'),
  ).filter((element) => element.tabIndex >= 0 && !element.matches(':disabled'));
}

function wrapTabKey(container: HTMLElement, event: KeyboardEvent): void {
  if (event.key !== 'Tab') {
    return;
  }
  const elements = listFocusableElements(container);
  const sequence = event.shiftKey ? elements.reverse() : elements;
  if (event.target === sequence.at(-1) || event.target === container) {
    event.preventDefault();
    sequence[0]?.focus();
  }
}

/** In a browser a View's ref is its DOM element. */
export function trapFocus(container: unknown): (() => void) | undefined {
  if (!(container instanceof HTMLElement)) {
    return undefined;
  }
  const previousElement = document.activeElement;
  const handleKeyDown = (event: KeyboardEvent): void => wrapTabKey(container, event);
  // A field with autoFocus already has the focus.
  if (!container.contains(previousElement)) {
    container.tabIndex = -1;
    container.style.outline = 'none';
    container.focus({ preventScroll: true });
  }
  // TextInput stops the propagation of key events, so they are read in the capture phase.
  container.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => {
    container.removeEventListener('keydown', handleKeyDown, { capture: true });
    if (previousElement instanceof HTMLElement) {
      previousElement.focus({ preventScroll: true });
    }
  };
}
