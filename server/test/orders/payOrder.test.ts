import { describe, expect, it } from 'vitest';
import {
  advanceOrder,
  createPendingOrder,
  createReadyOrder,
  payOrder,
  sendOrderRequest,
} from '../support/orderFactories.js';

describe('payment', () => {
  it('records one of two concurrent payments', async () => {
    const { ownerClient, order } = await createReadyOrder();

    const responses = await Promise.all(
      ['cash', 'card'].map((paymentMethod) => sendOrderRequest(ownerClient, 'recordPayment', order, { paymentMethod })),
    );

    expect(responses.map((response) => response.body.code).sort()).toEqual(['ORDER_ALREADY_PAID', undefined]);
  });

  it('is refused for a cancelled order', async () => {
    const { ownerClient, order } = await createPendingOrder();
    await advanceOrder(ownerClient, order, 'cancelled');

    const response = await sendOrderRequest(ownerClient, 'recordPayment', order, { paymentMethod: 'cash' });

    expect(response.body.code).toBe('ORDER_NOT_PAYABLE');
  });

  it.each(['cancelled', 'rejected'])('is refunded when the order is %s', async (status) => {
    const { ownerClient, order } = await createPendingOrder({ total: 850 });
    await payOrder(ownerClient, order, 'card');

    const response = await sendOrderRequest(ownerClient, 'updateOrderStatus', order, {
      status,
      expectedStatus: 'pending',
      reason: 'Sold out',
    });

    expect(response.body).toMatchObject({ refundedTotal: 850, paymentMethod: 'card' });
  });
});
