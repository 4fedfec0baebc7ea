import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

// Enough fake time for a mocked request and the render that follows it.
const RESPONSE_DELAY_MS = 50;

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(RESPONSE_DELAY_MS);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectRadio(name) {
  return pressControl('radio', name);
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function setSwitch(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  await advanceTime(RESPONSE_DELAY_MS);
}
