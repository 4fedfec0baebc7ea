import type { OrderRow } from '../../database/schema/index.js';
import { calculatePoints } from '../../domain/money.js';
import { STATUS_SEQUENCES } from '../../domain/orderStatus.js';
import type { Permission } from '../../domain/permissions.js';
import { getVisiblePhone } from '../../domain/phone.js';
import type { MemberCaller } from '../../http/callers.js';
import type { OrderRecord } from './orders.repository.js';
import type { BaseOrder, MemberOrder, Order, OrderDelivery } from './orders.schemas.js';

function toDelivery(order: OrderRow, phone: string | null): OrderDelivery | null {
  if (order.deliveryAddress === null) {
    return null;
  }
  return {
    address: order.deliveryAddress,
    coordinates: order.deliveryCoordinates,
    distanceMeters: order.deliveryDistanceMeters,
    instructions: order.deliveryInstructions,
    phone,
  };
}

function toBaseOrder(order: OrderRecord, delivery: OrderDelivery | null): BaseOrder {
  return {
    id: order.id,
    number: order.number,
    businessDate: order.businessDate,
    mode: order.mode,
    status: order.status,
    statusSequence: STATUS_SEQUENCES[order.mode],
    statusReason: order.statusReason,
    diningTableLabel: order.diningTableLabel,
    delivery,
    note: order.note,
    lines: order.lines,
    subtotal: order.subtotal,
    discount: order.discount,
    deliveryFee: order.deliveryFee,
    total: order.total,
    couponTitle: order.couponTitle,
    paid: order.paid,
    paymentMethod: order.paymentMethod,
    refundedTotal: order.refundedTotal,
    scheduledFor: order.scheduledFor,
    dueAt: order.dueAt,
    createdAt: order.createdAt,
  };
}

export function toOrder(order: OrderRecord, permissions: Permission[]): Order {
  const { deliveryPhone } = order;
  // Whoever delivers the order needs the full deliveryPhone, whatever their permissions.
  const phone =
    deliveryPhone === null || order.status === 'out_for_delivery'
      ? deliveryPhone
      : getVisiblePhone(deliveryPhone, permissions);
  return {
    ...toBaseOrder(order, toDelivery(order, phone)),
    isManual: order.memberDeviceId === null,
    diningTableId: order.diningTableId,
    memberName: order.memberName,
  };
}

export function toMemberOrder(order: OrderRecord, { device, store }: MemberCaller): MemberOrder {
  // Delivery details go back only to the device that entered them.
  const delivery = order.memberDeviceId === device.id ? toDelivery(order, order.deliveryPhone) : null;
  return {
    ...toBaseOrder(order, delivery),
    // A write-off's reason is an internal accounting note.
    statusReason: order.status === 'written_off' ? null : order.statusReason,
    points: calculatePoints(order.total - order.refundedTotal, store.currencyDigits),
  };
}
