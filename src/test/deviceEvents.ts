import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FakeWebSocket } from './FakeWebSocket';
import { NETWORK_FAILURE, overrideAllResponses } from './mockApi';
import { advanceTime } from './renderApp';

async function emitEvent(callListeners) {
  act(callListeners);
  await advanceTime(50);
}

export function emitProbeResult(isInternetReachable) {
  return emitEvent(() => NetInfo.addEventListener.mock.lastCall[0]({ isInternetReachable }));
}

export function disconnectNetwork() {
  overrideAllResponses(NETWORK_FAILURE);
  return emitProbeResult(false);
}

export function reconnectNetwork() {
  overrideAllResponses(undefined);
  return emitProbeResult(true);
}

export function emitChange(...tags) {
  return emitEvent(() => FakeWebSocket.instances.at(-1).receiveMessage('change', tags));
}

export function emitAppState(appState) {
  return emitEvent(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
}
