import AsyncStorage from '@react-native-async-storage/async-storage';
import { staffApi } from '@/common/api/staffApi.generated';
import { getErrorMessage } from '@/src/i18n/getErrorMessage';
import { signOut, startSession } from '@/src/state/authSlice';
import { enqueueAction } from '@/src/state/syncThunks';
import { buildOrder, buildSession, CURRENT_TIME } from '@/src/test/builders';
import { createRefusal, getRequests, mockApi, NETWORK_FAILURE } from '@/src/test/mockApi';
import { startReduxStore } from '@/src/test/startReduxStore';
import { listStorageKeys } from './listStorageKeys';

async function queueAction(reduxStore, payload) {
  await reduxStore.dispatch(enqueueAction(payload));
  await jest.advanceTimersByTimeAsync(0);
}

function queueExpense(reduxStore, amount) {
  return queueAction(reduxStore, { type: 'ledgerEntry', body: { amount, category: 'other', paymentMethod: 'cash' } });
}

async function startWithFailedExpense(failure = NETWORK_FAILURE) {
  mockApi({ createLedgerEntry: failure });
  const reduxStore = await startReduxStore();
  await queueExpense(reduxStore, 100);
  return reduxStore;
}

/** Makes the server accept expenses, and returns the list to which it appends their amounts. */
function acceptExpenses() {
  const acceptedAmounts = [];
  mockApi({ createLedgerEntry: ({ body }) => ({ id: `entry-${acceptedAmounts.push(body.amount)}` }) });
  return acceptedAmounts;
}

function restartReduxStore() {
  jest.clearAllTimers();
  return startReduxStore();
}

beforeEach(() => jest.useFakeTimers({ now: new Date(CURRENT_TIME) }));
afterEach(() => jest.clearAllTimers());

it('stores an action before enqueueing resolves', async () => {
  mockApi({ createLedgerEntry: () => new Promise(() => {}) });
  const reduxStore = await startReduxStore();

  await reduxStore.dispatch(enqueueAction({ type: 'ledgerEntry', body: { amount: 100 } }));

  const [key] = await listStorageKeys('dishbell.staff.queue.store-1.staff-1.');
  expect(JSON.parse(await AsyncStorage.getItem(key))).toEqual({
    version: 2,
    action: {
      id: expect.any(String),
      sequenceNumber: 1,
      createdAt: '2027-02-01T17:00:00.000Z',
      payload: { type: 'ledgerEntry', body: { amount: 100 } },
      refusal: null,
    },
  });
});

it('sends a stored action after a restart a year later', async () => {
  await startWithFailedExpense();
  const acceptedAmounts = acceptExpenses();

  jest.clearAllTimers();
  jest.setSystemTime(new Date('2028-02-01T17:00:00Z'));
  await startReduxStore();

  expect(acceptedAmounts).toEqual([100]);
});

it('sends one action at a time', async () => {
  mockApi({ createLedgerEntry: () => new Promise(() => {}) });
  const reduxStore = await startReduxStore();

  await queueExpense(reduxStore, 100);
  await queueExpense(reduxStore, 200);

  expect(getRequests('createLedgerEntry')).toHaveLength(1);
});

it.each([
  ['a timeout', NETWORK_FAILURE],
  ['a 429', createRefusal(429, 'RATE_LIMITED', { retryAfterSeconds: 5 })],
  ['a 500', createRefusal(500, 'INTERNAL_ERROR')],
])('lets nothing overtake an action that got %s', async (_description, failure) => {
  const reduxStore = await startWithFailedExpense(failure);
  const acceptedAmounts = acceptExpenses();

  await queueExpense(reduxStore, 200);
  await jest.advanceTimersByTimeAsync(5000);

  expect(acceptedAmounts).toEqual([100, 200]);
});

it('waits for retryAfterSeconds after a 429', async () => {
  await startWithFailedExpense(createRefusal(429, 'RATE_LIMITED', { retryAfterSeconds: 30 }));

  await jest.advanceTimersByTimeAsync(29_000);

  expect(getRequests('createLedgerEntry')).toHaveLength(1);
});

it('resumes after a 401 when the same staff member signs in again', async () => {
  const reduxStore = await startWithFailedExpense(createRefusal(401, 'UNAUTHENTICATED'));
  const acceptedAmounts = acceptExpenses();

  await reduxStore.dispatch(startSession('token-2'));
  await jest.advanceTimersByTimeAsync(1000);

  expect(acceptedAmounts).toEqual([100]);
});

it("does not send an action in another staff member's session", async () => {
  const reduxStore = await startWithFailedExpense();
  await reduxStore.dispatch(signOut());
  const acceptedAmounts = acceptExpenses();
  const membership = { ...buildSession().membership, staff: { id: 'staff-2', displayName: 'Kit Marsh' } };
  mockApi({ getSession: buildSession({ membership }) });

  await reduxStore.dispatch(startSession('token-2'));
  await jest.advanceTimersByTimeAsync(30_000);

  expect(acceptedAmounts).toEqual([]);
});

it('keeps the Idempotency-Key through a retry and a restart', async () => {
  await startWithFailedExpense();

  await jest.advanceTimersByTimeAsync(1000);
  await restartReduxStore();

  const keys = getRequests('createLedgerEntry').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0], keys[0]]);
});

it("sends Monday's occurredAt for cash that is taken on Monday and sent on Tuesday", async () => {
  mockApi({ recordPayment: NETWORK_FAILURE });
  const payload = {
    type: 'payment',
    orderId: 'order-1',
    orderNumber: 20,
    amount: 850,
    body: { paymentMethod: 'cash' },
  };
  await queueAction(await startReduxStore(), payload);

  jest.setSystemTime(new Date('2027-02-02T17:00:00Z'));
  await jest.advanceTimersByTimeAsync(1000);

  expect(getRequests('recordPayment')[1].body.occurredAt).toBe('2027-02-01T17:00:00.000Z');
});

it("keeps the order of actions when the device's clock moves backwards", async () => {
  const reduxStore = await startWithFailedExpense();
  jest.setSystemTime(new Date('2027-02-01T16:00:00Z'));
  await queueExpense(reduxStore, 200);
  const acceptedAmounts = acceptExpenses();

  await restartReduxStore();

  expect(acceptedAmounts).toEqual([100, 200]);
});

it('drops a refused status change', async () => {
  mockApi({
    updateOrderStatus: createRefusal(409, 'ORDER_STATUS_CONFLICT', { order: buildOrder({ status: 'ready' }) }),
  });
  const reduxStore = await startReduxStore();
  const body = { status: 'accepted', expectedStatus: 'pending' };

  await queueAction(reduxStore, { type: 'statusChange', orderId: 'order-1', orderNumber: 20, body });

  expect(reduxStore.getState().sync.pendingActions).toEqual([]);
});

it('keeps a refused ledger entry listed', async () => {
  const reduxStore = await startWithFailedExpense(createRefusal(403, 'FORBIDDEN'));

  expect(reduxStore.getState().sync.pendingActions).toMatchObject([{ refusal: { code: 'FORBIDDEN' } }]);
});

it('removes an expense that the server stored and someone has deleted since', async () => {
  const reduxStore = await startWithFailedExpense(createRefusal(409, 'REQUEST_ALREADY_APPLIED'));

  expect(reduxStore.getState().sync.pendingActions).toEqual([]);
});

it('sends the action after a refused one, and never the refused one again', async () => {
  const reduxStore = await startWithFailedExpense(createRefusal(422, 'AMOUNT_TOO_LARGE'));
  const acceptedAmounts = acceptExpenses();

  await queueExpense(reduxStore, 200);

  expect(acceptedAmounts).toEqual([200]);
});

it('keeps the actions of two browser tabs', async () => {
  mockApi({ createLedgerEntry: NETWORK_FAILURE });
  const firstTabStore = await startReduxStore();
  const secondTabStore = await startReduxStore();
  await queueExpense(firstTabStore, 100);
  await queueExpense(secondTabStore, 200);
  await queueExpense(firstTabStore, 300);
  const acceptedAmounts = acceptExpenses();

  await restartReduxStore();

  expect(acceptedAmounts).toEqual([100, 200, 300]);
});

it('sends a payment that was stored in format version 1', async () => {
  await AsyncStorage.setItem(
    'dishbell.staff.queue.store-1.staff-1.action-1',
    `{"version":1,"action":{"id":"action-1","sequenceNumber":1,"createdAt":"2027-01-31T17:00:00.000Z","refusal":null,
      "payload":{"type":"payment","orderId":"order-1","orderNumber":20,"amount":850,"body":{"paymentMethod":"cash"}}}}`,
  );

  await startReduxStore();

  expect(getRequests('recordPayment')).toMatchObject([
    {
      params: { orderId: 'order-1' },
      headers: { 'Idempotency-Key': 'action-1' },
      body: { paymentMethod: 'cash', occurredAt: '2027-01-31T17:00:00.000Z' },
    },
  ]);
});

it('leaves an action of an unknown format version in storage', async () => {
  const key = 'dishbell.staff.queue.store-1.staff-1.action-1';
  await AsyncStorage.setItem(key, '{"version":3,"action":{}}');
  acceptExpenses();

  await queueExpense(await startReduxStore(), 100);

  expect(await listStorageKeys('dishbell.staff.queue.')).toEqual([key]);
});

it('clears the cache to store an action when storage is full', async () => {
  mockApi({ createLedgerEntry: NETWORK_FAILURE });
  const reduxStore = await startReduxStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await queueExpense(reduxStore, 100);

  expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringContaining('dishbell.staff.queue.')]);
});

it('says that any other write needs a connection', async () => {
  mockApi({ payOrderByBalance: NETWORK_FAILURE });
  const reduxStore = await startReduxStore();

  const { error } = await reduxStore.dispatch(staffApi.endpoints.payOrderByBalance.initiate({ orderId: 'order-1' }));

  expect(getErrorMessage(error)).toBe('This needs a connection. Check your network and try again.');
});
