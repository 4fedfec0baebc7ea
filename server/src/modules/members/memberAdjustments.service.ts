import type { AppContext } from '../../context.js';
import type { StaffCaller } from '../../http/callers.js';
import type { IdempotencyScope } from '../../http/idempotency.js';
import { auditMemberAction, getTransactionColumns, runMemberAction } from './memberAction.js';
import type { MemberDetail } from './members.schemas.js';
import { appendBalanceTransaction, appendPointTransaction } from './memberTransactions.repository.js';
import type { AdjustmentInput } from './memberTransactions.schemas.js';

export function adjustMemberPoints(
  context: AppContext,
  caller: StaffCaller,
  memberId: string,
  { amount, reason }: AdjustmentInput,
  idempotencyScope: IdempotencyScope,
): Promise<MemberDetail> {
  return runMemberAction(context, caller, memberId, idempotencyScope, async (action) => {
    const { transaction, member, resourceId: id } = action;
    await appendPointTransaction(transaction, {
      ...getTransactionColumns(action),
      id,
      kind: 'adjustment',
      amount,
      reason,
    });
    await auditMemberAction(action, {
      action: 'member.pointsAdjusted',
      oldValues: { points: member.points },
      newValues: { points: member.points + amount },
      reason,
    });
  });
}

export function adjustMemberBalance(
  context: AppContext,
  caller: StaffCaller,
  memberId: string,
  { amount, reason }: AdjustmentInput,
  idempotencyScope: IdempotencyScope,
): Promise<MemberDetail> {
  return runMemberAction(context, caller, memberId, idempotencyScope, async (action) => {
    const { transaction, member, resourceId: id } = action;
    await appendBalanceTransaction(transaction, {
      ...getTransactionColumns(action),
      id,
      kind: 'adjustment',
      amount,
      reason,
    });
    await auditMemberAction(action, {
      action: 'member.balanceAdjusted',
      oldValues: { balance: member.balance },
      newValues: { balance: member.balance + amount },
      reason,
    });
  });
}
