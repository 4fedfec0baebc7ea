import {
  advanceOrder,
  createDiningTable,
  createItem,
  createOrder,
  createPendingOrder,
  createStore,
  recordCashPayment,
  registerMember,
} from './factories';

export const DELIVERY_INPUT = {
  mode: 'delivery',
  delivery: {
    address: '12 Grantham Street',
    coordinates: { latitude: -31.9315, longitude: 115.8115 },
    instructions: 'Side gate, ring twice',
    phone: '202 555 0199',
  },
};

/** Creates a member's order of 48.00 that is paid in cash, and moves it through `statuses`. */
export async function createPaidOrder(request, ...statuses) {
  const fixture = await createPendingOrder(request, { total: 4800 });
  const { ownerClient, order } = fixture;
  await recordCashPayment(ownerClient, order);
  return { ...fixture, order: await advanceOrder(ownerClient, order, ...statuses) };
}

export async function createDeliveryOrder(request) {
  const fixture = await createStore(request);
  const memberClient = await registerMember(request, fixture.store);
  const order = await createOrder(memberClient, await createItem(fixture.ownerClient), DELIVERY_INPUT);
  return { ...fixture, memberClient, order };
}

/** Table 6 has unpaid orders of 18.50, 12.50 and 9.90, with the numbers 1 to 3. */
export async function createTableWithOrders(request) {
  const fixture = await createStore(request);
  const { ownerClient } = fixture;
  const diningTable = await createDiningTable(ownerClient, '6');
  for (const [name, price] of Object.entries({
    'Seafood hot pot': 1850,
    'Dan dan noodles': 1250,
    'Mango shaved ice': 990,
  })) {
    const item = await createItem(ownerClient, { name, price });
    await ownerClient.callOperation('createManualOrder', {
      body: {
        mode: 'dine_in',
        diningTableId: diningTable.id,
        lines: [{ itemId: item.id, quantity: 1 }],
        expectedTotal: price,
      },
    });
  }
  return fixture;
}

/** Gives the member of `order` a balance of `amount`, and returns that member. */
export async function addMemberBalance({ ownerClient, order }, amount) {
  const { member } = await ownerClient.callOperation('getOrder', { params: { orderId: order.id } });
  return ownerClient.callOperation('adjustMemberBalance', {
    params: { memberId: member.id },
    body: { amount, reason: 'Gift' },
  });
}
