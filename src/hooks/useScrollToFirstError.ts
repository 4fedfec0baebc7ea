import { useEffect, type RefObject } from 'react';
import type { ScrollView, Text } from 'react-native';

/** The space above an error message for its field and label, and under it for an overlapping footer. */
const ERROR_MARGIN = 96;

const errorElements = new Set<Text>();
const scrollViewRefs = new Set<RefObject<ScrollView | null>>();

function scrollToFirstError(scrollView: ScrollView | null): void {
  const viewport = scrollView?.getNativeScrollRef();
  if (!scrollView || !viewport) {
    return;
  }
  const errorTops = [...errorElements]
    .filter((element) => viewport.contains(element))
    .map((element) => element.getBoundingClientRect().top);
  if (errorTops.length === 0) {
    return;
  }
  const errorTop = Math.min(...errorTops);
  const { top, bottom } = viewport.getBoundingClientRect();
  if (errorTop < top + ERROR_MARGIN || errorTop > bottom - ERROR_MARGIN) {
    scrollView.scrollTo({ y: Math.max(0, viewport.scrollTop + errorTop - top - ERROR_MARGIN) });
  }
}

/** Returns a function that unregisters `element`. */
export function registerErrorElement(element: Text): () => void {
  errorElements.add(element);
  return () => void errorElements.delete(element);
}

/** Scrolls each registered ScrollView to its topmost error, after the pending render has been laid out. */
export function revealFirstError(): void {
  requestAnimationFrame(() => scrollViewRefs.forEach(({ current }) => scrollToFirstError(current)));
}

/** Registers a ScrollView for revealFirstError. */
export function useScrollToFirstError(scrollViewRef: RefObject<ScrollView | null>): void {
  useEffect(() => {
    scrollViewRefs.add(scrollViewRef);
    return () => void scrollViewRefs.delete(scrollViewRef);
  }, [scrollViewRef]);
}
