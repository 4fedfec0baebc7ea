import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { emitKeyboardShow } from '../test/keyboardEvents';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** The viewport spans y = 100 to 500, and is scrolled by 30. */
async function focusInput({ inputTop, inputHeight = 48, bottomInset = 0, isDescendant = true }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    getBoundingClientRect: () => ({ top: inputTop, bottom: inputTop + inputHeight }),
  });
  const viewport = {
    scrollTop: 30,
    contains: () => isDescendant,
    getBoundingClientRect: () => ({ top: 100, bottom: 500 }),
  };
  const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
  renderHook(() => useScrollToFocusedInput(bottomInset)).result.current.ref.current = scrollView;
  await emitKeyboardShow(500);
  return scrollView;
}

it('scrolls an input that the keyboard covers into view', async () => {
  const scrollView = await focusInput({ inputTop: 600 });

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 250 });
});

it('scrolls an input above an overlapping footer', async () => {
  const scrollView = await focusInput({ inputTop: 600, bottomInset: 80 });

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 330 });
});

it('keeps the top of a tall input visible', async () => {
  const scrollView = await focusInput({ inputTop: 200, inputHeight: 600 });

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 130 });
});

it('does not scroll for a visible input', async () => {
  const scrollView = await focusInput({ inputTop: 200 });

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});

it('does not scroll for an input outside the ScrollView', async () => {
  const scrollView = await focusInput({ inputTop: 600, isDescendant: false });

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});
