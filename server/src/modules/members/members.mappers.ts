import type { MemberRow } from '../../database/schema/index.js';
import type { Permission } from '../../domain/permissions.js';
import { getVisiblePhone } from '../../domain/phone.js';
import type { MemberSummary } from './members.schemas.js';

export function toMemberSummary(
  member: Pick<MemberRow, keyof MemberSummary>,
  permissions: Permission[],
): MemberSummary {
  const { id, name, phone, points, balance, lastVisitAt } = member;
  return { id, name, phone: getVisiblePhone(phone, permissions), points, balance, lastVisitAt };
}
