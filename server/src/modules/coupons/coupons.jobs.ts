import type { AppContext } from '../../context.js';
import type { StoreRow } from '../../database/schema/index.js';
import { runTransaction } from '../../database/transaction.js';
import { isInQuietHours } from '../../domain/marketing.js';
import { createBroadcast, pushAfterCommit } from '../notifications/notifyMembers.js';
import { getStoreById } from '../stores/stores.repository.js';
import { claimDueReminders, listStoreIdsWithDueReminders, markCouponsExpired } from './coupons.repository.js';
import { hasMemberId } from './segments.repository.js';

export function expireCoupons(context: AppContext): Promise<void> {
  return markCouponsExpired(context.database, context.clock.now());
}

function sendStoreReminders(context: AppContext, store: StoreRow, now: Date): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    for (const { title, expiresAt, memberIds } of await claimDueReminders(transaction, store.id, now)) {
      const broadcast = await createBroadcast(context, transaction, store, hasMemberId(memberIds), {
        type: 'coupon_expiring',
        title,
        expiresAt: expiresAt.toISOString(),
      });
      pushAfterCommit(context, transaction, broadcast);
    }
  });
}

export async function sendCouponReminders(context: AppContext): Promise<void> {
  const now = context.clock.now();
  for (const storeId of await listStoreIdsWithDueReminders(context.database, now)) {
    const store = await getStoreById(context.database, storeId);
    if (!isInQuietHours(now, store.timeZone)) {
      await sendStoreReminders(context, store, now);
    }
  }
}
