import type { AppContext } from '../../context.js';
import type { StoreRow } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import { LANGUAGES, type Language } from '../../domain/languages.js';
import { sendPush } from '../notifications/sendPush.js';
import { listOrderPushRecipients } from './changes.repository.js';

const NEW_ORDER_TEXTS: Record<Language, string> = { en: 'New order', es: 'Nuevo pedido', zh: '新订单' };

async function sendNewOrderPushes(context: AppContext, store: StoreRow, orderNumber: number): Promise<void> {
  const recipients = await listOrderPushRecipients(context.database, store.id);
  for (const language of LANGUAGES) {
    const tokens = recipients.filter((recipient) => recipient.language === language).map(({ pushToken }) => pushToken);
    await sendPush(context, tokens, store.name, `${NEW_ORDER_TEXTS[language]} ${String(orderNumber).padStart(3, '0')}`);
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
