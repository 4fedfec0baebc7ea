import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { playHaptic } from '@/src/components/feedback/toast';
import { useOrderActions } from '@/src/hooks/useOrderActions';
import { useSubmit } from '@/src/hooks/useSubmit';
import { getNextStatus, type ForwardStatus } from '../utils/getNextStatus';
import { CallNumberButton } from './CallNumberButton';
import type { OrderSheetRequest } from './OrderSheets';

export interface OrderHandlers {
  onOpenSheet(request: OrderSheetRequest): void;
  /** Called when a button starts to move the order to its next status. */
  onAdvance(): void;
}

interface OrderButtonsProps extends OrderHandlers {
  order: Order;
  placement: 'card' | 'detail';
}

/** The next step of an order, and at most one secondary action. */
export function OrderButtons({ order, placement, onOpenSheet, onAdvance }: OrderButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { changeStatus } = useOrderActions();
  const statusChange = useSubmit(async (_idempotencyHeader, status: ForwardStatus) => {
    onAdvance();
    await changeStatus(order, status);
    playHaptic('success');
  });
  const nextStatus = getNextStatus(order);
  const paymentProps = { label: t('orders.recordPayment'), onPress: () => onOpenSheet({ type: 'payment', order }) };

  if (!nextStatus) {
    return order.status === 'completed' && !order.paid && <Button grow={1} {...paymentProps} />;
  }

  const isPaymentDue = nextStatus === 'completed' && !order.paid;
  const nextStepProps = {
    label: t(`orders.nextSteps.${nextStatus}`),
    isLoading: statusChange.isSubmitting,
    onPress: () => (isPaymentDue ? onOpenSheet({ type: 'completeUnpaid', order }) : statusChange.submit(nextStatus)),
  };
  if (placement === 'detail' && isPaymentDue) {
    return (
      <>
        <Button grow={1} variant="neutral" {...nextStepProps} />
        <Button grow={3} {...paymentProps} />
      </>
    );
  }
  const isPending = order.status === 'pending';
  return (
    <>
      {isPending && (
        <Button
          grow={1}
          variant="neutral"
          label={t('orders.reject')}
          onPress={() => onOpenSheet({ type: 'rejected', order })}
        />
      )}
      {placement === 'card' && <CallNumberButton order={order} label={t('orders.call')} onOpenSheet={onOpenSheet} />}
      {placement === 'detail' && !isPending && !order.paid && <Button grow={1} variant="tinted" {...paymentProps} />}
      <Button grow={3} icon={nextStatus === 'ready' ? 'check' : undefined} {...nextStepProps} />
    </>
  );
}
