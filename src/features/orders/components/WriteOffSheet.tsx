import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteOffOrderMutation, type Order } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { showToast } from '@/src/components/feedback/toast';
import { ReasonSheet } from '@/src/components/form/ReasonSheet';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { IdempotencyHeader } from '@/src/hooks/useSubmit';

export function WriteOffSheet({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [writeOffOrder] = useWriteOffOrderMutation();

  async function submitWriteOff(reason: string, idempotencyHeader: IdempotencyHeader): Promise<void> {
    const body = { expectedStatus: order.status, reason };
    await writeOffOrder({ ...idempotencyHeader, orderId: order.id, body }).unwrap();
    showToast(t('orders.writeOff.recorded'));
  }

  return (
    <ReasonSheet
      title={t('orders.writeOff.title', { number: formatOrderNumber(order.number) })}
      message={t('orders.writeOff.message')}
      confirmLabel={t('orders.writeOff.confirm', { amount: formatMoney(order.total) })}
      suggestions={[t('orders.writeOff.notCollected'), t('orders.writeOff.notPaid')]}
      onSubmit={submitWriteOff}
      onClose={onClose}
    />
  );
}
