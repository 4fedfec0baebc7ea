import { and, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { members, notifications } from '../../database/schema/index.js';
import type { Language } from '../../domain/languages.js';
import type { NotificationContent } from '../../domain/notificationContent.js';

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
      from recipients order by id
    )
    select language, count(*)::int as "recipientCount",
      coalesce(json_agg(push_token) filter (where notifications_enabled), '[]') as "pushTokens"
    from recipients group by language`);
  return rows;
}
