import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

function emitKeyboardEvents(eventNames, screenY) {
  return act(async () =>
    eventNames.forEach((eventName) => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } })),
  );
}

/** `screenY` is the keyboard's top edge. */
export function emitKeyboardShow(screenY) {
  return emitKeyboardEvents(['keyboardWillShow', 'keyboardDidShow'], screenY);
}

export function emitKeyboardHide(screenY) {
  return emitKeyboardEvents(['keyboardWillHide', 'keyboardDidHide'], screenY);
}
