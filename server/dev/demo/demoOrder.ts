import { randomUUID } from 'node:crypto';
import type { CouponRow, DiningTableRow } from '../../src/database/schema/index.js';
import type { Transaction } from '../../src/database/transaction.js';
import { MINUTE_MS } from '../../src/domain/calendar.js';
import { requireFound } from '../../src/domain/errors/DomainError.js';
import type { ExternalPaymentMethod } from '../../src/domain/money.js';
import { STATUS_SEQUENCES, type OrderMode, type OrderStatus } from '../../src/domain/orderStatus.js';
import { calculateTotals, priceLines, type RequestedLine } from '../../src/domain/pricing.js';
import { saveOrder } from '../../src/modules/checkout/saveOrder.js';
import { createOrderAction, type OrderAction } from '../../src/modules/orders/orderAction.js';
import { lockOrder } from '../../src/modules/orders/orders.repository.js';
import { applyPayment } from '../../src/modules/orders/payOrder.js';
import { transitionOrder } from '../../src/modules/orders/updateOrderStatus.js';
import type { DemoContext, DemoStore } from './demoContext.js';

const DEMO_DELIVERY = {
  address: '12 Grantham Street, Apt 4',
  coordinates: { latitude: -31.9315, longitude: 115.8115 },
  instructions: 'Side gate, ring twice',
  phone: '202 555 0199',
};

/** Minutes from the previous step to each status. */
const STEP_MINUTES: Partial<Record<OrderStatus, number>> = { accepted: 1, ready: 9, out_for_delivery: 2, completed: 6 };

export interface DemoLine {
  itemName: string;
  quantity: number;
  choiceNames?: string[];
}

export interface DemoOrder {
  placedAt: number;
  mode: OrderMode;
  lines: DemoLine[];
  /** A status in the mode's sequence. */
  status: OrderStatus;
  /** Omitted for a manual order. */
  memberName?: string;
  paymentMethod?: ExternalPaymentMethod;
  diningTableLabel?: string;
  note?: string;
  scheduledFor?: Date;
  coupon?: CouponRow;
  isServedByOwner?: boolean;
}

export interface DemoOrderingStore extends DemoStore {
  diningTables: DiningTableRow[];
  staffIds: { cashier: string; kitchen: string; rider: string };
}

/** A required option group defaults to its first choice. */
function toRequestedLine({ items }: DemoStore, { itemName, quantity, choiceNames = [] }: DemoLine): RequestedLine {
  const item = requireFound(
    items.find(({ name }) => name === itemName),
    'item',
    itemName,
  );
  const choices = item.optionGroups.flatMap((group) => {
    const namedChoices = group.choices.filter(({ name }) => choiceNames.includes(name));
    return namedChoices.length > 0 ? namedChoices : group.choices.slice(0, group.minSelections);
  });
  return { itemId: item.id, quantity, choiceIds: choices.map(({ id }) => id), note: '' };
}

async function placeOrder(action: OrderAction, demoStore: DemoOrderingStore, demoOrder: DemoOrder): Promise<string> {
  const { mode, coupon = null, note = '', scheduledFor } = demoOrder;
  const id = randomUUID();
  const memberCaller = demoStore.members.find(({ member }) => member.name === demoOrder.memberName);
  const lines = demoOrder.lines.map((line) => toRequestedLine(demoStore, line));
  const deliveryFee = mode === 'delivery' ? action.store.deliveryFee : 0;
  await saveOrder(memberCaller ? { ...action, staffId: null } : action, {
    id,
    mode,
    lines,
    note,
    scheduledFor,
    expectedTotal: calculateTotals(priceLines(lines, demoStore.items), coupon, deliveryFee).total,
    couponId: coupon?.id,
    memberId: memberCaller?.member.id,
    memberDeviceId: memberCaller?.device.id,
    diningTable: demoStore.diningTables.find(({ label }) => label === demoOrder.diningTableLabel),
    delivery: mode === 'delivery' ? DEMO_DELIVERY : undefined,
  });
  return id;
}

/** Places the order, moves it to its status and records its payment. Returns its id. */
export async function seedOrder(
  context: DemoContext,
  transaction: Transaction,
  demoStore: DemoOrderingStore,
  demoOrder: DemoOrder,
): Promise<string> {
  const { owner, staffIds } = demoStore;
  const cashierId = demoOrder.isServedByOwner ? owner.staff.id : staffIds.cashier;
  const staffIdsByStatus: Partial<Record<OrderStatus, string>> = {
    ready: staffIds.kitchen,
    out_for_delivery: staffIds.rider,
  };
  const createAction = (staffId: string): OrderAction => createOrderAction(context, transaction, owner.store, staffId);

  context.clock.setTime(demoOrder.placedAt);
  const orderId = await placeOrder(createAction(cashierId), demoStore, demoOrder);
  let order = await lockOrder(transaction, owner.store.id, orderId);
  const sequence = STATUS_SEQUENCES[order.mode];
  for (const status of sequence.slice(sequence.indexOf(order.status) + 1, sequence.indexOf(demoOrder.status) + 1)) {
    context.clock.advanceBy((STEP_MINUTES[status] ?? 0) * MINUTE_MS);
    order = await transitionOrder(createAction(staffIdsByStatus[status] ?? cashierId), order, status);
  }
  if (demoOrder.paymentMethod) {
    await applyPayment(createAction(cashierId), order, demoOrder.paymentMethod);
  }
  return orderId;
}
