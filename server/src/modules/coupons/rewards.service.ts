import type { AppContext } from '../../context.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { canAccessRewards } from '../../domain/memberAccess.js';
import type { MemberCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { appendPointTransaction } from '../members/memberTransactions.repository.js';
import { notifyMember } from '../notifications/notifyMembers.js';
import { toCoupon, toCouponValues, toIssuedContent } from './coupons.mappers.js';
import { getCouponById, insertCouponIfAbsent } from './coupons.repository.js';
import type { Coupon, RewardCatalog } from './coupons.schemas.js';
import { getTemplate, listRewards } from './couponTemplates.repository.js';

function getRedemptionAccess({ device, member }: MemberCaller): RewardCatalog['redemptionAccess'] {
  if (!device.verified) {
    return 'device_not_verified';
  }
  return member.memberPinHash === null ? 'member_pin_required' : 'allowed';
}

function requireRedemptionAccess(caller: MemberCaller): void {
  const access = getRedemptionAccess(caller);
  if (access === 'device_not_verified') {
    throw new DomainError('DEVICE_NOT_VERIFIED', `device ${caller.device.id} must be verified to redeem points`);
  }
  if (access === 'member_pin_required') {
    throw new DomainError('REWARD_REQUIRES_MEMBER_PIN', `member ${caller.member.id} has no memberPin`);
  }
}

export async function getRewardCatalog(context: AppContext, caller: MemberCaller): Promise<RewardCatalog> {
  return {
    points: canAccessRewards(caller) ? caller.member.points : null,
    redemptionAccess: getRedemptionAccess(caller),
    rewards: await listRewards(context.database, caller.store.id),
  };
}

export async function redeemReward(
  context: AppContext,
  caller: MemberCaller,
  couponTemplateId: string,
  expectedPointsCost: number,
  idempotencyScope: IdempotencyScope,
): Promise<Coupon> {
  requireRedemptionAccess(caller);
  const { store, member } = caller;
  const now = context.clock.now();
  const couponId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    const template = await getTemplate(transaction, store.id, couponTemplateId);
    const { pointsCost } = template;
    if (pointsCost === null) {
      throw new DomainError('NOT_FOUND', `couponTemplate ${couponTemplateId} has no pointsCost`);
    }
    if (pointsCost !== expectedPointsCost) {
      throw new DomainError(
        'REWARD_COST_CHANGED',
        `pointsCost ${pointsCost} differs from expectedPointsCost ${expectedPointsCost}`,
        { pointsCost },
      );
    }
    await appendPointTransaction(transaction, {
      storeId: store.id,
      memberId: member.id,
      kind: 'reward',
      amount: -pointsCost,
      reason: template.title,
      createdAt: now,
    });
    const values = toCouponValues(template, store, now);
    await insertCouponIfAbsent(transaction, { ...values, id, memberId: member.id });
    await notifyMember(context, transaction, store, {
      memberId: member.id,
      memberDeviceId: null,
      content: toIssuedContent(values),
    });
  });
  return toCoupon(await getCouponById(context.database, couponId), store, now);
}
