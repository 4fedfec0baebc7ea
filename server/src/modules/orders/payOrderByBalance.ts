import type { AppContext } from '../../context.js';
import type { OrderRow } from '../../database/schema/index.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { requireAnyPermission } from '../../http/authentication.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { recordAudit } from '../audit/recordAudit.js';
import { findMemberDeviceByCode } from '../memberAccount/memberDevices.repository.js';
import { appendBalanceTransaction } from '../members/memberTransactions.repository.js';
import { createOrderAction, getMemberTransactionColumns, type OrderAction } from './orderAction.js';
import { isFromVerifiedDevice, lockOrderMember } from './orderMembers.repository.js';
import { lockOrder } from './orders.repository.js';
import type { BalancePaymentInput, OrderDetail } from './orders.schemas.js';
import { getOrderDetail } from './orders.service.js';
import { applyPayment, requirePayable } from './payOrder.js';

async function requireVerifiedMemberCode(action: OrderAction, order: OrderRow, memberCode: string): Promise<void> {
  const device = await findMemberDeviceByCode(action.transaction, action.store.id, memberCode, action.occurredAt);
  if (!device?.verified || device.memberId !== order.memberId) {
    throw new DomainError(
      'PAYER_CODE_INVALID',
      `memberCode is not the current code of a verified device of member ${order.memberId}`,
    );
  }
}

async function verifyPayer(
  action: OrderAction,
  caller: StaffCaller,
  order: OrderRow,
  { memberCode, isIdentityConfirmed }: BalancePaymentInput,
): Promise<void> {
  if (await isFromVerifiedDevice(action.transaction, order)) {
    return;
  }
  if (memberCode !== undefined) {
    return requireVerifiedMemberCode(action, order, memberCode);
  }
  if (!isIdentityConfirmed) {
    throw new DomainError(
      'PAYER_NOT_VERIFIED',
      `order ${order.id} is not from a verified device, so memberCode or isIdentityConfirmed is required`,
    );
  }
  requireAnyPermission(caller, ['members.view']);
  await recordAudit(action.context, action.transaction, caller, {
    action: 'order.identityConfirmed',
    targetId: order.id,
    newValues: { amount: order.total, paymentMethod: 'balance' },
  });
}

export async function payOrderByBalance(
  context: AppContext,
  caller: StaffCaller,
  orderId: string,
  input: BalancePaymentInput,
  idempotencyScope: IdempotencyScope,
): Promise<OrderDetail> {
  await runIdempotent(context, idempotencyScope, async (transaction) => {
    const order = await lockOrder(transaction, caller.store.id, orderId);
    requirePayable(order);
    // The lock precedes the device check, so a concurrent sign-out of the member's devices is seen.
    const member = await lockOrderMember(transaction, order);
    if (!member) {
      throw new DomainError('ORDER_MEMBER_MISSING', `order ${orderId} has no member whose balance could pay it`);
    }
    const action = createOrderAction(context, transaction, caller.store, caller.staff.id);
    await verifyPayer(action, caller, order, input);
    await appendBalanceTransaction(transaction, {
      ...getMemberTransactionColumns(action, order.id, member.id),
      kind: 'payment',
      amount: -order.total,
    });
    await applyPayment(action, order, 'balance');
  });
  return getOrderDetail(context.database, caller, orderId);
}
