import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** The space kept under the input, for its error message or the next control. */
const BOTTOM_MARGIN = 72;

function scrollToFocusedInput(scrollView: ScrollView | null, bottomInset: number): void {
  if (!scrollView || !Keyboard.isVisible()) {
    return;
  }
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
  if (!input || !viewport?.contains(input)) {
    return;
  }
  const inputRect = input.getBoundingClientRect();
  const viewportRect = viewport.getBoundingClientRect();
  const overflow = inputRect.bottom + BOTTOM_MARGIN - (viewportRect.bottom - bottomInset);
  const scrollDistance = Math.min(overflow, inputRect.top - viewportRect.top);
  if (scrollDistance > 0) {
    scrollView.scrollTo({ y: viewport.scrollTop + scrollDistance });
  }
}

/**
 * Returns ScrollView props that keep the focused input visible when the keyboard shrinks the ScrollView.
 * `bottomInset` is the height of a footer that overlaps it.
 */
export function useScrollToFocusedInput(bottomInset = 0): { ref: RefObject<ScrollView | null>; onLayout(): void } {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current, bottomInset),
    );
    return () => subscription.remove();
  }, [bottomInset]);
  return { ref: scrollViewRef, onLayout: () => scrollToFocusedInput(scrollViewRef.current, bottomInset) };
}
