import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, isFinalRefusal, type RequestErrorCode } from '@/common/api/requestError';
import { staffApi } from '@/common/api/staffApi.generated';
import { Button, type ButtonProps } from '@/src/components/Button';
import { Banner } from '@/src/components/feedback/Banner';
import { FieldError } from '@/src/components/form/Field';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { getErrorMessage } from '@/src/i18n/getErrorMessage';
import { useAppDispatch } from '@/src/state/reduxStore';
import type { ManualOrder, PaymentTiming } from '../hooks/useManualOrder';

const COUPON_ERROR_CODES: RequestErrorCode[] = ['COUPON_MIN_SPEND', 'COUPON_EXPIRED', 'COUPON_UNAVAILABLE'];

function QuoteErrorBanner({ manualOrder: { quoteError, updateDraft } }: { manualOrder: ManualOrder }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const message = getErrorMessage(quoteError);
  if (COUPON_ERROR_CODES.some((code) => hasErrorCode(quoteError, code))) {
    const removeAction = { label: t('common.remove'), onPress: () => updateDraft({ coupon: undefined }) };
    return <Banner icon="ticket-percent-outline" tone="error" message={message} action={removeAction} />;
  }
  const retryAction = { label: t('common.tryAgain'), onPress: () => dispatch(staffApi.util.invalidateTags(['Menu'])) };
  return (
    <Banner
      icon="alert-circle-outline"
      tone="error"
      message={message}
      action={isFinalRefusal(quoteError) ? undefined : retryAction}
    />
  );
}

function SubmitButtons({ manualOrder }: { manualOrder: ManualOrder }): ReactNode {
  const { t } = useTranslation();
  const { quote, isQuoteCurrent, pendingAttempt, isSubmitting, submitOrder } = manualOrder;

  function bindButton(paymentTiming: PaymentTiming): Omit<ButtonProps, 'label'> {
    return {
      disabled: !isQuoteCurrent || quote?.delivery?.isBelowMinimum,
      isLoading: pendingAttempt?.paymentTiming === paymentTiming,
      onPress: () => submitOrder(paymentTiming),
    };
  }

  if (pendingAttempt && !isSubmitting) {
    return (
      <>
        <Banner icon="cloud-question-outline" message={t('manualOrder.unanswered')} />
        <Button icon="refresh" label={t('common.tryAgain')} onPress={() => submitOrder(pendingAttempt.paymentTiming)} />
      </>
    );
  }
  if (quote?.total === 0) {
    return <Button label={t('manualOrder.placeOrder')} {...bindButton('now')} />;
  }
  return (
    <Row>
      <Button grow={1} variant="neutral" label={t('orders.payLater')} {...bindButton('later')} />
      <Button grow={3} label={t('manualOrder.takePayment')} {...bindButton('now')} />
    </Row>
  );
}

/** The total, the submit buttons, and the reason if the order cannot be submitted. */
export function CartFooter({ manualOrder }: { manualOrder: ManualOrder }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { minOrderSubtotal } = useMembership().store;
  const { quote, quoteError, deliveryErrors } = manualOrder;
  return (
    <Column grow gap="sm">
      {quoteError !== undefined && <QuoteErrorBanner manualOrder={manualOrder} />}
      {quote?.delivery?.isBelowMinimum && (
        <Banner
          icon="moped-outline"
          message={t('manualOrder.belowMinimum', { amount: formatMoney(minOrderSubtotal) })}
        />
      )}
      {(deliveryErrors.address ?? deliveryErrors.phone) !== undefined && (
        <FieldError message={t('manualOrder.checkDelivery')} />
      )}
      {quote && <ValueRow isTotal color="primary" label={t('common.total')} value={formatMoney(quote.total)} />}
      <SubmitButtons manualOrder={manualOrder} />
    </Column>
  );
}
