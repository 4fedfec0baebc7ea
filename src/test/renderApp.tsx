import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../AppProviders';
import { buildBoard, buildSession, CURRENT_TIME } from './builders';
import { createFakeAdapters } from './fakeAdapters';
import { mockApiDefaults } from './mockApi';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes at `initialUrl` with fake adapters and fake timers, signed in as an owner by default. */
export async function renderApp(initialUrl, { token = 'token-1', adapters: adapterOverrides, ...sessionOptions } = {}) {
  mockApiDefaults({
    getSession: buildSession(sessionOptions),
    listOrders: buildBoard(),
    listPendingReservations: [],
    getSetupProgress: { hasItems: true, hasSharedQr: true },
  });
  const adapters = { ...createFakeAdapters(token), ...adapterOverrides };
  const view = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>,
  });
  jest.setSystemTime(new Date(CURRENT_TIME));
  await advanceTime(50);
  return { ...view, adapters };
}

/** Discards everything but the device's storage, as closing the app does, and starts it again. */
export function restartApp(initialUrl, options?) {
  screen.unmount();
  jest.clearAllTimers();
  return renderApp(initialUrl, options);
}
