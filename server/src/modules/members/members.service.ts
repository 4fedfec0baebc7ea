import type { AppContext } from '../../context.js';
import { isUniqueViolation } from '../../database/queryHelpers.js';
import type { MemberRow } from '../../database/schema/index.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import type { AuditValues } from '../../domain/audit.js';
import { getBusinessDate } from '../../domain/calendar.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { Language } from '../../domain/languages.js';
import { calculateBonusBalance, hasTopUp } from '../../domain/memberBalance.js';
import { getVisiblePhone, normalizePhone } from '../../domain/phone.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { recordAudit } from '../audit/recordAudit.js';
import { issueJoinCoupon } from '../automations/issueJoinCoupon.js';
import { excludeFromImports } from '../imports/memberFingerprints.js';
import { countVerifiedDevices, deleteMemberDevices } from '../memberAccount/memberDevices.repository.js';
import { listAllBalanceTransactions } from './memberHistory.repository.js';
import { toMemberSummary } from './members.mappers.js';
import * as membersRepository from './members.repository.js';
import type { MemberDetail, MemberInput, MemberUpdate } from './members.schemas.js';
import { publishMemberChange } from './publishMemberChange.js';

const PROFILE_FIELDS = ['name', 'phone', 'birthday', 'notificationsEnabled'] as const;

type ProfileField = (typeof PROFILE_FIELDS)[number];

/** The phone is masked, because reading the audit log does not require members.view. */
function toAuditValues(member: MemberRow, fields: readonly ProfileField[]): AuditValues {
  const maskedMember = { ...member, phone: getVisiblePhone(member.phone, []) };
  return Object.fromEntries(fields.map((field) => [field, maskedMember[field]]));
}

function createPhoneInUseError(): DomainError {
  return new DomainError('PHONE_IN_USE', 'phone belongs to another member of the store');
}

export async function getMemberDetail(
  { database }: AppContext,
  { store, role }: StaffCaller,
  memberId: string,
): Promise<MemberDetail> {
  const member = await membersRepository.getMember(database, store.id, memberId);
  const [balanceTransactions, verifiedDeviceCount] = await Promise.all([
    listAllBalanceTransactions(database, memberId),
    countVerifiedDevices(database, memberId),
  ]);
  return {
    ...toMemberSummary(member, role.permissions),
    birthday: member.birthday,
    notificationsEnabled: member.notificationsEnabled,
    source: member.source,
    registeredAt: member.registeredAt,
    bonusBalance: calculateBonusBalance(balanceTransactions),
    hasToppedUp: hasTopUp(balanceTransactions),
    hasMemberPin: member.memberPinHash !== null,
    verifiedDeviceCount,
  };
}

export async function createMember(
  context: AppContext,
  caller: StaffCaller,
  input: MemberInput,
  language: Language,
  idempotencyScope: IdempotencyScope,
): Promise<MemberDetail> {
  const { store } = caller;
  const memberId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    const now = context.clock.now();
    const member = await membersRepository.insertMemberIfAbsent(transaction, {
      ...input,
      id,
      storeId: store.id,
      phone: normalizePhone(input.phone, store.countryCode),
      language,
      source: 'staff',
      registeredAt: now,
      registeredBusinessDate: getBusinessDate(now, store),
    });
    if (!member) {
      throw createPhoneInUseError();
    }
    await issueJoinCoupon(context, transaction, store, id);
    await recordAudit(context, transaction, caller, {
      action: 'member.created',
      targetId: id,
      newValues: toAuditValues(member, PROFILE_FIELDS),
    });
  });
  return getMemberDetail(context, caller, memberId);
}

async function saveProfile(transaction: Transaction, member: MemberRow, values: MemberUpdate): Promise<MemberRow> {
  try {
    return await membersRepository.updateMember(transaction, member.storeId, member.id, values);
  } catch (error) {
    throw isUniqueViolation(error, 'members_phone_unique') ? createPhoneInUseError() : error;
  }
}

export async function updateMember(
  context: AppContext,
  caller: StaffCaller,
  memberId: string,
  input: MemberUpdate,
): Promise<MemberDetail> {
  const { store } = caller;
  await runTransaction(context.database, async (transaction) => {
    const member = await membersRepository.lockMember(transaction, store.id, memberId);
    const phone = input.phone === undefined ? member.phone : normalizePhone(input.phone, store.countryCode);
    const updatedMember = await saveProfile(transaction, member, { ...input, phone });
    const changedFields = PROFILE_FIELDS.filter((field) => updatedMember[field] !== member[field]);
    if (changedFields.length === 0) {
      return;
    }
    if (changedFields.includes('phone')) {
      await excludeFromImports(transaction, member);
      await deleteMemberDevices(transaction, memberId);
    }
    await recordAudit(context, transaction, caller, {
      action: 'member.updated',
      targetId: memberId,
      oldValues: toAuditValues(member, changedFields),
      newValues: toAuditValues(updatedMember, changedFields),
    });
    publishMemberChange(context, transaction, member);
  });
  return getMemberDetail(context, caller, memberId);
}
