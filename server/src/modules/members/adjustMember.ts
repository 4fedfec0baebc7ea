import type { AppContext } from '../../context.js';
import type { StaffCaller } from '../../http/callers.js';
import type { IdempotencyScope } from '../../http/idempotency.js';
import { auditMemberAction, getTransactionColumns, runMemberAction } from './memberAction.js';
import type { MemberDetail } from './members.schemas.js';
import { appendBalanceTransaction, appendPointTransaction } from './memberTransactions.repository.js';
import type { AdjustmentInput } from './memberTransactions.schemas.js';

const ADJUSTABLE_FIELDS = {
  points: { appendTransaction: appendPointTransaction, auditAction: 'member.pointsAdjusted' },
  balance: { appendTransaction: appendBalanceTransaction, auditAction: 'member.balanceAdjusted' },
} as const;

export function adjustMember(
  context: AppContext,
  caller: StaffCaller,
  memberId: string,
  { field, amount, reason }: AdjustmentInput & { field: keyof typeof ADJUSTABLE_FIELDS },
  idempotencyScope: IdempotencyScope,
): Promise<MemberDetail> {
  const { appendTransaction, auditAction } = ADJUSTABLE_FIELDS[field];
  return runMemberAction(context, caller, memberId, idempotencyScope, async (action) => {
    const { transaction, member, resourceId: id } = action;
    await appendTransaction(transaction, { ...getTransactionColumns(action), id, kind: 'adjustment', amount, reason });
    await auditMemberAction(action, {
      action: auditAction,
      oldValues: { [field]: member[field] },
      newValues: { [field]: member[field] + amount },
      reason,
    });
  });
}
