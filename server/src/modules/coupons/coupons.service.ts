import type { AppContext } from '../../context.js';
import type { StoreRow } from '../../database/schema/index.js';
import { canAccessRewards } from '../../domain/memberAccess.js';
import type { MemberCaller, StaffCaller } from '../../http/callers.js';
import { getMember } from '../members/members.repository.js';
import { toCoupon } from './coupons.mappers.js';
import * as couponsRepository from './coupons.repository.js';
import type { Coupon } from './coupons.schemas.js';

async function listCoupons(context: AppContext, store: StoreRow, memberId: string): Promise<Coupon[]> {
  const now = context.clock.now();
  const coupons = await couponsRepository.listCoupons(context.database, memberId, now);
  return coupons.map((coupon) => toCoupon(coupon, store, now));
}

export async function listMemberCoupons(context: AppContext, caller: MemberCaller): Promise<Coupon[]> {
  return canAccessRewards(caller) ? listCoupons(context, caller.store, caller.member.id) : [];
}

export async function listCouponsOfMember(
  context: AppContext,
  { store }: StaffCaller,
  memberId: string,
): Promise<Coupon[]> {
  const member = await getMember(context.database, store.id, memberId);
  return listCoupons(context, store, member.id);
}
