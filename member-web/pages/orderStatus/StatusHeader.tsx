import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberOrder } from '@/common/api/memberApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useSlotFormatters } from '../../hooks/useSlotFormatters';
import { formatOrderStatus, isInStatusSequence } from './orderStatus';
import styles from './StatusHeader.module.css';

function useStatusHint({ status, mode, scheduledFor, dueAt }: MemberOrder): string {
  const { t } = useTranslation();
  const time = useSlotFormatters().formatSlot(dueAt);
  const isOverdue = useCurrentTimestamp() > Date.parse(dueAt);
  switch (status) {
    case 'pending':
      return scheduledFor ? t('orderStatus.hints.pendingScheduled', { time }) : t('orderStatus.hints.pending');
    case 'accepted':
      if (scheduledFor) {
        return t('orderStatus.hints.scheduled', { time });
      }
      return isOverdue ? t('orderStatus.hints.overdue') : t(`checkout.time.estimates.${mode}`, { time });
    case 'ready':
      return t(`orderStatus.hints.ready.${mode}`);
    default:
      return t(`orderStatus.hints.${status}`);
  }
}

export function StatusHeader({ order }: { order: MemberOrder }): ReactNode {
  const { t } = useTranslation();
  const hint = useStatusHint(order);
  return (
    <header className={styles.header} data-status={order.status} data-muted={!isInStatusSequence(order)}>
      <h1>
        <span className={styles.caption}>{t('orderStatus.yourNumber')}</span>
        <span className={styles.orderNumber}>{formatOrderNumber(order.number)}</span>
      </h1>
      <div role="status">
        <h2 key={order.status} className={styles.status}>
          {formatOrderStatus(order, t)}
        </h2>
        <p>{hint}</p>
      </div>
    </header>
  );
}
