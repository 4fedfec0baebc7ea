import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Sheet } from '@/src/components/layout/Sheet';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useOrderActions } from '@/src/hooks/useOrderActions';
import { useSubmit } from '@/src/hooks/useSubmit';

export function CompleteUnpaidSheet({
  order,
  onRecordPayment,
  onClose,
}: {
  order: Order;
  onRecordPayment(): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { changeStatus } = useOrderActions();
  const completion = useSubmit(async () => {
    await changeStatus(order, 'completed');
    onClose();
  });
  return (
    <Sheet
      title={t('orders.notPaidTitle', { number: formatOrderNumber(order.number) })}
      onClose={onClose}
      footer={
        <>
          <Button
            grow={1}
            variant="neutral"
            label={t('orders.payLater')}
            isLoading={completion.isSubmitting}
            onPress={completion.submit}
          />
          <Button grow={2} label={t('orders.recordPayment')} onPress={onRecordPayment} />
        </>
      }
    >
      <AppText color="textSecondary">{t('orders.notPaidMessage', { amount: formatMoney(order.total) })}</AppText>
    </Sheet>
  );
}
