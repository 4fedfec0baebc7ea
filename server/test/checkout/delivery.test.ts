import { describe, expect, it } from 'vitest';
import { createStaff, registerMember } from '../support/factories.js';
import {
  advanceOrder,
  buildOrderInput,
  createOrderingStore,
  getOrder,
  sendOrderRequest,
  submitOrder,
} from '../support/orderFactories.js';

const METERS_PER_LATITUDE_DEGREE = 111_195.08;

/** A destination due north of the store. */
function buildDeliveryInput(distanceMeters = 1000) {
  const coordinates = { latitude: 40 + distanceMeters / METERS_PER_LATITUDE_DEGREE, longitude: -75 };
  return {
    mode: 'delivery',
    delivery: { address: '12 Elm Street', coordinates, instructions: 'Ring twice', phone: '202 555 0199' },
  };
}

async function createDeliveryOrder() {
  const fixture = await createOrderingStore();
  return { ...fixture, order: (await submitOrder(fixture, buildDeliveryInput())).body };
}

describe('eligibility', () => {
  it('accepts coordinates exactly on the radius', async () => {
    const response = await submitOrder(await createOrderingStore({ radiusKm: 3 }), buildDeliveryInput(3000));

    expect(response.body.delivery.distanceMeters).toBe(3000);
  });

  it('refuses coordinates 1 m beyond the radius', async () => {
    const response = await submitOrder(await createOrderingStore({ radiusKm: 3 }), buildDeliveryInput(3001));

    expect(response.body.code).toBe('OUTSIDE_DELIVERY_AREA');
  });

  it('reports coordinates 5 km away as outside a 3 km radius in a quote', async () => {
    const { memberClient, item } = await createOrderingStore({ radiusKm: 3 });
    const deliveryCoordinates = buildDeliveryInput(5000).delivery.coordinates;

    const quote = await memberClient.callOperation('quoteMemberOrder', {
      body: buildOrderInput(item, { mode: 'delivery', deliveryCoordinates }),
    });

    expect(quote.delivery).toMatchObject({ distanceMeters: 5000, isOutsideArea: true });
  });

  it('accepts a subtotal equal to minOrderSubtotal', async () => {
    const fixture = await createOrderingStore({ price: 1500, minOrderSubtotal: 1500 });

    expect((await submitOrder(fixture, buildDeliveryInput())).status).toBe(200);
  });

  it('refuses a subtotal below minOrderSubtotal', async () => {
    const fixture = await createOrderingStore({ price: 1499, minOrderSubtotal: 1500 });

    expect((await submitOrder(fixture, buildDeliveryInput())).body.code).toBe('BELOW_MIN_ORDER_SUBTOTAL');
  });

  it('does not apply minOrderSubtotal to pickup', async () => {
    const fixture = await createOrderingStore({ price: 850, minOrderSubtotal: 1500 });

    expect((await submitOrder(fixture)).status).toBe(200);
  });

  it('refuses delivery when the mode is turned off', async () => {
    const fixture = await createOrderingStore({ modes: ['pickup'] });

    expect((await submitOrder(fixture, buildDeliveryInput())).body.code).toBe('MODE_UNAVAILABLE');
  });
});

describe('deliveryFee', () => {
  it('is added to a delivery', async () => {
    const fixture = await createOrderingStore({ price: 850, deliveryFee: 300 });

    const response = await submitOrder(fixture, { ...buildDeliveryInput(), expectedTotal: 1150 });

    expect(response.body).toMatchObject({ deliveryFee: 300, total: 1150 });
  });

  it('is not added to a pickup', async () => {
    const response = await submitOrder(await createOrderingStore({ price: 850, deliveryFee: 300 }));

    expect(response.body).toMatchObject({ deliveryFee: 0, total: 850 });
  });
});

describe('delivery details', () => {
  it.each([
    ['•••• 0199', ['accepted', 'ready']],
    ['+12025550199', ['accepted', 'ready', 'out_for_delivery']],
    ['•••• 0199', ['accepted', 'ready', 'out_for_delivery', 'completed']],
  ])('show the phone as %s without members.view after %j', async (expectedPhone, statuses) => {
    const { store, order } = await createDeliveryOrder();
    const { staffClient } = await createStaff(store, ['orders.manage']);

    await advanceOrder(staffClient, order, ...statuses);

    expect((await staffClient.callOperation('listOrders')).orders[0].delivery.phone).toBe(expectedPhone);
  });

  it("show a masked phone without members.view after the owner's request has cached the board", async () => {
    const { ownerClient, store } = await createDeliveryOrder();
    const { staffClient } = await createStaff(store, ['orders.manage']);
    await ownerClient.callOperation('listOrders');

    expect((await staffClient.callOperation('listOrders')).orders[0].delivery.phone).toBe('•••• 0199');
  });

  it('show the full phone of a pending order with members.view', async () => {
    const { ownerClient, order } = await createDeliveryOrder();

    expect((await getOrder(ownerClient, order)).delivery.phone).toBe('+12025550199');
  });

  it("are withheld from the member's other verified device", async () => {
    const { store, member, memberClient, order } = await createDeliveryOrder();
    await memberClient.callOperation('setMemberPin', { body: { memberPin: '482913' } });
    const { memberClient: otherDeviceClient } = await registerMember(store, { phone: member.phone });
    await otherDeviceClient.callOperation('verifyDeviceByPin', { body: { memberPin: '482913' } });

    expect((await sendOrderRequest(otherDeviceClient, 'getMemberOrder', order)).body.delivery).toBeNull();
  });
});
