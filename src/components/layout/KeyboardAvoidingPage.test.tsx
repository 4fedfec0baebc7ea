import { fireEvent, render, screen } from '@testing-library/react-native';
import { emitKeyboardHide, emitKeyboardShow } from '../../test/keyboardEvents';
import { KeyboardAvoidingPage } from './KeyboardAvoidingPage';

beforeEach(() => {
  render(<KeyboardAvoidingPage testID="page" />);
  fireEvent(screen.getByTestId('page'), 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { y: 0, height: 800 } },
  });
});

it('pads the page by the height that the keyboard covers', async () => {
  await emitKeyboardShow(500);

  expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 300 });
});

it("removes the padding although the hide event's screenY excludes the system bars", async () => {
  await emitKeyboardShow(500);

  await emitKeyboardHide(728);

  expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 0 });
});
