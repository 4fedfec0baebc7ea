import { staffApi } from '@/common/api/staffApi.generated';
import { buildOrder } from '@/src/test/builders';
import { mockApi } from '@/src/test/mockApi';
import { startReduxStore } from '@/src/test/startReduxStore';
import { findOrderAlerts } from './findOrderAlerts';

const manualOrder = buildOrder({ status: 'accepted', isManual: true });

async function getOwnChangesAfter(operationId, response, argument = {}) {
  mockApi({ [operationId]: response });
  const reduxStore = await startReduxStore();
  reduxStore.dispatch(staffApi.endpoints[operationId].initiate(argument));
  await jest.advanceTimersByTimeAsync(0);
  return reduxStore.getState().ownChanges;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('omits a manual order that this device created', async () => {
  const ownChanges = await getOwnChangesAfter('createManualOrder', manualOrder);

  expect(findOrderAlerts([], [manualOrder], ownChanges).newOrders).toEqual([]);
});

it("omits a manual order that reaches the board before this device's request is answered", async () => {
  const ownChanges = await getOwnChangesAfter('createManualOrder', () => new Promise(() => {}));

  expect(findOrderAlerts([], [manualOrder], ownChanges).newOrders).toEqual([]);
});

it("includes another device's manual order", async () => {
  const ownChanges = await getOwnChangesAfter('createManualOrder', { ...manualOrder, id: 'order-2' });

  expect(findOrderAlerts([], [manualOrder], ownChanges).newOrders).toEqual([manualOrder]);
});

it('omits an order that this device cancelled', async () => {
  const cancelledOrder = { ...manualOrder, status: 'cancelled' };
  const argument = { orderId: 'order-1', body: { status: 'cancelled' } };
  const ownChanges = await getOwnChangesAfter('updateOrderStatus', cancelledOrder, argument);

  expect(findOrderAlerts([manualOrder], [cancelledOrder], ownChanges).cancelledOrders).toEqual([]);
});
