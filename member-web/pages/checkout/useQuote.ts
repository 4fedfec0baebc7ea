import { skipToken } from '@reduxjs/toolkit/query';
import {
  useQuoteGuestOrderQuery,
  useQuoteMemberOrderQuery,
  type Quote,
  type QuoteGuestOrderApiArg,
} from '@/common/api/memberApi.generated';
import { isFinalRefusal } from '@/common/api/requestError';
import { POLLING_OPTIONS } from '../../hooks/pollingOptions';
import { storeSlug } from '../../state/storage';

export interface QuoteState {
  /** The quote for exactly the current cart. Submit needs it. */
  currentQuote: Quote | undefined;
  /** The previous quote while the next one loads, so that the totals do not flicker. */
  displayedQuote: Quote | undefined;
  /** The selected coupon, unless the server refuses it for this cart. */
  appliedCouponId: string | undefined;
  couponRefusal: unknown;
  error: unknown;
  refetch(): unknown;
}

/** Prices the cart with and without the coupon, so a refused coupon still leaves a total. */
export function useQuote(body: QuoteGuestOrderApiArg['body'], couponId: string | null): QuoteState {
  const hasLines = body.lines.length > 0;
  const baseQuery = useQuoteGuestOrderQuery(hasLines ? { storeSlug, body } : skipToken, POLLING_OPTIONS);
  const couponQuery = useQuoteMemberOrderQuery(
    hasLines && couponId !== null ? { body: { ...body, couponId } } : skipToken,
    POLLING_OPTIONS,
  );

  const isCouponRefused = isFinalRefusal(couponQuery.error) && !isFinalRefusal(baseQuery.error);
  const isCouponApplied = hasLines && couponId !== null && !isCouponRefused;
  const query = isCouponApplied ? couponQuery : baseQuery;
  const hasQuote = hasLines && !isFinalRefusal(query.error);
  const previousQuote = query.error ? undefined : (query.data ?? baseQuery.data);
  return {
    currentQuote: hasQuote ? query.currentData : undefined,
    displayedQuote: hasQuote ? (query.currentData ?? previousQuote) : undefined,
    appliedCouponId: isCouponApplied ? couponId : undefined,
    couponRefusal: isCouponRefused ? couponQuery.error : undefined,
    error: query.error,
    refetch: query.refetch,
  };
}
