import type { AppContext } from '../../context.js';
import type { MemberRow } from '../../database/schema/index.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { ResourceTag } from '../../domain/resourceTags.js';
import type { StaffCaller } from '../../http/callers.js';
import { recordAudit } from '../audit/recordAudit.js';
import { excludeFromImports } from '../imports/memberFingerprints.js';
import { anonymizeMember, countOpenOrders, lockMemberRecords } from './memberAnonymization.repository.js';
import { lockMember } from './members.repository.js';
import { publishMemberChange } from './publishMemberChange.js';

export const MEMBER_DELETION_TAGS: ResourceTag[] = [
  'Members',
  'Orders',
  'Reservations',
  'Marketing',
  'Ledger',
  'Audit',
];

/** The caller has run lockMemberRecords and then locked `member`. */
export async function deleteLockedMember(
  context: AppContext,
  transaction: Transaction,
  member: MemberRow,
): Promise<void> {
  if (member.balance > 0) {
    throw new DomainError('MEMBER_HAS_BALANCE', `member ${member.id} has balance ${member.balance}`);
  }
  const openOrderCount = await countOpenOrders(transaction, member.id);
  if (openOrderCount > 0) {
    throw new DomainError('MEMBER_HAS_OPEN_ORDERS', `member ${member.id} has ${openOrderCount} open or unpaid orders`);
  }
  await excludeFromImports(transaction, member);
  await anonymizeMember(transaction, member, context.clock.now());
  publishMemberChange(context, transaction, member);
}

export function deleteMember(context: AppContext, caller: StaffCaller, memberId: string): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await lockMemberRecords(transaction, caller.store.id, memberId);
    await deleteLockedMember(context, transaction, await lockMember(transaction, caller.store.id, memberId));
    await recordAudit(context, transaction, caller, { action: 'member.deleted', targetId: memberId });
  });
}
