import { and, eq, gt, lt, lte } from 'drizzle-orm';
import type { Executor } from '../../src/database/connection.js';
import { coupons, type CouponRow } from '../../src/database/schema/index.js';
import { runTransaction } from '../../src/database/transaction.js';
import { MINUTE_MS } from '../../src/domain/calendar.js';
import { listDiningTables } from '../../src/modules/diningTables/diningTables.repository.js';
import { refundOrder } from '../../src/modules/orders/refundOrder.js';
import { updateOrderStatus } from '../../src/modules/orders/updateOrderStatus.js';
import { writeOffOrder } from '../../src/modules/orders/writeOffOrder.js';
import { createIdempotencyScope, signInDemoStaff, type DemoContext, type DemoStore } from './demoContext.js';
import { listOpenDemoOrders } from './demoOpenOrders.js';
import { seedOrder, type DemoOrder, type DemoOrderingStore } from './demoOrder.js';
import { listPastDemoOrders } from './demoPastOrders.js';
import { TEST_LOGINS } from './testLogins.js';

/** The other members keep their coupons, so that the member page has some to show. */
const COUPON_REDEEMER_NAMES = ['Teo Varn', 'Zoë Lind', 'Lin Wei', 'Ines Halloway'];
/** Every past order with more than one main item has at least this subtotal. */
const MULTI_ITEM_MIN_SUBTOTAL = 3000;

async function findUsableCoupon(
  executor: Executor,
  { members }: DemoStore,
  { memberName, placedAt, lines }: DemoOrder,
): Promise<CouponRow | undefined> {
  const member = members.find((caller) => caller.member.name === memberName)?.member;
  if (!member || !COUPON_REDEEMER_NAMES.includes(member.name) || lines[0]?.quantity === 1) {
    return undefined;
  }
  const [coupon] = await executor
    .select()
    .from(coupons)
    .where(
      and(
        eq(coupons.memberId, member.id),
        eq(coupons.status, 'issued'),
        lte(coupons.minSpend, MULTI_ITEM_MIN_SUBTOTAL),
        lt(coupons.issuedAt, new Date(placedAt)),
        gt(coupons.expiresAt, new Date(placedAt)),
      ),
    );
  return coupon;
}

/** Seeds one written-off order, one with a partial refund and one rejected order. */
async function seedExceptionalOrders(context: DemoContext, demoStore: DemoOrderingStore): Promise<void> {
  const { owner } = demoStore;
  const seedPickupOrder = (
    ageMinutes: number,
    values: Pick<DemoOrder, 'status' | 'paymentMethod' | 'memberName'>,
  ): Promise<string> =>
    runTransaction(context.database, (transaction) =>
      seedOrder(context, transaction, demoStore, {
        ...values,
        placedAt: context.seededAt.getTime() - ageMinutes * MINUTE_MS,
        mode: 'pickup',
        lines: [
          { itemName: 'Dan dan noodles', quantity: 1 },
          { itemName: 'Milk tea', quantity: 1 },
        ],
      }),
    );

  const uncollectedOrderId = await seedPickupOrder(48, { status: 'ready' });
  await writeOffOrder(
    context,
    owner,
    uncollectedOrderId,
    { expectedStatus: 'ready', reason: 'Never collected' },
    createIdempotencyScope(),
  );
  const paidOrderId = await seedPickupOrder(45, { status: 'completed', paymentMethod: 'cash' });
  await refundOrder(context, owner, paidOrderId, { amount: 550, reason: 'Missing dish' }, createIdempotencyScope());
  const pendingOrderId = await seedPickupOrder(42, { status: 'pending', memberName: 'Diego Salas' });
  await updateOrderStatus(
    context,
    owner,
    pendingOrderId,
    { status: 'rejected', expectedStatus: 'pending', reason: 'Too busy' },
    createIdempotencyScope(),
  );
}

export async function loadOrderingStore(context: DemoContext, demoStore: DemoStore): Promise<DemoOrderingStore> {
  const getStaffId = async (email: string): Promise<string> => (await signInDemoStaff(context, email)).staff.id;
  return {
    ...demoStore,
    diningTables: await listDiningTables(context.database, demoStore.owner.store.id),
    staffIds: {
      cashier: await getStaffId(TEST_LOGINS.Cashier),
      kitchen: await getStaffId(TEST_LOGINS.Kitchen),
      rider: await getStaffId(TEST_LOGINS.Rider),
    },
  };
}

export async function seedPastOrders(context: DemoContext, demoStore: DemoOrderingStore): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    for (const demoOrder of listPastDemoOrders(demoStore, context.seededAt.getTime())) {
      const coupon = await findUsableCoupon(transaction, demoStore, demoOrder);
      await seedOrder(context, transaction, demoStore, { ...demoOrder, coupon });
    }
  });
}

export async function seedRecentOrders(context: DemoContext, demoStore: DemoOrderingStore): Promise<void> {
  await seedExceptionalOrders(context, demoStore);
  await runTransaction(context.database, async (transaction) => {
    for (const demoOrder of listOpenDemoOrders(context.seededAt.getTime())) {
      await seedOrder(context, transaction, demoStore, demoOrder);
    }
  });
}
