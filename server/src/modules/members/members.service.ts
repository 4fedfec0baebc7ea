import type { AppContext } from '../../context.js';
import type { StaffCaller } from '../../http/callers.js';
import { toPage, type Page } from '../../http/pagination.js';
import { toMemberSummary } from './members.mappers.js';
import * as membersRepository from './members.repository.js';
import type { MemberSummary } from './members.schemas.js';

export async function searchMembers(
  context: AppContext,
  { store, role }: StaffCaller,
  offset: number,
): Promise<Page<MemberSummary>> {
  const members = await membersRepository.listMembers(context.database, store.id, offset);
  return toPage(
    members.map((member) => toMemberSummary(member, role.permissions)),
    offset,
  );
}

export async function getMember(
  context: AppContext,
  { store, role }: StaffCaller,
  memberId: string,
): Promise<MemberSummary> {
  return toMemberSummary(await membersRepository.getMember(context.database, store.id, memberId), role.permissions);
}
