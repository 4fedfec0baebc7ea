import { and, desc, eq, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { members, notifications, type NotificationRow } from '../../database/schema/index.js';
import type { Language } from '../../domain/languages.js';
import { canAccessRewards } from '../../domain/memberAccess.js';
import type { NotificationContent } from '../../domain/notificationContent.js';
import type { MemberCaller } from '../../http/callers.js';
import { PAGE_SIZE } from '../../http/pagination.js';

/** The recipients who share a language, with the push tokens of those whose notifications are enabled. */
export type RecipientGroup = { language: Language; recipientCount: number; pushTokens: string[] };

/** Writes one notification for each member that `memberCondition` selects, in one statement. */
export async function insertNotifications(
  executor: Executor,
  memberCondition: SQL | undefined,
  values: { content: NotificationContent; memberDeviceId: string | null; createdAt: Date },
): Promise<RecipientGroup[]> {
  const { rows } = await executor.execute<RecipientGroup>(sql`
    with recipients as (
      select id, language, push_token, notifications_enabled
      from ${members} where ${and(memberCondition, isNull(members.deletedAt))}
    ), inserted as (
      insert into ${notifications} (member_id, member_device_id, content, created_at)
      select id, ${values.memberDeviceId}::uuid, ${JSON.stringify(values.content)}::jsonb, ${values.createdAt}
      from (select id from recipients order by id) as sorted_recipients
    )
    select language, count(*)::int as "recipientCount",
      coalesce(json_agg(push_token) filter (where notifications_enabled), '[]') as "pushTokens"
    from recipients group by language`);
  return rows;
}

/** An unverified device sees announcements, its own orders and reservations, and coupons if it may use them. */
function isVisibleTo(caller: MemberCaller): SQL | undefined {
  const isAddressedToMember = eq(notifications.memberId, caller.member.id);
  if (caller.device.verified) {
    return isAddressedToMember;
  }
  const visibleTypes: NotificationContent['type'][] = canAccessRewards(caller)
    ? ['announcement', 'coupon_issued', 'coupon_expiring']
    : ['announcement'];
  return and(
    isAddressedToMember,
    or(
      eq(notifications.memberDeviceId, caller.device.id),
      inArray(sql`${notifications.content}->>'type'`, visibleTypes),
    ),
  );
}

export function listNotificationPage(
  executor: Executor,
  caller: MemberCaller,
  offset: number,
): Promise<NotificationRow[]> {
  return executor
    .select()
    .from(notifications)
    .where(isVisibleTo(caller))
    .orderBy(desc(notifications.createdAt), desc(notifications.sequenceNumber))
    .limit(PAGE_SIZE + 1)
    .offset(offset);
}

export async function countUnreadNotifications(executor: Executor, caller: MemberCaller): Promise<number> {
  return executor.$count(notifications, and(isVisibleTo(caller), isNull(notifications.readAt)));
}

export async function updateReadTime(
  executor: Executor,
  caller: MemberCaller,
  maxNotificationId: number,
  readAt: Date,
): Promise<void> {
  await executor
    .update(notifications)
    .set({ readAt })
    .where(
      and(isVisibleTo(caller), isNull(notifications.readAt), lte(notifications.sequenceNumber, maxNotificationId)),
    );
}
