import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { Banner } from '@/src/components/feedback/Banner';
import { ReasonSheet } from '@/src/components/form/ReasonSheet';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useOrderActions } from '@/src/hooks/useOrderActions';
import { useLatestOrderLookup } from '@/src/hooks/useOrders';

export function EndOrderSheet({
  order,
  status,
  onClose,
}: {
  order: Order;
  status: 'rejected' | 'cancelled';
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { changeStatus } = useOrderActions();
  const getLatestOrder = useLatestOrderLookup();
  const { paymentMethod } = getLatestOrder(order);
  return (
    <ReasonSheet
      title={t(`orders.end.${status}.title`, { number: formatOrderNumber(order.number) })}
      message={t(order.memberName ? 'orders.end.message' : 'orders.end.walkInMessage')}
      confirmLabel={t(`orders.end.${status}.confirm`)}
      suggestions={[t('orders.end.soldOut'), t('orders.end.tooBusy'), t('orders.end.customerAsked')]}
      isReasonOptional={status === 'cancelled'}
      onSubmit={(reason) => changeStatus(order, status, reason || undefined)}
      onClose={onClose}
    >
      {paymentMethod && (
        <Banner
          icon="cash-refund"
          message={t(`orders.refundInstructions.${paymentMethod}`, { amount: formatMoney(order.total) })}
        />
      )}
    </ReasonSheet>
  );
}
