import type { AppContext } from '../../context.js';
import type { StoreRow } from '../../database/schema/index.js';
import { calculatePoints } from '../../domain/money.js';
import type { MemberCaller, StaffCaller } from '../../http/callers.js';
import { getMember } from '../members/members.repository.js';
import { getStoreBySlug } from '../stores/stores.repository.js';
import type { Quote, QuoteInput } from './checkout.schemas.js';
import { priceOrder, requireCouponAccess } from './priceOrder.js';

async function getQuote(context: AppContext, store: StoreRow, input: QuoteInput): Promise<Quote> {
  const { totals, delivery } = await priceOrder(context.database, store, input, context.clock.now());
  return { ...totals, points: calculatePoints(totals.total, store.currencyDigits), delivery };
}

export async function quoteGuestOrder(context: AppContext, storeSlug: string, input: QuoteInput): Promise<Quote> {
  return getQuote(context, await getStoreBySlug(context.database, storeSlug), input);
}

export async function quoteMemberOrder(context: AppContext, caller: MemberCaller, input: QuoteInput): Promise<Quote> {
  requireCouponAccess(caller, input.couponId);
  return getQuote(context, caller.store, { ...input, memberId: caller.member.id });
}

export async function quoteManualOrder(context: AppContext, { store }: StaffCaller, input: QuoteInput): Promise<Quote> {
  const member = input.memberId === undefined ? undefined : await getMember(context.database, store.id, input.memberId);
  return getQuote(context, store, { ...input, memberId: member?.id });
}
