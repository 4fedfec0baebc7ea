import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelMemberOrderMutation, type MemberOrder } from '@/common/api/memberApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { useSubmit } from '../../hooks/useSubmit';

function CancelOrderSheet({ order, onClose }: { order: MemberOrder; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [cancelMemberOrder] = useCancelMemberOrderMutation();
  const cancellation = useSubmit(async (idempotencyHeader) => {
    await cancelMemberOrder({ ...idempotencyHeader, orderId: order.id }).unwrap();
    onClose();
  });
  return (
    <FormSheet
      isDestructive
      title={t('orderStatus.cancellation.title', { number: formatOrderNumber(order.number) })}
      message={t('orderStatus.cancellation.message')}
      submitLabel={t('orderStatus.cancellation.action')}
      cancelLabel={t('orderStatus.cancellation.dismiss')}
      isSubmitting={cancellation.isSubmitting}
      error={cancellation.error}
      onSubmit={cancellation.submit}
      onClose={onClose}
    />
  );
}

/** The sheet stays mounted when the status changes, so it can show the error of a cancellation after Accept. */
export function CancelOrderButton({ order }: { order: MemberOrder }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {order.status === 'pending' && (
        <Button variant="neutral" label={t('orderStatus.cancellation.action')} onClick={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && <CancelOrderSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
