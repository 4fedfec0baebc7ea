import AsyncStorage from '@react-native-async-storage/async-storage';
import { infiniteQueryOptions } from '@/common/api/paging';
import { staffApi } from '@/common/api/staffApi.generated';
import { refreshSession, signOut } from '@/src/state/authSlice';
import { enqueueAction } from '@/src/state/syncThunks';
import { buildBoard, buildOrder, buildSession } from '@/src/test/builders';
import { listStoredUrls } from '@/src/test/listStoredUrls';
import { createRefusal, mockApi, NETWORK_FAILURE } from '@/src/test/mockApi';
import { startReduxStore } from '@/src/test/startReduxStore';

const ACCEPT_PAYLOAD = {
  type: 'statusChange',
  orderId: 'order-1',
  orderNumber: 20,
  body: { status: 'accepted', expectedStatus: 'pending' },
};

function fetchBoard(reduxStore, response) {
  mockApi({ listOrders: response });
  return reduxStore.dispatch(staffApi.endpoints.listOrders.initiate(undefined, { forceRefetch: true }));
}

function delayResponse(response, delayMs) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, response));
}

async function startWithCachedBoard() {
  const reduxStore = await startReduxStore();
  await fetchBoard(reduxStore, buildBoard([buildOrder()]));
  return reduxStore;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('answers the second page of a list from the cache', async () => {
  const { endpoints } = staffApi.injectEndpoints({
    endpoints: (build) => ({
      listPages: build.infiniteQuery({
        infiniteQueryOptions,
        query: ({ pageParam }) => ({ url: '/members', params: { offset: pageParam } }),
      }),
    }),
  });
  async function fetchTwoPages(response) {
    mockApi({ searchMembers: response });
    const reduxStore = await startReduxStore();
    await reduxStore.dispatch(endpoints.listPages.initiate());
    return reduxStore.dispatch(endpoints.listPages.initiate(undefined, { direction: 'forward' }));
  }
  await fetchTwoPages(({ query }) => ({ entries: [], nextOffset: query.offset + 50 }));

  const { data } = await fetchTwoPages(NETWORK_FAILURE);

  expect(data.pageParams).toEqual([0, 50]);
});

it('does not answer a 403 from the cache', async () => {
  await startWithCachedBoard();

  const { data } = await fetchBoard(await startReduxStore(), createRefusal(403, 'FORBIDDEN'));

  expect(data).toBeUndefined();
});

it('deletes a cached response once the server refuses its request', async () => {
  await fetchBoard(await startWithCachedBoard(), createRefusal(403, 'FORBIDDEN'));

  const { data } = await fetchBoard(await startReduxStore(), NETWORK_FAILURE);

  expect(data).toBeUndefined();
});

it('clears the cache at sign-out', async () => {
  const reduxStore = await startWithCachedBoard();

  await reduxStore.dispatch(signOut());

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('does not store a response that arrives after sign-out', async () => {
  const reduxStore = await startReduxStore();
  fetchBoard(reduxStore, delayResponse(buildBoard(), 1000));
  await jest.advanceTimersByTimeAsync(0);

  await reduxStore.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(1000);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("clears a store's responses when the user leaves its staff", async () => {
  const reduxStore = await startWithCachedBoard();
  mockApi({ getSession: buildSession({ membership: null }), listOrders: NETWORK_FAILURE });

  await reduxStore.dispatch(refreshSession());
  await jest.advanceTimersByTimeAsync(0);

  expect(await listStoredUrls(['/orders', '/session'])).toEqual(['/session']);
});

it('discards a poll that was in flight while an action was acknowledged', async () => {
  const reduxStore = await startWithCachedBoard();
  const poll = fetchBoard(reduxStore, delayResponse(buildBoard([buildOrder()]), 1000));
  await jest.advanceTimersByTimeAsync(0);
  const acceptedOrder = buildOrder({ status: 'accepted' });
  mockApi({ updateOrderStatus: acceptedOrder, listOrders: delayResponse(buildBoard([acceptedOrder]), 1000) });

  await reduxStore.dispatch(enqueueAction(ACCEPT_PAYLOAD));
  await jest.advanceTimersByTimeAsync(2000);

  expect((await poll).data.orders[0].status).toBe('accepted');
});

it('keeps an acknowledged change through a restart when the board could not be refetched', async () => {
  const reduxStore = await startWithCachedBoard();
  mockApi({ updateOrderStatus: buildOrder({ status: 'accepted' }), listOrders: NETWORK_FAILURE });
  await reduxStore.dispatch(enqueueAction(ACCEPT_PAYLOAD));
  await jest.advanceTimersByTimeAsync(0);

  const { data } = await fetchBoard(await startReduxStore(), NETWORK_FAILURE);

  expect(data.orders[0].status).toBe('accepted');
});
