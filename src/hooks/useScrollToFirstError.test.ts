import { renderHook } from '@testing-library/react-native';
import { registerErrorElement, revealFirstError, useScrollToFirstError } from './useScrollToFirstError';

jest.useFakeTimers();

/** The viewport spans y = 100 to 500, and is scrolled by 400. */
function revealErrors(errorTops, { isDescendant = true } = {}) {
  const viewport = {
    scrollTop: 400,
    contains: () => isDescendant,
    getBoundingClientRect: () => ({ top: 100, bottom: 500 }),
  };
  const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
  const scrollViewRef = { current: scrollView };
  renderHook(() => useScrollToFirstError(scrollViewRef));
  const unregisterFunctions = errorTops.map((top) => registerErrorElement({ getBoundingClientRect: () => ({ top }) }));
  revealFirstError();
  jest.runAllTimers();
  unregisterFunctions.forEach((unregister) => unregister());
  return scrollView;
}

it('scrolls up to the topmost error', () => {
  expect(revealErrors([300, -100]).scrollTo).toHaveBeenCalledWith({ y: 104 });
});

it('scrolls down to an error under the viewport', () => {
  expect(revealErrors([700]).scrollTo).toHaveBeenCalledWith({ y: 904 });
});

it('does not scroll for a visible error', () => {
  expect(revealErrors([300]).scrollTo).not.toHaveBeenCalled();
});

it('does not scroll for an error outside the ScrollView', () => {
  expect(revealErrors([700], { isDescendant: false }).scrollTo).not.toHaveBeenCalled();
});
