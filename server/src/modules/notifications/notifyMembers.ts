import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { members, type StoreRow } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import type { NotificationContent } from '../../domain/notificationContent.js';
import { publishChange } from '../changes/publishChange.js';
import { insertNotifications, type RecipientGroup } from './notifications.repository.js';
import { getPushBody } from './pushText.js';
import { sendPush } from './sendPush.js';

export interface MemberNotification {
  memberId: string;
  memberDeviceId: string | null;
  content: NotificationContent;
}

/** Call after commit. Returns how many pushes the sender accepted. */
export async function pushToRecipients(
  context: AppContext,
  store: StoreRow,
  groups: RecipientGroup[],
  content: NotificationContent,
): Promise<number> {
  const acceptedCounts = await Promise.all(
    groups.map((group) => sendPush(context, group.pushTokens, store.name, getPushBody(content, group.language))),
  );
  return acceptedCounts.reduce((sum, count) => sum + count, 0);
}

/** Writes to the member's inbox in `transaction`; the push and the change event follow the commit. */
export async function notifyMember(
  context: AppContext,
  transaction: Transaction,
  store: StoreRow,
  { memberId, memberDeviceId, content }: MemberNotification,
): Promise<void> {
  const groups = await insertNotifications(transaction, eq(members.id, memberId), {
    content,
    memberDeviceId,
    createdAt: context.clock.now(),
  });
  transaction.afterCommit(() => {
    publishChange(context, {
      storeId: store.id,
      memberId,
      tags: ['Notifications', 'Orders', 'Reservations', 'Marketing', 'Members'],
    });
    context.backgroundTasks.run('pushToMember', () => pushToRecipients(context, store, groups, content));
  });
}
