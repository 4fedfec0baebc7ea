import type { AppContext } from '../../context.js';
import { AUDIT_ACTIONS } from '../../domain/audit.js';
import type { StaffCaller } from '../../http/callers.js';
import { toPage, type Page } from '../../http/pagination.js';
import * as auditRepository from './audit.repository.js';
import type { AuditEntry, AuditQuery, AuditTopic } from './audit.schemas.js';

const ACTION_PREFIXES: Record<AuditTopic, string[]> = {
  money: ['dayClosing.', 'ledgerEntry.', 'order.', 'member.balance', 'member.top'],
  members: ['member.', 'store.membersImported'],
  staff: ['invite.', 'role.', 'staff.'],
  settings: ['diningTable.', 'store.displayTokenReplaced', 'store.menuImported', 'store.updated'],
};

export async function listAuditEntries(
  context: AppContext,
  { store }: StaffCaller,
  { topic, offset }: AuditQuery,
): Promise<Page<AuditEntry>> {
  const actions = AUDIT_ACTIONS.filter(
    (action) => !topic || ACTION_PREFIXES[topic].some((prefix) => action.startsWith(prefix)),
  );
  const entries = await auditRepository.listAuditEntries(context.database, store.id, actions, offset);
  return toPage(entries, offset);
}
