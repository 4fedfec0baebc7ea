import type { Executor } from '../../database/connection.js';
import type { CouponRow, ItemRow, StoreRow } from '../../database/schema/index.js';
import { getDeliveryEligibility, type DeliveryEligibility } from '../../domain/delivery.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { canAccessRewards } from '../../domain/memberAccess.js';
import { calculateTotals, priceLines, type OrderTotals, type PricedLine } from '../../domain/pricing.js';
import type { MemberCaller } from '../../http/callers.js';
import { countDeletedItems, listItemsByIds } from '../menu/menu.repository.js';
import { lockCoupon } from '../orders/orderCoupons.repository.js';
import type { QuoteInput } from './checkout.schemas.js';

interface PricedOrder {
  lines: PricedLine[];
  coupon: CouponRow | null;
  totals: OrderTotals;
  delivery: DeliveryEligibility | null;
}

/** Omits deleted items, whose lines priceLines reports. An id that the store never had is not found. */
async function listRequestedItems(executor: Executor, storeId: string, { lines }: QuoteInput): Promise<ItemRow[]> {
  const itemIds = [...new Set(lines.map((line) => line.itemId))];
  const items = await listItemsByIds(executor, storeId, itemIds);
  const missingCount = itemIds.length - items.length;
  if (missingCount > 0 && (await countDeletedItems(executor, storeId, itemIds)) < missingCount) {
    throw new DomainError('NOT_FOUND', `an itemId in lines was not found in store ${storeId}`);
  }
  return items;
}

async function getUsableCoupon(
  executor: Executor,
  { memberId, couponId }: QuoteInput,
  now: Date,
): Promise<CouponRow | null> {
  if (couponId === undefined) {
    return null;
  }
  if (memberId === undefined) {
    throw new DomainError('NOT_FOUND', `coupon ${couponId} was not found, because the order has no memberId`);
  }
  const coupon = await lockCoupon(executor, memberId, couponId);
  if (coupon.expiresAt <= now) {
    throw new DomainError('COUPON_EXPIRED', `coupon ${couponId} expired at ${coupon.expiresAt.toISOString()}`);
  }
  if (coupon.status !== 'issued') {
    throw new DomainError('COUPON_UNAVAILABLE', `coupon ${couponId} has status ${coupon.status}`);
  }
  return coupon;
}

/** The one pricing path, for quotes and for orders. `input.memberId` must belong to `store`. */
export async function priceOrder(
  executor: Executor,
  store: StoreRow,
  input: QuoteInput,
  now: Date,
): Promise<PricedOrder> {
  const items = await listRequestedItems(executor, store.id, input);
  const lines = priceLines(input.lines, items);
  const coupon = await getUsableCoupon(executor, input, now);
  const isDelivery = input.mode === 'delivery';
  const totals = calculateTotals(lines, coupon, isDelivery ? store.deliveryFee : 0);
  const delivery = isDelivery ? getDeliveryEligibility(store, input.deliveryCoordinates, totals.subtotal) : null;
  return { lines, coupon, totals, delivery };
}

export function requireCouponAccess(caller: MemberCaller, couponId: string | undefined): void {
  if (couponId !== undefined && !canAccessRewards(caller)) {
    throw new DomainError('DEVICE_NOT_VERIFIED', `device ${caller.device.id} must be verified to use a coupon`);
  }
}
