import { mdiAlertCircleOutline, mdiTimerSand } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '@/common/api/memberApi.generated';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useFormatters } from '../../hooks/useFormatters';
import { useStorefront } from '../../hooks/useStorefront';
import { useAppSelector } from '../../state/reduxStore';
import type { CheckoutIssue } from './checkoutRules';
import type { OrderSubmission } from './useOrderSubmission';
import type { QuoteState } from './useQuote';

interface SubmitBarProps {
  issue: CheckoutIssue | null;
  quoteState: QuoteState;
  submission: OrderSubmission;
  onPlaceOrder(quote: Quote): void;
}

export function SubmitBar({ issue, quoteState, submission, onPlaceOrder }: SubmitBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { minOrderSubtotal } = useStorefront();
  const unansweredOrder = useAppSelector((state) => state.cart.unansweredOrder);
  const { currentQuote, displayedQuote } = quoteState;

  if (unansweredOrder && !submission.isSubmitting) {
    return (
      <>
        <ErrorBanner error={submission.error} />
        <Banner icon={mdiTimerSand}>{t('checkout.outcomeUnknown')}</Banner>
        <Button
          label={t('common.tryAgain')}
          trailingText={formatMoney(unansweredOrder.expectedTotal)}
          onClick={() => submission.submitOrder(unansweredOrder)}
        />
      </>
    );
  }
  if (!issue && !currentQuote && quoteState.error) {
    return (
      <>
        <ErrorBanner error={quoteState.error} />
        <Button label={t('common.tryAgain')} onClick={() => quoteState.refetch()} />
      </>
    );
  }
  return (
    <>
      {issue ? (
        <Banner
          tone={issue === 'outsideArea' || issue === 'linesUnavailable' ? 'error' : 'warning'}
          icon={mdiAlertCircleOutline}
        >
          {t(`checkout.issues.${issue}`, {
            minimum: formatMoney(minOrderSubtotal),
            difference: formatMoney(minOrderSubtotal - (displayedQuote?.subtotal ?? 0)),
          })}
        </Banner>
      ) : (
        <ErrorBanner error={submission.error} />
      )}
      <Button
        label={t('checkout.placeOrder')}
        trailingText={displayedQuote && formatMoney(displayedQuote.total)}
        disabled={issue !== null}
        isLoading={submission.isSubmitting || (!issue && !currentQuote)}
        onClick={currentQuote && (() => onPlaceOrder(currentQuote))}
      />
    </>
  );
}
