import { restoreSession } from '../state/authSlice';
import { createReduxStore } from '../state/reduxStore';
import { buildSession } from './builders';
import { createFakeAdapters } from './fakeAdapters';
import { mockApiDefaults } from './mockApi';

/** Starts the app's state without its screens, signed in. Stores share the device's storage, as browser tabs do. */
export async function startReduxStore() {
  mockApiDefaults({ getSession: buildSession() });
  const reduxStore = createReduxStore(createFakeAdapters('token-1'));
  await reduxStore.dispatch(restoreSession());
  await jest.advanceTimersByTimeAsync(0);
  return reduxStore;
}
