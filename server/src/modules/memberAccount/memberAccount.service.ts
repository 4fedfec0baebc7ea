import type { AppContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { canAccessRewards } from '../../domain/memberAccess.js';
import type { MemberCaller } from '../../http/callers.js';
import { toPage, type Page } from '../../http/pagination.js';
import { deleteLockedMember } from '../members/deleteMember.js';
import { lockMemberRecords } from '../members/memberAnonymization.repository.js';
import { listBalanceTransactionPage, listPointTransactionPage } from '../members/memberHistory.repository.js';
import { updateMember } from '../members/members.repository.js';
import type {
  AccountBalanceTransaction,
  AccountPointTransaction,
  AccountUpdate,
  MemberAccount,
} from './memberAccount.schemas.js';
import { deleteMemberDevice } from './memberDevices.repository.js';
import { lockMemberCaller, requireVerifiedDevice } from './memberSession.js';

type AccountTransaction<Kind> = Omit<AccountPointTransaction, 'kind'> & { kind: Kind };

/** Omits the reason and the staff member's name, which are internal to the store. */
function toAccountTransaction<Kind>({
  id,
  kind,
  amount,
  createdAt,
}: AccountTransaction<Kind>): AccountTransaction<Kind> {
  return { id, kind, amount, createdAt };
}

export function getMemberAccount(caller: MemberCaller): MemberAccount {
  const { member, device } = caller;
  const { name, balance, birthday, language, registeredAt } = member;
  const privateFields = device.verified
    ? { name, balance, birthday, language, registeredAt }
    : { name: device.typedName, balance: null, birthday: null, language: null, registeredAt: null };
  return {
    ...privateFields,
    isVerified: device.verified,
    phone: member.phone,
    notificationsEnabled: member.notificationsEnabled,
    hasMemberPin: member.memberPinHash !== null,
    points: canAccessRewards(caller) ? member.points : null,
  };
}

/** An unverified device may change notificationsEnabled only. */
export async function updateMemberAccount(
  context: AppContext,
  caller: MemberCaller,
  input: AccountUpdate,
): Promise<MemberAccount> {
  if (Object.keys(input).some((field) => field !== 'notificationsEnabled')) {
    requireVerifiedDevice(caller);
  }
  const member = await updateMember(context.database, caller.store.id, caller.member.id, input);
  return getMemberAccount({ ...caller, member });
}

/** Needs a verified device even where the points are visible, because the entries reveal earlier orders. */
export async function listAccountPointTransactions(
  context: AppContext,
  caller: MemberCaller,
  offset: number,
): Promise<Page<AccountPointTransaction>> {
  requireVerifiedDevice(caller);
  const entries = await listPointTransactionPage(context.database, caller.member.id, offset);
  return toPage(entries.map(toAccountTransaction), offset);
}

export async function listAccountBalanceTransactions(
  context: AppContext,
  caller: MemberCaller,
  offset: number,
): Promise<Page<AccountBalanceTransaction>> {
  requireVerifiedDevice(caller);
  const entries = await listBalanceTransactionPage(context.database, caller.member.id, offset);
  return toPage(entries.map(toAccountTransaction), offset);
}

export function signOutMember(context: AppContext, { device }: MemberCaller): Promise<void> {
  return deleteMemberDevice(context.database, device.id);
}

export async function deleteMemberAccount(context: AppContext, caller: MemberCaller): Promise<void> {
  requireVerifiedDevice(caller);
  await runTransaction(context.database, async (transaction) => {
    await lockMemberRecords(transaction, caller.store.id, caller.member.id);
    const { member } = await lockMemberCaller(transaction, caller);
    await deleteLockedMember(context, transaction, member);
  });
}
