import type { AppContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { hashMemberPin, isMemberPinCorrect } from '../../domain/memberPin.js';
import type { MemberCaller } from '../../http/callers.js';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.js';
import { updateMember } from '../members/members.repository.js';
import { publishMemberChange } from '../members/publishMemberChange.js';
import { updateMemberDevice } from './memberDevices.repository.js';
import { lockMemberCaller, requireVerifiedDevice } from './memberSession.js';

const ATTEMPT_RATE_LIMITS: RateLimit[] = [
  { name: 'memberPinAttemptsPerMember', maxRequestCount: 5, windowSeconds: 900 },
  { name: 'dailyMemberPinAttemptsPerMember', maxRequestCount: 10, windowSeconds: 86_400 },
];

// Bounds the CPU time that one member can spend on hashing.
const CHANGE_RATE_LIMIT: RateLimit = { name: 'memberPinChangesPerMember', maxRequestCount: 10, windowSeconds: 3600 };

export async function setMemberPin(context: AppContext, caller: MemberCaller, memberPin: string): Promise<void> {
  requireVerifiedDevice(caller);
  await consumeRateLimit(context, CHANGE_RATE_LIMIT, caller.member.id);
  const memberPinHash = await hashMemberPin(memberPin);
  await runTransaction(context.database, async (transaction) => {
    const { member } = await lockMemberCaller(transaction, caller);
    await updateMember(transaction, member.storeId, member.id, { memberPinHash });
    publishMemberChange(context, transaction, member);
  });
}

export async function verifyDeviceByPin(context: AppContext, caller: MemberCaller, memberPin: string): Promise<void> {
  const { id: memberId, memberPinHash } = caller.member;
  if (memberPinHash === null) {
    throw new DomainError('MEMBER_PIN_INVALID', 'member has no memberPin');
  }
  for (const limit of ATTEMPT_RATE_LIMITS) {
    // All of the member's devices share the count, and a new memberPin restarts it.
    await consumeRateLimit(context, limit, `${memberId}:${memberPinHash}`);
  }
  if (!(await isMemberPinCorrect(memberPin, memberPinHash))) {
    throw new DomainError('MEMBER_PIN_INVALID', 'memberPin is incorrect');
  }
  await runTransaction(context.database, async (transaction) => {
    const { member, device } = await lockMemberCaller(transaction, caller);
    if (member.memberPinHash !== memberPinHash) {
      throw new DomainError('MEMBER_PIN_INVALID', 'memberPin changed during the request');
    }
    await updateMemberDevice(transaction, device.id, { verified: true });
  });
}
