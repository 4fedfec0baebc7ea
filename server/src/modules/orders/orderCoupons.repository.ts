import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { coupons, type CouponRow } from '../../database/schema/index.js';
import { requireFound } from '../../domain/errors/DomainError.js';

/** In a transaction, the lock makes a concurrent order with the same coupon wait and then see it reserved. */
export async function lockCoupon(executor: Executor, memberId: string, couponId: string): Promise<CouponRow> {
  const [coupon] = await executor
    .select()
    .from(coupons)
    .where(and(eq(coupons.memberId, memberId), eq(coupons.id, couponId)))
    .for('no key update');
  return requireFound(coupon, 'coupon', couponId);
}

export async function reserveCoupon(executor: Executor, couponId: string, orderId: string): Promise<void> {
  await executor.update(coupons).set({ status: 'reserved', orderId }).where(eq(coupons.id, couponId));
}

export async function markCouponUsed(executor: Executor, couponId: string): Promise<void> {
  await executor.update(coupons).set({ status: 'used' }).where(eq(coupons.id, couponId));
}

export async function releaseCoupon(executor: Executor, couponId: string): Promise<void> {
  await executor.update(coupons).set({ status: 'issued', orderId: null }).where(eq(coupons.id, couponId));
}
