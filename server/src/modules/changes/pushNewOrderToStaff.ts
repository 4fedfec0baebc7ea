import type { AppContext } from '../../context.js';
import type { StoreRow } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import { LANGUAGES } from '../../domain/languages.js';
import { getNewOrderPushBody } from '../notifications/pushText.js';
import { sendPush } from '../notifications/sendPush.js';
import { listOrderPushRecipients } from './changes.repository.js';

async function sendNewOrderPushes(context: AppContext, store: StoreRow, orderNumber: number): Promise<void> {
  const recipients = await listOrderPushRecipients(context.database, store.id);
  for (const language of LANGUAGES) {
    const tokens = recipients.filter((recipient) => recipient.language === language).map(({ pushToken }) => pushToken);
    await sendPush(context, tokens, store.name, getNewOrderPushBody(orderNumber, language));
  }
}

/** After `transaction` commits, pushes to the active staff who hold orders.manage. */
export function pushNewOrderToStaff(
  context: AppContext,
  transaction: Transaction,
  store: StoreRow,
  orderNumber: number,
): void {
  if (!context.pushSender) {
    return;
  }
  transaction.afterCommit(() =>
    context.backgroundTasks.run('pushNewOrderToStaff', () => sendNewOrderPushes(context, store, orderNumber)),
  );
}
