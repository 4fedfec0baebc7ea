/** Each action is `<type of the target record>.<event>`. */
export const AUDIT_ACTIONS = [
  'dayClosing.created',
  'diningTable.tokenReplaced',
  'invite.created',
  'invite.revoked',
  'ledgerEntry.created',
  'ledgerEntry.deleted',
  'ledgerEntry.updated',
  'member.balanceAdjusted',
  'member.balancePaidOut',
  'member.created',
  'member.deleted',
  'member.deviceVerified',
  'member.pointsAdjusted',
  'member.topUpVoided',
  'member.toppedUp',
  'member.updated',
  'order.identityConfirmed',
  'order.refunded',
  'order.writtenOff',
  'role.created',
  'role.deleted',
  'role.updated',
  'staff.joined',
  'staff.updated',
  'store.displayTokenReplaced',
  'store.membersImported',
  'store.menuImported',
  'store.updated',
] as const;

export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** Field values by field name. Amounts are in minor units. */
export type AuditValues = Record<string, string | number | boolean | string[] | null>;
