import type { CouponRow, CouponTemplateRow, StoreRow } from '../../database/schema/index.js';
import { calculateCouponExpiry, getLastValidDate } from '../../domain/marketing.js';
import type { NotificationContent } from '../../domain/notificationContent.js';
import type { CouponValues } from './coupons.repository.js';
import type { Coupon } from './coupons.schemas.js';

/** Copies the template's terms, so that editing the template changes no issued coupon. */
export function toCouponValues(template: CouponTemplateRow, store: StoreRow, issuedAt: Date): CouponValues {
  const { title, type, value, minSpend } = template;
  const expiresAt = calculateCouponExpiry(issuedAt, template.validDays, store.timeZone);
  return { storeId: store.id, couponTemplateId: template.id, title, type, value, minSpend, issuedAt, expiresAt };
}

export function toIssuedContent({ title, expiresAt }: CouponValues): NotificationContent {
  return { type: 'coupon_issued', title, expiresAt: expiresAt.toISOString() };
}

/** Reports a coupon past `expiresAt` as expired, whether or not the expiry job has run. */
export function toCoupon(coupon: CouponRow, store: StoreRow, now: Date): Coupon {
  const { id, title, type, value, minSpend, expiresAt } = coupon;
  const status = coupon.status === 'issued' && expiresAt <= now ? 'expired' : coupon.status;
  return {
    id,
    title,
    type,
    value,
    minSpend,
    status,
    expiresAt,
    lastValidDate: getLastValidDate(expiresAt, store.timeZone),
  };
}
