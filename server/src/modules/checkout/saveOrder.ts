import type { DiningTableRow, StoreRow } from '../../database/schema/index.js';
import { getBusinessDate, MINUTE_MS } from '../../domain/calendar.js';
import type { DeliveryEligibility } from '../../domain/delivery.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { normalizePhone } from '../../domain/phone.js';
import { pushNewOrderToStaff } from '../changes/pushNewOrderToStaff.js';
import type { OrderAction } from '../orders/orderAction.js';
import { reserveCoupon } from '../orders/orderCoupons.repository.js';
import { insertOrder, recordMemberVisit } from './checkout.repository.js';
import type { OrderInput } from './checkout.schemas.js';
import { priceOrder } from './priceOrder.js';

interface NewOrder extends OrderInput {
  id: string;
  memberId?: string;
  memberDeviceId?: string;
  diningTable?: DiningTableRow;
}

function requireDeliverable(store: StoreRow, delivery: DeliveryEligibility, subtotal: number): void {
  const { radiusKm, minOrderSubtotal } = store;
  if (delivery.isOutsideArea) {
    throw new DomainError(
      'OUTSIDE_DELIVERY_AREA',
      `distance ${delivery.distanceMeters} m exceeds radiusKm ${radiusKm}`,
    );
  }
  if (delivery.isBelowMinimum) {
    throw new DomainError(
      'BELOW_MIN_ORDER_SUBTOTAL',
      `subtotal ${subtotal} is below minOrderSubtotal ${minOrderSubtotal}`,
      { minOrderSubtotal },
    );
  }
}

/** Prices and stores a member's order or a manual order. */
export async function saveOrder(action: OrderAction<string | null>, order: NewOrder): Promise<void> {
  const { transaction, store, staffId, occurredAt: now } = action;
  const { lines, coupon, totals, delivery } = await priceOrder(
    transaction,
    store,
    { ...order, deliveryCoordinates: order.delivery?.coordinates },
    now,
  );
  if (delivery) {
    requireDeliverable(store, delivery, totals.subtotal);
  }
  if (totals.total !== order.expectedTotal) {
    throw new DomainError('TOTAL_CHANGED', `total ${totals.total} differs from expectedTotal ${order.expectedTotal}`, {
      total: totals.total,
    });
  }
  const deliveryPhone = order.delivery?.phone ? normalizePhone(order.delivery.phone, store.countryCode) : null;
  if (coupon) {
    await reserveCoupon(transaction, coupon.id, order.id);
  }
  if (order.memberId !== undefined) {
    // The update also locks the member, so a concurrent deletion either sees this order or refuses it.
    await recordMemberVisit(transaction, store.id, order.memberId, now);
  }
  const status = staffId !== null || store.autoAccept ? 'accepted' : 'pending';
  const businessDate = getBusinessDate(order.scheduledFor ?? now, store);
  const number = await insertOrder(
    transaction,
    {
      ...totals,
      id: order.id,
      storeId: store.id,
      businessDate,
      mode: order.mode,
      status,
      memberId: order.memberId ?? null,
      memberDeviceId: order.memberDeviceId ?? null,
      staffId,
      diningTableId: order.diningTable?.id ?? null,
      diningTableLabel: order.diningTable?.label ?? null,
      deliveryAddress: order.delivery?.address ?? null,
      deliveryCoordinates: order.delivery?.coordinates ?? null,
      deliveryDistanceMeters: delivery?.distanceMeters ?? null,
      deliveryInstructions: order.delivery?.instructions ?? null,
      deliveryPhone,
      note: order.note,
      scheduledFor: order.scheduledFor ?? null,
      dueAt: order.scheduledFor ?? new Date(now.getTime() + store.preparationMinutes * MINUTE_MS),
      couponId: coupon?.id ?? null,
      couponTitle: coupon?.title ?? null,
      paid: totals.total === 0,
      paymentMethod: null,
      refundedTotal: 0,
      statusReason: null,
      settledBusinessDate: null,
      createdAt: now,
      updatedAt: now,
    },
    lines,
    action.businessDate,
  );
  if (staffId === null) {
    pushNewOrderToStaff(action.context, transaction, store, number);
  }
}
