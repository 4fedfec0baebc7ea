import AsyncStorage from '@react-native-async-storage/async-storage';
import { staffApi } from '@/common/api/staffApi.generated';
import { enqueueAction } from '@/src/state/syncThunks';
import { buildBoard, buildOrder, CURRENT_TIME } from '@/src/test/builders';
import { createRefusal, getRequests, mockApi, NETWORK_FAILURE } from '@/src/test/mockApi';
import { startReduxStore } from '@/src/test/startReduxStore';

const ALREADY_PAID = createRefusal(409, 'ORDER_ALREADY_PAID');

const BILL_PAYLOAD = {
  type: 'tableBill',
  diningTableId: 'table-1',
  diningTableLabel: '6',
  paymentMethod: 'cash',
  orders: [1850, 1250, 990].map((amount, index) => ({ orderId: `order-${index + 1}`, orderNumber: index + 1, amount })),
};

async function queueBill(reduxStore) {
  await reduxStore.dispatch(enqueueAction(BILL_PAYLOAD));
  await jest.advanceTimersByTimeAsync(0);
  return reduxStore;
}

/** Another device has taken the payment of order-2. */
function mockPartlyPaidBill() {
  mockApi({
    payTableBill: ALREADY_PAID,
    recordPayment: ({ params }) => (params.orderId === 'order-2' ? ALREADY_PAID : buildOrder({ id: params.orderId })),
  });
}

function listPaymentOrderIds() {
  return getRequests('recordPayment').map(({ params }) => params.orderId);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(CURRENT_TIME) }));
afterEach(() => jest.clearAllTimers());

it('sends a bill as one request with the time at which it was taken', async () => {
  mockApi({ payTableBill: null });

  await queueBill(await startReduxStore());

  expect(getRequests('payTableBill').map(({ body }) => body)).toEqual([
    { orderIds: ['order-1', 'order-2', 'order-3'], paymentMethod: 'cash', occurredAt: '2027-02-01T17:00:00.000Z' },
  ]);
});

it('does not split a bill whose request got no response', async () => {
  mockApi({ payTableBill: NETWORK_FAILURE });

  const reduxStore = await queueBill(await startReduxStore());

  expect(reduxStore.getState().sync.pendingActions).toMatchObject([{ payload: { type: 'tableBill' } }]);
});

it('keeps the orders of an acknowledged bill paid while the board cannot be refetched', async () => {
  mockApi({ payTableBill: null, listOrders: buildBoard([buildOrder(), buildOrder({ id: 'order-4' })]) });
  const reduxStore = await startReduxStore();
  await reduxStore.dispatch(staffApi.endpoints.listOrders.initiate());
  mockApi({ listOrders: NETWORK_FAILURE });

  await queueBill(reduxStore);

  const { data } = staffApi.endpoints.listOrders.select()(reduxStore.getState());
  expect(data.orders).toMatchObject([{ paid: true, paymentMethod: 'cash' }, { paid: false }]);
});

it('pays each order of a refused bill on its own', async () => {
  mockPartlyPaidBill();

  await queueBill(await startReduxStore());

  expect(listPaymentOrderIds()).toEqual(['order-1', 'order-2', 'order-3']);
});

it('lists only the amount that the server refused', async () => {
  mockPartlyPaidBill();

  const reduxStore = await queueBill(await startReduxStore());

  expect(reduxStore.getState().sync.pendingActions).toMatchObject([
    { payload: { orderNumber: 2, amount: 1250 }, refusal: { code: 'ORDER_ALREADY_PAID' } },
  ]);
});

it('pays each order once when storage fails while the bill is split', async () => {
  mockPartlyPaidBill();
  const reduxStore = await startReduxStore();
  AsyncStorage.removeItem.mockRejectedValueOnce(new Error('disk I/O error'));

  await queueBill(reduxStore);
  await jest.advanceTimersByTimeAsync(1000);

  expect(listPaymentOrderIds()).toEqual(['order-1', 'order-2', 'order-3']);
});
