import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildSession } from '../test/builders';
import { createFakeAdapters } from '../test/fakeAdapters';
import { mockApi } from '../test/mockApi';
import { restoreSession, signOut } from './authSlice';
import { createReduxStore } from './reduxStore';

async function startWithAdapters(adapters) {
  mockApi({ getSession: buildSession() });
  const reduxStore = createReduxStore(adapters);
  await reduxStore.dispatch(restoreSession());
  return reduxStore;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('deletes exported and imported files at sign-out', async () => {
  const deleteTemporaryFiles = jest.fn();
  const reduxStore = await startWithAdapters({ ...createFakeAdapters('token-1'), deleteTemporaryFiles });

  await reduxStore.dispatch(signOut());

  expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

it('discards the loaded data at sign-out although storage fails', async () => {
  const reduxStore = await startWithAdapters(createFakeAdapters('token-1'));
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('disk I/O error'));

  await reduxStore.dispatch(signOut()).catch(() => {});

  expect(reduxStore.getState().api.queries).toEqual({});
});

it('deletes at startup the responses that an interrupted sign-out left', async () => {
  await startWithAdapters(createFakeAdapters('token-1'));

  await startWithAdapters(createFakeAdapters(null));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
