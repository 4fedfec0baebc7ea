import type { Transaction } from '../../database/transaction.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { MemberCaller } from '../../http/callers.js';
import { lockMember } from '../members/members.repository.js';
import { findMemberDevice } from './memberDevices.repository.js';

export function requireVerifiedDevice({ device }: MemberCaller): void {
  if (!device.verified) {
    throw new DomainError('DEVICE_NOT_VERIFIED', `device ${device.id} is not verified`);
  }
}

/** Locks the member and reads `caller` again, so that a device signed out during its request changes nothing. */
export async function lockMemberCaller(transaction: Transaction, caller: MemberCaller): Promise<MemberCaller> {
  const member = await lockMember(transaction, caller.store.id, caller.member.id);
  const device = await findMemberDevice(transaction, caller.device.id);
  if (!device) {
    throw new DomainError('UNAUTHENTICATED', `device ${caller.device.id} is signed out`);
  }
  return { store: caller.store, member, device };
}
