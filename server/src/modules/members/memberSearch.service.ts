import type { AppContext } from '../../context.js';
import { getBusinessDate, getWeekStart } from '../../domain/calendar.js';
import { DomainError, requireFound } from '../../domain/errors/DomainError.js';
import { normalizePhone } from '../../domain/phone.js';
import { listPhoneFragments } from '../../domain/phoneSearch.js';
import type { StaffCaller } from '../../http/callers.js';
import { toPage, type Page } from '../../http/pagination.js';
import { findMemberDeviceByCode } from '../memberAccount/memberDevices.repository.js';
import { toMemberSummary } from './members.mappers.js';
import { findMemberByPhone, getMember } from './members.repository.js';
import type { MemberLookupInput, MemberSearchQuery, MemberSummary, MemberTotals } from './members.schemas.js';
import { searchMembersByName, searchMembersByPhone, sumMemberTotals } from './memberSearch.repository.js';

export async function searchMembers(
  { database }: AppContext,
  { store }: StaffCaller,
  { text, offset }: MemberSearchQuery,
): Promise<Page<MemberSummary>> {
  const phoneFragments = listPhoneFragments(text, store.countryCode);
  const members =
    phoneFragments.length > 0
      ? await searchMembersByPhone(database, store.id, phoneFragments, offset)
      : await searchMembersByName(database, store.id, text.match(/\S+/g) ?? [], offset);
  return toPage(members, offset);
}

export function getMemberTotals(context: AppContext, { store }: StaffCaller): Promise<MemberTotals> {
  const businessDate = getBusinessDate(context.clock.now(), store);
  return sumMemberTotals(context.database, store.id, getWeekStart(businessDate));
}

export async function lookUpMember(
  { database, clock }: AppContext,
  { store, role }: StaffCaller,
  input: MemberLookupInput,
): Promise<MemberSummary> {
  if ('phone' in input) {
    const member = await findMemberByPhone(database, store.id, normalizePhone(input.phone, store.countryCode));
    return toMemberSummary(requireFound(member, 'member with the given phone in store', store.id), role.permissions);
  }
  const device = await findMemberDeviceByCode(database, store.id, input.memberCode, clock.now());
  if (!device) {
    throw new DomainError('MEMBER_CODE_INVALID', 'memberCode is unknown or expired');
  }
  return toMemberSummary(await getMember(database, store.id, device.memberId), role.permissions);
}
