import { useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import type { MenuItem, Quote } from '@/common/api/memberApi.generated';
import { hasErrorCode } from '@/common/api/requestError';
import { Card } from '../../components/Card';
import { OrderTotals } from '../../components/OrderTotals';
import { Page, PageContent, PageHeader } from '../../components/Page';
import { RegistrationSheet } from '../../components/RegistrationSheet';
import { useDiningTable } from '../../hooks/useDiningTable';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { enableChime } from '../../hooks/useReadyChime';
import { useStorefront } from '../../hooks/useStorefront';
import type { OrderBody } from '../../state/cartSlice';
import { useAppSelector } from '../../state/reduxStore';
import { CartLines } from './CartLines';
import styles from './CheckoutForm.module.css';
import { buildFulfilment, checkLines, findCheckoutIssue, getDefaultMode, listAvailableLines } from './checkoutRules';
import { CouponCard } from './CouponCard';
import { DeliveryCard } from './delivery/DeliveryCard';
import { ModePicker } from './ModePicker';
import { SubmitBar } from './SubmitBar';
import { TimeCard } from './TimeCard';
import { useOrderSubmission } from './useOrderSubmission';
import { useQuote } from './useQuote';

export function CheckoutForm({ items }: { items: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const storefront = useStorefront();
  const isSignedIn = useIsSignedIn();
  const diningTable = useDiningTable();
  const submission = useOrderSubmission();
  const cart = useAppSelector((state) => state.cart);
  const checkout = useAppSelector((state) => state.checkout);
  const [isValidationShown, setIsValidationShown] = useState(false);
  const [orderAwaitingRegistration, setOrderAwaitingRegistration] = useState<OrderBody>();

  const mode = checkout.mode ?? getDefaultMode(storefront.modes);
  const checkedLines = checkLines(cart.lines, items);
  const lines = listAvailableLines(checkedLines);
  const deliveryCoordinates = mode === 'delivery' ? (checkout.deliveryCoordinates ?? undefined) : undefined;
  const quoteState = useQuote({ mode, lines, deliveryCoordinates }, cart.couponId);
  const quote = quoteState.displayedQuote;
  const issue = findCheckoutIssue({
    storefront,
    mode,
    scheduledFor: checkout.scheduledFor,
    diningTable,
    checkedLines,
    quote,
  });
  const isLocked = cart.unansweredOrder !== null;

  function placeOrder({ total }: Quote): void {
    const fulfilment = buildFulfilment(mode, checkout);
    if (!fulfilment) {
      flushSync(() => setIsValidationShown(true));
      document.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
      return;
    }
    enableChime();
    const body = {
      ...fulfilment,
      lines,
      note: checkout.note,
      couponId: quoteState.appliedCouponId,
      expectedTotal: total,
    };
    if (isSignedIn) {
      submission.submitOrder(body);
    } else {
      setOrderAwaitingRegistration(body);
    }
  }

  return (
    <Page
      header={<PageHeader title={t('checkout.title')} backPath="/" />}
      footer={<SubmitBar issue={issue} quoteState={quoteState} submission={submission} onPlaceOrder={placeOrder} />}
      hasTabBar={false}
    >
      <fieldset disabled={isLocked}>
        <PageContent>
          <ModePicker selectedMode={mode} diningTableName={diningTable.name} />
          {mode !== 'dine_in' && <TimeCard mode={mode} />}
          {mode === 'delivery' && (
            <DeliveryCard
              eligibility={quote?.delivery}
              isValidationShown={isValidationShown}
              isPhoneRefused={hasErrorCode(submission.error, 'PHONE_INVALID')}
              isLocked={isLocked}
            />
          )}
          <CartLines checkedLines={checkedLines} />
          <CouponCard quoteState={quoteState} />
          <Card>
            <OrderTotals totals={quote} />
            <p className={styles.paymentNote}>
              {t(mode === 'delivery' ? 'checkout.payOnDelivery' : 'checkout.payAtCounter')}{' '}
              {quote && quote.points > 0 && t('checkout.pointsToEarn', { count: quote.points })}
            </p>
          </Card>
        </PageContent>
      </fieldset>
      {orderAwaitingRegistration && (
        <RegistrationSheet
          submitLabel={t('checkout.joinAndOrder')}
          onRegistered={() => {
            setOrderAwaitingRegistration(undefined);
            submission.submitOrder(orderAwaitingRegistration);
          }}
          onClose={() => setOrderAwaitingRegistration(undefined)}
        />
      )}
    </Page>
  );
}
