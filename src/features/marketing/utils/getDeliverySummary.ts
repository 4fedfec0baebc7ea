import type { TFunction } from 'i18next';
import type { Announcement, CouponBatch } from '@/common/api/staffApi.generated';

/** Mentions pushes only if a sender accepted any. */
export function getDeliverySummary(t: TFunction, { recipientCount, pushCount }: Announcement | CouponBatch): string {
  const inboxSummary = t('marketing.inboxCount', { count: recipientCount });
  return pushCount > 0 ? `${inboxSummary} · ${t('marketing.pushCount', { count: pushCount })}` : inboxSummary;
}
