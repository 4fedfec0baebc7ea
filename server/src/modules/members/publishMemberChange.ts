import type { AppContext } from '../../context.js';
import type { MemberRow } from '../../database/schema/index.js';
import type { Transaction } from '../../database/transaction.js';
import { publishChange } from '../changes/publishChange.js';

/** Tells the member's devices to refetch their account once `transaction` commits. */
export function publishMemberChange(context: AppContext, transaction: Transaction, member: MemberRow): void {
  transaction.afterCommit(() =>
    publishChange(context, {
      storeId: member.storeId,
      memberId: member.id,
      // Verification and the memberPin decide how much of each resource a device may read.
      tags: ['Members', 'Orders', 'Reservations', 'Marketing', 'Notifications'],
    }),
  );
}
