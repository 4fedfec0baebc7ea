import { inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import { members, type StoreRow } from '../../database/schema/index.js';
import { runTransaction } from '../../database/transaction.js';
import { toLocalDateTime } from '../../domain/calendar.js';
import { isInQuietHours, listBirthdaysOnDate } from '../../domain/marketing.js';
import { deliverCoupons, type CouponRecipients } from '../coupons/issueCoupons.js';
import { buildSegmentCondition, lastActivityAt } from '../coupons/segments.repository.js';
import { pushAfterCommit } from '../notifications/notifyMembers.js';
import { getStoreById } from '../stores/stores.repository.js';
import { listScheduledAutomations } from './automations.repository.js';

/** The occasion is the year, so changing the birthday earns no second coupon in it. */
function getBirthdayRecipients(store: StoreRow, now: Date): CouponRecipients {
  const { date } = toLocalDateTime(now, store.timeZone);
  return {
    memberCondition: inArray(members.birthday, listBirthdaysOnDate(date)),
    occasionKey: sql`'birthday:' || ${date.slice(0, 4)}`,
  };
}

/** The occasion is the last activity, so a member qualifies again only after another visit. */
function getInactiveRecipients(executor: Executor, store: StoreRow, now: Date): CouponRecipients {
  return {
    memberCondition: buildSegmentCondition(executor, store, 'inactive', now),
    occasionKey: sql`'inactive:' || extract(epoch from ${lastActivityAt})::bigint`,
  };
}

export async function runAutomations(context: AppContext): Promise<void> {
  const now = context.clock.now();
  for (const { trigger, template } of await listScheduledAutomations(context.database)) {
    const store = await getStoreById(context.database, template.storeId);
    if (isInQuietHours(now, store.timeZone)) {
      continue;
    }
    await runTransaction(context.database, async (transaction) => {
      const recipients =
        trigger === 'birthday' ? getBirthdayRecipients(store, now) : getInactiveRecipients(transaction, store, now);
      pushAfterCommit(context, transaction, await deliverCoupons(context, transaction, store, template, recipients));
    });
  }
}
