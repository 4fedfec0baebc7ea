import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { coupons } from '../../src/database/schema/index.js';
import { registerMember } from '../support/factories.js';
import { createCouponTemplate, issueCoupons } from '../support/marketingFactories.js';
import { setMemberPin } from '../support/memberFactories.js';
import {
  advanceOrder,
  buildOrderInput,
  createManualOrder,
  createOrderingStore,
  sendOrderRequest,
  submitOrder,
} from '../support/orderFactories.js';
import { clock, database } from '../support/testServer.js';

const DELIVERY_INPUT = {
  mode: 'delivery',
  delivery: { address: '12 Elm Street', coordinates: { latitude: 40.01, longitude: -75 } },
};

/** By default the item costs 3000 and the member's coupon takes 500 off. */
async function createStoreWithCoupon(couponTerms = {}, storeOverrides = {}) {
  const fixture = await createOrderingStore({ price: 3000, ...storeOverrides });
  await issueCoupons(fixture.ownerClient, await createCouponTemplate(fixture.ownerClient, couponTerms));
  return { ...fixture, couponId: (await getStoredCoupon(fixture.member)).id };
}

async function getStoredCoupon(member) {
  const [coupon] = await database.select().from(coupons).where(eq(coupons.memberId, member.id));
  return coupon;
}

function submitWithCoupon(fixture, overrides = {}) {
  return submitOrder(fixture, { couponId: fixture.couponId, expectedTotal: 2500, ...overrides });
}

async function createOrderWithCoupon() {
  const fixture = await createStoreWithCoupon();
  return { ...fixture, order: (await submitWithCoupon(fixture)).body };
}

describe('discount', () => {
  it('totals 300 for 1000 off 800 with a deliveryFee of 300', async () => {
    const fixture = await createStoreWithCoupon({ value: 1000 }, { price: 800, deliveryFee: 300 });

    const response = await submitWithCoupon(fixture, { ...DELIVERY_INPUT, expectedTotal: 300 });

    expect(response.body).toMatchObject({ discount: 800, total: 300 });
  });

  it('is 245 for 35% of 700', async () => {
    const fixture = await createStoreWithCoupon({ type: 'percent', value: 35 }, { price: 700 });

    expect((await submitWithCoupon(fixture, { expectedTotal: 455 })).body.discount).toBe(245);
  });

  it('is refused below minSpend', async () => {
    const fixture = await createStoreWithCoupon({ minSpend: 3001 });

    expect((await submitWithCoupon(fixture)).body).toMatchObject({
      code: 'COUPON_MIN_SPEND',
      details: { minSpend: 3001 },
    });
  });

  it('applies at exactly minSpend', async () => {
    expect((await submitWithCoupon(await createStoreWithCoupon({ minSpend: 3000 }))).body.total).toBe(2500);
  });

  it("applies at 23:59 on the coupon's last local day", async () => {
    const fixture = await createStoreWithCoupon({ validDays: 7 });
    clock.setTime('2027-02-08T23:59:00-05:00');

    expect((await submitWithCoupon(fixture)).body.discount).toBe(500);
  });

  it('does not count against minOrderSubtotal', async () => {
    const fixture = await createStoreWithCoupon({}, { minOrderSubtotal: 3000 });

    expect((await submitWithCoupon(fixture, DELIVERY_INPUT)).status).toBe(200);
  });

  it('makes an order that totals 0 paid', async () => {
    const fixture = await createStoreWithCoupon({ value: 3000 });

    expect((await submitWithCoupon(fixture, { expectedTotal: 0 })).body).toMatchObject({ total: 0, paid: true });
  });
});

describe('coupon status', () => {
  it('is reserved by submit', async () => {
    const { member, order } = await createOrderWithCoupon();

    expect(await getStoredCoupon(member)).toMatchObject({ status: 'reserved', orderId: order.id });
  });

  it('is reserved by a manual order for its member', async () => {
    const fixture = await createStoreWithCoupon();

    await createManualOrder(fixture, { memberId: fixture.member.id, couponId: fixture.couponId, expectedTotal: 2500 });

    expect((await getStoredCoupon(fixture.member)).status).toBe('reserved');
  });

  it('is used after completion', async () => {
    const { ownerClient, member, order } = await createOrderWithCoupon();

    await advanceOrder(ownerClient, order, 'accepted', 'ready', 'completed');

    expect((await getStoredCoupon(member)).status).toBe('used');
  });

  it('is used after a write-off', async () => {
    const { ownerClient, member, order } = await createOrderWithCoupon();
    await advanceOrder(ownerClient, order, 'accepted', 'ready');

    await sendOrderRequest(ownerClient, 'writeOffOrder', order, { expectedStatus: 'ready', reason: 'Never collected' });

    expect((await getStoredCoupon(member)).status).toBe('used');
  });

  it.each(['cancelled', 'rejected'])('is issued again after the order is %s', async (status) => {
    const { ownerClient, member, order } = await createOrderWithCoupon();

    await sendOrderRequest(ownerClient, 'updateOrderStatus', order, {
      status,
      expectedStatus: 'pending',
      reason: 'Too busy',
    });

    expect(await getStoredCoupon(member)).toMatchObject({ status: 'issued', orderId: null });
  });

  it('is issued again after the member cancels', async () => {
    const { memberClient, member, order } = await createOrderWithCoupon();

    await sendOrderRequest(memberClient, 'cancelMemberOrder', order);

    expect((await getStoredCoupon(member)).status).toBe('issued');
  });
});

describe('refusal', () => {
  it('gives the coupon to exactly one of two concurrent orders', async () => {
    const fixture = await createStoreWithCoupon();

    const responses = await Promise.all([submitWithCoupon(fixture), submitWithCoupon(fixture)]);

    expect(responses.map((response) => response.body.code).sort()).toEqual(['COUPON_UNAVAILABLE', undefined]);
  });

  it('refuses a coupon after its last local day', async () => {
    const fixture = await createStoreWithCoupon({ validDays: 7 });
    clock.setTime('2027-02-09T00:00:00-05:00');

    expect((await submitWithCoupon(fixture)).body.code).toBe('COUPON_EXPIRED');
  });

  it("responds 404 to another member's coupon", async () => {
    const fixture = await createStoreWithCoupon();
    const { memberClient } = await registerMember(fixture.store);

    expect((await submitWithCoupon({ ...fixture, memberClient })).status).toBe(404);
  });
});

describe('an unverified device', () => {
  it('uses a coupon while the member has no memberPin', async () => {
    const fixture = await createStoreWithCoupon();
    const { memberClient } = await registerMember(fixture.store, { phone: fixture.member.phone });

    expect((await submitWithCoupon({ ...fixture, memberClient })).body.discount).toBe(500);
  });

  it.each(['createOrder', 'quoteMemberOrder'])(
    'is refused a coupon in %s once the member has a memberPin',
    async (operationId) => {
      const { store, item, member, memberClient, couponId } = await createStoreWithCoupon();
      await setMemberPin(memberClient);
      const { memberClient: unverifiedClient } = await registerMember(store, { phone: member.phone });

      const response = await unverifiedClient.sendRequest(operationId, {
        body: buildOrderInput(item, { couponId, expectedTotal: 2500 }),
      });

      expect(response.body.code).toBe('DEVICE_NOT_VERIFIED');
    },
  );
});
