import type { AppContext } from '../../context.js';
import type { StoreRow } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import { toCouponValues, toIssuedContent } from '../coupons/coupons.mappers.js';
import { insertCouponIfAbsent } from '../coupons/coupons.repository.js';
import { notifyMember } from '../notifications/notifyMembers.js';
import { listStoreAutomations } from './automations.repository.js';

/** Call in the transaction that creates the member. Does nothing unless the `joined` automation is enabled. */
export async function issueJoinCoupon(
  context: AppContext,
  transaction: Transaction,
  store: StoreRow,
  memberId: string,
): Promise<void> {
  const automations = await listStoreAutomations(transaction, store.id);
  const automation = automations.find(({ trigger, enabled }) => trigger === 'joined' && enabled);
  if (!automation) {
    return;
  }
  const values = toCouponValues(automation.template, store, context.clock.now());
  const isInserted = await insertCouponIfAbsent(transaction, { ...values, memberId, occasionKey: 'joined' });
  if (isInserted) {
    await notifyMember(context, transaction, store, {
      memberId,
      memberDeviceId: null,
      content: toIssuedContent(values),
    });
  }
}
