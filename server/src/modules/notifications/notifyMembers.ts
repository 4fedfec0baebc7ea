import { eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { members, type StoreRow } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import type { NotificationContent } from '../../domain/notificationContent.js';
import { sumBy } from '../../domain/sumBy.js';
import { publishChange } from '../changes/publishChange.js';
import { awaitWithTimeout } from './awaitWithTimeout.js';
import { insertNotifications, type RecipientGroup } from './notifications.repository.js';
import { getPushBody } from './pushText.js';
import { sendPush } from './sendPush.js';

const PUSH_COUNT_TIMEOUT_MS = 1000;

export interface MemberNotification {
  memberId: string;
  memberDeviceId: string | null;
  content: NotificationContent;
}

/** A notification that is in its recipients' inboxes and has yet to be pushed. */
export interface Broadcast {
  store: StoreRow;
  content: NotificationContent;
  groups: RecipientGroup[];
}

export function countRecipients({ groups }: Broadcast): number {
  return sumBy(groups, 'recipientCount');
}

/** Returns how many pushes the sender accepted. */
async function pushBroadcast(context: AppContext, { store, content, groups }: Broadcast): Promise<number> {
  const acceptedCounts = await Promise.all(
    groups.map((group) => sendPush(context, group.pushTokens, store.name, getPushBody(content, group.language))),
  );
  return acceptedCounts.reduce((sum, count) => sum + count, 0);
}

/** Writes `content` to the inbox of every member that `memberCondition` selects. */
export async function createBroadcast(
  context: AppContext,
  transaction: Transaction,
  store: StoreRow,
  memberCondition: SQL | undefined,
  content: NotificationContent,
): Promise<Broadcast> {
  const values = { content, memberDeviceId: null, createdAt: context.clock.now() };
  return { store, content, groups: await insertNotifications(transaction, memberCondition, values) };
}

export function pushAfterCommit(context: AppContext, transaction: Transaction, broadcast: Broadcast): void {
  transaction.afterCommit(() => context.backgroundTasks.run('pushBroadcast', () => pushBroadcast(context, broadcast)));
}

/**
 * Call after commit. Waits at most PUSH_COUNT_TIMEOUT_MS, so that a response can report the count of a
 * responsive sender; the count of a slower one is saved in the background.
 */
export async function pushAndSaveCount(
  context: AppContext,
  broadcast: Broadcast,
  savePushCount: (pushCount: number) => Promise<unknown>,
): Promise<void> {
  const completion = new Promise<void>((resolve) => {
    context.backgroundTasks.run('pushBroadcast', () =>
      pushBroadcast(context, broadcast).then(savePushCount).finally(resolve),
    );
  });
  await awaitWithTimeout(completion, PUSH_COUNT_TIMEOUT_MS);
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
  transaction.afterCommit(() =>
    publishChange(context, {
      storeId: store.id,
      memberId,
      tags: ['Notifications', 'Orders', 'Reservations', 'Marketing', 'Members'],
    }),
  );
  pushAfterCommit(context, transaction, { store, content, groups });
}
