import type { AppContext } from '../../context.js';
import type { MemberRow } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { recordAudit, type AuditRecord } from '../audit/recordAudit.js';
import { lockMember } from './members.repository.js';
import type { MemberDetail } from './members.schemas.js';
import { getMemberDetail } from './members.service.js';
import { publishMemberChange } from './publishMemberChange.js';

/** One change by a staff member to a member whose row is locked. */
export interface MemberAction {
  context: AppContext;
  transaction: Transaction;
  caller: StaffCaller;
  /** The row before the change. */
  member: MemberRow;
  /** The id for the record that the action creates. */
  resourceId: string;
  now: Date;
}

/** Runs `operation` at most once per idempotency key, and returns the member after it. */
export async function runMemberAction(
  context: AppContext,
  caller: StaffCaller,
  memberId: string,
  idempotencyScope: IdempotencyScope,
  operation: (action: MemberAction) => Promise<void>,
): Promise<MemberDetail> {
  await runIdempotent(context, idempotencyScope, async (transaction, resourceId) => {
    const member = await lockMember(transaction, caller.store.id, memberId);
    await operation({ context, transaction, caller, member, resourceId, now: context.clock.now() });
    publishMemberChange(context, transaction, member);
  });
  return getMemberDetail(context, caller, memberId);
}

/** The columns that the action's point and balance transactions share. */
export function getTransactionColumns({ caller, member, now }: MemberAction): {
  storeId: string;
  memberId: string;
  staffId: string;
  createdAt: Date;
} {
  return { storeId: member.storeId, memberId: member.id, staffId: caller.staff.id, createdAt: now };
}

export function auditMemberAction(action: MemberAction, record: Omit<AuditRecord, 'targetId'>): Promise<void> {
  return recordAudit(action.context, action.transaction, action.caller, { ...record, targetId: action.member.id });
}
