import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';
import { useCreateOrderMutation, useGetOrderSubmissionQuery } from '@/common/api/memberApi.generated';
import { startSubmit, type OrderBody } from '../../state/cartSlice';
import { generateId } from '../../state/generateId';
import { useAppDispatch, useAppSelector } from '../../state/reduxStore';

export interface OrderSubmission {
  submitOrder(body: OrderBody): void;
  isSubmitting: boolean;
  /** The failure of the latest attempt, until the member changes the order. */
  error: unknown;
}

/** Sends the order and, after a submit without a response, polls for its outcome. cartSlice handles both results. */
export function useOrderSubmission(): OrderSubmission {
  const dispatch = useAppDispatch();
  const { lines, couponId, idempotencyKey, unansweredOrder } = useAppSelector((state) => state.cart);
  const checkout = useAppSelector((state) => state.checkout);
  // The fixed key keeps `isLoading` true if the member leaves the page and returns during the request.
  const [createOrder, { isLoading, error }] = useCreateOrderMutation({ fixedCacheKey: 'checkout' });
  const serializedInput = JSON.stringify([lines, couponId, checkout]);
  const [submittedInput, setSubmittedInput] = useState<string>();

  useGetOrderSubmissionQuery(unansweredOrder && idempotencyKey && !isLoading ? { idempotencyKey } : skipToken, {
    pollingInterval: POLLING_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });

  return {
    submitOrder(body) {
      const request = { 'Idempotency-Key': idempotencyKey ?? generateId(), body };
      setSubmittedInput(serializedInput);
      dispatch(startSubmit(request));
      void createOrder(request);
    },
    isSubmitting: isLoading,
    error: submittedInput === serializedInput ? error : undefined,
  };
}
