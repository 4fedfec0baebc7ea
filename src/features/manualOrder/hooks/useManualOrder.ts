import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isFinalRefusal } from '@/common/api/requestError';
import {
  staffApi,
  useCreateManualOrderMutation,
  useQuoteManualOrderQuery,
  type OrderDetail,
  type Quote,
} from '@/common/api/staffApi.generated';
import { playHaptic, showErrorToast } from '@/src/components/feedback/toast';
import { createPhoneSchema } from '@/src/components/form/validation';
import { useMembership } from '@/src/hooks/useMembership';
import { usePolling } from '@/src/hooks/usePolling';
import { revealFirstError } from '@/src/hooks/useScrollToFirstError';
import { useSubmit } from '@/src/hooks/useSubmit';
import { useAppDispatch } from '@/src/state/reduxStore';
import { EMPTY_DRAFT, toOrderBody, toQuoteBody, type OrderDraft } from '../utils/orderDraft';

export type PaymentTiming = 'now' | 'later';

interface SubmitAttempt {
  quote: Quote;
  paymentTiming: PaymentTiming;
}

interface DeliveryErrors {
  address?: string;
  phone?: string;
}

export interface ManualOrder {
  draft: OrderDraft;
  /** The latest totals. They belong to an earlier draft while `isQuoteCurrent` is false. */
  quote: Quote | undefined;
  isQuoteCurrent: boolean;
  quoteError: unknown;
  deliveryErrors: DeliveryErrors;
  /** The submit whose outcome is not known yet. The draft is read-only until it is. */
  pendingAttempt: SubmitAttempt | null;
  isSubmitting: boolean;
  updateDraft(changes: Partial<OrderDraft>): void;
  clearDraft(): void;
  submitOrder(paymentTiming: PaymentTiming): void;
}

function useDeliveryErrors({ mode, deliveryAddress, deliveryPhone }: OrderDraft): DeliveryErrors {
  const { t } = useTranslation();
  const { countryCode } = useMembership().store;
  if (mode !== 'delivery') {
    return {};
  }
  const isPhoneValid = createPhoneSchema(countryCode, { isOptional: true }).isValidSync(deliveryPhone);
  return {
    address: deliveryAddress.trim() ? undefined : t('common.validation.required'),
    phone: isPhoneValid ? undefined : t('common.validation.phone'),
  };
}

export function useManualOrder(onCreated: (order: OrderDetail, paymentTiming: PaymentTiming) => void): ManualOrder {
  const dispatch = useAppDispatch();
  const [createManualOrder] = useCreateManualOrderMutation();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [pendingAttempt, setPendingAttempt] = useState<SubmitAttempt | null>(null);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const deliveryErrors = useDeliveryErrors(draft);
  const hasLines = draft.lines.length > 0;
  const quoteQuery = useQuoteManualOrderQuery(hasLines ? { body: toQuoteBody(draft) } : skipToken, usePolling());

  // A retry must repeat the first attempt's body, so later quotes are ignored until the outcome is known.
  const quoteError = hasLines && !pendingAttempt ? quoteQuery.error : undefined;
  const quote = pendingAttempt?.quote ?? (hasLines && !quoteError ? quoteQuery.data : undefined);
  const isQuoteCurrent = quote !== undefined && (pendingAttempt !== null || quoteQuery.currentData !== undefined);

  function clearDraft(): void {
    setAreErrorsVisible(false);
    setDraft(EMPTY_DRAFT);
  }

  const submission = useSubmit(
    async (idempotencyHeader, attempt: SubmitAttempt) => {
      setPendingAttempt(attempt);
      const order = await createManualOrder({
        ...idempotencyHeader,
        body: toOrderBody(draft, attempt.quote.total),
      }).unwrap();
      setPendingAttempt(null);
      clearDraft();
      onCreated(order, attempt.paymentTiming);
    },
    (error) => {
      if (isFinalRefusal(error)) {
        showErrorToast(error);
        setPendingAttempt(null);
        // The refetched quote carries the new total, or names the refused lines or coupon.
        dispatch(staffApi.util.invalidateTags(['Menu', 'Marketing', 'DiningTables']));
      } else {
        playHaptic('warning');
      }
    },
  );

  function updateDraft(changes: Partial<OrderDraft>): void {
    if (!pendingAttempt) {
      setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
    }
  }

  function submitOrder(paymentTiming: PaymentTiming): void {
    Keyboard.dismiss();
    setAreErrorsVisible(true);
    if (deliveryErrors.address ?? deliveryErrors.phone) {
      playHaptic('error');
      revealFirstError();
    } else if (quote && isQuoteCurrent) {
      void submission.submit({ quote, paymentTiming });
    }
  }

  return {
    draft,
    quote,
    isQuoteCurrent,
    quoteError,
    deliveryErrors: areErrorsVisible ? deliveryErrors : {},
    pendingAttempt,
    isSubmitting: submission.isSubmitting,
    updateDraft,
    clearDraft,
    submitOrder,
  };
}
