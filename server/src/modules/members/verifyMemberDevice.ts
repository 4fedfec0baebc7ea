import type { AppContext } from '../../context.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { StaffCaller } from '../../http/callers.js';
import type { IdempotencyScope } from '../../http/idempotency.js';
import {
  findMemberDeviceByCode,
  signOutOtherDevices,
  updateMemberDevice,
} from '../memberAccount/memberDevices.repository.js';
import { auditMemberAction, runMemberAction, type MemberAction } from './memberAction.js';
import type { MemberDetail } from './members.schemas.js';

/** Makes the device that shows `memberCode` the member's only device, verified, and clears the memberPin. */
export async function applyDeviceVerification(action: MemberAction, memberCode: string): Promise<void> {
  const { transaction, member, now } = action;
  const device = await findMemberDeviceByCode(transaction, member.storeId, memberCode, now);
  if (device?.memberId !== member.id) {
    throw new DomainError('MEMBER_CODE_INVALID', `memberCode is unknown, expired or not a code of member ${member.id}`);
  }
  await signOutOtherDevices(transaction, device);
  await updateMemberDevice(transaction, device.id, { verified: true });
  await auditMemberAction(action, { action: 'member.deviceVerified' });
}

export function verifyMemberDevice(
  context: AppContext,
  caller: StaffCaller,
  memberId: string,
  memberCode: string,
  idempotencyScope: IdempotencyScope,
): Promise<MemberDetail> {
  return runMemberAction(context, caller, memberId, idempotencyScope, (action) =>
    applyDeviceVerification(action, memberCode),
  );
}
